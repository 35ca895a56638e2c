import { FINAL_STRETCH_M, type Standing } from "./standing";

export type RaceCue = "leadTaken" | "leadLost" | "finalStretch";

export interface Announcer {
  /** Whether the athlete led when a lead was last noted. Null until the first lead. */
  isLeading: boolean | null;
  /** Moving time before which no lead is noted. */
  quietUntilSeconds: number;
  /** The cue that the latest standing caused. */
  cue: RaceCue | null;
}

/** A smaller gap changes sign within one stroke. */
const MIN_LEAD_M = 2;
const START_QUIET_SECONDS = 10;
const CUE_INTERVAL_SECONDS = 20;

export const INITIAL_ANNOUNCER: Announcer = {
  isLeading: null,
  quietUntilSeconds: START_QUIET_SECONDS,
  cue: null,
};

/** A change of lead within a quiet period is announced at its end, if it still holds. */
export function applyStanding(
  announcer: Announcer,
  standing: Standing,
  previous: Standing,
): Announcer {
  const quietUntilSeconds = standing.seconds + CUE_INTERVAL_SECONDS;
  if (previous.remainingM > FINAL_STRETCH_M && standing.remainingM <= FINAL_STRETCH_M) {
    return { ...announcer, quietUntilSeconds, cue: "finalStretch" };
  }

  const isLeading = standing.gapM > 0;
  const isQuiet = standing.seconds < announcer.quietUntilSeconds;
  if (isQuiet || Math.abs(standing.gapM) < MIN_LEAD_M || isLeading === announcer.isLeading) {
    return { ...announcer, cue: null };
  }
  if (announcer.isLeading === null) return { ...announcer, isLeading, cue: null };
  return { isLeading, quietUntilSeconds, cue: isLeading ? "leadTaken" : "leadLost" };
}
