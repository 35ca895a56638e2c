/** A percentile in the lower half says less than the rank. */
const MAX_TOP_PERCENT = 50;

/** The N of "top N%", rounded up. Null for a rank in the lower half of the board. */
export function getTopPercent(rank: number, entryCount: number): number | null {
  const percent = Math.ceil((100 * rank) / entryCount);
  return percent <= MAX_TOP_PERCENT ? percent : null;
}
