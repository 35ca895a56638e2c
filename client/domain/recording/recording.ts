import { z } from "zod";

import { sessionSchema } from "@/domain/session/sessionSchema";
import { getNextState } from "@/domain/session/sessionState";
import { plannedSegmentSchema, timelinePointSchema } from "@/domain/session/timelineSchema";

import { distanceCounterSchema } from "./distanceCounter";
import { heartRatesSchema } from "./heartRate";
import { liveSplitSchema } from "./liveSplit";
import {
  appendSample,
  createEmptyChunk,
  type RecordingChunk,
  recordingChunkSchema,
  segmentStartSchema,
} from "./recordingChunk";
import { createStrokeCounter, strokeCounterSchema } from "./strokeCounter";
import { createStrokeValues, strokeValuesSchema } from "./strokeValues";

const optionsSchema = sessionSchema
  .pick({
    id: true,
    utcOffsetMinutes: true,
    source: true,
    arcadeTarget: true,
    ghost: true,
    title: true,
  })
  .extend({
    startedAtMs: z.number(),
    autoPause: z.boolean(),
    weightKg: z.number().positive(),
    /** Empty for a free session. */
    plan: z.array(plannedSegmentSchema),
  });

const openSegmentSchema = segmentStartSchema.extend({
  kcalBefore: z.number(),
  /** From 1. A rest has the number of the work before it. */
  intervalNumber: z.number(),
  planIndex: z.number().nullable(),
});

const openPauseSchema = z.object({
  position: timelinePointSchema,
  startedAtMs: z.number(),
  /** Motion that is not yet known to be coasting or the drive of the next stroke. */
  pendingStep: timelinePointSchema.nullable(),
  /** Strokes during a pause that only Resume ends. */
  strokes: z.number(),
});

/**
 * The part of a recording whose size does not grow. Except for `startedAtMs` in `options` and
 * `lastEventAtMs`, every `AtMs` field is on the time scale of `nowMs`.
 */
export const recordingStateSchema = z.object({
  options: optionsSchema,
  state: sessionSchema.shape.state,
  pauseReason: z.enum(["manual", "linkTimeout", "recovery"]).nullable(),
  isAwaitingFirstStroke: z.boolean(),
  isLinkLost: z.boolean(),

  lastEventAtMs: z.number(),
  /** Time since Start. Unlike the system clock, it never steps back. */
  nowMs: z.number(),
  /** The time up to which moving time has been counted. */
  countedAtMs: z.number(),
  /** The time from which the stroke timeout runs. */
  activeAtMs: z.number(),

  /** Moving time and distance. Neither ever decreases. */
  position: timelinePointSchema,
  strokes: z.number(),
  estimatedKcal: z.number(),
  measuredEnergy: z
    .object({ kcal: z.number(), firstSeconds: z.number(), lastSeconds: z.number() })
    .nullable(),
  segment: openSegmentSchema,
  /** The total of the work segments before `segment`. */
  completedWork: timelinePointSchema,
  split: liveSplitSchema,
  lastInterval: timelinePointSchema.extend({ number: z.number(), strokes: z.number() }).nullable(),
  /** Present whenever moving time stands still, which includes the wait for the first stroke. */
  openPause: openPauseSchema.nullable(),

  distanceCounter: distanceCounterSchema.nullable(),
  /** The position at the latest reading of `distanceCounter`. */
  readingPosition: timelinePointSchema,
  strokeCounter: strokeCounterSchema,
  strokeValues: strokeValuesSchema,
  heartRates: heartRatesSchema,

  openChunk: recordingChunkSchema,
});

export type RecordingOptions = z.infer<typeof optionsSchema>;

export interface Recording extends z.infer<typeof recordingStateSchema> {
  /** Sealed chunks, which never change. */
  chunks: readonly RecordingChunk[];
}

export function startRecording(options: RecordingOptions): Recording {
  const origin = { seconds: 0, distanceM: 0 };
  const plan = options.plan[0] ?? null;
  const kind = plan?.kind ?? "work";
  const isAwaitingFirstStroke = options.autoPause || plan !== null;
  return {
    options,
    state: getNextState("idle", "start"),
    pauseReason: null,
    isAwaitingFirstStroke,
    isLinkLost: false,
    lastEventAtMs: options.startedAtMs,
    nowMs: 0,
    countedAtMs: 0,
    activeAtMs: 0,
    position: origin,
    strokes: 0,
    estimatedKcal: 0,
    measuredEnergy: null,
    segment: {
      kind,
      start: origin,
      plan,
      strokesBefore: 0,
      kcalBefore: 0,
      intervalNumber: kind === "work" ? 1 : 0,
      planIndex: plan ? 0 : null,
    },
    completedWork: origin,
    split: { completedCount: 0, startSeconds: 0, lastSeconds: null },
    lastInterval: null,
    openPause: isAwaitingFirstStroke
      ? { position: origin, startedAtMs: 0, pendingStep: null, strokes: 0 }
      : null,
    distanceCounter: null,
    readingPosition: origin,
    strokeCounter: createStrokeCounter(),
    strokeValues: createStrokeValues(),
    heartRates: {},
    openChunk: appendSample(createEmptyChunk(), {
      distanceM: 0,
      spm: 0,
      speedMps: 0,
      powerW: null,
      hr: null,
    }),
    chunks: [],
  };
}

type EntryListName = Exclude<keyof RecordingChunk, "samples">;

/** Adds a segment start, pause, gap or motion edge to the timeline. */
export function appendEntry<Name extends EntryListName>(
  recording: Recording,
  listName: Name,
  entry: RecordingChunk[Name][number],
): Recording {
  const { openChunk } = recording;
  return { ...recording, openChunk: { ...openChunk, [listName]: [...openChunk[listName], entry] } };
}
