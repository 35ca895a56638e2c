import type { ActivityRings } from "@/domain/health/activityRings";

import { useAppStore } from "./useAppStore";
import { useToday } from "./useToday";

/** Null unless Activity has been read today. */
export function useActivityRings(): ActivityRings | null {
  const today = useToday();
  return useAppStore("health", ({ activity }) => (activity?.day === today ? activity.rings : null));
}
