import {
  DAYS_PER_WEEK,
  getCalendarDay,
  getWeekStart,
  toLocalDate,
  type CalendarDay,
} from "../history/calendarDay";

/** Enough for any month, so that the grid keeps its height. */
const GRID_WEEK_COUNT = 6;

/** The first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: CalendarDay, monthOffset = 0): CalendarDay {
  const date = toLocalDate(day);
  return getCalendarDay(Date.UTC(date.getFullYear(), date.getMonth() + monthOffset), 0);
}

/** Six whole weeks, from the week that contains `monthStart`. */
export function listGridWeeks(monthStart: CalendarDay, firstWeekday: number): CalendarDay[][] {
  const firstDay = getWeekStart(monthStart, firstWeekday);
  return Array.from({ length: GRID_WEEK_COUNT }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => firstDay + weekIndex * DAYS_PER_WEEK + dayIndex,
    ),
  );
}
