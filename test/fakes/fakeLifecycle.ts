import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import { createEmitter } from "@/utils/emitter";

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      changes.emit(value);
    },
  };
}
