import type { LiveValues } from "@/domain/recording/liveValues";
import { getPaceSeconds, getStrokeRate } from "@/domain/session/pace";
import { getLeadSeconds, getTargetPosition, type TargetPosition } from "@/domain/workouts/target";
import { formatDuration, formatPreciseDuration, formatPrecisePace } from "@/format/durations";
import { formatInteger, formatTenths, MISSING_VALUE } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";
import type { LiveSelector } from "@/hooks/useLiveValue";

/** Rounded up, so that it reaches 0 exactly at the end. Without a goal it is the time so far. */
export const selectRemainingText: LiveSelector = ({ segment }, { source }) => {
  if (segment.remaining === null) return formatDuration(segment.seconds);
  const remaining = Math.ceil(segment.remaining);
  const unit = segment.goal?.unit;
  if (unit === "meters") return getMetersQuantity(remaining, source === "watch").value;
  return unit === "seconds" ? formatDuration(remaining) : formatInteger(remaining);
};

export function selectTargetPosition({ segment }: LiveValues): TargetPosition | null {
  const leadSeconds = getLeadSeconds(segment, segment.plan);
  return leadSeconds === null ? null : getTargetPosition(leadSeconds);
}

export const selectLeadText: LiveSelector = ({ segment }) =>
  formatTenths(Math.abs(getLeadSeconds(segment, segment.plan) ?? 0));

export const selectIntervalPaceText: LiveSelector = ({ segment }) =>
  formatPrecisePace(getPaceSeconds(segment.seconds, segment.distanceM));

export const selectLastTimeText: LiveSelector = ({ lastInterval }) =>
  formatPreciseDuration(lastInterval?.seconds ?? null);

export const selectLastDistanceText: LiveSelector = ({ lastInterval }, { source }) =>
  lastInterval
    ? getMetersQuantity(lastInterval.distanceM, source === "watch").value
    : MISSING_VALUE;

export const selectLastPaceText: LiveSelector = ({ lastInterval }) =>
  formatPrecisePace(lastInterval && getPaceSeconds(lastInterval.seconds, lastInterval.distanceM));

export const selectLastRateText: LiveSelector = ({ lastInterval }) =>
  formatInteger(lastInterval && getStrokeRate(lastInterval.seconds, lastInterval.strokes));
