import { memoizeByReference } from "@/domain/memoizeByReference";
import { addPoints } from "@/domain/recording/segments";
import { EPSILON, getMean } from "@/domain/session/arithmetic";
import { getPaceSeconds, getStrokeRate, PACE_DISTANCE_M } from "@/domain/session/pace";
import type { Segment, Timeline, TimelinePoint } from "@/domain/session/timeline";
import { getLength, sliceColumn } from "@/domain/session/timelineLookup";

import { getLeadSeconds } from "./target";

export interface IntervalResult extends TimelinePoint {
  /** From 1. */
  number: number;
  paceSeconds: number | null;
  spm: number;
  powerW: number | null;
  hr: number | null;
  /** Positive when faster than the target pace. Null without one. */
  leadSeconds: number | null;
  /** False for the interval in which a guided workout was stopped. */
  isComplete: boolean;
  /** The rest that followed. */
  rest: TimelinePoint | null;
}

/** A monitor's reset can leave a segment without distance, which is no interval. */
function isInterval(segment: Segment): boolean {
  const { seconds, distanceM } = getLength(segment);
  return segment.kind === "work" && (distanceM > 0 || (segment.plan !== null && seconds > 0));
}

/** One result for each work segment, whether a plan or the monitor defined it. */
export const getIntervalResults = memoizeByReference((timeline: Timeline): IntervalResult[] => {
  const { segments, samples, unfinishedPlan } = timeline;
  const results: IntervalResult[] = [];
  segments.forEach((segment, index) => {
    if (!isInterval(segment)) return;
    const { start, end, strokes, plan } = segment;
    const length = getLength(segment);
    const next = segments[index + 1];
    results.push({
      ...length,
      number: results.length + 1,
      paceSeconds: getPaceSeconds(length.seconds, length.distanceM),
      spm: getStrokeRate(length.seconds, strokes),
      powerW: getMean(sliceColumn(samples.powerW, start.seconds, end.seconds)),
      hr: getMean(sliceColumn(samples.hr, start.seconds, end.seconds)),
      leadSeconds: getLeadSeconds(length, plan),
      isComplete: next !== undefined || unfinishedPlan.length === 0,
      rest: next?.kind === "rest" ? getLength(next) : null,
    });
  });
  return results;
});

export function findFastestInterval(
  results: readonly IntervalResult[],
): IntervalResult | undefined {
  const completeResults = results.filter(({ isComplete }) => isComplete);
  const fastestPace = Math.min(
    ...completeResults.map(({ paceSeconds }) => paceSeconds ?? Infinity),
  );
  return completeResults.find(({ paceSeconds }) => paceSeconds === fastestPace);
}

/** Whether the session has intervals and none is longer than a split, so splits add nothing. */
export function hasOnlyShortIntervals(timeline: Timeline): boolean {
  const results = getIntervalResults(timeline);
  return (
    results.length > 1 && results.every(({ distanceM }) => distanceM <= PACE_DISTANCE_M + EPSILON)
  );
}

export function getRestTotal({ segments }: Timeline): TimelinePoint {
  return segments
    .filter(({ kind }) => kind === "rest")
    .map(getLength)
    .reduce(addPoints, { seconds: 0, distanceM: 0 });
}
