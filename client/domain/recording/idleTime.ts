import { getNextState, STROKE_TIMEOUT_MS } from "@/domain/session/sessionState";
import { MAX_BRIDGED_GAP_SECONDS } from "@/domain/session/timeline";

import { MAX_LATENCY_SECONDS } from "./distanceCounter";
import { openPause } from "./pauses";
import { advancePosition } from "./progress";
import type { Recording } from "./recording";

/** A longer time between two events means a suspended process or a changed system clock. */
const MAX_EVENT_INTERVAL_MS = 10_000;

function isResting({ segment, distanceCounter }: Recording): boolean {
  return segment.kind === "rest" && (segment.plan !== null || distanceCounter?.phase === "rest");
}

function canAutoPause(recording: Recording): boolean {
  return recording.options.autoPause && recording.state === "running" && !isResting(recording);
}

function hasStrokeTimedOut(recording: Recording, atMs: number): boolean {
  return canAutoPause(recording) && atMs >= recording.activeAtMs + STROKE_TIMEOUT_MS;
}

/** Moves the recording's own clock to the event at the system time `atMs`. */
export function advanceClock(recording: Recording, atMs: number): Recording {
  const intervalMs = Math.max(0, atMs - recording.lastEventAtMs);
  const nowMs = recording.nowMs + intervalMs;
  const unobservedMs = intervalMs > MAX_EVENT_INTERVAL_MS ? intervalMs : 0;
  return {
    ...recording,
    lastEventAtMs: atMs,
    nowMs,
    countedAtMs: recording.countedAtMs + unobservedMs,
    activeAtMs: isResting(recording) ? nowMs : recording.activeAtMs,
  };
}

/** Auto-pauses at the current position, if the settings and the segment allow it. */
export function autoPause(recording: Recording): Recording {
  if (!canAutoPause(recording)) return recording;
  const state = getNextState(recording.state, "strokeTimeout");
  return openPause({ ...recording, state }, recording.countedAtMs);
}

export function applyStrokeTimeout(recording: Recording): Recording {
  return hasStrokeTimedOut(recording, recording.nowMs) ? autoPause(recording) : recording;
}

/** Counts moving time without distance up to `untilMs`, or up to the stroke timeout before it. */
export function passIdleTime(recording: Recording, untilMs: number): Recording {
  const isTimedOut = hasStrokeTimedOut(recording, untilMs);
  const endMs = isTimedOut ? recording.activeAtMs + STROKE_TIMEOUT_MS : untilMs;
  const seconds = (endMs - recording.countedAtMs) / 1000;
  const counted =
    recording.openPause || seconds <= 0
      ? recording
      : advancePosition({ ...recording, countedAtMs: endMs }, { seconds, distanceM: 0 });
  return isTimedOut ? autoPause(counted) : counted;
}

/**
 * Lets time pass without a reading. While one is due, time waits for it, so that time and distance
 * advance together. `isFinal` is true at Pause and Stop, which cannot wait.
 */
export function passTimeWithoutReading(recording: Recording, isFinal: boolean): Recording {
  const { distanceCounter: counter, nowMs } = recording;
  if (recording.isLinkLost || recording.options.source === "watch") return recording;
  if (!counter) return passIdleTime(recording, nowMs);

  const silenceSeconds = (nowMs - counter.readAtMs) / 1000;
  const canWait = !isFinal && !hasStrokeTimedOut(recording, nowMs);
  if (counter.phase !== null) {
    // A PM5 reports even when idle, so its silence is a lost link and not a stop.
    if (canWait || silenceSeconds > MAX_LATENCY_SECONDS) return recording;
    return counter.isRising ? applyStrokeTimeout(recording) : passIdleTime(recording, nowMs);
  }
  const isReadingDue = counter.isRising && silenceSeconds <= MAX_BRIDGED_GAP_SECONDS;
  const isWaiting = canWait && isReadingDue && !isResting(recording);
  return isWaiting ? recording : passIdleTime(recording, nowMs);
}
