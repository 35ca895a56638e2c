import { useStore, type ExtractState } from "zustand";

import type { Stores } from "@/stores/stores";

import { useAppContext } from "./useAppContext";

/** Selects a value from the named store, and renders again only when that value changes. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selectValue: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useAppContext().stores[name], selectValue);
}
