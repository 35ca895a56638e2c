import { useIsFocused } from "@react-navigation/native";

import type { GoalContribution } from "@/domain/history/goalProgress";
import { isInProgress } from "@/domain/session/sessionState";

import { useLiveValue, type LiveSelector } from "./useLiveValue";

// Coarse steps keep today's totals from rendering with every packet.
const DISTANCE_STEP_M = 10;
const TIME_STEP_SECONDS = 10;

function useSteppedTotal(selectTotal: LiveSelector<number>, step: number): number {
  const isFocused = useIsFocused();
  const total = useLiveValue((live, options) =>
    isFocused && isInProgress(live.state)
      ? Math.floor(selectTotal(live, options) / step) * step
      : 0,
  );
  return total ?? 0;
}

/** The totals of the session in progress. They are 0 on a covered screen, which spares its renders. */
export function useRunningTotals(): GoalContribution & { distanceEstimated: boolean } {
  const distanceM = useSteppedTotal((live) => live.distanceM, DISTANCE_STEP_M);
  const isWatchSession = useLiveValue((_live, options) => options.source === "watch") ?? false;
  return {
    distanceM,
    distanceEstimated: isWatchSession && distanceM > 0,
    movingSeconds: useSteppedTotal((live) => live.movingSeconds, TIME_STEP_SECONDS),
    kcal: useSteppedTotal((live) => Math.round(live.kcal), 1),
  };
}
