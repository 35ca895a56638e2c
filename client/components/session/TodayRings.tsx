import type { ReactElement } from "react";

import { GoalRingsCard } from "@/components/GoalRingsCard";
import { useDailyGoalProgress } from "@/hooks/useDailyGoalProgress";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useRunningTotals } from "@/hooks/useRunningTotals";
import { useTodayDistance } from "@/hooks/useTodayDistance";

/** Today's goals, including the session in progress. */
export function TodayRings(): ReactElement {
  const progress = useDailyGoalProgress(useRunningTotals());
  const { distanceEstimated } = useTodayDistance();
  const hasSession = useLiveValue(() => true) ?? false;
  return (
    <GoalRingsCard
      progress={progress}
      isDistanceEstimated={distanceEstimated}
      isAnimated={!hasSession}
    />
  );
}
