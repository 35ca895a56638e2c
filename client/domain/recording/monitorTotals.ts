import { roundTo } from "@/domain/session/arithmetic";

import { getEarlyTotal, getMissedDistanceM, TOTAL_WINDOW_MS } from "./counterTail";
import type { MonitorSample } from "./monitorSample";
import { advancePosition } from "./progress";
import type { Recording } from "./recording";
import { addPoints, getSegmentLength } from "./segments";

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

function addLateTail(recording: Recording, tailM: number): Recording {
  const { monitorInterval, intervalNumber } = recording.segment;
  const hasJustStarted = getSegmentLength(recording).seconds <= TOTAL_WINDOW_MS / 1000;
  return monitorInterval && intervalNumber > 1 && hasJustStarted
    ? extendPreviousSegment(recording, tailM)
    : advancePosition(recording, { seconds: 0, distanceM: tailM });
}

/** A total describes skiing that the session left out if it arrives before the start or in a pause. */
function canApplyTotal({ state, isAwaitingFirstStroke }: Recording): boolean {
  return state !== "paused" && !isAwaitingFirstStroke;
}

/** Adds the tail from a total whose reset the recording cannot wait for. */
export function applyEarlyTotal(recording: Recording): Recording {
  const counter = recording.distanceCounter;
  const total = counter && getEarlyTotal(counter, recording.nowMs);
  if (!total || !canApplyTotal(recording)) return recording;
  const tailM = getMissedDistanceM(total.distanceM, counter.distanceM);
  const distanceCounter = { ...counter, distanceM: counter.distanceM + tailM, earlyTotal: null };
  return advancePosition({ ...recording, distanceCounter }, { seconds: 0, distanceM: tailM });
}

/**
 * Uses the monitor's totals to add the distance between the last reading and a counter reset. A
 * total can arrive on either side of its reset.
 */
export function applyMonitorTotal(
  recording: Recording,
  { splitTotal, workoutTotal }: MonitorSample,
): Recording {
  const { distanceCounter: counter, nowMs } = recording;
  // The counter spans one interval with its rest, or else the whole workout.
  const total = counter?.isIntervalWorkout ? splitTotal : workoutTotal;
  if (!counter || !total || !canApplyTotal(recording)) return recording;
  const totalM = total.workDistanceM + (splitTotal?.restDistanceM ?? 0);

  const { lastReset } = counter;
  if (lastReset && nowMs - lastReset.atMs <= TOTAL_WINDOW_MS) {
    const tailM = getMissedDistanceM(totalM, lastReset.distanceM);
    const distanceCounter = {
      ...counter,
      lastReset: { ...lastReset, distanceM: lastReset.distanceM + tailM },
    };
    return addLateTail({ ...recording, distanceCounter }, tailM);
  }
  // The monitor repeats the previous workout's summary after a minute.
  if (counter.phase === "waiting") return recording;
  const earlyTotal = { distanceM: totalM, workSeconds: total.workSeconds, atMs: nowMs };
  return { ...recording, distanceCounter: { ...counter, earlyTotal } };
}
