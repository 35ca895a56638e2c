import type { Services } from "@/services/services";
import { createAppStorage } from "@/services/storage/appStorage";

import { createHistoryStore, type HistoryStore } from "./historyStore";
import { createMonitorPairingStore, type MonitorPairingStore } from "./monitorPairingStore";
import { createMonitorStore, type MonitorStore } from "./monitorStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";
import { createStorageProblemStore, type StorageProblemStore } from "./storageProblemStore";
import { createToastStore, type ToastStore } from "./toastStore";

export interface Stores {
  history: HistoryStore;
  monitor: MonitorStore;
  monitorPairing: MonitorPairingStore;
  settings: SettingsStore;
  storageProblem: StorageProblemStore;
  toast: ToastStore;
}

export function createStores(services: Services): Stores {
  const { clock, lifecycle, random } = services;
  const storage = createAppStorage(services);

  const toast = createToastStore();
  const storageProblem = createStorageProblemStore({ storage });
  const settings = createSettingsStore({ storage, toast });
  const history = createHistoryStore({ storage, clock, random, toast });
  const monitor = createMonitorStore({
    monitor: services.monitor,
    clock,
    lifecycle,
    storage,
    toast,
  });
  const monitorPairing = createMonitorPairingStore({
    monitor: services.monitor,
    monitorStore: monitor,
    clock,
    lifecycle,
    storage,
  });

  return { history, monitor, monitorPairing, settings, storageProblem, toast };
}

/** Reads the stored state that the first screen needs. Reads in one tick share a storage call. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settings.getState().load(),
    stores.history.getState().load(),
    stores.monitor.getState().load(),
  ]);
}
