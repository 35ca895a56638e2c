import type { LiveValues } from "@/domain/recording/liveValues";
import { PACE_DISTANCE_M } from "@/domain/session/pace";

import { getGhostDistanceM, type Race } from "./ghost";

/** The athlete and the ghost at one moment of a race. */
export interface Standing {
  seconds: number;
  athleteM: number;
  ghostM: number;
  /** Positive when the athlete is ahead. */
  gapM: number;
  remainingM: number;
  /** The finish time at the current pace, or at the average pace while the athlete rests. */
  projectedSeconds: number | null;
}

type RaceProgress = Pick<
  LiveValues,
  "movingSeconds" | "distanceM" | "paceSeconds" | "avgPaceSeconds"
>;

export const FINAL_STRETCH_M = 100;
/** The pace of a standing start would project a time far too slow. */
const MIN_PROJECTION_DISTANCE_M = 20;

export function getStanding(race: Race, progress: RaceProgress): Standing {
  const { movingSeconds: seconds, distanceM: athleteM } = progress;
  const ghostM = getGhostDistanceM(race, seconds);
  const remainingM = Math.max(0, race.distanceM - athleteM);
  const paceSeconds = progress.paceSeconds ?? progress.avgPaceSeconds;
  const projectedSeconds =
    paceSeconds !== null && athleteM >= MIN_PROJECTION_DISTANCE_M
      ? seconds + (remainingM * paceSeconds) / PACE_DISTANCE_M
      : null;
  return { seconds, athleteM, ghostM, gapM: athleteM - ghostM, remainingM, projectedSeconds };
}

export type RacePosition = "ahead" | "level" | "behind";

/** "level" is a gap that rounds to 0 m. */
export function getPosition(gapM: number): RacePosition {
  if (Math.abs(gapM) < 0.5) return "level";
  return gapM > 0 ? "ahead" : "behind";
}
