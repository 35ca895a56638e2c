import type { Services } from "@/services/services";
import { createAppStorage } from "@/services/storage/appStorage";

import { createCoachingStore, type CoachingStore } from "./coaching/coachingStore";
import { createDataStore, type DataStore } from "./data/dataStore";
import { createMonitorPairingStore, type MonitorPairingStore } from "./devices/monitorPairingStore";
import { createMonitorStore, type MonitorStore } from "./devices/monitorStore";
import { createStrapStores, type StrapStores } from "./devices/strapStores";
import { createHealthStore, type HealthStore } from "./health/healthStore";
import { createHistoryStore, type HistoryStore } from "./history/historyStore";
import { createLeaderboardStore, type LeaderboardStore } from "./leaderboard/leaderboardStore";
import { createEntitlementStore, type EntitlementStore } from "./pro/entitlementStore";
import { createPaywallStore, type PaywallStore } from "./pro/paywallStore";
import { createRaceStore, type RaceStore } from "./raceStore";
import { subscribeBackgroundSession } from "./recording/backgroundSession";
import { createMonitorSource } from "./recording/monitorSource";
import { createRecordingStore, type RecordingStore } from "./recording/recordingStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";
import { createStorageProblemStore, type StorageProblemStore } from "./storageProblemStore";
import { createTechniqueStore, type TechniqueStore } from "./techniqueStore";
import { createToastStore, type ToastStore } from "./toastStore";
import { createWatchSource } from "./watch/watchSource";
import { createWatchStore, type WatchStore } from "./watch/watchStore";
import { createWorkoutStore, type WorkoutStore } from "./workoutStore";

export interface Stores extends StrapStores {
  coaching: CoachingStore;
  data: DataStore;
  entitlement: EntitlementStore;
  health: HealthStore;
  history: HistoryStore;
  leaderboard: LeaderboardStore;
  monitor: MonitorStore;
  monitorPairing: MonitorPairingStore;
  paywall: PaywallStore;
  race: RaceStore;
  recording: RecordingStore;
  settings: SettingsStore;
  storageProblem: StorageProblemStore;
  technique: TechniqueStore;
  toast: ToastStore;
  watch: WatchStore;
  workout: WorkoutStore;
}

/** Creates each store after those that it depends on. */
export function createStores(services: Services): Stores {
  const {
    background,
    billing,
    clock,
    files,
    haptics,
    lifecycle,
    links,
    network,
    random,
    sharing,
    voice,
  } = services;
  const storage = createAppStorage(services);
  const toast = createToastStore();
  const common = { clock, lifecycle, random, storage, toast };

  const storageProblem = createStorageProblemStore(common);
  const settings = createSettingsStore(common);
  const history = createHistoryStore(common);
  const workout = createWorkoutStore(common);

  const monitor = createMonitorStore({ ...common, monitor: services.monitor });
  const monitorPairing = createMonitorPairingStore({
    ...common,
    monitor: services.monitor,
    monitorStore: monitor,
  });
  const sources = {
    monitor: createMonitorSource({ monitorService: services.monitor, monitor }),
    watch: createWatchSource({ ...common, link: services.watch }),
  };
  const recording = createRecordingStore({ ...common, settings, history, sources });

  subscribeBackgroundSession({ recording, background, lifecycle });
  const coaching = createCoachingStore({ recording, settings, clock, haptics, voice });
  const race = createRaceStore({ recording, history, settings, toast, haptics, voice });
  const technique = createTechniqueStore({ monitor: services.monitor, recording });
  const strapStores = createStrapStores({ ...common, service: services.strap, recording });
  const health = createHealthStore({ ...common, health: services.health, history, recording });
  const watch = createWatchStore({
    health,
    ...common,
    link: services.watch,
    history,
    monitor,
    recording,
    settings,
  });

  const leaderboard = createLeaderboardStore({
    ...common,
    leaderboard: services.leaderboard,
    network,
    history,
  });
  const entitlement = createEntitlementStore({ ...common, billing, network });
  const paywall = createPaywallStore({ ...common, billing, network, links, entitlement });

  const stores = {
    ...strapStores,
    coaching,
    entitlement,
    health,
    history,
    leaderboard,
    monitor,
    monitorPairing,
    paywall,
    race,
    recording,
    settings,
    storageProblem,
    technique,
    toast,
    watch,
    workout,
  };
  return { ...stores, data: createDataStore({ ...common, ...stores, files, sharing }) };
}

/** Reads the stored state that the first screen needs, then starts the work that can follow it. */
export async function loadStores(stores: Stores): Promise<void> {
  // Reads that start in one tick share a storage call.
  await Promise.all([
    stores.strap.getState().load(),
    stores.entitlement.getState().load(),
    stores.watch.getState().load(),
    stores.leaderboard.getState().load(),
    stores.settings.getState().load(),
    stores.history.getState().load(),
    stores.health.getState().load(),
    stores.recording.getState().load(),
    stores.monitor.getState().load(),
  ]);
  await stores.watch.getState().connect();
  void stores.data.getState().load();
  void stores.health.getState().synchronize();
  void stores.leaderboard.getState().synchronize();
}
