import { roundTo } from "@/domain/session/arithmetic";
import { getAverageSpeedMps } from "@/domain/session/pace";
import type { Session } from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";
import { getDistanceAt } from "@/domain/session/timelineLookup";

import { getGhostDistanceM, getRace, type Race } from "./ghost";

export interface RaceResult extends Race {
  outcome: "won" | "lost" | "deadHeat" | "stopped";
  /** The athlete's time at the finish or at Stop. */
  seconds: number;
  /** The positions when the first of the two finished, or at Stop if that came before the line. */
  athleteM: number;
  ghostM: number;
  /** The difference of the finish times as displayed, to 0.1 s. It is 0 for "stopped". */
  marginSeconds: number;
  hasPause: boolean;
}

/** Null when `session` is no race. Without a `timeline`, the athlete's pace counts as even. */
export function getRaceResult(session: Session, timeline: Timeline | null): RaceResult | null {
  const race = getRace(session);
  if (!race) return null;
  const { workSeconds, workDistanceM } = session;
  // A watch distance that was corrected afterwards can exceed the race distance.
  const seconds = workSeconds * Math.min(1, race.distanceM / workDistanceM);
  const pauses = timeline?.pauses ?? [];
  const result = {
    ...race,
    seconds,
    athleteM: Math.min(workDistanceM, race.distanceM),
    ghostM: getGhostDistanceM(race, seconds),
    marginSeconds: 0,
    hasPause: pauses.some(({ position }) => position.seconds > 0 && position.seconds < seconds),
  };
  if (workDistanceM < race.distanceM) return { ...result, outcome: "stopped" };

  const leadSeconds = roundTo(roundTo(race.ghost.seconds, 1) - roundTo(seconds, 1), 1);
  if (leadSeconds === 0) return { ...result, outcome: "deadHeat", ghostM: race.distanceM };
  if (leadSeconds > 0) return { ...result, outcome: "won", marginSeconds: leadSeconds };
  const athleteM = timeline
    ? getDistanceAt(timeline, race.ghost.seconds)
    : getAverageSpeedMps(session) * race.ghost.seconds;
  return { ...result, outcome: "lost", marginSeconds: -leadSeconds, athleteM };
}
