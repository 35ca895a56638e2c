import type { Session } from "../session/session";

import { getWeekStart, type CalendarDay } from "./calendarDay";
import {
  getDayTotals,
  getWeekTotals,
  indexSessionsByDay,
  listTrainingDays,
  type PeriodTotals,
} from "./totals";

export type HistoryItem =
  | { type: "week" | "day"; key: string; totals: PeriodTotals }
  | { type: "session"; key: string; session: Session; isFirst: boolean; isLast: boolean };

/**
 * The history as one flat list for virtualisation, newest first: each week's heading, then each of
 * its days' heading and sessions. `isFirst` and `isLast` give a session's position in its day.
 */
export function listHistoryItems(
  sessions: readonly Session[],
  firstWeekday: number,
): HistoryItem[] {
  const sessionsByDay = indexSessionsByDay(sessions);
  const items: HistoryItem[] = [];
  let currentWeekStart: CalendarDay | null = null;

  for (const day of [...listTrainingDays(sessions)].reverse()) {
    const weekStart = getWeekStart(day, firstWeekday);
    if (weekStart !== currentWeekStart) {
      currentWeekStart = weekStart;
      const totals = getWeekTotals(sessions, day, firstWeekday);
      items.push({ type: "week", key: `week-${weekStart}`, totals });
    }
    items.push({ type: "day", key: `day-${day}`, totals: getDayTotals(sessions, day) });

    const daySessions = [...(sessionsByDay.get(day) ?? [])].reverse();
    daySessions.forEach((session, index) => {
      const isLast = index === daySessions.length - 1;
      items.push({ type: "session", key: session.id, session, isFirst: index === 0, isLast });
    });
  }
  return items;
}
