import { buildRecordedSession } from "@/domain/recording/recordedSession";
import type { Clock } from "@/services/clock/clock";
import type { CheckpointRepository } from "@/services/storage/checkpointRepository";

import type { CurrentSession } from "./currentSession";
import type { RecordingStore } from "./recordingStore";
import type { HistoryStore } from "../history/historyStore";

/**
 * Returns a function that reopens the stored session once. It resolves to false while the
 * checkpoint is unread, when a new session would overwrite it.
 */
export function createCheckpointLoader(dependencies: {
  store: RecordingStore;
  currentSession: CurrentSession;
  checkpoints: CheckpointRepository;
  clock: Clock;
  history: HistoryStore;
}): () => Promise<boolean> {
  const { store, currentSession, checkpoints, clock, history } = dependencies;
  let isLoaded = false;

  /** Resolves to false when a watch session is open, which the stored one must not replace. */
  async function reopenStoredRecording(): Promise<boolean> {
    const recording = await checkpoints.readRecording(clock.getEpochMs());
    if (!recording) return true;
    // A crash can fall between saving a session and removing its checkpoint.
    if (await history.getState().hasSession(buildRecordedSession(recording).session)) {
      await checkpoints.removeRecording(recording.options.id);
      return true;
    }
    if (store.getState().sessionState !== "idle") return false;
    currentSession.restoreRecording(recording);
    return true;
  }

  return async () => {
    isLoaded ||= await reopenStoredRecording().catch(() => false);
    return isLoaded;
  };
}
