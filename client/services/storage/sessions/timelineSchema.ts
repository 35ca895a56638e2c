import { z } from "zod";

import type { PlannedSegment } from "@/domain/session/plannedSegment";

const segmentKindSchema = z.enum(["work", "rest"]);
const pointSchema = z.object({ seconds: z.number(), distanceM: z.number() });

export const plannedSegmentSchema = z.object({
  kind: segmentKindSchema,
  goal: z.object({ unit: z.enum(["meters", "seconds", "kcal"]), amount: z.number().positive() }),
  targetPaceSeconds: z.number().positive().nullable(),
  targetSpm: z.number().positive().nullable(),
}) satisfies z.ZodType<PlannedSegment>;

const sampleColumnSchemas = {
  /** The increase since the previous sample. */
  distanceDeltaCm: z.array(z.int()),
  spmTenths: z.array(z.int()),
  speedCmps: z.array(z.int()),
  powerW: z.array(z.int().nullable()),
  hr: z.array(z.int().nullable()),
};

/** A timeline, or one chunk of it, with the samples as integer columns. */
export const encodedTimelineSchema = z
  .object({
    ...sampleColumnSchemas,
    segments: z.array(
      z.object({
        kind: segmentKindSchema,
        start: pointSchema,
        end: pointSchema,
        strokes: z.number(),
        plan: plannedSegmentSchema.nullable(),
      }),
    ),
    pauses: z.array(
      z.object({ position: pointSchema, durationSeconds: z.number(), coastDistanceM: z.number() }),
    ),
    motionEdges: z.array(pointSchema),
    gaps: z.array(z.object({ start: pointSchema, end: pointSchema })),
  })
  .refine(
    ({ distanceDeltaCm, spmTenths, speedCmps, powerW, hr }) =>
      [spmTenths, speedCmps, powerW, hr].every(({ length }) => length === distanceDeltaCm.length),
    "The sample columns differ in length",
  );

export type EncodedTimeline = z.infer<typeof encodedTimelineSchema>;
