import { DAYS_PER_WEEK, getSessionDay, getWeekStart, type CalendarDay } from "./calendarDay";
import { memoizeByReference } from "../memoizeByReference";
import { sortOldestFirst } from "./sessionOrder";
import type { Session } from "../session/session";

export const ROLLING_PERIOD_DAYS = 14;

export interface Totals {
  sessionCount: number;
  distanceM: number;
  movingSeconds: number;
  kcal: number;
  /** Whether `distanceM` includes an estimate. */
  distanceEstimated: boolean;
}

/** The totals of one day or one week. */
export interface PeriodTotals extends Totals {
  startDay: CalendarDay;
}

export function sumSessions(sessions: readonly Session[]): Totals {
  const totals = {
    sessionCount: sessions.length,
    distanceM: 0,
    movingSeconds: 0,
    kcal: 0,
    distanceEstimated: false,
  };
  for (const session of sessions) {
    totals.distanceM += session.distanceM;
    totals.movingSeconds += session.movingSeconds;
    totals.kcal += session.kcal;
    totals.distanceEstimated ||= session.distanceEstimated;
  }
  return totals;
}

/** Contains only the days with a session. Each day's sessions are oldest first. */
export const indexSessionsByDay = memoizeByReference(
  (sessions: readonly Session[]): ReadonlyMap<CalendarDay, readonly Session[]> => {
    const sessionsByDay = new Map<CalendarDay, Session[]>();
    for (const session of sortOldestFirst(sessions)) {
      const day = getSessionDay(session);
      const daySessions = sessionsByDay.get(day);
      if (daySessions) daySessions.push(session);
      else sessionsByDay.set(day, [session]);
    }
    return sessionsByDay;
  },
);

/** The days with a session, ascending. After travel west this differs from the order of starts. */
export const listTrainingDays = memoizeByReference(
  (sessions: readonly Session[]): readonly CalendarDay[] =>
    [...indexSessionsByDay(sessions).keys()].sort((first, second) => first - second),
);

export function listPeriodSessions(
  sessions: readonly Session[],
  startDay: CalendarDay,
  dayCount: number,
): Session[] {
  const sessionsByDay = indexSessionsByDay(sessions);
  const periodSessions: Session[] = [];
  for (let day = startDay; day < startDay + dayCount; day++) {
    const daySessions = sessionsByDay.get(day);
    if (daySessions) periodSessions.push(...daySessions);
  }
  return periodSessions;
}

export function getPeriodTotals(
  sessions: readonly Session[],
  startDay: CalendarDay,
  dayCount: number,
): PeriodTotals {
  return { startDay, ...sumSessions(listPeriodSessions(sessions, startDay, dayCount)) };
}

export function getDayTotals(sessions: readonly Session[], day: CalendarDay): PeriodTotals {
  return getPeriodTotals(sessions, day, 1);
}

/** The totals of the week that contains `day`. */
export function getWeekTotals(
  sessions: readonly Session[],
  day: CalendarDay,
  firstWeekday: number,
): PeriodTotals {
  return getPeriodTotals(sessions, getWeekStart(day, firstWeekday), DAYS_PER_WEEK);
}

/** The totals of `endDay` and the 13 days before it. */
export function getRollingTotals(sessions: readonly Session[], endDay: CalendarDay): PeriodTotals {
  return getPeriodTotals(sessions, endDay - ROLLING_PERIOD_DAYS + 1, ROLLING_PERIOD_DAYS);
}

/** The seven days of the week that contains `day`, empty ones included. */
export function getDailySeries(
  sessions: readonly Session[],
  day: CalendarDay,
  firstWeekday: number,
): PeriodTotals[] {
  const weekStart = getWeekStart(day, firstWeekday);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    getDayTotals(sessions, weekStart + index),
  );
}

/** `weekCount` weeks up to the one that contains `day`, oldest first, empty ones included. */
export function getWeeklySeries(
  sessions: readonly Session[],
  day: CalendarDay,
  firstWeekday: number,
  weekCount: number,
): PeriodTotals[] {
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekTotals(sessions, day - (weekCount - 1 - index) * DAYS_PER_WEEK, firstWeekday),
  );
}
