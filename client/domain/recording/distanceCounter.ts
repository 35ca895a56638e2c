import { z } from "zod";

import { type MonitorSample, WORKOUT_PHASES } from "./monitorSample";

/** Well above the world record for 100 m. */
export const MAX_SPEED_MPS = 10;

/** Packets can arrive this much later than the monitor measured them. */
export const MAX_LATENCY_SECONDS = 2;

const MAX_STEP_BACK_M = 10;

/** Some monitors repeat a distance between updates, so a standstill must last this long. */
const STANDSTILL_DELAY_MS = 1_500;

export const distanceCounterSchema = z.object({
  distanceM: z.number(),
  elapsedSeconds: z.number().nullable(),
  readAtMs: z.number(),
  isRising: z.boolean(),
  /** Null for a monitor that reports no phase, which is every make but the PM5. */
  phase: z.enum(WORKOUT_PHASES).nullable(),
  isIntervalWorkout: z.boolean(),
  goal: z.object({ unit: z.enum(["meters", "seconds"]), amount: z.number() }).nullable(),
  /** The counter's end before the latest reset, against which a late split total is compared. */
  lastReset: z.object({ distanceM: z.number(), atMs: z.number() }).nullable(),
  /** A total that has arrived ahead of its reset. `distanceM` includes the rest. */
  earlyTotal: z
    .object({ distanceM: z.number(), workSeconds: z.number(), atMs: z.number() })
    .nullable(),
});

/** The latest reading of the monitor's distance counter. */
export type DistanceCounter = z.infer<typeof distanceCounterSchema>;

/** What happened between two readings. */
export interface CounterChange {
  previous: DistanceCounter;
  current: DistanceCounter;
  isReset: boolean;
  /** After a reset, only the distance since the reset. */
  distanceM: number;
  /** By the monitor's clock, or null when that clock is absent, stood still or jumped. */
  monitorSeconds: number | null;
  wallSeconds: number;
}

/** A small step back is not a reset, or the whole counter would be credited a second time. */
function isCounterReset(
  previous: DistanceCounter,
  { distanceM, elapsedSeconds }: DistanceCounter,
): boolean {
  const decreaseM = previous.distanceM - distanceM;
  if (decreaseM <= 0) return false;
  const hasClockRestarted = (elapsedSeconds ?? Infinity) < (previous.elapsedSeconds ?? 0) / 2;
  return hasClockRestarted || decreaseM > Math.min(MAX_STEP_BACK_M, distanceM);
}

export function createDistanceCounter(
  sample: MonitorSample,
  distanceM: number,
  nowMs: number,
): DistanceCounter {
  return {
    distanceM,
    elapsedSeconds: sample.elapsedSeconds ?? null,
    readAtMs: nowMs,
    isRising: false,
    phase: sample.workoutPhase ?? null,
    isIntervalWorkout: sample.isIntervalWorkout ?? false,
    goal: sample.workoutGoal ?? null,
    lastReset: null,
    earlyTotal: null,
  };
}

/** Returns null for a reading that only repeats the previous one while the flywheel turns. */
export function compareCounters(
  previous: DistanceCounter,
  reading: DistanceCounter,
): CounterChange | null {
  const wallMs = reading.readAtMs - previous.readAtMs;
  const isReset = isCounterReset(previous, reading);
  const increaseM = Math.max(0, reading.distanceM - (isReset ? 0 : previous.distanceM));
  const isRepeat = !isReset && increaseM === 0 && reading.phase === previous.phase;
  if (isRepeat && previous.isRising && wallMs < STANDSTILL_DELAY_MS) return null;

  // An impossible jump, such as a stale value, only moves the baseline.
  const maximumSeconds = wallMs / 1000 + MAX_LATENCY_SECONDS;
  const distanceM = increaseM <= MAX_SPEED_MPS * maximumSeconds ? increaseM : 0;
  const startSeconds = isReset ? 0 : previous.elapsedSeconds;
  const monitorSeconds = (reading.elapsedSeconds ?? NaN) - (startSeconds ?? NaN);
  return {
    previous,
    current: {
      ...reading,
      distanceM: isReset ? reading.distanceM : Math.max(previous.distanceM, reading.distanceM),
      isRising: distanceM > 0,
      lastReset: previous.lastReset,
      earlyTotal: isReset ? null : previous.earlyTotal,
    },
    isReset,
    distanceM,
    monitorSeconds: monitorSeconds > 0 && monitorSeconds <= maximumSeconds ? monitorSeconds : null,
    wallSeconds: wallMs / 1000,
  };
}
