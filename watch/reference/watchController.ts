import { HEART_RATE_TIMEOUT_MS } from "@/domain/heartRate/readings";
import { canSaveSession } from "@/domain/session/minimumLength";
import { isInProgress } from "@/domain/session/sessionState";

import {
  type Command,
  createSequenceFilter,
  decodePhoneMessage,
  type LiveStats,
  type PhoneMessage,
  type SessionSetup,
} from "./messages";
import { createPhoneSync } from "./phoneSync";
import { createStrokeDetector, type MotionSample } from "./strokeDetector";
import type { WatchPlatform, WorkoutState } from "./watchPlatform";
import {
  LOG_EXTENSION,
  openRecording,
  restoreRecording,
  type WatchRecording,
} from "./watchRecording";
import {
  getHaptic,
  getWorkoutState,
  type SyncState,
  type WatchProblem,
  type WatchScreen,
} from "./watchScreen";
import { PROTOCOL_VERSION } from "./wireFormat";

const START_TIMEOUT_MS = 3_000;
const MIRROR_STALE_MS = 5_000;
const MIRROR_TIMEOUT_MS = 600_000;
const FREE_SETUP: SessionSetup = { plan: [], metadata: null };

/** `mirroring` displays a monitor session that the phone owns. */
type Mode =
  | { kind: "idle" }
  | { kind: "starting"; sessionId: string; timeoutAtMs: number }
  | { kind: "recording"; sessionId: string; stats: LiveStats; recording: WatchRecording }
  | { kind: "mirroring"; sessionId: string; stats: LiveStats; receivedAtMs: number }
  | { kind: "done"; sessionId: string; stats: LiveStats; isEstimated: boolean };

const SCREEN_KINDS: Record<Mode["kind"], WatchScreen["kind"]> = {
  idle: "start",
  starting: "starting",
  recording: "live",
  mirroring: "live",
  done: "done",
};

/** Every rule of the watch side. Call it from one thread, and read `getScreen` afterwards. */
export interface WatchController {
  pressStart(): void;
  pressCommand(command: Command): void;
  /** Leaves the Done screen and clears `problem`. */
  pressDismiss(): void;
  handleMotion(sample: MotionSample): void;
  handleHeartRate(hr: number): void;
  /** `workoutKcal` is the active energy since the system's workout session started. */
  handleEnergy(workoutKcal: number): void;
  handleMessage(text: string): void;
  handleReachability(isReachable: boolean): void;
  /** Call once a second while the app runs. */
  handleTick(): void;
  getScreen(): WatchScreen;
}

