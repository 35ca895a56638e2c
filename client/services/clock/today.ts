import { getCalendarDay, type CalendarDay } from "@/domain/history/calendarDay";

import type { Clock } from "./clock";

export function getToday(clock: Clock): CalendarDay {
  return getCalendarDay(clock.getEpochMs(), clock.getUtcOffsetMinutes());
}
