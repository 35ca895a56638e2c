import { getWeekStart } from "./calendarDay";
import {
  getDayTotals,
  getWeekTotals,
  listPeriodSessions,
  listTrainingDays,
  type PeriodTotals,
} from "./totals";
import type { Session } from "../session/session";

export interface HistoryDay {
  totals: PeriodTotals;
  /** Newest first. */
  sessions: Session[];
  /** Set on the latest training day of each week, which the week's heading precedes. */
  weekTotals: PeriodTotals | null;
}

/** The days with a session, newest first. */
export function listHistoryDays(sessions: readonly Session[], firstWeekday: number): HistoryDay[] {
  const days = [...listTrainingDays(sessions)].reverse();
  const weekStarts = days.map((day) => getWeekStart(day, firstWeekday));
  return days.map((day, index) => {
    const isLatestOfWeek = weekStarts[index] !== weekStarts[index - 1];
    return {
      totals: getDayTotals(sessions, day),
      sessions: listPeriodSessions(sessions, day, 1).reverse(),
      weekTotals: isLatestOfWeek ? getWeekTotals(sessions, day, firstWeekday) : null,
    };
  });
}
