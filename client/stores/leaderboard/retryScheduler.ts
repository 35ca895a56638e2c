import type { Clock } from "@/services/clock/clock";
import type { Unsubscribe } from "@/utils/emitter";

const INITIAL_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * 60_000;

interface RetryScheduler {
  /** Replaces the scheduled retry, and doubles the delay of the next. */
  scheduleRetry(): void;
  resetRetry(): void;
}

export function createRetryScheduler(clock: Clock, retry: () => void): RetryScheduler {
  let delayMs = INITIAL_DELAY_MS;
  let cancelTimeout: Unsubscribe | undefined;
  return {
    scheduleRetry() {
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(retry, delayMs);
      delayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
    },
    resetRetry() {
      cancelTimeout?.();
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
