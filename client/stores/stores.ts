import type { Services } from "@/services/services";
import { createAppStorage } from "@/services/storage/appStorage";

import { subscribeBackgroundSession } from "./backgroundSession";
import { createCoachingStore, type CoachingStore } from "./coachingStore";
import { createEntitlementStore, type EntitlementStore } from "./entitlementStore";
import { createHealthStore, type HealthStore } from "./healthStore";
import { createHistoryStore, type HistoryStore } from "./historyStore";
import { createLeaderboardStore, type LeaderboardStore } from "./leaderboardStore";
import { createMonitorPairingStore, type MonitorPairingStore } from "./monitorPairingStore";
import { createMonitorStore, type MonitorStore } from "./monitorStore";
import { createPaywallStore, type PaywallStore } from "./paywallStore";
import { createRaceStore, type RaceStore } from "./raceStore";
import { createMonitorSource } from "./recording/monitorSource";
import { createRecordingStore, type RecordingStore } from "./recordingStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";
import { createStorageProblemStore, type StorageProblemStore } from "./storageProblemStore";
import { createStrapStores, type StrapStores } from "./strapStores";
import { createTechniqueStore, type TechniqueStore } from "./techniqueStore";
import { createToastStore, type ToastStore } from "./toastStore";
import { createWatchSource } from "./watch/watchSource";
import { createWatchStore, type WatchStore } from "./watchStore";
import { createWorkoutStore, type WorkoutStore } from "./workoutStore";

export interface Stores extends StrapStores {
  coaching: CoachingStore;
  health: HealthStore;
  history: HistoryStore;
  monitor: MonitorStore;
  monitorPairing: MonitorPairingStore;
  recording: RecordingStore;
  settings: SettingsStore;
  storageProblem: StorageProblemStore;
  toast: ToastStore;
  race: RaceStore;
  leaderboard: LeaderboardStore;
  watch: WatchStore;
  workout: WorkoutStore;
  entitlement: EntitlementStore;
  paywall: PaywallStore;
  technique: TechniqueStore;
}

export function createStores(services: Services): Stores {
  const { background, billing, links, network, clock, haptics, lifecycle, random, voice } =
    services;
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
  const recording = createRecordingStore({
    storage,
    clock,
    random,
    lifecycle,
    toast,
    settings,
    history,
    sources: {
      watch: createWatchSource({ link: services.watch, clock, toast }),
      monitor: createMonitorSource({ monitorService: services.monitor, monitor }),
    },
  });
  const coaching = createCoachingStore({ recording, settings, clock, haptics, voice });
  const health = createHealthStore({
    health: services.health,
    storage,
    clock,
    lifecycle,
    toast,
    history,
    recording,
  });
  subscribeBackgroundSession({ recording, background, lifecycle });
  const race = createRaceStore({ recording, history, settings, toast, haptics, voice });
  const leaderboard = createLeaderboardStore({
    leaderboard: services.leaderboard,
    network,
    storage,
    clock,
    random,
    lifecycle,
    toast,
    history,
  });
  const watch = createWatchStore({
    link: services.watch,
    storage,
    clock,
    lifecycle,
    history,
    monitor,
    recording,
    settings,
    toast,
  });
  const workout = createWorkoutStore({ storage, random, toast });
  const entitlement = createEntitlementStore({ billing, network, storage, clock, lifecycle });
  const paywall = createPaywallStore({ billing, network, links, clock, entitlement, toast });
  const technique = createTechniqueStore({ monitor: services.monitor, recording });

  const strapStores = createStrapStores({
    service: services.strap,
    clock,
    lifecycle,
    storage,
    toast,
    recording,
  });

  return {
    ...strapStores,
    technique,
    paywall,
    entitlement,
    workout,
    watch,
    leaderboard,
    race,
    coaching,
    health,
    history,
    recording,
    monitor,
    monitorPairing,
    settings,
    storageProblem,
    toast,
  };
}

/** Reads the stored state that the first screen needs. Reads in one tick share a storage call. */
export async function loadStores(stores: Stores): Promise<void> {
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
  void stores.health.getState().synchronize();
  void stores.leaderboard.getState().synchronize();
}
