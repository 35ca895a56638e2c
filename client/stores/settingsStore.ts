import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@/domain/settings/settings";
import { i18n } from "@/locales/i18n";
import type { AppStorage, StorageProblem } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";
import { didResolve } from "@/utils/didResolve";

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
      const problems: StorageProblem[] = [];
      const unsubscribe = storage.onProblem((problem) => problems.push(problem));
      const settings = await storedSettings.readOrDefault();
      unsubscribe();
      if (problems.length > 0) changesSinceLaunch.onboarded = true;
      set({ settings: applyChanges(settings) });
      // A quarantined value is absent at the next launch, which then reports no problem.
      const isQuarantined = problems.includes("invalid") || problems.includes("newerVersion");
      if (isQuarantined) await didResolve(storedSettings.update(applyChanges));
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
