/** The tolerance for comparing sums of distances or times, which carry floating-point error. */
export const EPSILON = 1e-6;

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** The largest positive value, or null when there is none. */
export function getMaximum(values: readonly (number | null)[]): number | null {
  return values.reduce((max, value) => (value !== null && value > (max ?? 0) ? value : max), null);
}

/** The mean of the values that are not null, or null when there is none. */
export function getMean(values: readonly (number | null)[]): number | null {
  let sum = 0;
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? null;
    if (value === null) continue;
    sum += value;
    count++;
  }
  return count === 0 ? null : sum / count;
}

/** The first index in `0..length` at which the monotonic `predicate` holds, by binary search. */
export function findFirstIndex(length: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
