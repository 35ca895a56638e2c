import { format } from "date-fns/format";

import {
  getLocalStart,
  isSameYear,
  toLocalDate,
  type CalendarDay,
} from "@/domain/history/calendarDay";
import type { Session } from "@/domain/session/session";
import { i18n } from "@/locales/i18n";

export type SessionStart = Pick<Session, "startedAt" | "utcOffsetMinutes">;

const DAY_PATTERNS = {
  weekday: "EEE",
  dayMonth: "d MMM",
  weekdayDayMonth: "EEE d MMM",
  dayMonthYear: "d MMM yyyy",
  monthYear: "MMMM yyyy",
};

/** "Thu", "14 Jan", "Thu 14 Jan", "14 Jan 2027" or "January 2027" */
export function formatDay(day: CalendarDay, pattern: keyof typeof DAY_PATTERNS): string {
  return format(toLocalDate(day), DAY_PATTERNS[pattern]);
}

/** "Today", "Yesterday", `pattern` within the current year, and otherwise "14 Jan 2026". */
export function formatRelativeDay(
  day: CalendarDay,
  today: CalendarDay,
  pattern: "dayMonth" | "weekdayDayMonth" = "weekdayDayMonth",
): string {
  if (day === today) return i18n.t("days.today");
  if (day === today - 1) return i18n.t("days.yesterday");
  return formatDay(day, isSameYear(day, today) ? pattern : "dayMonthYear");
}

/** The time on the athlete's clock where the session was recorded. */
export function getStartTimeOfDay(session: SessionStart): { hours: number; minutes: number } {
  const localStart = getLocalStart(session);
  return { hours: localStart.getUTCHours(), minutes: localStart.getUTCMinutes() };
}

/** "07:12" or "7:12 AM" */
export function formatStartTime(session: SessionStart, uses24HourClock: boolean): string {
  const { hours, minutes } = getStartTimeOfDay(session);
  // No time zone skips an hour on this date, so each time of day exists.
  return format(new Date(2001, 0, 1, hours, minutes), uses24HourClock ? "HH:mm" : "h:mm a");
}
