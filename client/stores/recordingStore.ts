import { createStore, type StoreApi } from "zustand/vanilla";

import { getLiveValues } from "@/domain/recording/liveValues";
import { buildRecordedSession } from "@/domain/recording/recordedSession";
import {
  startRecording,
  type Recording,
  type RecordingOptions,
} from "@/domain/recording/recording";
import { canSaveSession } from "@/domain/session/minimumLength";
import type { Session, SessionSource } from "@/domain/session/session";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { RandomSource } from "@/services/random/randomSource";
import type { AppStorage } from "@/services/storage/appStorage";
import { createCheckpointRepository } from "@/services/storage/checkpointRepository";
import { didResolve } from "@/utils/didResolve";

import type { HistoryStore } from "./historyStore";
import { buildRecordingOptions, DEFAULT_SOURCE } from "./recording/recordingOptions";
import { startRecordingRunner, type RecordingRunner } from "./recording/recordingRunner";
import type { RecordingSource } from "./recording/recordingSource";
import type { RecordingState, StartOptions } from "./recording/recordingState";
import type { SettingsStore } from "./settingsStore";
import type { ToastStore } from "./toastStore";

export type RecordingStore = StoreApi<RecordingState>;

const CHECKPOINT_RETRY_DELAY_MS = 2_000;

const IDLE_STATE = {
  sessionState: "idle",
  options: null,
  live: null,
  finished: null,
  isMirror: false,
  hasCheckpointFailed: false,
} satisfies Partial<RecordingState>;

