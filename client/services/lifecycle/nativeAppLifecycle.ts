import { AppState } from "react-native";

import type { AppLifecycle } from "./appLifecycle";

// iOS reports "inactive" while a system dialog covers the app, which counts as foreground here.
function isForeground(): boolean {
  return AppState.currentState !== "background";
}

export const nativeAppLifecycle: AppLifecycle = {
  isForeground,
  onForegroundChange(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener("change", () => {
      if (isForeground() === wasForeground) return;
      wasForeground = !wasForeground;
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
