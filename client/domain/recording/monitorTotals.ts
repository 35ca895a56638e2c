import { roundTo } from "@/domain/session/arithmetic";

import { getMissedDistanceM } from "./distanceCounter";
import type { MonitorSample } from "./monitorSample";
import { advance } from "./progress";
import type { Recording } from "./recording";
import { addPoints, getSegmentLength } from "./segments";

/** A total that arrives this soon after a counter reset describes what preceded the reset. */
const LATE_TOTAL_SECONDS = 5;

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
  const { isMonitorInterval, intervalNumber } = recording.segment;
  const hasJustStarted = getSegmentLength(recording).seconds <= LATE_TOTAL_SECONDS;
  return isMonitorInterval && intervalNumber > 1 && hasJustStarted
    ? extendPreviousSegment(recording, tailM)
    : advance(recording, { seconds: 0, distanceM: tailM });
}

/**
 * Uses the monitor's totals to add the distance between the last reading and a counter reset. An
 * interval's total can arrive on either side of its reset.
 */
export function applyMonitorTotal(
  recording: Recording,
  { splitTotal, workoutTotal }: MonitorSample,
): Recording {
  const counter = recording.distanceCounter;
  if (!counter || recording.state === "paused") return recording;
  const intervalTotalM = splitTotal && splitTotal.workDistanceM + splitTotal.restDistanceM;
  const totalM = counter.isIntervalWorkout ? intervalTotalM : workoutTotal?.workDistanceM;
  if (totalM === undefined) return recording;

  const { lastReset } = counter;
  if (lastReset && recording.nowMs - lastReset.atMs <= LATE_TOTAL_SECONDS * 1000) {
    const tailM = getMissedDistanceM(totalM, lastReset.distanceM);
    const distanceCounter = {
      ...counter,
      lastReset: { ...lastReset, distanceM: lastReset.distanceM + tailM },
    };
    return addLateTail({ ...recording, distanceCounter }, tailM);
  }
  if (!splitTotal) return recording;
  const earlyTotal = { distanceM: totalM, workSeconds: splitTotal.workSeconds };
  return { ...recording, distanceCounter: { ...counter, earlyTotal } };
}
