import type { TimeRange } from "../session/timeRange";

export interface EnergySample extends TimeRange {
  kcal: number;
  /** The app or device that wrote the sample. */
  sourceId: string;
}

/** A total whose newest sample is older than this would understate the session. */
const MAX_SAMPLE_AGE_MS = 60_000;

function getKcalInRange(sample: EnergySample, range: TimeRange): number {
  const durationMs = sample.endMs - sample.startMs;
  if (durationMs === 0) return sample.kcal;
  const overlapMs = Math.min(sample.endMs, range.endMs) - Math.max(sample.startMs, range.startMs);
  return (sample.kcal * Math.max(0, overlapMs)) / durationMs;
}

/**
 * The active energy measured in `range`, or null if `samples` stop short of its end. Two sources
 * can describe the same effort, so the largest total of a single source counts.
 */
export function getMeasuredKcal(samples: EnergySample[], range: TimeRange): number | null {
  if (!samples.some((sample) => range.endMs - sample.endMs <= MAX_SAMPLE_AGE_MS)) return null;
  const totals = new Map<string, number>();
  for (const sample of samples) {
    totals.set(sample.sourceId, (totals.get(sample.sourceId) ?? 0) + getKcalInRange(sample, range));
  }
  return Math.max(...totals.values());
}
