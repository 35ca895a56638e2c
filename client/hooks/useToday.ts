import { millisecondsInMinute } from "date-fns/constants";
import { useCallback, useSyncExternalStore } from "react";

import type { CalendarDay } from "@/domain/history/calendarDay";
import { getToday } from "@/services/clock/today";

import { useAppContext } from "./useAppContext";

/** The local date. It changes at midnight, and when the system time or time zone changes. */
export function useToday(): CalendarDay {
  const { clock, lifecycle } = useAppContext().services;

  const subscribeToDate = useCallback(
    (onChange: () => void) => {
      // A timeout until midnight would be an hour off when daylight saving starts or ends, so the
      // date is read at the start of every minute.
      function scheduleCheck(): () => void {
        const delayMs = millisecondsInMinute - (clock.getEpochMs() % millisecondsInMinute);
        return clock.scheduleTimeout(() => {
          cancelCheck = scheduleCheck();
          onChange();
        }, delayMs);
      }
      let cancelCheck = scheduleCheck();
      const unsubscribeFromLifecycle = lifecycle.onForegroundChange(onChange);
      return () => {
        cancelCheck();
        unsubscribeFromLifecycle();
      };
    },
    [clock, lifecycle],
  );

  return useSyncExternalStore(subscribeToDate, () => getToday(clock));
}
