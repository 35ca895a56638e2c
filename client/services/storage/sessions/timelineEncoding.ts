import { z } from "zod";

import type { Timeline } from "@/domain/session/timeline";
import { timelineSchema } from "@/domain/session/timelineSchema";

function isInteger(value: unknown): value is number {
  return Number.isSafeInteger(value);
}

function isNonNegativeInteger(value: unknown): value is number {
  return isInteger(value) && value >= 0;
}

function isNullOrNonNegativeInteger(value: unknown): value is number | null {
  return value === null || isNonNegativeInteger(value);
}

// `z.array` allocates a result per element, which delays opening a session of several hours.
function createColumnSchema<Value>(
  isValid: (value: unknown) => value is Value,
): z.ZodType<Value[]> {
  return z.custom<Value[]>((column) => Array.isArray(column) && column.every(isValid));
}

/** A timeline, or one chunk of it, with the samples as integer columns. */
export const encodedTimelineSchema = timelineSchema
  .omit({ samples: true })
  .extend({
    /** The increase since the previous sample. */
    distanceDeltaCm: createColumnSchema(isInteger),
    spmTenths: createColumnSchema(isNonNegativeInteger),
    speedCmps: createColumnSchema(isNonNegativeInteger),
    powerW: createColumnSchema(isNullOrNonNegativeInteger),
    hr: createColumnSchema(isNullOrNonNegativeInteger),
  })
  .refine(
    ({ distanceDeltaCm, spmTenths, speedCmps, powerW, hr }) =>
      [spmTenths, speedCmps, powerW, hr].every(({ length }) => length === distanceDeltaCm.length),
    "Sample columns differ in length",
  );

export type EncodedTimeline = z.infer<typeof encodedTimelineSchema>;

const CM_PER_M = 100;
const TENTHS_PER_UNIT = 10;

function roundNullable(value: number | null): number | null {
  return value === null ? null : Math.round(value);
}

export function encodeTimeline({ samples, ...lists }: Timeline): EncodedTimeline {
  // Rounding before subtracting keeps the error from accumulating.
  const distancesCm = samples.distanceM.map((distanceM) => Math.round(distanceM * CM_PER_M));
  return {
    distanceDeltaCm: distancesCm.map((distanceCm, t) => distanceCm - (distancesCm[t - 1] ?? 0)),
    spmTenths: samples.spm.map((spm) => Math.round(spm * TENTHS_PER_UNIT)),
    speedCmps: samples.speedMps.map((speedMps) => Math.round(speedMps * CM_PER_M)),
    powerW: samples.powerW.map(roundNullable),
    hr: samples.hr.map(roundNullable),
    ...lists,
  };
}

export function decodeTimeline(encoded: EncodedTimeline): Timeline {
  const { distanceDeltaCm, spmTenths, speedCmps, powerW, hr, ...lists } = encoded;
  const sampleCount = distanceDeltaCm.length;
  const distanceM = new Array<number>(sampleCount);
  const spm = new Array<number>(sampleCount);
  const speedMps = new Array<number>(sampleCount);
  let distanceCm = 0;
  for (let second = 0; second < sampleCount; second++) {
    distanceCm += distanceDeltaCm[second] ?? 0;
    distanceM[second] = distanceCm / CM_PER_M;
    spm[second] = (spmTenths[second] ?? 0) / TENTHS_PER_UNIT;
    speedMps[second] = (speedCmps[second] ?? 0) / CM_PER_M;
  }
  return { samples: { distanceM, spm, speedMps, powerW, hr }, ...lists };
}
