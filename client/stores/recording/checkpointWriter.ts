import type { Recording } from "@/domain/recording/recording";
import type { Clock } from "@/services/clock/clock";
import type { CheckpointRepository } from "@/services/storage/checkpointRepository";
import { didResolve } from "@/utils/didResolve";

import type { RecordingStore } from "./recordingStore";

const RETRY_DELAY_MS = 2_000;

/** Returns a function that stores a checkpoint, and sets `hasCheckpointFailed` to the outcome. */
export function createCheckpointWriter(dependencies: {
  store: RecordingStore;
  checkpoints: CheckpointRepository;
  clock: Clock;
}): (recording: Recording) => Promise<void> {
  const { store, checkpoints, clock } = dependencies;

  async function writeCheckpoint(recording: Recording): Promise<void> {
    const isWritten = await didResolve(checkpoints.writeRecording(recording));
    store.setState({ hasCheckpointFailed: !isWritten });
    // A finished recording has no runner, which would request its next checkpoint.
    if (!isWritten && recording.state === "finished") scheduleRetry(recording);
  }

  function scheduleRetry(recording: Recording): void {
    clock.scheduleTimeout(() => {
      const { finished, isClosing } = store.getState();
      if (finished?.session.id !== recording.options.id) return;
      if (isClosing) scheduleRetry(recording);
      else void writeCheckpoint(recording);
    }, RETRY_DELAY_MS);
  }

  return writeCheckpoint;
}
