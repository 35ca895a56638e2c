import { createStore, type StoreApi } from "zustand/vanilla";

import type { RecordedSession } from "@/domain/session/recordedSession";
import type { Session } from "@/domain/session/session";
import {
  EMPTY_WATCH_SYNC,
  isAcknowledged,
  removeMeasurements,
  removeReview,
  setStoppedSession,
  type WatchSync,
  watchSyncSchema,
} from "@/domain/watch/watchSync";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";
import type { WatchLink } from "@/services/watch/watchLink";
import type { WatchConnection } from "@/services/watch/watchTransport";
import { didResolve } from "@/utils/didResolve";
import type { PhoneContext } from "@watch/messages";
import type { DecodeError } from "@watch/wireFormat";

import type { MonitorStore } from "../devices/monitorStore";
import type { HealthStore } from "../health/healthStore";
import type { HistoryStore } from "../history/historyStore";
import { getReview } from "../recording/recordingState";
import type { RecordingStore } from "../recording/recordingStore";
import type { SettingsStore } from "../settingsStore";
import type { ToastStore } from "../toastStore";
import { subscribeContextChanges } from "./contextSubscriptions";
import { subscribeMonitorMirror } from "./monitorMirror";
import { buildPhoneContext } from "./phoneContext";
import { createRecordingImporter } from "./recordingImporter";
import { createSessionCorrector } from "./sessionCorrector";
import { subscribeWatchSessions } from "./watchSessions";

export interface WatchState extends WatchConnection {
  /** Null until it has been read from storage. */
  sync: WatchSync | null;
  /** The watch sent a message or a recording that this app cannot read. */
  problem: DecodeError | null;
  load(): Promise<void>;
  /** Starts the link and imports received recordings. Call it once every store has loaded. */
  connect(): Promise<void>;
  /** Hides `problem`, and later errors of its kind until the next launch. */
  dismissProblem(): void;
  /** The next watch session calibrates a new baseline. Resolves to false when storage fails. */
  resetBaseline(): Promise<boolean>;
  /** Adopts a backup's baseline unless one is stored. Rejects when storage fails. */
  restoreBaseline(baseline: number): Promise<void>;
  /** Removes every measured value, and keeps the acknowledged IDs. Rejects when storage fails. */
  clearMeasurements(): Promise<void>;
  /**
   * Corrects a watch session that is saved or in review, and the baseline. Resolves to false when
   * storage fails, and rejects when `distanceM` is outside `getCorrectionRange`.
   */
  correctSession(session: Session, distanceM: number): Promise<boolean>;
}

export type WatchStore = StoreApi<WatchState>;

export function createWatchStore(dependencies: {
  link: WatchLink;
  storage: AppStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  health: HealthStore;
  history: HistoryStore;
  monitor: MonitorStore;
  recording: RecordingStore;
  settings: SettingsStore;
  toast: ToastStore;
}): WatchStore {
  const { link, storage, clock, lifecycle, health, history, recording, settings, toast } =
    dependencies;
  const storedSync = createStoredValue(storage, {
    key: "watch",
    version: 1,
    schema: watchSyncSchema,
    defaultValue: EMPTY_WATCH_SYNC,
  });
  const dismissedProblems = new Set<DecodeError | null>();
  const common = {
    ...dependencies,
    storedSync: { read: readSync, update: updateSync },
    openReview,
  };
  const importRecordings = createRecordingImporter(common);

  const store = createStore<WatchState>((set, get) => ({
    ...link.getConnection(),
    sync: null,
    problem: null,
    load: async () => void (await didResolve(readSync())),
    connect() {
      const stoppedSessionId = get().sync?.stoppedSessionId;
      if (stoppedSessionId) link.stop(stoppedSessionId);
      link.connect(getContext);
      return importRecordings();
    },
    dismissProblem() {
      dismissedProblems.add(get().problem);
      set({ problem: null });
    },
    async resetBaseline() {
      const isStored = await didResolve(updateSync((sync) => ({ ...sync, baseline: null })));
      if (!isStored) toast.getState().showToast("error", i18n.t("storage:changeNotSaved"));
      return isStored;
    },
    async restoreBaseline(baseline) {
      await updateSync((sync) => ({ ...sync, baseline: sync.baseline ?? baseline }));
    },
    async clearMeasurements() {
      await updateSync(removeMeasurements);
    },
    correctSession: createSessionCorrector(common),
  }));

  async function readSync(): Promise<WatchSync> {
    const sync = await storedSync.read();
    store.setState({ sync });
    return sync;
  }

  async function updateSync(getNextSync: (sync: WatchSync) => WatchSync): Promise<WatchSync> {
    await storedSync.update(getNextSync);
    return readSync();
  }

  function openReview(recorded: RecordedSession): void {
    const { id } = recorded.session;
    recording.getState().openReview(recorded, () => updateSync((sync) => removeReview(sync, id)));
  }

  function getContext(): PhoneContext | null {
    const { sync } = store.getState();
    if (!sync) return null;
    return buildPhoneContext({
      clock,
      sync,
      settings: settings.getState().settings,
      healthWeightKg: health.getState().weightKg,
      sessions: history.getState().sessions,
      reviewSession: getReview(recording.getState())?.session,
    });
  }

  subscribeWatchSessions({
    ...dependencies,
    isAcknowledged: (id) => isAcknowledged(store.getState().sync ?? EMPTY_WATCH_SYNC, id),
  });
  subscribeMonitorMirror(dependencies);
  link.onConnectionChange((connection) => store.setState(connection));
  link.onDecodeError((problem) => {
    if (!dismissedProblems.has(problem)) store.setState({ problem });
  });
  link.onStop((id) => void didResolve(updateSync((sync) => setStoppedSession(sync, id))));
  link.onRecordingReceived(importRecordings);
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) void importRecordings();
  });
  subscribeContextChanges({ ...dependencies, watch: store });
  recording.subscribe((state, previousState) => {
    // Save or Discard releases the file under review, and any import that awaited this session.
    if (previousState.finished && !state.finished) void importRecordings();
  });

  return store;
}
