import type { Settings } from "@/domain/settings/settings";

import { useAppStore } from "./useAppStore";

/** The settings and a function that changes them. The store reports a failed write. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const settings = useAppStore("settings", (state) => state.settings);
  const updateSettings = useAppStore("settings", (state) => state.updateSettings);
  return [settings, (changes) => void updateSettings(changes)];
}
