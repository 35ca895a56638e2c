import type { Timeline } from "../session/timeline";

/** Inclusive. */
export interface StrokeRateRange {
  minSpm: number;
  maxSpm: number;
}

/** Seconds of work by stroke rate. */
export interface StrokeRateTime {
  belowSeconds: number;
  insideSeconds: number;
  aboveSeconds: number;
}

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
  const time = { belowSeconds: 0, insideSeconds: 0, aboveSeconds: 0 };
  for (const { kind, start, end } of timeline.segments) {
    if (kind !== "work") continue;
    for (let second = Math.floor(start.seconds) + 1; second <= end.seconds; second++) {
      const spm = Math.round(timeline.samples.spm[second] ?? 0);
      if (spm === 0) continue;
      if (spm < minSpm) time.belowSeconds++;
      else if (spm > maxSpm) time.aboveSeconds++;
      else time.insideSeconds++;
    }
  }
  return time.belowSeconds + time.insideSeconds + time.aboveSeconds > 0 ? time : null;
}
