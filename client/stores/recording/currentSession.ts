import { getLiveValues } from "@/domain/recording/liveValues";
import { buildRecordedSession } from "@/domain/recording/recordedSession";
import { startRecording, type Recording } from "@/domain/recording/recording";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { CheckpointRepository } from "@/services/storage/checkpointRepository";

import { createCheckpointWriter } from "./checkpointWriter";
import { startRecordingRunner, type RecordingRunner } from "./recordingRunner";
import type { RecordingSources } from "./recordingSource";
import { IDLE_STATE, type RecordingState } from "./recordingState";
import type { RecordingStore } from "./recordingStore";

/** Publishes the open session to the store: the phone's own recording, a mirror or a review. */
export interface CurrentSession
  extends RecordingRunner, Pick<RecordingState, "openMirror" | "openReview"> {
  /** Opens a new recording of the phone, and stores its first checkpoint. */
  openRecording(recording: Recording): void;
  /** Opens a recording that was read from its checkpoint. */
  restoreRecording(recording: Recording): void;
  closeMirror(sessionId: string | undefined): void;
  /** Removes what would reopen the session at the next launch. Rejects when storage fails. */
  removeStoredCopy(): Promise<unknown>;
}

export function createCurrentSession(dependencies: {
  store: RecordingStore;
  checkpoints: CheckpointRepository;
  sources: RecordingSources;
  clock: Clock;
  lifecycle: AppLifecycle;
}): CurrentSession {
  const { store, checkpoints, sources, clock, lifecycle } = dependencies;
  const writeCheckpoint = createCheckpointWriter(dependencies);
  let runner: RecordingRunner | null = null;
  let removeStoredCopy = (): Promise<unknown> => Promise.resolve();

  function publishRecording(recording: Recording): void {
    store.setState({
      sessionState: recording.state,
      options: recording.options,
      live: getLiveValues(recording),
      finished: recording.state === "finished" ? buildRecordedSession(recording) : null,
    });
  }

  function runRecording(recording: Recording, onCheckpoint?: (recording: Recording) => void): void {
    runner = startRecordingRunner({
      initialRecording: recording,
      source: sources[recording.options.source],
      clock,
      lifecycle,
      onChange: publishRecording,
      onCheckpoint,
    });
    publishRecording(recording);
  }

  function restoreRecording(recording: Recording): void {
    removeStoredCopy = () => checkpoints.removeRecording(recording.options.id);
    if (recording.state === "finished") publishRecording(recording);
    else runRecording(recording, writeCheckpoint);
  }

  function closeMirror(sessionId: string | undefined): void {
    const { isMirror, options } = store.getState();
    if (!isMirror || options?.id !== sessionId) return;
    runner?.dispatch({ type: "stop" });
    store.setState(IDLE_STATE);
  }

  return {
    dispatch: (input) => runner?.dispatch(input),
    runCommand: (command) => runner?.runCommand(command),
    openRecording(recording) {
      void writeCheckpoint(recording);
      restoreRecording(recording);
    },
    restoreRecording,
    openMirror(options) {
      closeMirror(store.getState().options?.id);
      if (store.getState().sessionState !== "idle") return;
      store.setState({ isMirror: true });
      runRecording(startRecording(options));
    },
    closeMirror,
    openReview(finished, removeStoredReview) {
      removeStoredCopy = removeStoredReview;
      runner?.dispatch({ type: "stop" });
      store.setState({ sessionState: "finished", finished, isMirror: false });
    },
    removeStoredCopy: () => removeStoredCopy(),
  };
}
