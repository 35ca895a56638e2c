import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ActivityRings } from "@/domain/health/activityRings";
import { HEALTH_ACCESS_LEVELS, type HealthAccess } from "@/domain/health/healthAccess";
import type { CalendarDay } from "@/domain/history/calendarDay";
import { isInProgress } from "@/domain/session/sessionState";
import { settingsSchema } from "@/domain/settings/settings";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import { getToday } from "@/services/clock/today";
import type { HealthProvider, HealthService } from "@/services/health/healthService";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";
import { didResolve } from "@/utils/didResolve";

import { subscribeLiveReadings } from "./liveReadings";
import { createWorkoutQueue } from "./workoutQueue";
import type { HistoryStore } from "../history/historyStore";
import type { RecordingStore } from "../recording/recordingStore";
import type { ToastStore } from "../toastStore";

export interface HealthState {
  provider: HealthProvider;
  /** Null until the health store has answered. */
  access: HealthAccess | null;
  /** The access whose banner the athlete dismissed. */
  dismissedAccess: HealthAccess | null;
  /** A write or delete failed, and the queue has not been emptied since. */
  hasSyncFailed: boolean;
  weightKg: number | null;
  /** Not read during a session, so that it never includes the session in progress. */
  activity: { day: CalendarDay; rings: ActivityRings } | null;
  load(): Promise<void>;
  /** Reads access, weight and rings, and retries the queue. Call it once the stores are loaded. */
  synchronize(): Promise<void>;
  requestAccess(): Promise<void>;
  openSettings(): Promise<void>;
  dismissBanner(): Promise<void>;
  /** Forgets every pending write and delete. Rejects when storage fails. */
  clearQueue(): Promise<void>;
}

export type HealthStore = StoreApi<HealthState>;

export function createHealthStore(dependencies: {
  health: HealthService;
  storage: AppStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  toast: ToastStore;
  history: HistoryStore;
  recording: RecordingStore;
}): HealthStore {
  const { health, storage, clock, lifecycle, toast, recording } = dependencies;
  const storedDismissal = createStoredValue(storage, {
    key: "health:dismissedAccess",
    version: 1,
    schema: z.enum(HEALTH_ACCESS_LEVELS).nullable(),
    defaultValue: null,
  });
  const queue = createWorkoutQueue({
    ...dependencies,
    refreshAccess,
    onFailure: () => store.setState({ hasSyncFailed: true }),
  });

  const store = createStore<HealthState>((set, get) => ({
    provider: health.provider,
    access: null,
    dismissedAccess: null,
    hasSyncFailed: false,
    weightKg: null,
    activity: null,
    async load() {
      set({ dismissedAccess: await storedDismissal.readOrDefault() });
    },
    synchronize,
    async requestAccess() {
      await reportOnFailure(health.requestPermissions());
      await refreshAccess();
      void synchronize();
    },
    openSettings: () => reportOnFailure(health.openSettings()),
    async dismissBanner() {
      const { access } = get();
      set({ dismissedAccess: access });
      await didResolve(storedDismissal.update(() => access));
    },
    clearQueue: () => queue.cancel(() => true),
  }));

  async function reportOnFailure(operation: Promise<unknown>): Promise<void> {
    if (await didResolve(operation)) return;
    const name = i18n.t(`health:providers.${health.provider}`);
    toast.getState().showToast("error", i18n.t("health:openFailed", { name }));
  }

  async function refreshAccess(): Promise<HealthAccess | null> {
    await didResolve(health.getAccess().then((access) => store.setState({ access })));
    return store.getState().access;
  }

  async function refreshWeight(): Promise<void> {
    const weightKg = settingsSchema.shape.weightKg.safeParse(await health.readWeightKg()).data;
    store.setState({ weightKg: weightKg ?? null });
    recording.getState().reportHealthWeight(weightKg ?? null);
  }

  async function refreshActivity(): Promise<void> {
    if (isInProgress(recording.getState().sessionState)) return;
    const day = getToday(clock);
    const rings = await health.readActivityRings();
    store.setState({ activity: rings && { day, rings } });
  }

  async function synchronize(): Promise<void> {
    // A read that fails keeps the previous value.
    const reads = [refreshWeight(), refreshActivity()].map(didResolve);
    await Promise.all([refreshAccess(), ...reads, queue.drain()]);
  }

  queue.onItemsChange((changes) => {
    if (changes.length > 0) return;
    store.setState({ hasSyncFailed: false });
    // A written or deleted workout changes the rings.
    void didResolve(refreshActivity());
  });
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) void synchronize();
  });
  subscribeLiveReadings(dependencies);

  return store;
}
