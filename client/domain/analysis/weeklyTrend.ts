import { subtractRounded } from "./metrics";
import { getSessionKind, type SessionKind } from "./sessionKind";
import { DAYS_PER_WEEK, getWeekStart, type CalendarDay } from "../history/calendarDay";
import { listPeriodSessions, sumSessions, type PeriodTotals } from "../history/totals";
import { sumBy } from "../session/arithmetic";
import { getPaceSeconds } from "../session/pace";
import type { Session, SessionSource } from "../session/session";

/** Includes both days. */
export interface DayRange {
  startDay: CalendarDay;
  endDay: CalendarDay;
}

export interface SessionFilter {
  source: SessionSource | "all";
  kind: SessionKind | "all";
}

export interface TrendWeek extends PeriodTotals {
  /** Null for a week without a session. */
  paceSeconds: number | null;
}

export interface PaceChange {
  /** Per 500 m; negative is faster. */
  differenceSeconds: number;
  /** From the first week with a session to the last, both included. */
  weekCount: number;
}

/** The week of `endDay` up to that day, and the whole weeks before it. */
export function getLastWeeks(
  endDay: CalendarDay,
  weekCount: number,
  firstWeekday: number,
): DayRange {
  const startDay = getWeekStart(endDay, firstWeekday) - (weekCount - 1) * DAYS_PER_WEEK;
  return { startDay, endDay };
}

/** Oldest first. */
export function listMatchingSessions(
  sessions: readonly Session[],
  { startDay, endDay }: DayRange,
  { source, kind }: SessionFilter,
): Session[] {
  return listPeriodSessions(sessions, startDay, endDay - startDay + 1).filter(
    (session) =>
      (source === "all" || session.source === source) &&
      (kind === "all" || getSessionKind(session) === kind),
  );
}

/** Total work time over total work distance, so that a long session weighs more than a short one. */
export function getOverallPaceSeconds(sessions: readonly Session[]): number | null {
  return getPaceSeconds(
    sumBy(sessions, (session) => session.workSeconds),
    sumBy(sessions, (session) => session.workDistanceM),
  );
}

/** Each week that `range` touches, empty ones included. Days outside `range` do not count. */
export function getWeeklyTrend(
  sessions: readonly Session[],
  range: DayRange,
  filter: SessionFilter,
  firstWeekday: number,
): TrendWeek[] {
  const weeks: TrendWeek[] = [];
  const firstWeekStart = getWeekStart(range.startDay, firstWeekday);
  for (let startDay = firstWeekStart; startDay <= range.endDay; startDay += DAYS_PER_WEEK) {
    const days = {
      startDay: Math.max(startDay, range.startDay),
      endDay: Math.min(startDay + DAYS_PER_WEEK - 1, range.endDay),
    };
    const weekSessions = listMatchingSessions(sessions, days, filter);
    const paceSeconds = getOverallPaceSeconds(weekSessions);
    weeks.push({ startDay, ...sumSessions(weekSessions), paceSeconds });
  }
  return weeks;
}

/** Null unless two weeks have a pace. */
export function getPaceChange(weeks: readonly TrendWeek[]): PaceChange | null {
  const activeWeeks = weeks.filter((week) => week.paceSeconds !== null);
  const first = activeWeeks[0];
  const last = activeWeeks.at(-1);
  if (!first?.paceSeconds || !last?.paceSeconds || first === last) return null;
  return {
    differenceSeconds: subtractRounded(last.paceSeconds, first.paceSeconds, 1),
    weekCount: (last.startDay - first.startDay) / DAYS_PER_WEEK + 1,
  };
}
