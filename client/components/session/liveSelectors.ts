import { formatDuration, formatPace } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";
import type { LiveSelector } from "@/hooks/useLiveValue";

export const selectTimeText: LiveSelector = (live) => formatDuration(live.movingSeconds);

/** Whole meters completed, as on the machine's display. */
export const selectDistanceText: LiveSelector = (live, { source }) =>
  getMetersQuantity(Math.floor(live.distanceM), source === "watch").value;

export const selectPaceText: LiveSelector = (live) => formatPace(live.paceSeconds);

export const selectStrokeRateText: LiveSelector = (live) => formatInteger(live.spm);

export const selectHeartRateText: LiveSelector = (live) => formatInteger(live.hr);
