import type { Clock } from "@/services/clock/clock";
import { yieldToEventLoop } from "@/services/clock/eventLoop";

import type { ReportProgress } from "./transfer";

/** Work between two calls of `yieldToEventLoop`. */
const TIME_SLICE_MS = 40;

export function createProgressReporter(options: {
  clock: Clock;
  isCancelled(): boolean;
  onProgress(progress: number): void;
}): ReportProgress {
  const { clock, isCancelled, onProgress } = options;
  let sliceStartMs = clock.getMonotonicMs();

  return async (progress) => {
    if (clock.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(progress);
      await yieldToEventLoop(clock);
      sliceStartMs = clock.getMonotonicMs();
    }
    if (isCancelled()) throw new Error("The task was cancelled");
  };
}
