import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@/domain/settings/settings";
import { i18n } from "@/locales/i18n";
import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";

import type { ToastStore } from "./toastStore";

export interface SettingsState {
  settings: Settings;
  load(): Promise<void>;
  /**
   * Applies `changes` at once. If they cannot be stored, a toast says so, they stay in effect, and
   * the next call stores them too. Rejects only when a value is outside `settingsSchema`.
   */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(dependencies: {
  storage: AppStorage;
  toast: ToastStore;
}): SettingsStore {
  const { storage, toast } = dependencies;
  const storedSettings = createStoredValue(storage, {
    key: "settings",
    version: 1,
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  });
  // Only these fields are written, so the defaults shown after a failed read replace nothing.
  let changesSinceLaunch: Partial<Settings> = {};

  function applyChanges(settings: Settings): Settings {
    return { ...settings, ...changesSinceLaunch };
  }

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    async load() {
      // Unreadable or damaged data is no first launch, and onboarding would hide Home's banner.
      const unsubscribe = storage.onProblem(() => (changesSinceLaunch.onboarded = true));
      set({ settings: applyChanges(await storedSettings.readOrDefault()) });
      unsubscribe();
    },
    async updateSettings(changes) {
      set({ settings: settingsSchema.parse({ ...get().settings, ...changes }) });
      changesSinceLaunch = { ...changesSinceLaunch, ...changes };
      try {
        set({ settings: applyChanges(await storedSettings.update(applyChanges)) });
      } catch {
        toast.getState().showToast("error", i18n.t("storage:settingsNotSaved"));
      }
    },
  }));
}
