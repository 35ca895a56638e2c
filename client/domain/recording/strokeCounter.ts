import { z } from "zod";

import type { MonitorSample } from "./monitorSample";

const MAXIMUM_STROKES_PER_SECOND = 2;

export const strokeCounterSchema = z.object({
  /** The monitor's latest stroke count, or null before the first. */
  count: z.number().nullable(),
  changedAtMs: z.number(),
  /** Null when the monitor reports no stroke state. */
  isDriving: z.boolean().nullable(),
  hasCountedDrive: z.boolean(),
});

export type StrokeCounter = z.infer<typeof strokeCounterSchema>;

export interface StrokeChange {
  counter: StrokeCounter;
  newStrokes: number;
}

export function createStrokeCounter(): StrokeCounter {
  return { count: null, changedAtMs: 0, isDriving: null, hasCountedDrive: false };
}

/** False until the count has left 0, because some machines send the field and never fill it. */
export function hasStrokeCount({ count }: StrokeCounter): boolean {
  return count !== null && count > 0;
}

function countNewStrokes(counter: StrokeCounter, count: number, nowMs: number): number {
  // A PM5 sends its count only after a stroke, whereas other makes repeat theirs while idle.
  const isSentPerStroke = counter.isDriving !== null;
  if (!hasStrokeCount(counter) && counter.hasCountedDrive) return 0;
  if (counter.count === null) return isSentPerStroke && count > 0 ? 1 : 0;

  const increase = count > counter.count ? count - counter.count : count;
  const maximumIncrease = 2 + (MAXIMUM_STROKES_PER_SECOND * (nowMs - counter.changedAtMs)) / 1000;
  return increase <= maximumIncrease ? increase : 1;
}

/** Detects strokes from the stroke count, or from the stroke state while no count has arrived. */
export function readStrokes(
  counter: StrokeCounter,
  { strokeCount, isDriving }: MonitorSample,
  nowMs: number,
): StrokeChange {
  // A count of 0 marks a workout boundary. The next count shows whether the counter restarted.
  const isBoundary = strokeCount === 0 && counter.count !== null;
  if (strokeCount !== undefined && strokeCount !== counter.count && !isBoundary) {
    return {
      counter: { ...counter, count: strokeCount, changedAtMs: nowMs },
      newStrokes: countNewStrokes(counter, strokeCount, nowMs),
    };
  }
  if (isDriving === undefined || isDriving === counter.isDriving) return { counter, newStrokes: 0 };

  const isStroke = isDriving && !hasStrokeCount(counter);
  return {
    counter: { ...counter, isDriving, hasCountedDrive: counter.hasCountedDrive || isStroke },
    newStrokes: isStroke ? 1 : 0,
  };
}
