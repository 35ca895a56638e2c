import Papa from "papaparse";

import type { MotionSample } from "@watch/strokeDetector";

import { getMedian } from "./median";

const COLUMNS = ["time_s", "ax", "ay", "az", "gx", "gy", "gz"] as const;
const MIN_GRAVITY_MPS2 = 5;
const MAX_GRAVITY_MPS2 = 15;
const MIN_SAMPLE_RATE_HZ = 5;

function parseRow(row: Record<string, string | undefined>, rowNumber: number): MotionSample {
  function readColumn(column: (typeof COLUMNS)[number]): number {
    const text = row[column]?.trim() ?? "";
    if (text !== "" && Number.isFinite(Number(text))) return Number(text);
    throw new Error(`Row ${rowNumber}: ${column} must be a number, got "${text}".`);
  }
  return {
    timeSeconds: readColumn("time_s"),
    ax: readColumn("ax"),
    ay: readColumn("ay"),
    az: readColumn("az"),
    gx: readColumn("gx"),
    gy: readColumn("gy"),
    gz: readColumn("gz"),
  };
}

/** A file in other units would otherwise give 0 strokes without an explanation. */
function assertUnits(samples: MotionSample[], intervalsSeconds: number[]): void {
  const gravity = getMedian(samples.map(({ gx, gy, gz }) => Math.hypot(gx, gy, gz))) ?? 0;
  if (gravity < MIN_GRAVITY_MPS2 || gravity > MAX_GRAVITY_MPS2) {
    throw new Error(
      `gx, gy, gz must be gravity in m/s², got a magnitude of ${gravity.toFixed(2)}.`,
    );
  }
  const intervalSeconds = getMedian(intervalsSeconds) ?? 0;
  if (intervalSeconds > 1 / MIN_SAMPLE_RATE_HZ) {
    throw new Error(
      `time_s must be seconds at ${MIN_SAMPLE_RATE_HZ} Hz or more, got steps of ${intervalSeconds}.`,
    );
  }
}

/** Parses a wrist recording in CSV. The error names the first problem. */
export function parseMotionFile(text: string): MotionSample[] {
  const { data, meta } = Papa.parse<Record<string, string | undefined>>(text, {
    header: true,
    skipEmptyLines: "greedy",
    transformHeader: (header) => header.trim(),
  });
  const missingColumns = COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) throw new Error(`Missing columns: ${missingColumns.join(", ")}.`);
  if (data.length === 0) throw new Error("The file has no samples.");

  const samples = data.map((row, index) => parseRow(row, index + 1));
  const intervalsSeconds = samples.map(
    ({ timeSeconds }, index) => timeSeconds - (samples[index - 1]?.timeSeconds ?? timeSeconds),
  );
  const unorderedIndex = intervalsSeconds.findIndex((seconds) => seconds < 0);
  if (unorderedIndex >= 0) throw new Error(`Row ${unorderedIndex + 1}: time_s must not decrease.`);
  assertUnits(samples, intervalsSeconds);
  return samples;
}
