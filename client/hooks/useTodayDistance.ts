import { getDayTotals } from "@/domain/history/totals";
import type { Session } from "@/domain/session/session";

import { useAppStore } from "./useAppStore";
import { useRunningTotals } from "./useRunningTotals";
import { useToday } from "./useToday";

/** The distance of today's saved sessions and of the session in progress. */
export function useTodayDistance(): Pick<Session, "distanceM" | "distanceEstimated"> {
  const sessions = useAppStore("history", (state) => state.sessions);
  const saved = getDayTotals(sessions, useToday());
  const running = useRunningTotals();
  return {
    distanceM: saved.distanceM + running.distanceM,
    distanceEstimated: saved.distanceEstimated || running.distanceEstimated,
  };
}
