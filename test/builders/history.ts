import { getCalendarDay, type CalendarDay } from "@/domain/history/calendarDay";
import type { Session } from "@/domain/session/session";

import { buildSession } from "./session";

/** `isoDate` is in the form "2027-01-14". */
export function parseDay(isoDate: string): CalendarDay {
  return getCalendarDay(Date.parse(isoDate), 0);
}

/** A session that starts at noon UTC on `isoDate`, has that date as its ID, and sets no time. */
export function buildSessionOn(isoDate: string, overrides: Partial<Session> = {}): Session {
  return buildSession({
    id: isoDate,
    startedAt: `${isoDate}T12:00:00.000Z`,
    endedAt: `${isoDate}T12:30:00.000Z`,
    utcOffsetMinutes: 0,
    fastestWindows: {},
    ...overrides,
  });
}

/** A 2,000 m piece on `isoDate` that took `seconds`. */
export function buildTimeTrial(
  isoDate: string,
  seconds: number,
  overrides: Partial<Session> = {},
): Session {
  return buildSessionOn(isoDate, {
    distanceM: 2000,
    workDistanceM: 2000,
    movingSeconds: Math.round(seconds),
    workSeconds: seconds,
    fastestWindows: { 2000: { startSeconds: 0, seconds } },
    ...overrides,
  });
}
