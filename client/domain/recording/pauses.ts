import { getNextState, STROKE_TIMEOUT_MS } from "@/domain/session/sessionState";

import { advancePosition, type Step } from "./progress";
import { appendEntry, type Recording } from "./recording";
import { addPoints } from "./segments";

/** An auto-pause that backdating has shortened to less than this did not interrupt anything. */
const MIN_AUTO_PAUSE_SECONDS = 0.5;

/** Stops moving time from `startedAtMs`, unless it stands still already. */
export function openPause(recording: Recording, startedAtMs: number): Recording {
  if (recording.openPause || recording.state === "finished") return recording;
  const { position } = recording;
  return { ...recording, openPause: { position, startedAtMs, pendingStep: null, strokes: 0 } };
}

/** Restarts moving time. Pending motion counts as the drive of the stroke that ends the pause. */
export function closePause(recording: Recording): Recording {
  const { openPause: pause, position, nowMs } = recording;
  if (!pause) return recording;
  const step = pause.pendingStep ?? { seconds: 0, distanceM: 0 };
  const durationSeconds = Math.max(0, (nowMs - pause.startedAtMs) / 1000 - step.seconds);
  const coastDistanceM = position.distanceM - pause.position.distanceM;
  const isInterruption =
    recording.pauseReason !== null || durationSeconds >= MIN_AUTO_PAUSE_SECONDS;
  const isRecorded = coastDistanceM > 0 || (isInterruption && !recording.isAwaitingFirstStroke);
  const entry = { position: pause.position, durationSeconds, coastDistanceM };
  return advancePosition(
    {
      ...(isRecorded ? appendEntry(recording, "pauses", entry) : recording),
      openPause: null,
      isAwaitingFirstStroke: false,
      countedAtMs: nowMs,
      readingPosition: addPoints(position, step),
    },
    step,
  );
}

/** Counts pending motion as coasting: distance without time. It gives a plan no head start. */
export function settlePendingStep(recording: Recording): Recording {
  const pause = recording.openPause;
  if (!pause?.pendingStep) return recording;
  const settled = { ...recording, openPause: { ...pause, pendingStep: null } };
  if (recording.isAwaitingFirstStroke && recording.segment.plan) return settled;
  return advancePosition(settled, { seconds: 0, distanceM: pause.pendingStep.distanceM });
}

/** Adds `step` while moving time runs, defers it in an auto-pause, and drops it in other pauses. */
export function addMotion(recording: Recording, step: Step): Recording {
  if (recording.state === "paused") return recording;
  const pause = recording.openPause;
  if (!pause) return advancePosition(recording, step);
  if (step.distanceM === 0) return recording;

  const pendingStep = pause.pendingStep ? addPoints(pause.pendingStep, step) : step;
  if (pause.pendingStep && pendingStep.seconds > STROKE_TIMEOUT_MS / 1000) {
    return addMotion(settlePendingStep(recording), step);
  }
  return { ...recording, openPause: { ...pause, pendingStep } };
}

/** Notes that the athlete is skiing, which ends an auto-pause or the wait for the first stroke. */
export function noteActivity(recording: Recording): Recording {
  if (recording.state === "paused" || recording.state === "finished") return recording;
  const state = getNextState(recording.state, "stroke");
  return closePause({ ...recording, state, activeAtMs: recording.nowMs });
}

/** Enters the state that only Resume leaves. */
export function pauseRecording(
  recording: Recording,
  pauseReason: NonNullable<Recording["pauseReason"]>,
): Recording {
  const settled = settlePendingStep(recording);
  const state = getNextState(settled.state, "pause");
  if (state === settled.state) return settled;
  // An involuntary pause begins at the last reading.
  const startedAtMs = pauseReason === "manual" ? settled.nowMs : settled.countedAtMs;
  return openPause({ ...settled, state, pauseReason }, startedAtMs);
}

export function resumeRecording(recording: Recording): Recording {
  if (recording.state !== "paused") return recording;
  const running = { ...recording, state: getNextState(recording.state, "resume") };
  return {
    ...(running.isAwaitingFirstStroke ? running : closePause(running)),
    pauseReason: null,
    activeAtMs: recording.nowMs,
    strokeValues: { ...recording.strokeValues, strokeAtMs: null, consecutiveStrokes: 0 },
  };
}
