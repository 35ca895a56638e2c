import { MAX_BRIDGED_GAP_SECONDS } from "@/domain/session/timeline";

import { closePause, openPause } from "./pauses";
import { advancePosition } from "./progress";
import { appendEntry, type Recording } from "./recording";
import type { WatchReading } from "./recordingEvent";
import { noteStrokes } from "./strokeValues";

function applyTotals(recording: Recording, reading: WatchReading): Recording {
  const { position, strokes, nowMs } = recording;
  const newStrokes = Math.max(0, reading.strokes - strokes);
  const step = {
    seconds: Math.max(0, reading.movingSeconds - position.seconds),
    distanceM: Math.max(0, reading.distanceM - position.distanceM),
  };
  if (newStrokes === 0 && step.seconds === 0 && step.distanceM === 0) return recording;

  const { strokeValues } = recording;
  const noted = newStrokes > 0 ? noteStrokes(strokeValues, newStrokes, nowMs) : strokeValues;
  const advanced = advancePosition(
    {
      ...closePause(recording),
      strokes: strokes + newStrokes,
      strokeValues: { ...noted, spm: reading.spm, speedMps: reading.speedMps },
    },
    step,
  );
  const isGap = step.seconds > MAX_BRIDGED_GAP_SECONDS && newStrokes > 1;
  return isGap
    ? appendEntry(advanced, "gaps", { start: position, end: advanced.position })
    : advanced;
}

/** Mirrors the watch, which owns the state. Totals below the current ones add nothing. */
export function applyWatchReading(recording: Recording, reading: WatchReading): Recording {
  const next = { ...applyTotals(recording, reading), countedAtMs: recording.nowMs };
  if (next.state === "finished") return next;

  const { state } = reading;
  if (state === "running") {
    const running = next.isAwaitingFirstStroke ? next : closePause(next);
    return { ...running, state, pauseReason: null, isLinkLost: false };
  }
  const pauseReason = state === "paused" ? "manual" : null;
  return openPause({ ...next, state, pauseReason, isLinkLost: false }, next.nowMs);
}