/** Restores the recordings in `platform`'s files. The phone counts as unreachable at first. */
export function createWatchController(platform: WatchPlatform): WatchController {
  const sync = createPhoneSync(platform);
  const isNewMessage = createSequenceFilter();
  const stoppedMirrorIds = new Set<string>();
  let mode: Mode = { kind: "idle" };
  let detector = createStrokeDetector(sync.getContext().wrist);
  let workoutState: WorkoutState = "ended";
  let heartRate: { hr: number; receivedAtMs: number } | null = null;
  let problem: WatchProblem | null = null;

  function setMode(nextMode: Mode): void {
    if ("stats" in mode && "stats" in nextMode && mode.sessionId === nextMode.sessionId) {
      const haptic = getHaptic(mode.stats, nextMode.stats);
      if (haptic) platform.playHaptic(haptic);
    }
    mode = nextMode;
    const nextWorkoutState = getWorkoutState("stats" in mode ? mode.stats : null);
    if (nextWorkoutState === workoutState) return;
    workoutState = nextWorkoutState;
    platform.setWorkoutState(workoutState);
  }

  /** Passes the current stats of `recording` to the screen and the phone. */
  function publishRecording(recording: WatchRecording): void {
    recording.advanceTime();
    const { sessionId, startedAtEpochMs, metadata } = recording.header;
    const stats = recording.getStats();
    sync.sendMessage({ type: "watchStatus", sessionId, stats, startedAtEpochMs, metadata });
    if (recording.hasWriteFailed()) problem = "storageFailed";
    if (isInProgress(stats.state)) {
      setMode({ kind: "recording", sessionId, stats, recording });
    } else {
      sync.addFinishedRecording(recording);
      setMode({ kind: "done", sessionId, stats, isEstimated: true });
    }
  }

  function startRecording(sessionId: string, { plan, metadata }: SessionSetup): void {
    const { wrist, autoPause, weightKg, usualStrokeLengthM } = sync.getContext();
    const header = {
      version: PROTOCOL_VERSION,
      sessionId,
      startedAtEpochMs: Math.floor(platform.getEpochMs()),
      utcOffsetMinutes: platform.getUtcOffsetMinutes(),
      plan,
      metadata,
      autoPause,
      weightKg,
      baseline: sync.getBaseline(),
      usualStrokeLengthM,
    } as const;
    detector = createStrokeDetector(wrist);
    // A recording that replaces a mirror continues its workout session.
    const isWorkoutNew = workoutState === "ended";
    publishRecording(openRecording(platform, header, null, isWorkoutNew));
  }

  function canStartRecording(sessionId: string): boolean {
    const finishedIds = [
      ...sync.getPendingSessionIds(),
      ...sync.getContext().acknowledgedSessionIds,
    ];
    return mode.kind !== "recording" && !finishedIds.includes(sessionId);
  }

  function applyCommand(command: Command): void {
    if (mode.kind === "recording") {
      mode.recording.applyCommand(command);
      publishRecording(mode.recording);
    } else if (mode.kind === "mirroring" && command === "stop") {
      stoppedMirrorIds.add(mode.sessionId);
      applyMonitorStatus(mode.sessionId, { ...mode.stats, state: "finished" });
    }
  }

  function applyMonitorStatus(sessionId: string, stats: LiveStats): void {
    if (mode.kind === "recording") return;
    if (!isInProgress(stats.state)) {
      const isDisplayed = "stats" in mode && mode.sessionId === sessionId;
      if (isDisplayed) setMode({ kind: "done", sessionId, stats, isEstimated: false });
    } else if (stoppedMirrorIds.has(sessionId)) {
      sync.sendMessage({ type: "command", sessionId, command: "stop" });
    } else {
      setMode({ kind: "mirroring", sessionId, stats, receivedAtMs: platform.getMonotonicMs() });
    }
  }

  function applyMessage(message: PhoneMessage, text: string): void {
    if (message.type === "context") {
      sync.applyContext(message.context, text);
    } else if (message.type === "monitorStatus") {
      applyMonitorStatus(message.sessionId, message.stats);
    } else if (message.type === "start") {
      if (canStartRecording(message.sessionId)) startRecording(message.sessionId, message.setup);
    } else if ("stats" in mode && mode.sessionId === message.sessionId) {
      applyCommand(message.command);
    }
  }

  function getRecentHeartRate(): number | null {
    if (!heartRate) return null;
    const ageMs = platform.getMonotonicMs() - heartRate.receivedAtMs;
    return ageMs <= HEART_RATE_TIMEOUT_MS ? heartRate.hr : null;
  }

  function getMirrorAgeMs(): number {
    return mode.kind === "mirroring" ? platform.getMonotonicMs() - mode.receivedAtMs : 0;
  }

  function getDisplayedStats(): LiveStats | null {
    if (mode.kind !== "mirroring") return "stats" in mode ? mode.stats : null;
    if (getMirrorAgeMs() <= MIRROR_STALE_MS) {
      return { ...mode.stats, hr: mode.stats.hr ?? getRecentHeartRate() };
    }
    return { ...mode.stats, paceSeconds: null, spm: null, hr: getRecentHeartRate() };
  }

  function getSyncState(): SyncState | null {
    if (mode.kind !== "done" || !mode.isEstimated) return null;
    if (!canSaveSession(mode.stats)) return "tooShort";
    return sync.getPendingSessionIds().includes(mode.sessionId) ? "pending" : "synced";
  }

  function restoreRecordings(): void {
    const fileNames = platform.listFileNames().filter((name) => name.endsWith(LOG_EXTENSION));
    for (const fileName of fileNames.sort()) {
      const recording = restoreRecording(platform, fileName);
      if (!recording) {
        problem = "storageFailed";
        continue;
      }
      // A second unfinished log remains only when its `stop` could not be written.
      if (mode.kind === "recording") recording.applyCommand("stop");
      if (isInProgress(recording.getStats().state)) publishRecording(recording);
      else sync.addFinishedRecording(recording);
    }
  }

  restoreRecordings();

  return {
    pressStart() {
      if (mode.kind !== "idle") return;
      const sessionId = platform.createSessionId();
      if (!sync.isReachable()) return startRecording(sessionId, FREE_SETUP);
      const timeoutAtMs = platform.getMonotonicMs() + START_TIMEOUT_MS;
      setMode({ kind: "starting", sessionId, timeoutAtMs });
      sync.sendMessage({ type: "startRequest", sessionId });
    },
    pressCommand(command) {
      if (mode.kind === "mirroring") {
        sync.sendMessage({ type: "command", sessionId: mode.sessionId, command });
      }
      applyCommand(command);
    },
    pressDismiss() {
      problem = null;
      if (mode.kind === "done") setMode({ kind: "idle" });
    },
    handleMotion(sample) {
      if (mode.kind !== "recording") return;
      const strokes = detector.addSample(sample);
      if (strokes.length === 0) return;
      strokes.forEach(mode.recording.addStroke);
      publishRecording(mode.recording);
    },
    handleHeartRate(hr) {
      // Sensors report 0 without skin contact.
      if (!(hr >= 1)) return;
      heartRate = { hr: Math.round(hr), receivedAtMs: platform.getMonotonicMs() };
      if (mode.kind === "recording") mode.recording.addHeartRate(heartRate.hr);
    },
    handleEnergy(workoutKcal) {
      if (mode.kind === "recording" && workoutKcal >= 0) mode.recording.addEnergy(workoutKcal);
    },
    handleMessage(text) {
      const { value: message, error } = decodePhoneMessage(text);
      if (error || problem !== "storageFailed") problem = error;
      if (message && isNewMessage(message)) applyMessage(message, text);
    },
    handleReachability: sync.setReachable,
    handleTick() {
      sync.retryIfDue();
      if (mode.kind === "recording") {
        publishRecording(mode.recording);
      } else if (mode.kind === "starting" && platform.getMonotonicMs() >= mode.timeoutAtMs) {
        startRecording(mode.sessionId, FREE_SETUP);
      } else if (getMirrorAgeMs() >= MIRROR_TIMEOUT_MS) {
        setMode({ kind: "idle" });
      } else if (mode.kind === "mirroring") {
        sync.sendMessage({
          type: "heartRate",
          sessionId: mode.sessionId,
          hr: getRecentHeartRate(),
        });
      }
    },
    getScreen: () => ({
      kind: SCREEN_KINDS[mode.kind],
      todayDistanceM: sync.getTodayDistanceM(),
      pendingCount: sync.getPendingSessionIds().length,
      stats: getDisplayedStats(),
      isEstimated: mode.kind === "recording" || (mode.kind === "done" && mode.isEstimated),
      isCalibrating: mode.kind === "recording" && mode.recording.getBaseline() === null,
      isPhoneConnected: sync.isReachable() && getMirrorAgeMs() <= MIRROR_STALE_MS,
      syncState: getSyncState(),
      problem,
    }),
  };
}
