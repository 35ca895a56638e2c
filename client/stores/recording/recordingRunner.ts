import { applyEvent } from "@/domain/recording/recorder";
import type { Recording } from "@/domain/recording/recording";
import type { RecordingInput } from "@/domain/recording/recordingEvent";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import { unsubscribeAll, type Unsubscribe } from "@/utils/emitter";

import type { RecordingCommand, RecordingSource } from "./recordingSource";

/** Feeds a recording from its source and the clock until it finishes, and times its checkpoints. */
export interface RecordingRunner {
  dispatch(input: RecordingInput): void;
  runCommand(command: RecordingCommand): void;
}

const TICK_INTERVAL_MS = 1_000;
/** The next event comes within one tick, so checkpoints are at most 5 s apart. */
const CHECKPOINT_AGE_MS = 4_000;

export function startRecordingRunner(dependencies: {
  initialRecording: Recording;
  source: RecordingSource;
  clock: Clock;
  lifecycle: AppLifecycle;
  onChange(recording: Recording): void;
  /** A mirror has no checkpoint. */
  onCheckpoint?(recording: Recording): void;
}): RecordingRunner {
  const { initialRecording, source, clock, lifecycle, onChange, onCheckpoint } = dependencies;
  let recording = initialRecording;
  let checkpointAtMs = clock.getMonotonicMs();

  function requestCheckpoint(): void {
    checkpointAtMs = clock.getMonotonicMs();
    onCheckpoint?.(recording);
  }

  function dispatch(input: RecordingInput): void {
    const previousState = recording.state;
    if (previousState === "finished") return;
    recording = applyEvent(recording, { ...input, atMs: clock.getEpochMs() });
    // Each event checks the age: a locked phone delivers Bluetooth packets but may run no timers.
    const checkpointAgeMs = clock.getMonotonicMs() - checkpointAtMs;
    if (recording.state !== previousState || checkpointAgeMs >= CHECKPOINT_AGE_MS) {
      requestCheckpoint();
    }
    if (recording.state === "finished") detach();
    onChange(recording);
  }

  function detach(): void {
    unsubscribeAll(subscriptions);
    attachment.detach();
  }

  const subscriptions: Unsubscribe[] = [
    clock.scheduleInterval(() => dispatch({ type: "tick" }), TICK_INTERVAL_MS),
    lifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) requestCheckpoint();
    }),
  ];
  const attachment = source.attach(recording.options, dispatch);

  return {
    dispatch,
    runCommand(command) {
      if (recording.state === "finished") return;
      if (attachment.sendCommand) attachment.sendCommand(command);
      else dispatch({ type: command });
    },
  };
}
