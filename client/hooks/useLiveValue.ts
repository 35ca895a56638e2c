import { getLiveStatus, type LiveStatus } from "@/domain/coaching/liveStatus";
import type { LiveValues } from "@/domain/recording/liveValues";
import type { RecordingOptions } from "@/domain/recording/recording";

import { useAppStore } from "./useAppStore";

/** Selecting formatted text limits renders to the moments when that text changes. */
export type LiveSelector<Value = string> = (live: LiveValues, options: RecordingOptions) => Value;

/** Selects a primitive from the current session. Returns null when there is no session. */
export function useLiveValue<Value extends string | number | boolean | null>(
  selectValue: LiveSelector<Value>,
): Value | null {
  return useAppStore("recording", ({ live, options }) =>
    live && options ? selectValue(live, options) : null,
  );
}

export function useLiveStatus(): LiveStatus | null {
  return useLiveValue((live, options) => getLiveStatus(live, options.source));
}
