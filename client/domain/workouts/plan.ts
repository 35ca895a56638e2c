import { PACE_DISTANCE_M } from "@/domain/session/pace";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import type { Timeline } from "@/domain/session/timeline";

import { getTargetPaceSeconds, type WorkoutStep } from "./workout";

function expandRepeat(step: WorkoutStep): PlannedSegment[] {
  const { goal, targetSpm, restSeconds } = step;
  const work: PlannedSegment = {
    kind: "work",
    goal,
    targetPaceSeconds: getTargetPaceSeconds(step),
    targetSpm,
  };
  const rest: PlannedSegment = {
    kind: "rest",
    goal: { unit: "seconds", amount: restSeconds },
    targetPaceSeconds: null,
    targetSpm: null,
  };
  return restSeconds > 0 ? [work, rest] : [work];
}

/** The plan that the recorder follows. It begins and ends with work. */
export function buildPlan(steps: readonly WorkoutStep[]): PlannedSegment[] {
  const plan = steps.flatMap((step) =>
    Array.from({ length: step.repeatCount }, () => expandRepeat(step)).flat(),
  );
  return plan.at(-1)?.kind === "rest" ? plan.slice(0, -1) : plan;
}

/** The whole plan of a recorded session, also after an early stop. Empty if it had none. */
export function getRecordedPlan({ segments, unfinishedPlan }: Timeline): PlannedSegment[] {
  const completedSegments = unfinishedPlan.length > 0 ? segments.slice(0, -1) : segments;
  return [...completedSegments.flatMap(({ plan }) => plan ?? []), ...unfinishedPlan];
}

export function countWorkSegments(plan: readonly PlannedSegment[]): number {
  return plan.filter(({ kind }) => kind === "work").length;
}

/** A single distance, or a pace with a fraction of a second, is expressed as a goal time. */
function getStepTarget(work: PlannedSegment, isOnlySegment: boolean): WorkoutStep["target"] {
  const { goal, targetPaceSeconds } = work;
  if (targetPaceSeconds === null) return null;
  return goal.unit === "meters" && (isOnlySegment || !Number.isInteger(targetPaceSeconds))
    ? { kind: "time", seconds: Math.round((targetPaceSeconds * goal.amount) / PACE_DISTANCE_M) }
    : { kind: "pace", seconds: targetPaceSeconds };
}

function hasSameWork(first: WorkoutStep, second: WorkoutStep): boolean {
  return (
    first.goal.unit === second.goal.unit &&
    first.goal.amount === second.goal.amount &&
    getTargetPaceSeconds(first) === getTargetPaceSeconds(second) &&
    first.targetSpm === second.targetSpm
  );
}

/** The inverse of `buildPlan`: equal consecutive intervals become the repeats of one step. */
export function buildSteps(plan: readonly PlannedSegment[]): WorkoutStep[] {
  const steps: WorkoutStep[] = [];
  plan.forEach((segment, index) => {
    if (segment.kind === "rest") return;
    const next = plan[index + 1];
    const step: WorkoutStep = {
      goal: segment.goal,
      repeatCount: 1,
      restSeconds: next?.kind === "rest" ? next.goal.amount : 0,
      target: getStepTarget(segment, plan.length === 1),
      targetSpm: segment.targetSpm,
    };
    const previous = steps.at(-1);
    const hasSameRest = next === undefined || previous?.restSeconds === step.restSeconds;
    if (previous && hasSameRest && hasSameWork(previous, step)) previous.repeatCount += 1;
    else steps.push(step);
  });
  return steps;
}
