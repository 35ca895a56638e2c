import type { ReactElement } from "react";

import { GoalRingsCard } from "@/components/GoalRingsCard";
import { getDayTotals } from "@/domain/history/totals";
import { useAppStore } from "@/hooks/useAppStore";
import { useDailyGoalProgress } from "@/hooks/useDailyGoalProgress";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useToday } from "@/hooks/useToday";

// Coarse steps keep the three rings from rendering with every packet.
const DISTANCE_STEP_M = 10;
const TIME_STEP_SECONDS = 10;

function roundDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

/** Today's goals, including the session in progress. */
export function LiveGoalRings(): ReactElement {
  const progress = useDailyGoalProgress({
    distanceM: useLiveValue((live) => roundDown(live.distanceM, DISTANCE_STEP_M)) ?? 0,
    movingSeconds: useLiveValue((live) => roundDown(live.movingSeconds, TIME_STEP_SECONDS)) ?? 0,
    kcal: useLiveValue((live) => Math.round(live.kcal)) ?? 0,
  });
  const today = useToday();
  const hasSavedEstimate = useAppStore(
    "history",
    ({ sessions }) => getDayTotals(sessions, today).distanceEstimated,
  );
  const isWatchSession = useLiveValue((_live, options) => options.source === "watch") ?? false;

  return (
    <GoalRingsCard
      progress={progress}
      isDistanceEstimated={hasSavedEstimate || isWatchSession}
      isAnimated={false}
    />
  );
}
