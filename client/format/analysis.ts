import { secondsInMinute } from "date-fns/constants";

import type { Attempt } from "@/domain/analysis/attempts";
import type { Metric } from "@/domain/analysis/metrics";
import type { Range } from "@/domain/analysis/series";
import type { DayRange } from "@/domain/analysis/weeklyTrend";
import { isSameYear } from "@/domain/history/calendarDay";
import { i18n } from "@/locales/i18n";

import { formatDay } from "./dates";
import { formatPreciseDuration, formatPrecisePace } from "./durations";
import { formatInteger, formatTenths, MISSING_VALUE } from "./numbers";
import { joinQuantity, markEstimate, type Quantity } from "./quantities";

const UNIT_KEYS = { pace: "pace", strokeRate: "spm", power: "watts", heartRate: "bpm" } as const;

/** "2:01.2" or "197" */
export function formatMetric(metric: Metric, value: number | null): string {
  return metric === "pace" ? formatPrecisePace(value) : formatInteger(value);
}

export function getMetricQuantity(metric: Metric, value: number | null): Quantity {
  return { value: formatMetric(metric, value), unit: i18n.t(`units.${UNIT_KEYS[metric]}`) };
}

/** "from 38 to 46 spm" */
export function formatMetricRange(metric: Metric, { min, max }: Range): string {
  return i18n.t("analysis:range", {
    min: formatMetric(metric, min),
    max: joinQuantity(getMetricQuantity(metric, max)),
  });
}

function getSign(difference: number): string {
  if (difference === 0) return "±";
  return difference > 0 ? "+" : "−";
}

/** "−1.6", "±0.0" or "+1:02.5" */
export function formatSecondsDifference(seconds: number): string {
  const size = Math.abs(seconds);
  return (
    getSign(seconds) + (size < secondsInMinute ? formatTenths(size) : formatPreciseDuration(size))
  );
}

/** "−1.6" for a pace, otherwise "+12". */
export function formatMetricDifference(metric: Metric, difference: number | null): string {
  if (difference === null) return MISSING_VALUE;
  if (metric === "pace") return formatSecondsDifference(difference);
  return getSign(difference) + formatInteger(Math.abs(difference));
}

/** "1.6 s faster", "1:02.5 slower" or "Same pace" */
export function formatPaceChange(differenceSeconds: number): string {
  if (differenceSeconds === 0) return i18n.t("analysis:change.same");
  const size = Math.abs(differenceSeconds);
  const amount =
    size < secondsInMinute
      ? i18n.t("analysis:change.seconds", { seconds: formatTenths(size) })
      : formatPreciseDuration(size);
  return i18n.t(`analysis:change.${differenceSeconds < 0 ? "faster" : "slower"}`, { amount });
}

/** "7:52.4" or "≈8:10.0" */
export function formatAttemptTime({ seconds, session }: Attempt): string {
  return markEstimate(formatPreciseDuration(seconds), session.distanceEstimated);
}

/** "4 Jan – 14 Jan 2027" or "23 Nov 2026 – 14 Jan 2027" */
export function formatDayRange({ startDay, endDay }: DayRange): string {
  const end = formatDay(endDay, "dayMonthYear");
  if (startDay === endDay) return end;
  return `${formatDay(startDay, isSameYear(startDay, endDay) ? "dayMonth" : "dayMonthYear")} – ${end}`;
}
