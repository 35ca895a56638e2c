/** The upper median, or undefined for no values. */
export function getMedian(values: readonly number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}
