import type { CalendarDay } from "../history/calendarDay";
import { roundTo } from "../session/arithmetic";
import type { RaceDistanceM, SessionSource } from "../session/session";

export const PERSONAL_BEST_KINDS = [
  "t500",
  "t1000",
  "t2000",
  "longestSession",
  "rolling14d",
] as const;

export type PersonalBestKind = (typeof PERSONAL_BEST_KINDS)[number];

/** The kinds whose value is a time over a race distance. The others are distances. */
export type TimeKind = `t${RaceDistanceM}`;

export const TIME_KIND_DISTANCES_M: Record<TimeKind, RaceDistanceM> = {
  t500: 500,
  t1000: 1000,
  t2000: 2000,
};

export interface PersonalBest {
  kind: PersonalBestKind;
  /** Seconds for a time kind, otherwise meters. */
  value: number;
  /** For `rolling14d`, the last session of the period. */
  sessionId: string;
  source: SessionSource;
  /** The session's start, ISO 8601 in UTC. */
  achievedAt: string;
  day: CalendarDay;
  distanceEstimated: boolean;
  /** Whether a time is a window inside a longer session. */
  isFromLongerSession: boolean;
}

export function isTimeKind(kind: PersonalBestKind): kind is TimeKind {
  return kind in TIME_KIND_DISTANCES_M;
}

/** Rounds to the displayed precision: 0.1 s or 1 m. */
export function roundValue(kind: PersonalBestKind, value: number): number {
  return roundTo(value, isTimeKind(kind) ? 1 : 0);
}

/** Compares rounded values, so that a new record never reads the same as the previous one. */
export function isImprovement(
  kind: PersonalBestKind,
  value: number,
  best: PersonalBest | undefined,
): boolean {
  if (best === undefined) return true;
  const difference = roundValue(kind, value) - roundValue(kind, best.value);
  return isTimeKind(kind) ? difference < 0 : difference > 0;
}
