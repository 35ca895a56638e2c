import { z } from "zod";

import type { Timeline } from "@/domain/session/timeline";
import { timelineSchema } from "@/domain/session/timelineSchema";

/** A timeline, or one chunk of it, with the samples as integer columns. */
export const encodedTimelineSchema = timelineSchema
  .omit({ samples: true })
  .extend({
    /** The increase since the previous sample. */
    distanceDeltaCm: z.array(z.int()),
    spmTenths: z.array(z.int().nonnegative()),
    speedCmps: z.array(z.int().nonnegative()),
    powerW: z.array(z.int().nonnegative().nullable()),
    hr: z.array(z.int().nonnegative().nullable()),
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
  let distanceCm = 0;
  return {
    samples: {
      distanceM: distanceDeltaCm.map((deltaCm) => (distanceCm += deltaCm) / CM_PER_M),
      spm: spmTenths.map((value) => value / TENTHS_PER_UNIT),
      speedMps: speedCmps.map((value) => value / CM_PER_M),
      powerW,
      hr,
    },
    ...lists,
  };
}
