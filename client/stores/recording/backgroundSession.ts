import { isInProgress } from "@/domain/session/sessionState";
import { i18n } from "@/locales/i18n";
import type { BackgroundService } from "@/services/background/backgroundService";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";

import type { RecordingStore } from "./recordingStore";
import { subscribeSessionActivity } from "./sessionActivity";

/** Runs the background service and keeps the screen awake while a session is in progress. */
export function subscribeBackgroundSession(dependencies: {
  recording: RecordingStore;
  background: BackgroundService;
  lifecycle: AppLifecycle;
}): void {
  const { recording, background, lifecycle } = dependencies;
  let isServiceStarted = false;

  function startService(): void {
    isServiceStarted = true;
    background
      .beginSession(i18n.t("coaching:notification", { returnObjects: true }))
      // Android refuses a start from the background. The next foreground change retries it.
      .catch(() => (isServiceStarted = false));
  }

  function updateService(): void {
    const isSessionActive = isInProgress(recording.getState().sessionState);
    // Android's flag belongs to the window, so a recreated activity needs it set again.
    background.setKeepAwake(isSessionActive && lifecycle.isForeground());
    if (!isSessionActive) {
      isServiceStarted = false;
      background.endSession();
    } else if (!isServiceStarted) {
      startService();
    }
  }

  subscribeSessionActivity(recording, updateService);
  lifecycle.onForegroundChange(updateService);
}
