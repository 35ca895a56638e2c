import { mergeActivityGoals, mergeActivityTotals } from "@/domain/health/activityRings";
import {
  getDailyGoalProgress,
  type DailyGoalProgress,
  type GoalContribution,
} from "@/domain/history/goalProgress";
import { getDayTotals } from "@/domain/history/totals";

import { useActivityRings } from "./useActivityRings";
import { useAppStore } from "./useAppStore";
import { useToday } from "./useToday";

/**
 * Today's saved sessions, plus `runningSession` if given, against the goals in Settings. Calories
 * and minutes start from Activity's rings where the health store provides them.
 */
export function useDailyGoalProgress(runningSession?: GoalContribution): DailyGoalProgress {
  const sessions = useAppStore("history", (state) => state.sessions);
  const settings = useAppStore("settings", (state) => state.settings);
  const rings = useActivityRings();
  const savedTotals = mergeActivityTotals(getDayTotals(sessions, useToday()), rings);
  const goals = mergeActivityGoals(
    {
      distanceM: settings.dailyGoalM,
      kcal: settings.dailyGoalKcal,
      minutes: settings.dailyGoalMinutes,
    },
    rings,
  );

  return getDailyGoalProgress(
    runningSession ? [savedTotals, runningSession] : [savedTotals],
    goals,
  );
}
