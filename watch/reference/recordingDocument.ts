import { z } from "zod";

import {
  allowNull,
  amountSchema,
  baselineSchema,
  countSchema,
  type DecodeResult,
  decodeVersioned,
  plannedSegmentSchema,
  sessionIdSchema,
  strokeLengthSchema,
  versionSchema,
} from "./wireFormat";

/** The year 2223. The sum of two such times is still a valid Date. */
const timeMsSchema = countSchema.max(8e12);

/** Everything that is fixed at Start. */
export const recordingHeaderSchema = z.object({
  version: versionSchema,
  sessionId: sessionIdSchema,
  startedAtEpochMs: timeMsSchema,
  utcOffsetMinutes: z.int(),
  plan: z.array(plannedSegmentSchema),
  metadata: allowNull(z.string()),
  autoPause: z.boolean(),
  weightKg: z.number().positive(),
  /** Null when this recording has to calibrate one. */
  baseline: baselineSchema,
  usualStrokeLengthM: strokeLengthSchema,
});

/** `timeMs` is the time since Start, pauses included. */
const timedEvent = z.object({ timeMs: timeMsSchema });

export const watchEventSchema = z.discriminatedUnion("type", [
  timedEvent.extend({
    type: z.literal("stroke"),
    lengthM: strokeLengthSchema,
    durationMs: z.int().positive(),
    normalizedPeakAcceleration: allowNull(amountSchema),
  }),
  timedEvent.extend({ type: z.literal("heartRate"), hr: countSchema }),
  timedEvent.extend({ type: z.literal("energy"), activeKcal: amountSchema }),
  timedEvent.extend({ type: z.enum(["pause", "resume", "stop"]) }),
]);

const recordingDocumentSchema = z.object({
  version: versionSchema,
  header: recordingHeaderSchema,
  calibratedBaseline: baselineSchema,
  /** In order of `timeMs`. */
  events: z.array(watchEventSchema).refine((events) => events.at(-1)?.type === "stop"),
});

export type RecordingHeader = z.infer<typeof recordingHeaderSchema>;
export type WatchEvent = z.infer<typeof watchEventSchema>;
export type StrokeEvent = Extract<WatchEvent, { type: "stroke" }>;
/** A finished recording, as the watch transfers it to the phone. */
export type RecordingDocument = z.infer<typeof recordingDocumentSchema>;

export function decodeRecordingDocument(text: string): DecodeResult<RecordingDocument> {
  return decodeVersioned(recordingDocumentSchema, text);
}
