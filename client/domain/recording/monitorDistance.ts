import { MAX_BRIDGED_GAP_SECONDS } from "@/domain/session/timeline";

import { getTail, isMovingAtReset } from "./counterTail";
import {
  compareCounters,
  type CounterChange,
  type DistanceCounter,
  MAX_LATENCY_SECONDS,
} from "./distanceCounter";
import { applyStrokeTimeout, autoPause, passIdleTime } from "./idleTime";
import { addMonitorStep } from "./monitorIntervals";
import { addMotion, noteActivity, openPause, settlePendingStep } from "./pauses";
import { appendEntry, type Recording } from "./recording";
import { noteSpeed } from "./strokeValues";

/** Limits the time that is credited for a gap in which the athlete mostly stood still. */
const MIN_GAP_SPEED_MPS = 1;

/**
 * The time that the change in distance took. A PM5's clock is free of Bluetooth latency, but it
 * steps back during a rest. Other monitors count whole seconds, which only serves across a gap.
 */
function getMotionSeconds(change: CounterChange): number {
  const { previous, monitorSeconds, wallSeconds, distanceM, isReset } = change;
  if (wallSeconds > MAX_BRIDGED_GAP_SECONDS) {
    return Math.min(monitorSeconds ?? wallSeconds, distanceM / MIN_GAP_SPEED_MPS);
  }
  const hasExactClock = previous.phase !== null && (previous.phase !== "rest" || isReset);
  return hasExactClock ? (monitorSeconds ?? wallSeconds) : wallSeconds;
}

function markMotionEdge(recording: Recording): Recording {
  return recording.openPause
    ? recording
    : appendEntry(recording, "motionEdges", recording.position);
}

/** Completes a PM5's interval or workout at the reset that follows it. */
function applyTail(recording: Recording, change: CounterChange): Recording {
  if (!change.isReset) return recording;
  const countedAtMs = isMovingAtReset(change) ? recording.nowMs : recording.countedAtMs;
  return addMotion({ ...recording, countedAtMs }, getTail(recording, change));
}

/** The new reading, with the end of the old counter if it has just reset. */
function getNextCounter(recording: Recording, change: CounterChange): DistanceCounter {
  const { previous, current, isReset } = change;
  if (!isReset) return current;
  const distanceM = previous.distanceM + getTail(recording, change).distanceM;
  return { ...current, lastReset: { distanceM, atMs: current.readAtMs } };
}

function applyStandstill(recording: Recording, change: CounterChange): Recording {
  const completed = applyTail(recording, change);
  const stopped = settlePendingStep(
    change.previous.isRising ? markMotionEdge(completed) : completed,
  );
  const idle = passIdleTime(stopped, recording.nowMs);
  return addMonitorStep(idle, change, { seconds: 0, distanceM: 0 });
}

/** Accounts for the time between the previous reading and the start of the motion. */
function applyTimeBeforeMotion(
  recording: Recording,
  change: CounterChange,
  motionSeconds: number,
): Recording {
  const { previous, wallSeconds } = change;
  if (!previous.isRising) {
    const idle = passIdleTime(recording, recording.nowMs - motionSeconds * 1000);
    return markMotionEdge(applyTail(idle, change));
  }
  // The stroke packets of a dropout are lost, so the stroke timeout starts again after it.
  const isDropout = wallSeconds > MAX_LATENCY_SECONDS;
  const checked = isDropout
    ? { ...recording, activeAtMs: recording.nowMs }
    : applyStrokeTimeout(recording);
  return applyTail(checked, change);
}

function applyMotion(recording: Recording, change: CounterChange): Recording {
  const { distanceM } = change;
  const motionSeconds = getMotionSeconds(change);
  // Ticks wait for a PM5, but may have counted a part of the time for another monitor.
  const countedSeconds =
    change.previous.phase === null
      ? recording.position.seconds - recording.readingPosition.seconds
      : 0;
  const seconds = Math.max(0, motionSeconds - countedSeconds);
  const prepared = applyTimeBeforeMotion(recording, change, motionSeconds);
  if (motionSeconds <= MAX_BRIDGED_GAP_SECONDS) {
    const strokeValues = noteSpeed(
      prepared.strokeValues,
      distanceM / (motionSeconds || 1),
      seconds,
    );
    return addMonitorStep({ ...prepared, strokeValues }, change, { seconds, distanceM });
  }
  const credited = addMonitorStep(noteActivity(prepared), change, { seconds, distanceM });
  const gap = { start: recording.readingPosition, end: credited.position };
  return recording.state === "paused" ? credited : appendEntry(credited, "gaps", gap);
}

/** Credits what the athlete skied unobserved before a pause that the athlete did not ask for. */
function applyMotionBeforePause(recording: Recording, change: CounterChange): Recording {
  const running: Recording = { ...recording, state: "running", openPause: null };
  const credited = applyMotion({ ...running, countedAtMs: recording.nowMs }, change);
  if (credited.state === "finished") return { ...credited, pauseReason: null };
  return openPause({ ...credited, state: "paused" }, recording.nowMs);
}

function applyChange(recording: Recording, change: CounterChange): Recording {
  const { isLinkLost, pauseReason, isAwaitingFirstStroke } = recording;
  // After an unobserved reset, the counter may contain the meters of another athlete.
  if (change.distanceM === 0 || (isLinkLost && change.isReset)) {
    return applyStandstill(recording, change);
  }
  const isInvoluntaryPause = pauseReason !== null && pauseReason !== "manual";
  return isLinkLost && isInvoluntaryPause && !isAwaitingFirstStroke
    ? applyMotionBeforePause(recording, change)
    : applyMotion(recording, change);
}

/** Applies a reading of the distance counter. The first one only sets the baseline. */
export function applyDistanceReading(recording: Recording, reading: DistanceCounter): Recording {
  const previous = recording.distanceCounter ?? reading;
  const change = compareCounters(previous, reading);
  if (!change) return recording;

  let next = applyChange(recording, change);
  next = {
    ...next,
    distanceCounter: getNextCounter(recording, change),
    readingPosition: next.position,
    countedAtMs: change.current.isRising ? next.nowMs : next.countedAtMs,
    isLinkLost: false,
  };
  // The monitor's piece is over, so the session need not wait for the stroke timeout.
  return reading.phase === "ended" && previous.phase !== "ended" ? autoPause(next) : next;
}
