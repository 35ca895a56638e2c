import { clamp, roundTo } from "@/domain/session/arithmetic";
import type { SegmentGoal, SegmentKind } from "@/domain/session/plannedSegment";

import type { CounterChange, DistanceCounter } from "./distanceCounter";
import { addMotion, noteActivity, settlePendingStep } from "./pauses";
import { scaleStep, type Step } from "./progress";
import type { Recording } from "./recording";
import { getSegmentLength, startSegment } from "./segments";

function startMonitorSegment(recording: Recording, kind: SegmentKind): Recording {
  const settled = settlePendingStep(recording);
  const isUnused = settled.segment.kind === kind && getSegmentLength(settled).distanceM === 0;
  return isUnused ? settled : startSegment(settled, kind, null);
}

/** Marks the open segment as an interval or a rest that the monitor runs. */
function setMonitorGoal(recording: Recording, goal: SegmentGoal | null): Recording {
  return { ...recording, segment: { ...recording.segment, monitorInterval: { goal } } };
}

/** Work outside the monitor's intervals, such as a warm-up, is not counted as one of them. */
function startMonitorWork(recording: Recording, counter: DistanceCounter): Recording {
  const started = startMonitorSegment(recording, "work");
  const intervalNumber = recording.segment.monitorInterval ? started.segment.intervalNumber : 1;
  const monitorInterval = counter.isIntervalWorkout ? { goal: counter.goal } : undefined;
  return { ...started, segment: { ...started.segment, intervalNumber, monitorInterval } };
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
  // The app's own plan takes precedence over the monitor's intervals.
  if (segment.plan) return addMotion(recording, step);
  if (current.phase === "rest") {
    if (segment.kind === "rest") return addMotion(recording, step);
    const workFraction = isReset ? 0 : getWorkFraction(change, step);
    const worked = addMotion(recording, scaleStep(step, workFraction));
    const resting = noteActivity(setMonitorGoal(startMonitorSegment(worked, "rest"), null));
    return addMotion(resting, scaleStep(step, 1 - workFraction));
  }

  const isWorking = current.phase === "work" || (current.phase !== "ended" && current.isRising);
  const isCounterStart = isReset || previous.distanceM === 0;
  const isIntervalBoundary = current.isIntervalWorkout || segment.monitorInterval !== undefined;
  if (isWorking && (segment.kind === "rest" || (isCounterStart && isIntervalBoundary))) {
    return addMotion(startMonitorWork(recording, current), step);
  }
  // The session can start within an interval.
  const isInInterval = current.isIntervalWorkout && current.phase === "work";
  return addMotion(isInInterval ? setMonitorGoal(recording, current.goal) : recording, step);
}

/** The monitor reports what remains of a rest, from which its length follows. */
export function applyRestCountdown(recording: Recording, remainingSeconds: number): Recording {
  const { kind, monitorInterval } = recording.segment;
  if (kind !== "rest" || !monitorInterval) return recording;
  const amount = roundTo(getSegmentLength(recording).seconds + remainingSeconds, 2);
  return setMonitorGoal(recording, { unit: "seconds", amount });
}
