import { sumBy } from "../session/arithmetic";
import { PACE_DISTANCE_M } from "../session/pace";
import type { Split } from "../session/splits";

/** Halves whose times differ by no more than this are even: about 2 s per 500 m. */
const EVEN_PACING_TOLERANCE = 0.015;

export interface Pacing {
  kind: "even" | "negative" | "fading";
  /** The second half's pace minus the first half's, per 500 m. */
  differenceSeconds: number;
  /** The mean pace of both halves, per 500 m. */
  evenPaceSeconds: number;
}

interface SplitInsights {
  fastest: Split;
  slowest: Split;
  pacing: Pacing;
}

/** False for the remainder at the end of a session. */
export function isFullSplit(split: Split): boolean {
  return Math.round(split.distanceM) >= PACE_DISTANCE_M;
}

/** Returns null for fewer than two full splits. A shorter last split is ignored. */
export function getSplitInsights(splits: readonly Split[]): SplitInsights | null {
  const fullSplits = splits.filter(isFullSplit);
  if (fullSplits.length < 2) return null;
  return {
    fastest: fullSplits.reduce((best, split) => (split.seconds < best.seconds ? split : best)),
    slowest: fullSplits.reduce((worst, split) => (split.seconds > worst.seconds ? split : worst)),
    pacing: getPacing(fullSplits),
  };
}

/** The middle split of an odd count belongs to neither half. */
function getPacing(fullSplits: readonly Split[]): Pacing {
  const halfCount = Math.floor(fullSplits.length / 2);
  const firstHalfSeconds = getMeanSeconds(fullSplits.slice(0, halfCount));
  const secondHalfSeconds = getMeanSeconds(fullSplits.slice(-halfCount));
  const differenceSeconds = secondHalfSeconds - firstHalfSeconds;
  return {
    kind: getPacingKind(differenceSeconds / firstHalfSeconds),
    differenceSeconds,
    evenPaceSeconds: (firstHalfSeconds + secondHalfSeconds) / 2,
  };
}

function getPacingKind(relativeDifference: number): Pacing["kind"] {
  if (Math.abs(relativeDifference) <= EVEN_PACING_TOLERANCE) return "even";
  return relativeDifference < 0 ? "negative" : "fading";
}

function getMeanSeconds(splits: readonly Split[]): number {
  return sumBy(splits, (split) => split.seconds) / splits.length;
}