export function createRecordingStore(dependencies: {
  storage: AppStorage;
  clock: Clock;
  random: RandomSource;
  lifecycle: AppLifecycle;
  toast: ToastStore;
  settings: SettingsStore;
  history: HistoryStore;
  sources: Partial<Record<SessionSource, RecordingSource>>;
}): RecordingStore {
  const { storage, clock, random, lifecycle, toast, settings, history, sources } = dependencies;
  const checkpoints = createCheckpointRepository(storage);
  let runner: RecordingRunner | null = null;
  let healthWeightKg: number | null = null;
  let removeWatchReview = (): Promise<unknown> => Promise.resolve();
  // Until the stored checkpoint has been read, a new session would overwrite it.
  let isCheckpointLoaded = false;

  const store = createStore<RecordingState>(() => ({
    ...IDLE_STATE,
    isConnecting: false,
    isClosing: false,
    load: loadCheckpoint,
    start: (options = {}) => runExclusively("isConnecting", () => startSession(options)),
    pause: () => runner?.runCommand("pause"),
    resume: () => runExclusively("isConnecting", resumeSession),
    stop: () => runner?.runCommand("stop"),
    save: () => runExclusively("isClosing", saveSession),
    discard: () => runExclusively("isClosing", discardSession),
    openMirror,
    closeMirror,
    openReview(finished, removeStoredReview) {
      removeWatchReview = removeStoredReview;
      runner?.dispatch({ type: "stop" });
      store.setState({ sessionState: "finished", finished, isMirror: false });
    },
    reportHeartRate: (source, bpm) => runner?.dispatch({ type: "heartRate", source, bpm }),
    reportActiveEnergy: (kcal) => runner?.dispatch({ type: "activeEnergy", kcal }),
    reportHealthWeight(weightKg) {
      healthWeightKg = weightKg;
    },
  }));

  /** Runs `action` with `flag` set, unless it is already set. */
  async function runExclusively(
    flag: "isConnecting" | "isClosing",
    action: () => Promise<boolean>,
  ): Promise<boolean> {
    if (store.getState()[flag]) return false;
    store.setState({ [flag]: true });
    return action().finally(() => store.setState({ [flag]: false }));
  }

  function reportFailure(message: string): false {
    toast.getState().showToast("error", message);
    return false;
  }

  function getSource(name: SessionSource): RecordingSource {
    const source = sources[name];
    if (!source) throw new Error(`sources has no entry for "${name}"`);
    return source;
  }

  function publishRecording(recording: Recording): void {
    store.setState({
      sessionState: recording.state,
      options: recording.options,
      live: getLiveValues(recording),
      finished: recording.state === "finished" ? buildRecordedSession(recording) : null,
    });
  }

  async function writeCheckpoint(recording: Recording): Promise<void> {
    if (recording.options.source === "watch") return;
    const isWritten = await didResolve(checkpoints.writeRecording(recording));
    store.setState({ hasCheckpointFailed: !isWritten });
    if (!isWritten && recording.state === "finished") scheduleCheckpointRetry(recording);
  }

  /** A finished recording has no runner, which would request its next checkpoint. */
  function scheduleCheckpointRetry(recording: Recording): void {
    clock.scheduleTimeout(() => {
      const { finished, isClosing } = store.getState();
      if (finished?.session.id !== recording.options.id) return;
      if (isClosing) scheduleCheckpointRetry(recording);
      else void writeCheckpoint(recording);
    }, CHECKPOINT_RETRY_DELAY_MS);
  }

  function removeUnsavedCopy({ id, source }: Session): Promise<boolean> {
    return didResolve(source === "watch" ? removeWatchReview() : checkpoints.removeRecording(id));
  }

  function runRecording(initialRecording: Recording): void {
    runner = startRecordingRunner({
      initialRecording,
      source: getSource(initialRecording.options.source),
      clock,
      lifecycle,
      onChange: publishRecording,
      onCheckpoint: (recording) => void writeCheckpoint(recording),
    });
    publishRecording(initialRecording);
  }

  function openMirror(options: RecordingOptions): void {
    closeMirror(store.getState().options?.id);
    if (store.getState().sessionState !== "idle") return;
    store.setState({ isMirror: true });
    runRecording(startRecording(options));
  }

  function closeMirror(sessionId: string | undefined): void {
    const { isMirror, options } = store.getState();
    if (!isMirror || options?.id !== sessionId) return;
    runner?.dispatch({ type: "stop" });
    store.setState(IDLE_STATE);
  }

  /** Resolves to false when a watch session is open, which the stored one must not replace. */
  async function reopenStoredRecording(): Promise<boolean> {
    const recording = await checkpoints.readRecording(clock.getEpochMs());
    if (!recording) return true;
    // A crash can fall between saving a session and removing its checkpoint.
    const isSaved = await history.getState().hasSession(buildRecordedSession(recording).session);
    if (isSaved) await checkpoints.removeRecording(recording.options.id);
    else if (store.getState().sessionState !== "idle") return false;
    else if (recording.state === "finished") publishRecording(recording);
    else runRecording(recording);
    return true;
  }

  async function loadCheckpoint(): Promise<void> {
    isCheckpointLoaded ||= await reopenStoredRecording().catch(() => false);
  }

  async function startSession(options: StartOptions): Promise<boolean> {
    closeMirror(store.getState().finished?.session.id);
    await loadCheckpoint();
    const { sessionState } = store.getState();
    if (sessionState === "finished") return reportFailure(i18n.t("recording:reviewPending"));
    if (sessionState !== "idle") return false;
    if (!isCheckpointLoaded) return reportFailure(i18n.t("recording:storageUnreadable"));

    const source = getSource(options.source ?? DEFAULT_SOURCE);
    const context = { clock, random, healthWeightKg, settings: settings.getState().settings };
    const failureMessage = await (source.requestStart
      ? source.requestStart(buildRecordingOptions(options, context))
      : source.connect());
    if (failureMessage) return reportFailure(failureMessage);
    if (source.requestStart) return true;
    // The watch can start a session while the monitor connects.
    if (store.getState().sessionState !== "idle") return false;

    const recording = startRecording(buildRecordingOptions(options, context));
    void writeCheckpoint(recording);
    runRecording(recording);
    return true;
  }

  async function resumeSession(): Promise<boolean> {
    const { sessionState, options } = store.getState();
    if (sessionState !== "paused" || !options) return false;
    const failureMessage = await getSource(options.source).connect();
    // The athlete can stop the session while the source connects.
    if (store.getState().sessionState !== "paused") return false;
    if (failureMessage) return reportFailure(failureMessage);
    runner?.runCommand("resume");
    return true;
  }

  async function saveSession(): Promise<boolean> {
    const { finished, isMirror } = store.getState();
    if (!finished || isMirror || !canSaveSession(finished.session)) return false;
    if (!(await history.getState().saveSession(finished.session, finished.timeline))) return false;
    // If this fails, the next launch finds the session in the history and removes the copy.
    await removeUnsavedCopy(finished.session);
    store.setState(IDLE_STATE);
    return true;
  }

  async function discardSession(): Promise<boolean> {
    const { finished, isMirror } = store.getState();
    if (!finished || isMirror) return false;
    const isRemoved = await removeUnsavedCopy(finished.session);
    if (!isRemoved) return reportFailure(i18n.t("recording:discardFailed"));
    store.setState(IDLE_STATE);
    return true;
  }

  return store;
}
