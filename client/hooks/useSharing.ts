import type { Sharing } from "@/services/sharing/sharing";

import { useAppContext } from "./useAppContext";

export function useSharing(): Sharing {
  return useAppContext().services.sharing;
}
