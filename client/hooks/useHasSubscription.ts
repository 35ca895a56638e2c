import { useAppStore } from "./useAppStore";

export function useHasSubscription(): boolean {
  return useAppStore("entitlement", (state) => state.hasSubscription);
}
