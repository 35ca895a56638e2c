import { useIsFocused } from "@react-navigation/native";

import { getCalendarDay } from "@/domain/history/calendarDay";
import type { GoalContribution } from "@/domain/history/goalProgress";
import { isInProgress } from "@/domain/session/sessionState";

import { useLiveValue } from "./useLiveValue";
import { useToday } from "./useToday";

// Coarse steps keep today's totals from rendering with every packet.
const DISTANCE_STEP_M = 10;
const TIME_STEP_SECONDS = 10;

/**
 * What the session in progress adds to today: nothing if it started yesterday. The totals are also
 * 0 on a covered screen, which spares its renders.
 */
export function useRunningTotals(): GoalContribution & { distanceEstimated: boolean } {
  const isFocused = useIsFocused();
  const today = useToday();
  const isCounted = useLiveValue(
    (live, { startedAtMs, utcOffsetMinutes }) =>
      isFocused &&
      isInProgress(live.state) &&
      getCalendarDay(startedAtMs, utcOffsetMinutes) === today,
  );
  const roundDown = (total: number, step: number): number =>
    isCounted ? Math.floor(total / step) * step : 0;

  const distanceM = useLiveValue((live) => roundDown(live.distanceM, DISTANCE_STEP_M)) ?? 0;
  const isWatchSession = useLiveValue((_live, options) => options.source === "watch") ?? false;
  return {
    distanceM,
    distanceEstimated: isWatchSession && distanceM > 0,
    movingSeconds: useLiveValue((live) => roundDown(live.movingSeconds, TIME_STEP_SECONDS)) ?? 0,
    kcal: useLiveValue((live) => (isCounted ? Math.round(live.kcal) : 0)) ?? 0,
  };
}
