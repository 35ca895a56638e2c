import { clamp } from "@/domain/session/arithmetic";

export const MIN_STROKE_LENGTH_M = 1.5;
export const MAX_STROKE_LENGTH_M = 12;
/** The athlete's usual stroke length, until their monitor sessions provide one. */
export const DEFAULT_USUAL_STROKE_LENGTH_M = 5.5;

const BASELINE_STROKE_LENGTH_M = 3;
export const CALIBRATION_STROKE_COUNT = 20;

/** A stroke that cannot be compared with a baseline has the usual length. */
export function estimateStrokeLengthM(
  normalizedPeakAcceleration: number | null,
  baseline: number | null,
  usualStrokeLengthM: number,
): number {
  if (normalizedPeakAcceleration === null || baseline === null) return usualStrokeLengthM;
  const lengthM = (BASELINE_STROKE_LENGTH_M * normalizedPeakAcceleration) / baseline;
  return clamp(lengthM, MIN_STROKE_LENGTH_M, MAX_STROKE_LENGTH_M);
}

/**
 * Returns the baseline at which the median of the first 20 strokes has `usualStrokeLengthM`, or
 * null while there are fewer.
 */
export function calibrateBaseline(
  normalizedPeakAccelerations: readonly number[],
  usualStrokeLengthM: number,
): number | null {
  if (normalizedPeakAccelerations.length < CALIBRATION_STROKE_COUNT) return null;
  const middleIndex = CALIBRATION_STROKE_COUNT / 2;
  const [lower = 0, upper = 0] = normalizedPeakAccelerations
    .slice(0, CALIBRATION_STROKE_COUNT)
    .sort((first, second) => first - second)
    .slice(middleIndex - 1);
  return (BASELINE_STROKE_LENGTH_M * (lower + upper)) / 2 / usualStrokeLengthM;
}
