import { useStore, type ExtractState, type StoreApi } from "zustand";

import type { Stores } from "@/stores/stores";

import { useAppContext } from "./useAppContext";

/** Selects a value from the named store, and renders again only when that value changes. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selectValue: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  const store = useAppContext().stores[name] as unknown as StoreApi<ExtractState<Stores[Name]>>;
  return useStore(store, selectValue);
}
