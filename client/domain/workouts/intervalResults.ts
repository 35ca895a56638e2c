import { memoizeByReference } from "@/domain/memoizeByReference";
import { addPoints } from "@/domain/recording/segments";
import { EPSILON } from "@/domain/session/arithmetic";
import { getIntervalSegments, getSkiedSegments } from "@/domain/session/intervalSegments";
import { PACE_DISTANCE_M } from "@/domain/session/pace";
import { getSegmentAverages, type SegmentAverages } from "@/domain/session/segmentAverages";
import type { Segment, Timeline, TimelinePoint } from "@/domain/session/timeline";
import { getLength } from "@/domain/session/timelineLookup";

import { getLeadSeconds } from "./target";

export interface IntervalResult extends SegmentAverages {
  /** From 1. Null for free skiing before or after the monitor's intervals. */
  number: number | null;
  /** Positive when faster than the target pace. Null without one. */
  leadSeconds: number | null;
  /** False for the interval in which the workout was stopped. */
  isComplete: boolean;
  /** The rest that followed. */
  rest: TimelinePoint | null;
}

/** A monitor's last reading of an interval can precede its end by this fraction of the goal. */
const MONITOR_GOAL_TOLERANCE = 0.02;

function isSegmentComplete(
  segment: Segment,
  next: Segment | undefined,
  timeline: Timeline,
): boolean {
  const goal = segment.monitorInterval?.goal;
  if (!goal) return next !== undefined || timeline.unfinishedPlan.length === 0;
  const { seconds, distanceM } = getLength(segment);
  const amount = goal.unit === "meters" ? distanceM : seconds;
  return next?.kind === "rest" || amount >= goal.amount * (1 - MONITOR_GOAL_TOLERANCE);
}

/** One result for each work segment, whether a plan or the monitor defined it. */
export const getIntervalResults = memoizeByReference((timeline: Timeline): IntervalResult[] => {
  const { segments } = timeline;
  const intervals = getIntervalSegments(timeline);
  return getSkiedSegments(timeline).map((segment) => {
    const next = segments[segments.indexOf(segment) + 1];
    return {
      ...getSegmentAverages(timeline, [segment]),
      number: intervals.includes(segment) ? intervals.indexOf(segment) + 1 : null,
      leadSeconds: getLeadSeconds(getLength(segment), segment.plan),
      isComplete: isSegmentComplete(segment, next, timeline),
      rest: next?.kind === "rest" ? getLength(next) : null,
    };
  });
});

export function getIntervalTotal(timeline: Timeline): SegmentAverages {
  return getSegmentAverages(timeline, getIntervalSegments(timeline));
}

export function findFastestInterval(
  results: readonly IntervalResult[],
): IntervalResult | undefined {
  const completeResults = results.filter(({ number, isComplete }) => number !== null && isComplete);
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
