import type { ScoreKind } from "@shared/plausibility";

/**
 * Converts a score to an integer for which lower is better: tenths of a second, or negated meters.
 * That is the precision that athletes see, so values that look equal share a rank.
 */
export function convertToSortKey(kind: ScoreKind, value: number): number {
  return kind === "rolling14d" ? -Math.round(value) : Math.round(value * 10);
}

export function convertFromSortKey(kind: ScoreKind, sortKey: number): number {
  return kind === "rolling14d" ? -sortKey : sortKey / 10;
}
