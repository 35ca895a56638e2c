import type { StoreApi } from "zustand/vanilla";

import type { WatchLink } from "@/services/watch/watchLink";

import type { HealthStore } from "../health/healthStore";
import type { HistoryStore } from "../history/historyStore";
import type { RecordingStore } from "../recording/recordingStore";
import type { SettingsStore } from "../settingsStore";
import type { WatchStore } from "./watchStore";

/** Sends the context again whenever an input of `buildPhoneContext` changes. */
export function subscribeContextChanges(dependencies: {
  link: WatchLink;
  health: HealthStore;
  history: HistoryStore;
  recording: RecordingStore;
  settings: SettingsStore;
  watch: WatchStore;
}): void {
  const { link, health, history, recording, settings, watch } = dependencies;

  function subscribeField<State>(store: StoreApi<State>, field: keyof State): void {
    store.subscribe((state, previousState) => {
      if (state[field] !== previousState[field]) link.sendContext();
    });
  }

  subscribeField(settings, "settings");
  subscribeField(health, "weightKg");
  subscribeField(history, "sessions");
  subscribeField(watch, "sync");
  subscribeField(recording, "finished");
}
