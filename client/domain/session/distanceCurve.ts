import { clamp, findFirstIndex } from "./arithmetic";
import type { Timeline, TimelinePoint } from "./timeline";

/** Distance over moving time as a polyline. Both columns are non-decreasing. */
export interface DistanceCurve {
  seconds: Float64Array;
  distanceM: Float64Array;
}

/** The curve between two exact points, through the samples and motion edges between them. */
export function buildDistanceCurve(
  { samples, motionEdges }: Timeline,
  start: TimelinePoint,
  end: TimelinePoint,
): DistanceCurve {
  const findEdgeIndex = (seconds: number): number =>
    findFirstIndex(motionEdges.length, (index) => (motionEdges[index]?.seconds ?? 0) >= seconds);
  const edges = motionEdges
    .slice(findEdgeIndex(start.seconds), findEdgeIndex(end.seconds))
    .filter((edge) => edge.seconds > start.seconds);
  const firstSecond = Math.floor(start.seconds) + 1;
  const endSecond = Math.max(firstSecond, Math.ceil(end.seconds));

  const pointCount = 2 + edges.length + endSecond - firstSecond;
  const seconds = new Float64Array(pointCount).fill(start.seconds, 0, 1);
  const distanceM = new Float64Array(pointCount).fill(start.distanceM, 0, 1);
  let second = firstSecond;
  let index = 1;
  let lastDistanceM = start.distanceM;
  for (const point of [...edges, end]) {
    for (; second < point.seconds; second++, index++) {
      // Samples are rounded, so one can lie slightly outside the exact points around it.
      lastDistanceM = Math.max(
        lastDistanceM,
        Math.min(samples.distanceM[second] ?? 0, point.distanceM, end.distanceM),
      );
      seconds[index] = second;
      distanceM[index] = lastDistanceM;
    }
    lastDistanceM = clamp(point.distanceM, lastDistanceM, end.distanceM);
    seconds[index] = point.seconds;
    distanceM[index++] = lastDistanceM;
  }
  return { seconds, distanceM };
}

/** The time at `distanceM` on the line from point `index - 1` to point `index`. */
export function interpolateSeconds(curve: DistanceCurve, index: number, distanceM: number): number {
  const startM = curve.distanceM[index - 1] ?? 0;
  const startSeconds = curve.seconds[index - 1] ?? 0;
  const lengthM = (curve.distanceM[index] ?? startM) - startM;
  if (lengthM === 0) return startSeconds;
  const fraction = Math.min(1, Math.max(0, (distanceM - startM) / lengthM));
  return startSeconds + fraction * ((curve.seconds[index] ?? 0) - startSeconds);
}

/** The first time at which the curve reaches `distanceM`. */
export function getSecondsAt(curve: DistanceCurve, distanceM: number): number {
  const isReached = (index: number): boolean => (curve.distanceM[index] ?? 0) >= distanceM;
  const index = findFirstIndex(curve.distanceM.length, isReached);
  return interpolateSeconds(curve, Math.max(1, index), distanceM);
}
