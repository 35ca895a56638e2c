import { createStore, type StoreApi } from "zustand/vanilla";

import { startRecording, type RecordingOptions } from "@/domain/recording/recording";
import { canSaveSession } from "@/domain/session/minimumLength";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { RandomSource } from "@/services/random/randomSource";
import type { AppStorage } from "@/services/storage/appStorage";
import { createCheckpointRepository } from "@/services/storage/checkpointRepository";
import { didResolve } from "@/utils/didResolve";

import { createCheckpointLoader } from "./checkpointLoader";
import { createCurrentSession } from "./currentSession";
import { buildRecordingOptions } from "./recordingOptions";
import type { RecordingSources } from "./recordingSource";
import { getReview, IDLE_STATE, type RecordingState, type StartOptions } from "./recordingState";
import type { HistoryStore } from "../history/historyStore";
import type { SettingsStore } from "../settingsStore";
import type { ToastStore } from "../toastStore";

export type RecordingStore = StoreApi<RecordingState>;

/** Runs `action` with `flag` set, unless it is already set. */
async function runExclusively(
  store: RecordingStore,
  flag: "isConnecting" | "isClosing",
  action: () => Promise<boolean>,
): Promise<boolean> {
  if (store.getState()[flag]) return false;
  store.setState({ [flag]: true });
  return action().finally(() => store.setState({ [flag]: false }));
}

export function createRecordingStore(dependencies: {
  storage: AppStorage;
  clock: Clock;
  random: RandomSource;
  lifecycle: AppLifecycle;
  toast: ToastStore;
  settings: SettingsStore;
  history: HistoryStore;
  sources: RecordingSources;
}): RecordingStore {
  const { storage, clock, random, toast, settings, history, sources } = dependencies;
  let healthWeightKg: number | null = null;

  const store: RecordingStore = createStore<RecordingState>(() => ({
    ...IDLE_STATE,
    isConnecting: false,
    isClosing: false,
    load: async () => void (await loadCheckpoint()),
    start: (options = {}) => runExclusively(store, "isConnecting", () => startSession(options)),
    pause: () => currentSession.runCommand("pause"),
    resume: () => runExclusively(store, "isConnecting", resumeSession),
    stop: () => currentSession.runCommand("stop"),
    save: () => runExclusively(store, "isClosing", saveSession),
    discard: () => runExclusively(store, "isClosing", discardSession),
    openMirror: (options) => currentSession.openMirror(options),
    closeMirror: (sessionId) => currentSession.closeMirror(sessionId),
    openReview: (recorded, removeReview) => currentSession.openReview(recorded, removeReview),
    reportHeartRate: (source, bpm) => currentSession.dispatch({ type: "heartRate", source, bpm }),
    reportActiveEnergy: (kcal) => currentSession.dispatch({ type: "activeEnergy", kcal }),
    reportHealthWeight: (weightKg) => void (healthWeightKg = weightKg),
  }));
  const common = { ...dependencies, store, checkpoints: createCheckpointRepository(storage) };
  const currentSession = createCurrentSession(common);
  const loadCheckpoint = createCheckpointLoader({ ...common, currentSession });

  function reportFailure(message: string): false {
    toast.getState().showToast("error", message);
    return false;
  }

  async function startSession(options: StartOptions): Promise<boolean> {
    currentSession.closeMirror(store.getState().finished?.session.id);
    const isCheckpointLoaded = await loadCheckpoint();
    const { sessionState } = store.getState();
    if (sessionState === "finished") return reportFailure(i18n.t("recording:reviewPending"));
    if (sessionState !== "idle") return false;
    if (!isCheckpointLoaded) return reportFailure(i18n.t("recording:storageUnreadable"));

    const context = { clock, random, healthWeightKg, settings: settings.getState().settings };
    const buildOptions = (): RecordingOptions => buildRecordingOptions(options, context);
    return options.source === "watch" ? startOnWatch(buildOptions()) : startOnMonitor(buildOptions);
  }

  async function startOnWatch(options: RecordingOptions): Promise<boolean> {
    const failureMessage = await sources.watch.requestStart(options);
    return failureMessage ? reportFailure(failureMessage) : true;
  }

  /** Calls `buildOptions` once connected, since that is the session's start time. */
  async function startOnMonitor(buildOptions: () => RecordingOptions): Promise<boolean> {
    const failureMessage = await sources.monitor.connect();
    if (failureMessage) return reportFailure(failureMessage);
    // The watch can start a session while the monitor connects.
    if (store.getState().sessionState !== "idle") return false;
    currentSession.openRecording(startRecording(buildOptions()));
    return true;
  }

  async function resumeSession(): Promise<boolean> {
    const { sessionState, options } = store.getState();
    if (sessionState !== "paused" || !options) return false;
    const failureMessage = await sources[options.source].connect();
    // The athlete can stop the session while the source connects.
    if (store.getState().sessionState !== "paused") return false;
    if (failureMessage) return reportFailure(failureMessage);
    currentSession.runCommand("resume");
    return true;
  }

  async function saveSession(): Promise<boolean> {
    const review = getReview(store.getState());
    if (!review || !canSaveSession(review.session)) return false;
    if (!(await history.getState().saveSession(review.session, review.timeline))) return false;
    // If this fails, the next launch finds the session in the history and removes the copy.
    await didResolve(currentSession.removeStoredCopy());
    store.setState(IDLE_STATE);
    return true;
  }

  async function discardSession(): Promise<boolean> {
    if (!getReview(store.getState())) return false;
    const isRemoved = await didResolve(currentSession.removeStoredCopy());
    if (!isRemoved) return reportFailure(i18n.t("recording:discardFailed"));
    store.setState(IDLE_STATE);
    return true;
  }

  return store;
}
