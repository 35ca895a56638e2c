import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppRegistry, PermissionsAndroid, Platform } from "react-native";

import { SESSION_TASK_KEY, sessionRuntime } from "@modules/session-runtime/sessionRuntime";

import type { BackgroundService, SessionNotification } from "./backgroundService";

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** Resolves to true only if this request granted the permission. */
async function requestNotificationPermission(): Promise<boolean> {
  const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
  if (Number(Platform.Version) < NOTIFICATION_PERMISSION_API_LEVEL) return false;
  if (await PermissionsAndroid.check(permission)) return false;
  return (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED;
}

function startService({ channelName, title, text }: SessionNotification): Promise<void> {
  return sessionRuntime.startForegroundService(channelName, title, text);
}

export function createNativeBackgroundService(): BackgroundService {
  let sessionEnd = Promise.resolve();
  let resolveSessionEnd: (() => void) | null = null;

  if (Platform.OS === "android") {
    AppRegistry.registerHeadlessTask(SESSION_TASK_KEY, () => () => sessionEnd);
  }

  return {
    async beginSession(notification) {
      // On iOS the bluetooth-central background mode keeps the session recording.
      if (Platform.OS !== "android") return;
      if (resolveSessionEnd === null) {
        sessionEnd = new Promise((resolve) => (resolveSessionEnd = resolve));
      }
      // The service needs no permission, so it starts before the dialog, which may stay
      // unanswered. The second start posts the notification that the first could not show.
      await startService(notification);
      if (await requestNotificationPermission()) await startService(notification);
    },
    endSession() {
      resolveSessionEnd?.();
      resolveSessionEnd = null;
    },
    setKeepAwake(isEnabled) {
      const request = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
      // Android rejects when the activity is destroyed, and then there is no window to keep on.
      request.catch(() => {});
    },
  };
}
