import type { SessionState } from "./sessionState";

export const SESSION_SOURCES = ["monitor", "watch"] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

export const RACE_DISTANCES_M = [500, 1000, 2000] as const;
export type RaceDistanceM = (typeof RACE_DISTANCES_M)[number];

/** The fastest continuous stretch of one race distance inside a session. */
export interface FastestWindow {
  /** Moving time at which the window starts. */
  startSeconds: number;
  seconds: number;
}

/** The opponent of an arcade race. */
export interface RaceGhost {
  kind: "personalBest" | "defaultPace" | "friend";
  /** The friend's nickname, or null for the other kinds. */
  nickname: string | null;
  seconds: number;
  /** The times at equally spaced marks between start and finish. Absent for an even pace. */
  markSeconds?: number[];
}

/** How a watch session's values were derived, which a distance correction needs. */
export interface WatchEstimate {
  /** The baseline that yields the session's current distance. Null if none was calibrated. */
  baseline: number | null;
  /** False when the watch measured `kcal`. */
  isEnergyEstimated: boolean;
}

/** The summary of a session: everything that lists, totals and personal bests need. */
export interface Session {
  id: string;
  /** ISO 8601 in UTC. */
  startedAt: string;
  endedAt: string;
  /** Local time minus UTC at the start. It fixes the session's calendar day, also after travel. */
  utcOffsetMinutes: number;
  source: SessionSource;
  mode: "free" | "arcade";
  arcadeTarget: RaceDistanceM | null;
  ghost: RaceGhost | null;
  state: SessionState;
  /** Whole seconds in the running state, work and rest. */
  movingSeconds: number;
  /** Work and rest. */
  distanceM: number;
  /** Exact time of the work segments, from which pace and averages are derived. */
  workSeconds: number;
  workDistanceM: number;
  /** Number of work segments: 1 unless the session had intervals. */
  intervalCount: number;
  strokes: number;
  avgSpm: number;
  avgPowerW: number | null;
  kcal: number;
  avgHr: number | null;
  maxHr: number | null;
  /** A linked watch sent heart rate, whether or not another source had priority. */
  hasWatchHeartRate?: boolean;
  dragFactor: number | null;
  fastestWindows: Partial<Record<RaceDistanceM, FastestWindow>>;
  /** Empty until the athlete or a workout names the session. */
  title: string;
  note: string;
  healthWorkoutId: string | null;
  distanceEstimated: boolean;
  watchEstimate?: WatchEstimate;
  /** The Concept2 Logbook ID of an imported session, which has no timeline. */
  logbookId: string | null;
}
