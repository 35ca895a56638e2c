import Papa from "papaparse";

import { FileError, type FileProblem } from "../files/fileError";

/** The header names of a season file. */
export const COLUMN_NAMES = {
  id: "Log ID",
  date: "Date",
  description: "Description",
  workSeconds: "Work Time (Seconds)",
  restSeconds: "Rest Time (Seconds)",
  workDistanceM: "Work Distance",
  restDistanceM: "Rest Distance",
  spm: "Stroke Rate/Cadence",
  strokes: "Stroke Count",
  powerW: "Avg Watts",
  kcal: "Total Cal",
  hr: "Avg Heart Rate",
  dragFactor: "Drag Factor",
  type: "Type",
  comments: "Comments",
  dateEntered: "Date Entered",
} as const;

export type Column = keyof typeof COLUMN_NAMES;

export interface TableRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  /** Trimmed. Empty for a column that the file lacks. */
  cells: Record<Column, string>;
  /** The row has values beyond the last column, so an unquoted delimiter has shifted its cells. */
  hasExtraCells: boolean;
}

interface Header {
  lineIndex: number;
  delimiter: string;
  /** Normalised with `normalizeKeyword`. */
  names: string[];
}

const COLUMNS = Object.keys(COLUMN_NAMES) as Column[];
/** Without one of these, a total or a duplicate check would be wrong. */
const REQUIRED_COLUMNS: Column[] = [
  "id",
  "date",
  "workSeconds",
  "restSeconds",
  "workDistanceM",
  "restDistanceM",
  "type",
];
/** Header names of the older layout. */
const LEGACY_NAMES = new Map([["id", "logid"]]);

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_PREAMBLE_LINE_COUNT = 50;
const MAX_HEADER_LENGTH = 10_000;
const MIN_KNOWN_COLUMN_COUNT = 4;

/** Removes differences of case, width, spacing and punctuation. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

function getColumnIndex({ names }: Header, column: Column): number {
  return names.indexOf(normalizeKeyword(COLUMN_NAMES[column]));
}

function findHeader(lines: string[]): Header | undefined {
  for (const [lineIndex, line] of lines.slice(0, MAX_PREAMBLE_LINE_COUNT).entries()) {
    if (line.length > MAX_HEADER_LENGTH) continue;
    for (const delimiter of DELIMITERS) {
      const cells = Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
      const names = cells.map(normalizeKeyword).map((name) => LEGACY_NAMES.get(name) ?? name);
      const header = { lineIndex, delimiter, names };
      const knownColumns = COLUMNS.filter((column) => getColumnIndex(header, column) >= 0);
      if (knownColumns.length >= MIN_KNOWN_COLUMN_COUNT) return header;
    }
  }
  return undefined;
}

function identifyOtherFile(text: string): FileProblem {
  const start = text.slice(0, MAX_HEADER_LENGTH);
  if (start === "") return { code: "empty" };
  if (start.includes("\0")) return { code: "notText" };
  const keywords = normalizeKeyword(start);
  if (keywords.includes("stakabackup")) return { code: "backupFile" };
  return { code: keywords.includes("timesecondsdistancemeters") ? "strokeFile" : "notLogbook" };
}

/** Papa Parse recognises an opening quote only directly after the delimiter. */
function getBody(lines: string[], { lineIndex, delimiter }: Header): string {
  const body = lines.slice(lineIndex + 1).join("\n");
  const isPadded = lines[lineIndex]?.includes(`${delimiter} `);
  return isPadded ? body.replace(new RegExp(`[${delimiter}] +"`, "g"), `${delimiter}"`) : body;
}

function parseRows(lines: string[], header: Header): TableRow[] {
  const indexes = COLUMNS.map((column) => [column, getColumnIndex(header, column)] as const);
  const rows: TableRow[] = [];
  let line = header.lineIndex + 2;

  Papa.parse<string[]>(getBody(lines, header), {
    delimiter: header.delimiter,
    newline: "\n",
    step({ data: values, errors }) {
      const lineCount = values.join("").split("\n").length;
      // The rows that follow an unclosed quote would be lost inside its cell.
      if (errors.length > 0 && lineCount > 1) throw new FileError({ code: "unclosedQuote", line });
      if (values.some((value) => value !== "")) {
        const entries = indexes.map(([column, index]) => [column, values[index]?.trim() ?? ""]);
        rows.push({
          line,
          cells: Object.fromEntries(entries) as TableRow["cells"],
          hasExtraCells: values.slice(header.names.length).some((value) => value.trim() !== ""),
        });
      }
      line += lineCount;
    },
  });
  return rows;
}

/** The rows below the header of a season file. Throws `FileError` for any other text. */
export function parseLogbookTable(text: string): TableRow[] {
  const content = text.trimEnd();
  const lines = content.split(/\r*\n|\r/);
  // UTF-16 without a byte order mark has NULs in its header, which `normalizeKeyword` would drop.
  const header = lines[0]?.includes("\0") ? undefined : findHeader(lines);
  if (!header) throw new FileError(identifyOtherFile(content));

  const missingColumn = REQUIRED_COLUMNS.find((column) => getColumnIndex(header, column) < 0);
  if (missingColumn) {
    throw new FileError({ code: "missingColumn", column: COLUMN_NAMES[missingColumn] });
  }
  return parseRows(lines, header);
}
