export const TECHNIQUE_FAULTS = ["lowRate", "highRate", "paceDrop"] as const;
export type TechniqueFault = (typeof TECHNIQUE_FAULTS)[number];

/** The live values at one stroke. */
export interface StrokeReading {
  movingSeconds: number;
  distanceM: number;
  spm: number;
  speedMps: number;
}

/** Inclusive. */
export interface StrokeRateRange {
  minSpm: number;
  maxSpm: number;
}

export const ROLLING_WINDOW_SECONDS = 60;

// A monitor can report a spike in stroke rate, and a median of five ignores two in a row.
const SMOOTHING_STROKE_COUNT = 5;
const MAX_PACE_RATIO = 1.1;
const TARGET_TOLERANCE_SPM = 2;

/** The range that applies in an interval with a target stroke rate. */
export function getTargetRateRange(targetSpm: number): StrokeRateRange {
  return { minSpm: targetSpm - TARGET_TOLERANCE_SPM, maxSpm: targetSpm + TARGET_TOLERANCE_SPM };
}

function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(sortedValues.length / 2)] ?? NaN;
}

function getAverageSpeedMps(readings: readonly StrokeReading[]): number {
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last || last.movingSeconds <= first.movingSeconds) return 0;
  return (last.distanceM - first.distanceM) / (last.movingSeconds - first.movingSeconds);
}

/** `readings` covers the rolling window, oldest first. The result is ordered by priority. */
export function findTechniqueFaults(
  readings: readonly StrokeReading[],
  { minSpm, maxSpm }: StrokeRateRange,
): TechniqueFault[] {
  const latestReadings = readings.slice(-SMOOTHING_STROKE_COUNT);
  const spm = Math.round(getMedian(latestReadings.map((reading) => reading.spm)));
  const speedMps = getMedian(latestReadings.map((reading) => reading.speedMps));

  const isPresent: Record<TechniqueFault, boolean> = {
    lowRate: spm < minSpm,
    highRate: spm > maxSpm,
    // Pace is the inverse of speed: this is current pace > MAX_PACE_RATIO × average pace.
    paceDrop: getAverageSpeedMps(readings) > MAX_PACE_RATIO * speedMps,
  };
  return TECHNIQUE_FAULTS.filter((fault) => isPresent[fault]);
}
