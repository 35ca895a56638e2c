import { sumBy } from "@/domain/session/arithmetic";

import type { Totals } from "./totals";

interface GoalProgress {
  value: number;
  goal: number;
  /** `value` over `goal`, capped at 1. */
  fraction: number;
}

export interface DailyGoalProgress {
  distanceM: GoalProgress;
  kcal: GoalProgress;
  minutes: GoalProgress;
}

export type DailyGoalAmounts = Record<keyof DailyGoalProgress, number>;

/** The part of a session, saved or running, that counts toward the daily goals. */
export type GoalContribution = Pick<Totals, "distanceM" | "kcal" | "movingSeconds">;

export function getDailyGoalProgress(
  contributions: readonly GoalContribution[],
  goals: DailyGoalAmounts,
): DailyGoalProgress {
  function sumField(field: keyof GoalContribution): number {
    return sumBy(contributions, (contribution) => contribution[field]);
  }
  return {
    distanceM: getGoalProgress(sumField("distanceM"), goals.distanceM),
    kcal: getGoalProgress(sumField("kcal"), goals.kcal),
    minutes: getGoalProgress(Math.floor(sumField("movingSeconds") / 60), goals.minutes),
  };
}

function getGoalProgress(value: number, goal: number): GoalProgress {
  return { value, goal, fraction: value >= goal ? 1 : value / goal };
}
