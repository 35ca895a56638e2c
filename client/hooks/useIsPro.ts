import { useAppStore } from "./useAppStore";

export function useIsPro(): boolean {
  return useAppStore("entitlement", (state) => state.isPro);
}
