import { sessionRuntime } from "@modules/session-runtime/sessionRuntime";

import type { Clock } from "./clock";

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  // performance.now() stops while a locked phone sleeps between packets.
  getMonotonicMs: () => sessionRuntime.getMonotonicMs(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
  scheduleTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  scheduleInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
