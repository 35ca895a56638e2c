import { createContext, useContext } from "react";

import type { Services } from "@/services/services";
import type { Stores } from "@/stores/stores";

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error("useAppContext requires an AppContext provider");
  return value;
}
