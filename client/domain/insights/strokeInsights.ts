import type { Timeline } from "../session/timeline";

/** Inclusive. */
export interface StrokeRateRange {
  minSpm: number;
  maxSpm: number;
}

type RangePosition = "below" | "inside" | "above";

export interface StrokeRateTime {
  seconds: Record<RangePosition, number>;
  insideFraction: number;
  /** "inside" when the range was held, and otherwise the side on which more time was spent. */
  advicePosition: RangePosition;
}

/** The share of time inside the range from which it counts as held. */
const HELD_RANGE_FRACTION = 0.8;

/** Work distance over work strokes. Returns null when no stroke was counted. */
export function getMetersPerStroke(timeline: Timeline): number | null {
  let distanceM = 0;
  let strokes = 0;
  for (const segment of timeline.segments) {
    if (segment.kind !== "work") continue;
    distanceM += segment.end.distanceM - segment.start.distanceM;
    strokes += segment.strokes;
  }
  return strokes > 0 ? distanceM / strokes : null;
}

/**
 * Compares the rate as displayed, in whole strokes per minute. Seconds of rest and seconds without
 * a rate are left out; returns null when none remain.
 */
export function getStrokeRateTime(
  timeline: Timeline,
  { minSpm, maxSpm }: StrokeRateRange,
): StrokeRateTime | null {
  const seconds = { below: 0, inside: 0, above: 0 };
  for (const { kind, start, end } of timeline.segments) {
    if (kind !== "work") continue;
    for (let second = Math.floor(start.seconds) + 1; second <= end.seconds; second++) {
      const spm = Math.round(timeline.samples.spm[second] ?? 0);
      if (spm === 0) continue;
      if (spm < minSpm) seconds.below++;
      else if (spm > maxSpm) seconds.above++;
      else seconds.inside++;
    }
  }

  const totalSeconds = seconds.below + seconds.inside + seconds.above;
  if (totalSeconds === 0) return null;
  const insideFraction = seconds.inside / totalSeconds;
  const outsidePosition = seconds.below >= seconds.above ? "below" : "above";
  const advicePosition = insideFraction >= HELD_RANGE_FRACTION ? "inside" : outsidePosition;
  return { seconds, insideFraction, advicePosition };
}
