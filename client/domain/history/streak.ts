import { DAYS_PER_WEEK, getWeekStart, type CalendarDay } from "./calendarDay";
import { listTrainingDays } from "./totals";
import type { Session } from "../session/session";

/** Consecutive weeks with at least one session. */
interface Streak {
  /** The current week does not end the streak until it is over. */
  currentWeekCount: number;
  longestWeekCount: number;
  includesCurrentWeek: boolean;
}

export function getStreak(
  sessions: readonly Session[],
  today: CalendarDay,
  firstWeekday: number,
): Streak {
  const weekStarts = new Set(
    listTrainingDays(sessions).map((day) => getWeekStart(day, firstWeekday)),
  );
  const lengthByWeekStart = new Map<CalendarDay, number>();
  let longestWeekCount = 0;
  for (const weekStart of weekStarts) {
    const length = (lengthByWeekStart.get(weekStart - DAYS_PER_WEEK) ?? 0) + 1;
    lengthByWeekStart.set(weekStart, length);
    longestWeekCount = Math.max(longestWeekCount, length);
  }

  const currentWeekStart = getWeekStart(today, firstWeekday);
  const includesCurrentWeek = weekStarts.has(currentWeekStart);
  const lastWeekStart = includesCurrentWeek ? currentWeekStart : currentWeekStart - DAYS_PER_WEEK;
  return {
    currentWeekCount: lengthByWeekStart.get(lastWeekStart) ?? 0,
    longestWeekCount,
    includesCurrentWeek,
  };
}
