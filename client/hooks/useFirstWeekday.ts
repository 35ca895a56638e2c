import type { Weekday } from "@/services/device/devicePreferences";

import { useAppContext } from "./useAppContext";

export function useFirstWeekday(): Weekday {
  return useAppContext().services.device.getFirstWeekday();
}
