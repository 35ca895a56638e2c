import type { Clock } from "@/services/clock/clock";
import type { Unsubscribe } from "@/utils/emitter";

export interface FakeClock extends Clock {
  /** Runs each due timer, and lets the promises that it starts settle before the next. */
  advanceTime(durationMs: number): Promise<void>;
  /** Moves time without running timers, as in a suspended process. They run on the next advance. */
  skipTime(durationMs: number): void;
  /** Changes the system time, as the user can. Monotonic time is unaffected. */
  setEpochMs(epochMs: number): void;
  setUtcOffsetMinutes(utcOffsetMinutes: number): void;
}

interface Timer {
  dueMs: number;
  intervalMs: number | null;
  callback: () => void;
}

/** Thursday 14 January 2027, 07:00 UTC. */
export const DEFAULT_EPOCH_MS = Date.UTC(2027, 0, 14, 7);

// Longer than any promise chain between two timers. Awaiting a macrotask instead would limit a
// browser to 250 timers a second.
const MICROTASK_FLUSH_COUNT = 200;

export async function flushMicrotasks(): Promise<void> {
  for (let count = 0; count < MICROTASK_FLUSH_COUNT; count++) await Promise.resolve();
}

export function createFakeClock(initialEpochMs = DEFAULT_EPOCH_MS): FakeClock {
  const timers = new Set<Timer>();
  let monotonicMs = 0;
  let epochOriginMs = initialEpochMs;
  let utcOffsetMinutes = 0;

  function addTimer(timer: Timer): Unsubscribe {
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findNextTimer(endMs: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueMs <= endMs && timer.dueMs < (nextTimer?.dueMs ?? Infinity)) nextTimer = timer;
    }
    return nextTimer;
  }

  function runTimer(timer: Timer): void {
    monotonicMs = Math.max(monotonicMs, timer.dueMs);
    if (timer.intervalMs === null) timers.delete(timer);
    else timer.dueMs = monotonicMs + timer.intervalMs;
    timer.callback();
  }

  return {
    getEpochMs: () => Math.round(epochOriginMs + monotonicMs),
    getMonotonicMs: () => monotonicMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    scheduleTimeout: (callback, delayMs) =>
      addTimer({ dueMs: monotonicMs + delayMs, intervalMs: null, callback }),
    scheduleInterval: (callback, intervalMs) =>
      addTimer({ dueMs: monotonicMs + intervalMs, intervalMs, callback }),
    async advanceTime(durationMs) {
      const endMs = monotonicMs + durationMs;
      await flushMicrotasks();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        runTimer(timer);
        await flushMicrotasks();
      }
      monotonicMs = Math.max(monotonicMs, endMs);
    },
    skipTime(durationMs) {
      monotonicMs += durationMs;
    },
    setEpochMs(epochMs) {
      epochOriginMs = epochMs - monotonicMs;
    },
    setUtcOffsetMinutes(minutes) {
      utcOffsetMinutes = minutes;
    },
  };
}
