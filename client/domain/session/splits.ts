import { memoizeByReference } from "../memoizeByReference";
import { EPSILON, getMean } from "./arithmetic";
import { buildDistanceCurve, getSecondsAt } from "./distanceCurve";
import { PACE_DISTANCE_M } from "./pace";
import type { Timeline } from "./timeline";
import { getLength, getWorkSegments, sliceColumnRanges, type SecondsRange } from "./timelineLookup";

export interface Split {
  /** From 0. */
  index: number;
  /** 500, except in the last split. */
  distanceM: number;
  seconds: number;
  spm: number;
}

/** A shorter remainder joins the previous split, because it would display as 0 m. */
const MIN_SPLIT_M = 0.5;

/** The start and end, in moving time, of each part of a split. A rest divides a split in two. */
type SplitParts = SecondsRange[];

function divideWork(timeline: Timeline, splitCount: number): SplitParts[] {
  const splits = Array.from({ length: splitCount }, (): SplitParts => []);
  let index = 0;
  let previousWorkM = 0;
  for (const segment of getWorkSegments(timeline)) {
    const { start, end } = segment;
    const curve = buildDistanceCurve(timeline, start, end);
    let startSeconds = start.seconds;
    for (; index < splitCount - 1; index++) {
      const boundaryM = start.distanceM + (index + 1) * PACE_DISTANCE_M - previousWorkM;
      if (boundaryM > end.distanceM + EPSILON) break;
      const endSeconds = getSecondsAt(curve, boundaryM);
      splits[index]?.push([startSeconds, endSeconds]);
      startSeconds = endSeconds;
    }
    splits[index]?.push([startSeconds, end.seconds]);
    previousWorkM += getLength(segment).distanceM;
  }
  return splits;
}

/** The 500 m splits of the work segments. They add up to the session's work distance and time. */
export const getSplits = memoizeByReference((timeline: Timeline): Split[] => {
  const workM = getWorkSegments(timeline).reduce(
    (sum, segment) => sum + getLength(segment).distanceM,
    0,
  );
  if (workM === 0) return [];
  const splitCount = Math.max(1, Math.ceil((workM - MIN_SPLIT_M) / PACE_DISTANCE_M));
  return divideWork(timeline, splitCount).map((parts, index) => {
    const rates = sliceColumnRanges(timeline.samples.spm, parts);
    return {
      index,
      distanceM: index < splitCount - 1 ? PACE_DISTANCE_M : workM - index * PACE_DISTANCE_M,
      seconds: parts.reduce((sum, [start, end]) => sum + end - start, 0),
      // A rate of 0 means that none was known, as in the first stroke.
      spm: getMean(rates.filter((spm) => spm > 0)) ?? 0,
    };
  });
});
