/** The handle force through one drive, in pounds-force, at equal time steps. It is never empty. */
export type ForceCurve = readonly number[];

export interface AverageCurve {
  curve: ForceCurve;
  strokeCount: number;
}

/** Drives differ in duration, so the average is taken at equal fractions of each drive. */
const AVERAGE_POINT_COUNT = 41;

function getForceAt(curve: ForceCurve, driveFraction: number): number {
  const position = driveFraction * (curve.length - 1);
  const beforeLbf = curve[Math.floor(position)] ?? 0;
  const afterLbf = curve[Math.ceil(position)] ?? 0;
  return beforeLbf + (afterLbf - beforeLbf) * (position % 1);
}

/** Updates a running mean, in a time that does not depend on `average.strokeCount`. */
export function addToAverage(average: AverageCurve | null, curve: ForceCurve): AverageCurve {
  const strokeCount = (average?.strokeCount ?? 0) + 1;
  const meanCurve = Array.from({ length: AVERAGE_POINT_COUNT }, (_, index) => {
    const meanLbf = average?.curve[index] ?? 0;
    const forceLbf = getForceAt(curve, index / (AVERAGE_POINT_COUNT - 1));
    return meanLbf + (forceLbf - meanLbf) / strokeCount;
  });
  return { curve: meanCurve, strokeCount };
}

export function getPeakForce(curve: ForceCurve): number {
  return Math.max(...curve);
}

/** The position of the peak, from 0 at the start of the drive to 1 at its end. */
export function getPeakFraction(curve: ForceCurve): number {
  return curve.indexOf(getPeakForce(curve)) / Math.max(1, curve.length - 1);
}
