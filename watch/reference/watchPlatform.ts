export type Haptic = "split" | "segment" | "finish";
export type WorkoutState = "running" | "paused" | "ended";

/** Files in one private directory. A write returns false when it fails. */
interface WatchFiles {
  listFileNames(): string[];
  readFile(fileName: string): string | null;
  /** Replaces the file atomically. */
  writeFile(fileName: string, text: string): boolean;
  appendFile(fileName: string, text: string): boolean;
  deleteFile(fileName: string): void;
}

/** What a watch app provides to the controller. No method may call the controller synchronously. */
export interface WatchPlatform extends WatchFiles {
  getEpochMs(): number;
  /** It never decreases, and it continues while the watch sleeps. */
  getMonotonicMs(): number;
  getUtcOffsetMinutes(): number;
  createSessionId(): string;
  /** Best effort: the protocol tolerates loss, duplication and reordering. */
  sendMessage(text: string): void;
  /** Called again for the same `sessionId` until the phone acknowledges it. */
  transferRecording(sessionId: string, text: string): void;
  playHaptic(haptic: Haptic): void;
  /** Starts, pauses or ends the system's workout session and the sensors. Called on a change. */
  setWorkoutState(state: WorkoutState): void;
}
