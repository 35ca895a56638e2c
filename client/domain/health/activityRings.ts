import type { DailyGoalAmounts, GoalContribution } from "@/domain/history/goalProgress";

/** Today's Move and Exercise rings from Apple's Activity. A goal that is not set is 0. */
export interface ActivityRings {
  moveKcal: number;
  moveGoalKcal: number;
  exerciseMinutes: number;
  exerciseGoalMinutes: number;
}

/** Activity may or may not include a saved session, so the larger value counts, never the sum. */
export function mergeActivityTotals(
  savedTotals: GoalContribution,
  rings: ActivityRings | null,
): GoalContribution {
  if (!rings) return savedTotals;
  return {
    distanceM: savedTotals.distanceM,
    kcal: Math.max(savedTotals.kcal, rings.moveKcal),
    movingSeconds: Math.max(savedTotals.movingSeconds, rings.exerciseMinutes * 60),
  };
}

export function mergeActivityGoals(
  goals: DailyGoalAmounts,
  rings: ActivityRings | null,
): DailyGoalAmounts {
  return {
    distanceM: goals.distanceM,
    kcal: rings?.moveGoalKcal || goals.kcal,
    minutes: rings?.exerciseGoalMinutes || goals.minutes,
  };
}
