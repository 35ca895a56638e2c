import { isInProgress } from "@/domain/session/sessionState";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import type { Files } from "@/services/files/files";
import type { AppStorage } from "@/services/storage/appStorage";
import { RECORDING_KEY_PREFIX } from "@/services/storage/checkpointRepository";
import { didResolve } from "@/utils/didResolve";

import type { RecordingState } from "../recording/recordingState";
import type { Stores } from "../stores";

export interface DeletionDependencies extends Pick<
  Stores,
  | "health"
  | "history"
  | "leaderboard"
  | "monitor"
  | "monitorPairing"
  | "recording"
  | "settings"
  | "strap"
  | "watch"
  | "workout"
> {
  files: Files;
  storage: AppStorage;
}

/** A finished mirror counts, since the watch is about to deliver that session. */
export function isSessionRunning({ sessionState, isMirror }: RecordingState): boolean {
  return isInProgress(sessionState) || isMirror;
}

/** Resolves to whether everything is gone. A step that fails does not stop the others. */
export async function deleteAllData(dependencies: DeletionDependencies): Promise<boolean> {
  const { files, storage, health, history, leaderboard, monitor, monitorPairing } = dependencies;
  const { recording, settings, strap, watch, workout } = dependencies;
  const steps = [
    () => recording.getState().discard(),
    // A crash can have left chunks that no checkpoint refers to.
    async () => storage.removeKeys(await storage.listKeys(RECORDING_KEY_PREFIX)),
    // Before the queues, which the history's pending follow-ups would fill again.
    () => history.getState().deleteAllSessions(),
    () => health.getState().clearQueue(),
    () => leaderboard.getState().leave(),
    () => workout.getState().clearWorkouts(),
    () => watch.getState().clearMeasurements(),
    () => monitor.getState().forgetDevice(),
    () => strap.getState().forgetDevice(),
    () => monitorPairing.getState().clearConfirmations(),
    () => settings.getState().updateSettings({ ...DEFAULT_SETTINGS, onboarded: true }),
    () => files.removeAllFiles(),
  ];

  let isComplete = true;
  // Several of these actions resolve after a storage failure.
  const unsubscribe = storage.onProblem(() => (isComplete = false));
  for (const runStep of steps) {
    if (!(await didResolve(runStep()))) isComplete = false;
  }
  unsubscribe();
  return isComplete;
}
