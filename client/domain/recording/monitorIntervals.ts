import { clamp } from "@/domain/session/arithmetic";
import type { SegmentKind } from "@/domain/session/plannedSegment";

import type { CounterChange } from "./distanceCounter";
import { addMotion, noteActivity, settlePendingStep } from "./pauses";
import { scaleStep, type Step } from "./progress";
import type { Recording } from "./recording";
import { getSegmentLength, startSegment } from "./segments";

/** The app's own plan, if there is one, takes precedence over the monitor's intervals. */
function startMonitorSegment(
  recording: Recording,
  kind: SegmentKind,
  isMonitorInterval: boolean,
): Recording {
  if (recording.segment.plan) return recording;
  const settled = settlePendingStep(recording);
  const isUnused = settled.segment.kind === kind && getSegmentLength(settled).distanceM === 0;
  const started = isUnused ? settled : startSegment(settled, kind, null);
  return { ...started, segment: { ...started.segment, isMonitorInterval } };
}

/** The part of `step` that precedes the goal of the interval in which it began. */
function getWorkFraction({ previous }: CounterChange, step: Step): number {
  const { goal, distanceM, elapsedSeconds } = previous;
  // A goal in calories or watt-minutes cannot be located within the step.
  if (!goal) return 0.5;
  const [remaining, stepAmount] =
    goal.unit === "meters"
      ? [goal.amount - distanceM, step.distanceM]
      : [goal.amount - (elapsedSeconds ?? 0), step.seconds];
  return stepAmount > 0 ? clamp(remaining / stepAmount, 0, 1) : 0;
}

/** Adds `step`, and starts the work or rest segment that the monitor began within it. */
export function addMonitorStep(recording: Recording, change: CounterChange, step: Step): Recording {
  const { previous, current, isReset } = change;
  const { segment } = recording;
  if (current.phase === "rest") {
    if (segment.kind === "rest" || segment.plan) return addMotion(recording, step);
    const workFraction = isReset ? 0 : getWorkFraction(change, step);
    const worked = addMotion(recording, scaleStep(step, workFraction));
    const resting = noteActivity(startMonitorSegment(worked, "rest", true));
    return addMotion(resting, scaleStep(step, 1 - workFraction));
  }

  const isWorking = current.phase === "work" || (current.phase !== "ended" && current.isRising);
  const isCounterStart = isReset || previous.distanceM === 0;
  const isIntervalBoundary = current.isIntervalWorkout || segment.isMonitorInterval;
  const startsWork =
    isWorking && (segment.kind === "rest" || (isCounterStart && isIntervalBoundary));
  return addMotion(
    startsWork ? startMonitorSegment(recording, "work", current.isIntervalWorkout) : recording,
    step,
  );
}
