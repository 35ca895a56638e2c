import { createDistanceCounter } from "./distanceCounter";
import { addHeartRate } from "./heartRate";
import { applyDistanceReading } from "./monitorDistance";
import { applyRestCountdown } from "./monitorIntervals";
import type { MonitorSample } from "./monitorSample";
import { applyEarlyTotal, applyMonitorTotal } from "./monitorTotals";
import { noteActivity } from "./pauses";
import type { Recording } from "./recording";
import { hasStrokeCount, readStrokes } from "./strokeCounter";
import { mergeStrokeValues, noteStrokes } from "./strokeValues";

/** Whether the distance has just risen on a monitor that gives no other sign of a stroke. */
function isSkiingUncounted({ strokeCounter, distanceCounter, nowMs }: Recording): boolean {
  if (hasStrokeCount(strokeCounter) || strokeCounter.isDriving !== null) return false;
  return distanceCounter !== null && distanceCounter.isRising && distanceCounter.readAtMs === nowMs;
}

function applyStrokesWhilePaused(recording: Recording, newStrokes: number): Recording {
  const { openPause, pauseReason } = recording;
  // A jump in the count belongs to the gap that an involuntary pause credits.
  const gapStrokes = pauseReason === "manual" ? 0 : Math.max(0, newStrokes - 1);
  return {
    ...recording,
    strokes: recording.strokes + gapStrokes,
    openPause: openPause && { ...openPause, strokes: openPause.strokes + newStrokes - gapStrokes },
  };
}

function applyStrokes(recording: Recording, sample: MonitorSample): Recording {
  const { counter, newStrokes } = readStrokes(recording.strokeCounter, sample, recording.nowMs);
  const read = { ...recording, strokeCounter: counter };
  if (newStrokes === 0 && !isSkiingUncounted(read)) return read;
  // After a piece has ended, only the late count of its last stroke still belongs to it.
  const isPieceEnded = read.distanceCounter?.phase === "ended";
  if (isPieceEnded && sample.strokeCount === undefined) return read;
  if (read.state === "paused") return applyStrokesWhilePaused(read, Math.max(1, newStrokes));

  const counted = {
    ...read,
    strokes: read.strokes + newStrokes,
    strokeValues: noteStrokes(read.strokeValues, newStrokes, read.nowMs),
  };
  return isPieceEnded ? counted : noteActivity(counted);
}

export function applyMonitorSample(recording: Recording, sample: MonitorSample): Recording {
  const { nowMs } = recording;
  const heartRates = addHeartRate(recording.heartRates, "monitor", sample.hr ?? 0, nowMs);
  let next = { ...recording, heartRates };
  if (sample.distanceM !== undefined) {
    next = applyDistanceReading(next, createDistanceCounter(sample, sample.distanceM, nowMs));
  }
  if (next.state === "finished") return next;
  next = applyMonitorTotal(next, sample);
  if (sample.remainingRestSeconds) next = applyRestCountdown(next, sample.remainingRestSeconds);
  // The counters of an ended workout stand still until the athlete presses Menu.
  if (next.distanceCounter?.phase === "ended") next = applyEarlyTotal(next);
  next = applyStrokes(next, sample);
  return { ...next, strokeValues: mergeStrokeValues(next.strokeValues, sample) };
}
