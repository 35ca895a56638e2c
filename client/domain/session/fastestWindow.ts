import { isPlausibleScore } from "@shared/plausibility";

import { EPSILON, findFirstIndex, roundTo } from "./arithmetic";
import { buildDistanceCurve, type DistanceCurve, interpolateSeconds } from "./distanceCurve";
import { type FastestWindow, RACE_DISTANCES_M, type Session } from "./session";
import { type Gap, MAX_BRIDGED_GAP_SECONDS, type Timeline } from "./timeline";
import { getLength, getWorkSegments } from "./timelineLookup";

/** The pauses and long gaps that no window may include, in order. */
function getInterruptions({ pauses, gaps }: Timeline): Gap[] {
  const pauseSpans = pauses.map(({ position, coastDistanceM }) => ({
    start: position,
    end: { ...position, distanceM: position.distanceM + coastDistanceM },
  }));
  const longGaps = gaps.filter((gap) => getLength(gap).seconds > MAX_BRIDGED_GAP_SECONDS);
  return [...pauseSpans, ...longGaps].sort(
    (first, second) => first.start.seconds - second.start.seconds,
  );
}

/** One curve for each uninterrupted part of a work segment. */
function buildContinuousCurves(timeline: Timeline): DistanceCurve[] {
  const interruptions = getInterruptions(timeline);
  const curves: DistanceCurve[] = [];
  let firstIndex = 0;
  for (const segment of getWorkSegments(timeline)) {
    while ((interruptions[firstIndex]?.end.seconds ?? Infinity) < segment.start.seconds) {
      firstIndex++;
    }
    const endIndex = findFirstIndex(
      interruptions.length,
      (index) => (interruptions[index]?.start.seconds ?? 0) > segment.end.seconds,
    );
    const segmentEnd = { start: segment.end, end: segment.end };
    let { start } = segment;
    for (const interruption of [...interruptions.slice(firstIndex, endIndex), segmentEnd]) {
      if (interruption.start.seconds > start.seconds) {
        curves.push(buildDistanceCurve(timeline, start, interruption.start));
      }
      start = {
        seconds: Math.max(start.seconds, interruption.end.seconds),
        distanceM: Math.max(start.distanceM, interruption.end.distanceM),
      };
    }
  }
  return curves;
}

/**
 * A window's duration is piecewise linear in its start, so the fastest one starts or ends on a
 * point of the curve. Each of the two cases takes one pass with two indexes, and interpolates only
 * where the whole points inside the window are faster than the best so far.
 */
function searchCurve(curve: DistanceCurve, lengthM: number): FastestWindow {
  const { seconds, distanceM } = curve;
  const pointCount = distanceM.length;
  const minimumM = lengthM - EPSILON;
  let best = { startSeconds: 0, seconds: Infinity };

  for (let startIndex = 0, endIndex = 1; startIndex < pointCount; startIndex++) {
    const startM = distanceM[startIndex] ?? 0;
    while (endIndex < pointCount && (distanceM[endIndex] ?? 0) - startM < minimumM) endIndex++;
    if (endIndex === pointCount) break;
    const startSeconds = seconds[startIndex] ?? 0;
    if ((seconds[endIndex - 1] ?? 0) - startSeconds >= best.seconds) continue;
    const duration = interpolateSeconds(curve, endIndex, startM + lengthM) - startSeconds;
    if (duration < best.seconds) best = { startSeconds, seconds: duration };
  }

  for (let endIndex = pointCount - 1, startIndex = endIndex; endIndex >= 0; endIndex--) {
    const endM = distanceM[endIndex] ?? 0;
    while (startIndex >= 0 && endM - (distanceM[startIndex] ?? 0) < minimumM) startIndex--;
    if (startIndex < 0) break;
    const endSeconds = seconds[endIndex] ?? 0;
    if (endSeconds - (seconds[startIndex + 1] ?? 0) >= best.seconds) continue;
    const startSeconds = interpolateSeconds(curve, startIndex + 1, endM - lengthM);
    const duration = endSeconds - startSeconds;
    if (duration < best.seconds) best = { startSeconds, seconds: duration };
  }
  return best;
}

function searchCurves(curves: DistanceCurve[], lengthM: number): FastestWindow | null {
  let fastest: FastestWindow | null = null;
  for (const curve of curves) {
    const candidate = searchCurve(curve, lengthM);
    if (candidate.seconds < (fastest?.seconds ?? Infinity)) fastest = candidate;
  }
  return fastest;
}

/** The fastest continuous `distanceM` of work, or null when the session has none that long. */
export function findFastestWindow(timeline: Timeline, distanceM: number): FastestWindow | null {
  return searchCurves(buildContinuousCurves(timeline), distanceM);
}

/** The fastest window of each race distance, to 0.01 s. An implausible time is left out. */
export function findFastestWindows(timeline: Timeline): Session["fastestWindows"] {
  const curves = buildContinuousCurves(timeline);
  const windows: Session["fastestWindows"] = {};
  for (const distanceM of RACE_DISTANCES_M) {
    const fastest = searchCurves(curves, distanceM);
    if (fastest && isPlausibleScore(`t${distanceM}`, fastest.seconds)) {
      windows[distanceM] = {
        startSeconds: roundTo(fastest.startSeconds, 2),
        seconds: roundTo(fastest.seconds, 2),
      };
    }
  }
  return windows;
}
