import { z } from "zod";

import type { PlannedSegment } from "./plannedSegment";
import type { SampleColumns, Timeline } from "./timeline";

const amountSchema = z.number().nonnegative();

export const plannedSegmentSchema = z.object({
  kind: z.enum(["work", "rest"]),
  goal: z.object({ unit: z.enum(["meters", "seconds", "kcal"]), amount: z.number().positive() }),
  targetPaceSeconds: z.number().positive().nullable(),
  targetSpm: z.number().positive().nullable(),
}) satisfies z.ZodType<PlannedSegment>;

const sampleColumnsSchema = z
  .object({
    distanceM: z.array(amountSchema),
    spm: z.array(amountSchema),
    speedMps: z.array(amountSchema),
    powerW: z.array(amountSchema.nullable()),
    hr: z.array(amountSchema.nullable()),
  })
  .refine(
    (columns) => Object.values(columns).every(({ length }) => length === columns.distanceM.length),
    "Sample columns differ in length.",
  ) satisfies z.ZodType<SampleColumns>;

export const timelinePointSchema = z.object({ seconds: amountSchema, distanceM: amountSchema });

export const segmentSchema = z.object({
  kind: plannedSegmentSchema.shape.kind,
  start: timelinePointSchema,
  end: timelinePointSchema,
  strokes: amountSchema,
  plan: plannedSegmentSchema.nullable(),
  monitorInterval: z.object({ goal: plannedSegmentSchema.shape.goal.nullable() }).optional(),
});

export const timelineSchema = z.object({
  samples: sampleColumnsSchema,
  segments: z.array(segmentSchema),
  pauses: z.array(
    z.object({
      position: timelinePointSchema,
      durationSeconds: amountSchema,
      coastDistanceM: amountSchema,
    }),
  ),
  gaps: z.array(z.object({ start: timelinePointSchema, end: timelinePointSchema })),
  motionEdges: z.array(timelinePointSchema),
  unfinishedPlan: z.array(plannedSegmentSchema).default([]),
}) satisfies z.ZodType<Timeline>;
