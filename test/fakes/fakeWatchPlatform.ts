import type { Haptic, WatchPlatform, WorkoutState } from "@watch/watchPlatform";

/** What the controller has asked the platform to do, in order. */
export interface WatchOutputs {
  messages: string[];
  transfers: string[];
  haptics: Haptic[];
  workoutStates: WorkoutState[];
}

export interface FakeWatchPlatform extends WatchPlatform {
  advanceTime(durationMs: number): void;
  setStorageFull(isFull: boolean): void;
  /** Returns the outputs since the previous call. */
  takeOutputs(): WatchOutputs;
}

/** 2027-01-14 08:00 at UTC+1. The Swift and Kotlin tests start at the same time. */
export const WATCH_START_EPOCH_MS = 1_799_910_000_000;

function createOutputs(): WatchOutputs {
  return { messages: [], transfers: [], haptics: [], workoutStates: [] };
}

/** Files in memory and a manual clock. A second controller on it is a crash and a launch. */
export function createFakeWatchPlatform(): FakeWatchPlatform {
  const files = new Map<string, string>();
  let outputs = createOutputs();
  let monotonicMs = 0;
  let sessionCount = 0;
  let isStorageFull = false;

  function writeFile(fileName: string, text: string): boolean {
    if (!isStorageFull) files.set(fileName, text);
    return !isStorageFull;
  }

  return {
    getEpochMs: () => WATCH_START_EPOCH_MS + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    getUtcOffsetMinutes: () => 60,
    createSessionId: () => `watch-${++sessionCount}`,
    sendMessage: (text) => outputs.messages.push(text),
    transferRecording: (_sessionId, text) => outputs.transfers.push(text),
    playHaptic: (haptic) => outputs.haptics.push(haptic),
    setWorkoutState: (state) => outputs.workoutStates.push(state),
    listFileNames: () => [...files.keys()].sort(),
    readFile: (fileName) => files.get(fileName) ?? null,
    writeFile,
    appendFile: (fileName, text) => writeFile(fileName, (files.get(fileName) ?? "") + text),
    deleteFile: (fileName) => files.delete(fileName),
    advanceTime(durationMs) {
      monotonicMs += durationMs;
    },
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
    takeOutputs() {
      const takenOutputs = outputs;
      outputs = createOutputs();
      return takenOutputs;
    },
  };
}
