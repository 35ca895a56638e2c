import type { Session } from "./session";

/** Pace is the time for this distance, and a split has this length. */
export const PACE_DISTANCE_M = 500;

type WorkTotals = Pick<Session, "workSeconds" | "workDistanceM">;

/** Seconds per 500 m, or null when either argument is 0. */
export function getPaceSeconds(seconds: number, distanceM: number): number | null {
  return seconds > 0 && distanceM > 0 ? (PACE_DISTANCE_M * seconds) / distanceM : null;
}

export function getSpeedMps(seconds: number, distanceM: number): number {
  return seconds > 0 ? distanceM / seconds : 0;
}

export function getStrokeRate(seconds: number, strokes: number): number {
  return seconds > 0 ? (60 * strokes) / seconds : 0;
}

export function getAveragePaceSeconds({ workSeconds, workDistanceM }: WorkTotals): number | null {
  return getPaceSeconds(workSeconds, workDistanceM);
}

export function getAverageSpeedMps({ workSeconds, workDistanceM }: WorkTotals): number {
  return getSpeedMps(workSeconds, workDistanceM);
}
