import { findFirstIndex } from "../session/arithmetic";

/** Points as two columns of equal length. `x` never decreases, and a `y` of NaN is missing. */
export interface Series {
  x: ArrayLike<number>;
  y: ArrayLike<number>;
}

export interface Range {
  min: number;
  max: number;
}

const UNBOUNDED: Range = { min: -Infinity, max: Infinity };

/** Skips NaN and the values outside `bounds`, and returns null when nothing else is left. */
export function getRange(values: ArrayLike<number>, bounds = UNBOUNDED): Range | null {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? NaN;
    if (value < bounds.min || value > bounds.max) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? { min, max } : null;
}

export function mergeRanges(ranges: readonly (Range | null)[]): Range | null {
  return getRange(ranges.flatMap((range) => (range ? [range.min, range.max] : [])));
}

/** One value in this many is sorted to find an upper bound in `selectSortedValue`. */
const SUBSET_STRIDE = 7;

/**
 * The value that sorting would put at `sortedIndex`. `values` must hold no NaN. A subset's value at
 * that index is an upper bound, so a low index needs only a small part of `values` sorted.
 */
export function selectSortedValue(values: Float64Array, sortedIndex: number): number {
  const subset = new Float64Array(Math.floor(values.length / SUBSET_STRIDE));
  for (let index = 0; index < subset.length; index++) {
    subset[index] = values[index * SUBSET_STRIDE] ?? NaN;
  }
  const upperBound = subset.sort()[sortedIndex] ?? Infinity;
  const lowerValues: number[] = [];
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? NaN;
    if (value < upperBound) lowerValues.push(value);
  }
  return new Float64Array(lowerValues).sort()[sortedIndex] ?? upperBound;
}

/** `xValues` never decreases. */
export function findNearestIndex(xValues: ArrayLike<number>, x: number): number {
  const getX = (index: number): number => xValues[index] ?? Infinity;
  const nextIndex = findFirstIndex(xValues.length, (index) => getX(index) >= x);
  return x - (xValues[nextIndex - 1] ?? -Infinity) < getX(nextIndex) - x
    ? nextIndex - 1
    : nextIndex;
}

/** The value of the point nearest to `x`, or NaN beyond the end of `series`. */
export function getValueAt(series: Series, x: number): number {
  const lastX = series.x[series.x.length - 1] ?? -Infinity;
  return x > lastX ? NaN : (series.y[findNearestIndex(series.x, x)] ?? NaN);
}

/** A centred moving average. It keeps each NaN, and never averages across one. */
export function smoothValues(values: Float64Array, radius: number): Float64Array {
  const smoothed = new Float64Array(values.length).fill(NaN);
  let windowStart = 0;
  let windowEnd = 0;
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) {
      windowStart = windowEnd = index + 1;
      sum = 0;
      continue;
    }
    while (windowEnd <= index + radius && !Number.isNaN(values[windowEnd] ?? NaN)) {
      sum += values[windowEnd++] ?? 0;
    }
    while (windowStart < index - radius) sum -= values[windowStart++] ?? 0;
    smoothed[index] = sum / (windowEnd - windowStart);
  }
  return smoothed;
}
