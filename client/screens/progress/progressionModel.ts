import type { ChartModel } from "@/components/charts/chartModel";
import { createFasterUpAxis } from "@/components/charts/metricAxes";
import type { Attempt } from "@/domain/analysis/attempts";
import { getRange } from "@/domain/analysis/series";
import { getSessionDay, type CalendarDay } from "@/domain/history/calendarDay";
import type { RaceDistanceM } from "@/domain/session/session";
import { formatRelativeDay } from "@/format/dates";
import { formatPreciseDuration } from "@/format/durations";
import { formatMeters } from "@/format/quantities";
import { i18n } from "@/locales/i18n";

/** Keeps the first and the last dot clear of the plot's edges. */
const MARGIN_FRACTION = 0.04;

/** An attempt's x value: its start, in milliseconds since 1970. */
export function getAttemptX({ session }: Attempt): number {
  return Date.parse(session.startedAt);
}

/** Each attempt as a dot, under the steps of the personal best. Returns null without an attempt. */
export function createProgressionModel(
  attempts: readonly Attempt[],
  distanceM: RaceDistanceM,
  today: CalendarDay,
): ChartModel | null {
  const first = attempts[0];
  const last = attempts.at(-1);
  const times = attempts.map(({ seconds }) => seconds);
  const range = getRange(times);
  if (!first || !last || !range) return null;

  const x = attempts.map(getAttemptX);
  const margin = Math.max(1, (getAttemptX(last) - getAttemptX(first)) * MARGIN_FRACTION);
  const ticks = [first, last].map((attempt) => ({
    value: getAttemptX(attempt),
    label: formatRelativeDay(getSessionDay(attempt.session), today, "dayMonth"),
  }));
  return {
    xAxis: { min: getAttemptX(first) - margin, max: getAttemptX(last) + margin, ticks },
    yAxis: createFasterUpAxis(range),
    layers: [
      {
        series: { x, y: attempts.map(({ bestSeconds }) => bestSeconds) },
        shape: "steps",
        color: "personalBest",
      },
      { series: { x, y: times }, shape: "dots", color: "textPrimary" },
    ],
    summary: i18n.t("analysis:progress.summary", {
      attempts: i18n.t("analysis:progress.attempts", { count: attempts.length }),
      distance: formatMeters(distanceM),
      first: formatPreciseDuration(first.seconds),
      best: formatPreciseDuration(last.bestSeconds),
    }),
  };
}
