import type { Unsubscribe } from "@/utils/emitter";

/** The app's only source of time and timers. */
export interface Clock {
  /** System time, for dates. The user can change it. */
  getEpochMs(): number;
  /** For durations. It never decreases, and its origin differs in each process. */
  getMonotonicMs(): number;
  /** Local time minus UTC. */
  getUtcOffsetMinutes(): number;
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
  scheduleInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
