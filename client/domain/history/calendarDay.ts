import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { Session } from "../session/session";

/**
 * A local date as the number of days since 1970-01-01. It has no time zone, so adding days is
 * integer arithmetic that daylight saving and travel cannot shift.
 */
export type CalendarDay = number;

export const DAYS_PER_WEEK = 7;

/** 1970-01-01 was a Thursday; 0 is Sunday. */
const EPOCH_WEEKDAY = 4;

export function getCalendarDay(epochMs: number, utcOffsetMinutes: number): CalendarDay {
  return Math.floor((epochMs + utcOffsetMinutes * millisecondsInMinute) / millisecondsInDay);
}

/** The day on which `session` started, in the time zone where it was recorded. */
export function getSessionDay(
  session: Pick<Session, "startedAt" | "utcOffsetMinutes">,
): CalendarDay {
  return getCalendarDay(Date.parse(session.startedAt), session.utcOffsetMinutes);
}

/** A date whose UTC fields show the athlete's clock at the start of `session`. */
export function getLocalStart(session: Pick<Session, "startedAt" | "utcOffsetMinutes">): Date {
  return new Date(Date.parse(session.startedAt) + session.utcOffsetMinutes * millisecondsInMinute);
}

/** The first day of the week that contains `day`. `firstWeekday` is 0 for Sunday. */
export function getWeekStart(day: CalendarDay, firstWeekday: number): CalendarDay {
  const offsetDays = (day + EPOCH_WEEKDAY - firstWeekday) % DAYS_PER_WEEK;
  return day - ((offsetDays + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** The start of `day` in the runtime's time zone, for date formatters. */
export function toLocalDate(day: CalendarDay): Date {
  return new Date(1970, 0, 1 + day);
}

export function isSameYear(firstDay: CalendarDay, secondDay: CalendarDay): boolean {
  return toLocalDate(firstDay).getFullYear() === toLocalDate(secondDay).getFullYear();
}
