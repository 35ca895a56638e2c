import type { Clock } from "./clock";

/** Lets the app draw, and handle touches and monitor packets, in the middle of long work. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.scheduleTimeout(resolve, 0));
}
