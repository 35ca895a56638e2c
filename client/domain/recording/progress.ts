import { clamp, EPSILON, roundTo } from "@/domain/session/arithmetic";
import { estimateKcal, estimatePowerW } from "@/domain/session/calories";
import { getSpeedMps } from "@/domain/session/pace";
import { getNextState } from "@/domain/session/sessionState";
import type { TimelinePoint } from "@/domain/session/timeline";
import { getLength } from "@/domain/session/timelineLookup";
import { MAX_SESSION_SECONDS } from "@shared/plausibility";

import { MAX_SPEED_MPS } from "./distanceCounter";
import { getHeartRate } from "./heartRate";
import { advanceSplit } from "./liveSplit";
import type { Recording } from "./recording";
import { appendSample, CHUNK_SAMPLE_COUNT, createEmptyChunk, type Sample } from "./recordingChunk";
import { addPoints, getSegmentAmount, getWorkTotal, startSegment } from "./segments";
import { getCurrentValues } from "./strokeValues";

/** An increase of moving time and distance. */
export type Step = TimelinePoint;

export function scaleStep({ seconds, distanceM }: Step, factor: number): Step {
  return { seconds: seconds * factor, distanceM: distanceM * factor };
}

/** The values that the samples within `step` receive. */
function getStepValues(recording: Recording, step: Step): Omit<Sample, "distanceM"> {
  const { strokeValues, heartRates, nowMs } = recording;
  const { spm, speedMps, powerW } = getCurrentValues(strokeValues, nowMs);
  const stepSpeedMps = Math.min(MAX_SPEED_MPS, getSpeedMps(step.seconds, step.distanceM));
  const idlePowerW = strokeValues.hasPower && step.distanceM === 0 ? 0 : null;
  return {
    spm: roundTo(spm ?? 0, 1),
    speedMps: roundTo(speedMps ?? stepSpeedMps, 2),
    powerW: powerW ?? idlePowerW,
    hr: getHeartRate(heartRates, nowMs),
  };
}

function getStepKcal(recording: Recording, step: Step): number {
  const { powerW, speedMps } = getStepValues(recording, step);
  return estimateKcal(powerW ?? estimatePowerW(speedMps), recording.options.weightKg, step.seconds);
}

/** Moves the position by `step`, with one sample at each whole second on the way. */
function applyStep(recording: Recording, step: Step): Recording {
  const start = recording.position;
  const position = addPoints(start, step);
  let { openChunk, chunks } = recording;
  const firstSecond = Math.floor(start.seconds + EPSILON) + 1;
  for (let second = firstSecond; second <= position.seconds + EPSILON; second++) {
    const fraction = Math.min(1, (second - start.seconds) / step.seconds);
    const distanceM = roundTo(start.distanceM + fraction * step.distanceM, 2);
    openChunk = appendSample(openChunk, { ...getStepValues(recording, step), distanceM });
    if (openChunk.samples.distanceM.length === CHUNK_SAMPLE_COUNT) {
      chunks = [...chunks, openChunk];
      openChunk = createEmptyChunk();
    }
  }
  const estimatedKcal = recording.estimatedKcal + getStepKcal(recording, step);
  const split =
    recording.segment.kind === "work"
      ? advanceSplit(recording.split, getWorkTotal(recording), step)
      : recording.split;
  return { ...recording, position, estimatedKcal, split, openChunk, chunks };
}

/** The fraction of a step of `stepAmount` that covers `remaining`, or Infinity if it falls short. */
function getFraction(remaining: number, stepAmount: number): number {
  if (stepAmount === 0 || remaining > stepAmount + EPSILON) return Infinity;
  return clamp(remaining / stepAmount, 0, 1);
}

function getGoalFraction(recording: Recording, step: Step): number {
  const goal = recording.segment.plan?.goal;
  if (!goal) return Infinity;
  const remaining = goal.amount - getSegmentAmount(recording, goal.unit);
  if (goal.unit === "kcal") return getFraction(remaining, getStepKcal(recording, step));
  return getFraction(remaining, goal.unit === "meters" ? step.distanceM : step.seconds);
}

export function finishRecording(recording: Recording): Recording {
  const state = getNextState(recording.state, "stop");
  return { ...recording, state, pauseReason: null, openPause: null };
}

/**
 * Adds `step` to the session, which is the only way its moving time and distance change. A goal of
 * the plan or the 24-hour limit cuts the step at the exact point where it is reached.
 */
export function advancePosition(recording: Recording, step: Step): Recording {
  if (recording.state === "finished") return recording;
  const remainingSeconds = MAX_SESSION_SECONDS - recording.position.seconds;
  const limitFraction = getFraction(remainingSeconds, step.seconds);
  const fraction = Math.min(limitFraction, getGoalFraction(recording, step));
  if (fraction === Infinity) return applyStep(recording, step);

  const completedStep = scaleStep(step, fraction);
  const atBoundary = applyStep(recording, completedStep);
  const nextIndex = (recording.segment.planIndex ?? 0) + 1;
  const nextPlan = recording.options.plan[nextIndex];
  if (!nextPlan || fraction === limitFraction) return finishRecording(atBoundary);
  const remainingStep = getLength({ start: completedStep, end: step });
  return advancePosition(startSegment(atBoundary, nextPlan.kind, nextIndex), remainingStep);
}
