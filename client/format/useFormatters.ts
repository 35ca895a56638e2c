import { useMemo } from "react";

import type { Totals } from "@/domain/history/totals";
import { useAppContext } from "@/hooks/useAppContext";
import { useAppStore } from "@/hooks/useAppStore";

import { formatStartTime, type SessionStart } from "./dates";
import { getSpeedQuantity, getTotalQuantity, getWeightQuantity, type Quantity } from "./quantities";

interface Formatters {
  getTotalQuantity(totals: Pick<Totals, "distanceM" | "distanceEstimated">): Quantity;
  getSpeedQuantity(speedMps: number | null): Quantity;
  getWeightQuantity(weightKg: number): Quantity;
  formatStartTime(session: SessionStart): string;
}

/** The formatters that depend on the athlete's units or the phone's clock setting. */
export function useFormatters(): Formatters {
  const units = useAppStore("settings", (state) => state.settings.units);
  const { device } = useAppContext().services;
  return useMemo<Formatters>(
    () => ({
      getTotalQuantity: ({ distanceM, distanceEstimated }) =>
        getTotalQuantity(distanceM, distanceEstimated, units),
      getSpeedQuantity: (speedMps) => getSpeedQuantity(speedMps, units),
      getWeightQuantity: (weightKg) => getWeightQuantity(weightKg, units),
      formatStartTime: (session) => formatStartTime(session, device.uses24HourClock()),
    }),
    [device, units],
  );
}
