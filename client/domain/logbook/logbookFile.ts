import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { secondsInWeek } from "date-fns/constants";

import { parseDateCells, type LocalMs } from "./dateCells";
import {
  COLUMN_NAMES,
  normalizeKeyword,
  parseLogbookTable,
  type Column,
  type TableRow,
} from "./logbookTable";
import { detectDecimalSeparator, parseNumberCell, type DecimalSeparator } from "./numberCells";
import type { NumberRange } from "../settings/settings";

/** One SkiErg row. */
export interface LogbookResult {
  logbookId: string;
  /** The end of the workout. */
  endLocalMs: LocalMs;
  description: string;
  comments: string;
  workSeconds: number;
  restSeconds: number;
  workDistanceM: number;
  restDistanceM: number;
  spm: number | null;
  strokes: number | null;
  powerW: number | null;
  kcal: number | null;
  hr: number | null;
  dragFactor: number | null;
}

export type RowProblem =
  | { code: "extraCells" | "implausiblePace" }
  | { code: "emptyCell"; column: string }
  | { code: "invalidCell"; column: string; value: string };

export interface LogbookFile {
  results: LogbookResult[];
  /** The `Type` of each row from another machine. */
  otherMachines: string[];
  unreadableRows: { line: number; problem: RowProblem }[];
}

const MAX_VALUES = {
  workSeconds: secondsInWeek,
  restSeconds: secondsInWeek,
  workDistanceM: 2_000_000,
  restDistanceM: 2_000_000,
  spm: 255,
  strokes: 1_000_000,
  powerW: 5_000,
  kcal: 200_000,
  hr: 255,
  dragFactor: 500,
} satisfies Partial<Record<Column, number>>;

type NumberColumn = keyof typeof MAX_VALUES;
const NUMBER_COLUMNS = Object.keys(MAX_VALUES) as NumberColumn[];

/** Wide enough for any effort, and narrow enough to expose a factor of 1,000. */
const SPEED_RANGE_MPS: NumberRange = { min: 0.05, max: 20 };
const MAX_QUOTED_LENGTH = 30;

function isSkiErgRow({ cells }: TableRow): boolean {
  return normalizeKeyword(cells.type).replace("concept2", "") === "skierg";
}

/** False for what people put around the data: totals, units, a repeated header. */
function isWorkoutRow(row: TableRow): boolean {
  return isSkiErgRow(row) || /\d/.test(row.cells.id + row.cells.date);
}

function describeCell({ cells }: TableRow, column: Column): RowProblem {
  const value = cells[column].slice(0, MAX_QUOTED_LENGTH);
  if (value === "") return { code: "emptyCell", column: COLUMN_NAMES[column] };
  return { code: "invalidCell", column: COLUMN_NAMES[column], value };
}

function parseResult(
  row: TableRow,
  endLocalMs: LocalMs | null,
  decimalSeparator: DecimalSeparator | null,
): LogbookResult | RowProblem {
  const { cells } = row;

  function parseAmount(column: NumberColumn): number | null {
    const value = cells[column] === "" ? 0 : parseNumberCell(cells[column], decimalSeparator);
    return value !== null && value <= MAX_VALUES[column] ? value : null;
  }

  // An exponent has lost digits, so that two IDs could become equal.
  const id = /e/i.test(cells.id) ? null : parseNumberCell(cells.id, decimalSeparator);
  const workSeconds = parseAmount("workSeconds");
  const workDistanceM = parseAmount("workDistanceM");
  const restSeconds = parseAmount("restSeconds");
  const restDistanceM = parseAmount("restDistanceM");

  if (row.hasExtraCells) return { code: "extraCells" };
  if (!Number.isSafeInteger(id)) return describeCell(row, "id");
  if (endLocalMs === null) return describeCell(row, "date");
  if (!workSeconds) return describeCell(row, "workSeconds");
  if (!workDistanceM) return describeCell(row, "workDistanceM");
  if (restSeconds === null) return describeCell(row, "restSeconds");
  if (restDistanceM === null) return describeCell(row, "restDistanceM");
  const speedMps = workDistanceM / workSeconds;
  if (speedMps < SPEED_RANGE_MPS.min || speedMps > SPEED_RANGE_MPS.max) {
    return { code: "implausiblePace" };
  }

  return {
    logbookId: String(id),
    endLocalMs,
    description: cells.description,
    comments: cells.comments,
    workSeconds,
    restSeconds,
    workDistanceM,
    restDistanceM,
    // The Logbook writes 0 for a value that was not measured.
    spm: parseAmount("spm") || null,
    strokes: parseAmount("strokes") || null,
    powerW: parseAmount("powerW") || null,
    kcal: parseAmount("kcal") || null,
    hr: parseAmount("hr") || null,
    dragFactor: parseAmount("dragFactor") || null,
  };
}

/** Parses a Concept2 Logbook season CSV. Throws `FileError` when the whole file is unusable. */
export function parseLogbookFile(bytes: Uint8Array): LogbookFile {
  // Reads UTF-8, or UTF-16 after its byte order mark. The phone's TextDecoder has only UTF-8.
  const rows = parseLogbookTable(legacyHookDecode(bytes)).filter(isWorkoutRow);
  const decimalSeparator = detectDecimalSeparator(
    rows.flatMap(({ cells }) => NUMBER_COLUMNS.map((column) => cells[column])),
  );
  const dates = rows.some(isSkiErgRow)
    ? parseDateCells(
        rows.map(({ line, cells }) => ({ line, text: cells.date })),
        rows.map(({ cells }) => cells.dateEntered),
      )
    : [];

  const file: LogbookFile = { results: [], otherMachines: [], unreadableRows: [] };
  rows.forEach((row, index) => {
    const { line, cells, hasExtraCells } = row;
    if (isSkiErgRow(row) || hasExtraCells) {
      const result = parseResult(row, dates[index] ?? null, decimalSeparator);
      if ("code" in result) file.unreadableRows.push({ line, problem: result });
      else file.results.push(result);
    } else if (/^[a-z]/i.test(cells.type)) {
      file.otherMachines.push(cells.type.normalize("NFC").slice(0, MAX_QUOTED_LENGTH));
    } else {
      file.unreadableRows.push({ line, problem: describeCell(row, "type") });
    }
  });
  return file;
}
