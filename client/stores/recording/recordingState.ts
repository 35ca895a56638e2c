import type { LiveValues } from "@/domain/recording/liveValues";
import type { RecordingOptions } from "@/domain/recording/recording";
import type { HeartRateSource } from "@/domain/recording/recordingEvent";
import type { RecordedSession } from "@/domain/session/recordedSession";
import type { SessionState } from "@/domain/session/sessionState";

/** A free session passes none. `arcadeTarget` alone is enough for a race: it implies the plan. */
export type StartOptions = Partial<
  Pick<RecordingOptions, "source" | "plan" | "title" | "arcadeTarget" | "ghost">
>;

/**
 * The one session that is in progress or awaits review. Repeating an action changes nothing.
 * An action that resolves to a boolean gives false when it had no effect, and shows any failure.
 */
export interface RecordingState {
  /** Returns to "idle" after `save` or `discard`. */
  sessionState: SessionState;
  /** Null when idle, and for a watch's review after a restart. Its identity is stable for the whole session. */
  options: RecordingOptions | null;
  /** Null with `options`. It is replaced on each reading, so select single fields. */
  live: LiveValues | null;
  /** Set while `sessionState` is "finished", also after a restart. */
  finished: RecordedSession | null;
  /**
   * The session is a live copy of one that the watch owns, and has no checkpoint. Once finished, it
   * cannot be saved or discarded: it waits for `openReview` or `closeMirror`.
   */
  isMirror: boolean;
  /** `start` or `resume` is waiting for the source. */
  isConnecting: boolean;
  /** `save` or `discard` is writing. */
  isClosing: boolean;
  /** The last checkpoint was not stored. Recording continues, and the next one tries again. */
  hasCheckpointFailed: boolean;
  /** Reopens the stored session: paused if it was in progress, otherwise for review. */
  load(): Promise<void>;
  start(options?: StartOptions): Promise<boolean>;
  pause(): void;
  resume(): Promise<boolean>;
  stop(): void;
  /** Refuses a session below the minimum length. */
  save(): Promise<boolean>;
  discard(): Promise<boolean>;
  /** Replaces another mirror, but no other session. */
  openMirror(options: RecordingOptions): void;
  /** Returns to "idle" if the session is the mirror of `sessionId`. */
  closeMirror(sessionId: string): void;
  /**
   * Makes a watch's own recording the `finished` session. The caller keeps it durable, until `save`
   * or `discard` calls `removeStoredReview`, which rejects when storage fails.
   */
  openReview(recorded: RecordedSession, removeStoredReview: () => Promise<unknown>): void;
  reportHeartRate(source: HeartRateSource, bpm: number): void;
  /** Active energy that a watch has measured since the session's start. */
  reportActiveEnergy(kcal: number): void;
  /** Takes priority over the weight in Settings from the next `start`. */
  reportHealthWeight(weightKg: number | null): void;
}

export const IDLE_STATE = {
  sessionState: "idle",
  options: null,
  live: null,
  finished: null,
  isMirror: false,
  hasCheckpointFailed: false,
} satisfies Partial<RecordingState>;

/** The session that awaits Save or Discard. */
export function getReview({ finished, isMirror }: RecordingState): RecordedSession | null {
  return isMirror ? null : finished;
}
