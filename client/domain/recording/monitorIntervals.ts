import { clamp, roundTo } from "@/domain/session/arithmetic";
import type { SegmentKind } from "@/domain/session/plannedSegment";

import {
  type CounterChange,
  isBackToBack,
  MAXIMUM_LATENCY_SECONDS,
  MAXIMUM_TAIL_M,
} from "./distanceCounter";
import type { MonitorSample } from "./monitorSample";
import { addMotion, noteActivity, settlePendingStep } from "./pauses";
import { advance, scaleStep, type Step } from "./progress";
import type { Recording } from "./recording";
import { addPoints, getSegmentLength, startSegment } from "./segments";

/** A total that arrives this soon after a counter reset describes the interval before it. */
const LATE_TOTAL_MS = 5_000;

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
  if (!goal) return 1;
  const [remaining, stepAmount] =
    goal.unit === "meters"
      ? [goal.amount - distanceM, step.distanceM]
      : [goal.amount - (elapsedSeconds ?? 0), step.seconds];
  return stepAmount > 0 ? clamp(remaining / stepAmount, 0, 1) : 0;
}

/** The motion between the last reading of an interval and the reset that follows it. */
export function getTailStep(change: CounterChange): Step {
  const { previous, current, wallSeconds, monitorSeconds, tailM } = change;
  const { goal, elapsedSeconds } = previous;
  const goalSeconds =
    goal?.unit === "seconds" && isBackToBack(previous, current) ? goal.amount : Infinity;
  const remainingSeconds = goalSeconds - (elapsedSeconds ?? 0);
  const seconds =
    remainingSeconds <= wallSeconds + MAXIMUM_LATENCY_SECONDS
      ? remainingSeconds
      : wallSeconds - (monitorSeconds ?? 0);
  return { seconds: Math.max(0, seconds), distanceM: tailM };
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

/** Inserts `tailM` at the start of the open segment, which makes the previous one longer. */
function extendPreviousSegment(recording: Recording, tailM: number): Recording {
  const { segment, openChunk, position, openPause, lastInterval } = recording;
  const tail = { seconds: 0, distanceM: tailM };
  const sampleCount = Math.floor(position.seconds) - Math.floor(segment.start.seconds);
  const firstIndex = openChunk.samples.distanceM.length - sampleCount;
  const distanceM = openChunk.samples.distanceM.map((sampleM, index) =>
    index >= firstIndex ? roundTo(sampleM + tailM, 2) : sampleM,
  );
  const motionEdges = openChunk.motionEdges.map((edge) =>
    edge.seconds >= segment.start.seconds ? addPoints(edge, tail) : edge,
  );
  const isAfterWork = openChunk.segmentStarts.at(-1)?.kind === "work";
  return {
    ...recording,
    position: addPoints(position, tail),
    segment: { ...segment, start: addPoints(segment.start, tail) },
    openPause: openPause && { ...openPause, position: addPoints(openPause.position, tail) },
    completedWork: isAfterWork ? addPoints(recording.completedWork, tail) : recording.completedWork,
    lastInterval:
      lastInterval && isAfterWork
        ? { ...lastInterval, ...addPoints(lastInterval, tail) }
        : lastInterval,
    openChunk: { ...openChunk, samples: { ...openChunk.samples, distanceM }, motionEdges },
  };
}

/** The monitor's total for the counter run that has just ended, if `sample` carries one. */
function getRunTotalM(sample: MonitorSample, isIntervalWorkout: boolean): number | undefined {
  if (!isIntervalWorkout) return sample.workoutTotal?.workDistanceM;
  return sample.splitTotal && sample.splitTotal.workDistanceM + sample.splitTotal.restDistanceM;
}

/** Adds the distance that the monitor counted after the last reading before a reset. */
export function applyMonitorTotal(recording: Recording, sample: MonitorSample): Recording {
  const { distanceCounter: counter, segment, nowMs } = recording;
  if (!counter || recording.state === "paused") return recording;
  const totalM = getRunTotalM(sample, counter.isIntervalWorkout);
  if (totalM === undefined) return recording;

  const { lastReset } = counter;
  const isLate = lastReset !== null && nowMs - lastReset.atMs <= LATE_TOTAL_MS;
  const tailM = totalM - (isLate ? lastReset.distanceM : counter.distanceM);
  // A single piece's early total is followed by a reading of its end, which has the exact time.
  if (tailM <= 0 || tailM > MAXIMUM_TAIL_M || (!isLate && !counter.isIntervalWorkout)) {
    return recording;
  }
  const distanceCounter = isLate
    ? { ...counter, lastReset: null }
    : { ...counter, distanceM: totalM };
  const corrected = { ...recording, distanceCounter };
  const isNewSegment = getSegmentLength(recording).seconds <= LATE_TOTAL_MS / 1000;
  return isLate && isNewSegment && segment.isMonitorInterval && segment.intervalNumber > 1
    ? extendPreviousSegment(corrected, tailM)
    : advance(corrected, { seconds: 0, distanceM: tailM });
}
