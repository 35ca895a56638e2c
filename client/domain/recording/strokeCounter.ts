import { z } from "zod";

import type { MonitorSample } from "./monitorSample";

const MAX_STROKES_PER_SECOND = 2;

export const strokeCounterSchema = z.object({
  /** The monitor's latest stroke count, or null before the first. */
  count: z.number().nullable(),
  changedAtMs: z.number(),
  /** Null when the monitor reports no stroke state, which is every make but the PM5. */
  isDriving: z.boolean().nullable(),
  speedMps: z.number().nullable(),
  /** Whether the current stroke was counted at its drive, ahead of its change in speed. */
  isDriveCounted: z.boolean(),
  hasStatusStrokes: z.boolean(),
});

type StrokeCounter = z.infer<typeof strokeCounterSchema>;

interface StrokeChange {
  counter: StrokeCounter;
  newStrokes: number;
}

export function createStrokeCounter(): StrokeCounter {
  return {
    count: null,
    changedAtMs: 0,
    isDriving: null,
    speedMps: null,
    isDriveCounted: false,
    hasStatusStrokes: false,
  };
}

/** False until the count has left 0, because some machines send the field and never fill it. */
export function hasStrokeCount({ count }: StrokeCounter): boolean {
  return count !== null && count > 0;
}

function countNewStrokes(counter: StrokeCounter, count: number, nowMs: number): number {
  // The stroke that the first count announces was already counted from the status.
  if (counter.hasStatusStrokes && !hasStrokeCount(counter)) return 0;
  // A PM5 sends its count only after a stroke, whereas other makes repeat theirs while idle.
  if (counter.count === null) return counter.isDriving !== null && count > 0 ? 1 : 0;

  const increase = count > counter.count ? count - counter.count : count;
  const maximumIncrease = 2 + (MAX_STROKES_PER_SECOND * (nowMs - counter.changedAtMs)) / 1000;
  return increase <= maximumIncrease ? increase : 1;
}

function readCount(counter: StrokeCounter, count: number, nowMs: number): StrokeChange {
  // A count of 0 marks a workout boundary. The next count shows whether the counter restarted.
  if (count === 0) return { counter: { ...counter, count: counter.count ?? 0 }, newStrokes: 0 };
  if (count === counter.count) return { counter, newStrokes: 0 };
  return {
    counter: { ...counter, count, changedAtMs: nowMs },
    newStrokes: countNewStrokes(counter, count, nowMs),
  };
}

function readDrive(counter: StrokeCounter, isDriving: boolean): StrokeChange {
  const isStroke = isDriving && !counter.isDriving && !hasStrokeCount(counter);
  return {
    counter: { ...counter, isDriving, isDriveCounted: counter.isDriveCounted || isStroke },
    newStrokes: isStroke ? 1 : 0,
  };
}

/** A drive can fall between two status packets, but a PM5's speed changes only after a drive. */
function readSpeed(counter: StrokeCounter, speedMps: number): StrokeChange {
  const isChanged = speedMps > 0 && counter.speedMps !== null && speedMps !== counter.speedMps;
  return {
    counter: { ...counter, speedMps, isDriveCounted: counter.isDriveCounted && !isChanged },
    newStrokes: isChanged && !counter.isDriveCounted ? 1 : 0,
  };
}

function readStatus(counter: StrokeCounter, { isDriving, speedMps }: MonitorSample): StrokeChange {
  if (isDriving !== undefined) return readDrive(counter, isDriving);
  const isStatusOnly = counter.isDriving !== null && !hasStrokeCount(counter);
  return isStatusOnly && speedMps !== undefined
    ? readSpeed(counter, speedMps)
    : { counter, newStrokes: 0 };
}

/** Detects strokes from the stroke count, or from a PM5's status while no count has arrived. */
export function readStrokes(
  counter: StrokeCounter,
  sample: MonitorSample,
  nowMs: number,
): StrokeChange {
  if (sample.strokeCount !== undefined) return readCount(counter, sample.strokeCount, nowMs);
  const change = readStatus(counter, sample);
  if (change.newStrokes === 0) return change;
  return { ...change, counter: { ...change.counter, hasStatusStrokes: true } };
}
