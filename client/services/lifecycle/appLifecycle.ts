import type { Unsubscribe } from "@/utils/emitter";

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
