import type { Haptics } from "@/services/haptics/haptics";

import { useAppContext } from "./useAppContext";

export function useHaptics(): Haptics {
  return useAppContext().services.haptics;
}
