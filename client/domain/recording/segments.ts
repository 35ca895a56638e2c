import { EPSILON } from "@/domain/session/arithmetic";
import type { PlannedSegment, SegmentGoal, SegmentKind } from "@/domain/session/plannedSegment";
import type { TimelinePoint } from "@/domain/session/timeline";
import { getLength } from "@/domain/session/timelineLookup";

import { appendEntry, type Recording } from "./recording";

export function addPoints(first: TimelinePoint, second: TimelinePoint): TimelinePoint {
  return { seconds: first.seconds + second.seconds, distanceM: first.distanceM + second.distanceM };
}

export function getSegmentLength({ segment, position }: Recording): TimelinePoint {
  return getLength({ start: segment.start, end: position });
}

/** How much of `unit` the open segment has covered. */
export function getSegmentAmount(recording: Recording, unit: SegmentGoal["unit"]): number {
  if (unit === "kcal") return recording.estimatedKcal - recording.segment.kcalBefore;
  const { seconds, distanceM } = getSegmentLength(recording);
  return unit === "meters" ? distanceM : seconds;
}

/** The steps of the plan whose goals have not been reached. */
export function getUnfinishedPlan(recording: Recording): PlannedSegment[] {
  const { plan, planIndex } = recording.segment;
  if (plan === null || planIndex === null) return [];
  const isReached = getSegmentAmount(recording, plan.goal.unit) >= plan.goal.amount - EPSILON;
  return recording.options.plan.slice(isReached ? planIndex + 1 : planIndex);
}

/** The total of all work so far, the open segment included. */
export function getWorkTotal(recording: Recording): TimelinePoint {
  const { completedWork, segment } = recording;
  if (segment.kind === "rest") return completedWork;
  return addPoints(completedWork, getSegmentLength(recording));
}

/** Ends the open segment at the current position. `planIndex` is null outside a plan. */
export function startSegment(
  recording: Recording,
  kind: SegmentKind,
  planIndex: number | null,
): Recording {
  const { segment, strokes } = recording;
  const result = {
    ...getSegmentLength(recording),
    number: segment.intervalNumber,
    strokes: strokes - segment.strokesBefore,
  };
  return {
    ...appendEntry(recording, "segmentStarts", {
      kind: segment.kind,
      start: segment.start,
      plan: segment.plan,
      ...(segment.monitorInterval && { monitorInterval: segment.monitorInterval }),
      strokesBefore: segment.strokesBefore,
    }),
    completedWork: getWorkTotal(recording),
    lastInterval: segment.kind === "work" ? result : recording.lastInterval,
    segment: {
      kind,
      start: recording.position,
      plan: planIndex === null ? null : (recording.options.plan[planIndex] ?? null),
      strokesBefore: strokes,
      kcalBefore: recording.estimatedKcal,
      intervalNumber: segment.intervalNumber + (kind === "work" ? 1 : 0),
      planIndex,
    },
  };
}
