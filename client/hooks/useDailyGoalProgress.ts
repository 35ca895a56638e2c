import {
  getDailyGoalProgress,
  type DailyGoalProgress,
  type GoalContribution,
} from "@/domain/history/goalProgress";
import { getDayTotals } from "@/domain/history/totals";

import { useAppStore } from "./useAppStore";
import { useToday } from "./useToday";

/** Today's saved sessions, plus `runningSession` if given, against the goals in Settings. */
export function useDailyGoalProgress(runningSession?: GoalContribution): DailyGoalProgress {
  const sessions = useAppStore("history", (state) => state.sessions);
  const settings = useAppStore("settings", (state) => state.settings);
  const savedTotals = getDayTotals(sessions, useToday());

  return getDailyGoalProgress(runningSession ? [savedTotals, runningSession] : [savedTotals], {
    distanceM: settings.dailyGoalM,
    kcal: settings.dailyGoalKcal,
    minutes: settings.dailyGoalMinutes,
  });
}
