import type { BackgroundService } from "@/services/background/backgroundService";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";

export interface FakeBackgroundService extends BackgroundService {
  isSessionActive(): boolean;
  isKeepingAwake(): boolean;
}

/** Like Android, it refuses to begin a session while the app is in the background. */
export function createFakeBackgroundService(lifecycle: AppLifecycle): FakeBackgroundService {
  let isSessionActive = false;
  let isKeepingAwake = false;

  return {
    isSessionActive: () => isSessionActive,
    isKeepingAwake: () => isKeepingAwake,
    async beginSession() {
      if (!lifecycle.isForeground()) throw new Error("Foreground service start not allowed");
      isSessionActive = true;
    },
    endSession() {
      isSessionActive = false;
    },
    setKeepAwake(isEnabled) {
      isKeepingAwake = isEnabled;
    },
  };
}
