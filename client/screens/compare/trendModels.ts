import { createIndexAxis, createValueAxis } from "@/components/charts/axes";
import type { ChartModel } from "@/components/charts/chartModel";
import { createFasterUpAxis, createUnitFormat } from "@/components/charts/metricAxes";
import { getRange } from "@/domain/analysis/series";
import type { TrendWeek } from "@/domain/analysis/weeklyTrend";
import { DAYS_PER_WEEK, type CalendarDay } from "@/domain/history/calendarDay";
import type { Settings } from "@/domain/settings/settings";
import { formatDay } from "@/format/dates";
import { formatPrecisePace } from "@/format/durations";
import { getTotalQuantity, joinQuantity, METERS_PER_MILE } from "@/format/quantities";
import { i18n } from "@/locales/i18n";

const METERS_PER_KILOMETER = 1000;

/** In kilometers or miles. */
const MIN_DISTANCE_SPAN = 2;

/** Beyond a year, a day and a month no longer identify a week. */
const MAX_WEEKS_WITHOUT_YEAR = 53;

/** The two charts of the trend, on one x axis. Returns null when no week has a session. */
export function createTrendModels(
  weeks: readonly TrendWeek[],
  units: Settings["units"],
  today: CalendarDay,
): { pace: ChartModel; distance: ChartModel } | null {
  const x = weeks.map((_, index) => index);
  const paces = weeks.map((week) => week.paceSeconds ?? NaN);
  const paceRange = getRange(paces);
  if (paceRange === null) return null;

  const metersPerUnit = units === "metric" ? METERS_PER_KILOMETER : METERS_PER_MILE;
  const distances = weeks.map((week) => week.distanceM / metersPerUnit);
  const pattern = weeks.length > MAX_WEEKS_WITHOUT_YEAR ? "dayMonthYear" : "dayMonth";
  const formatWeek = (index: number): string => formatDay(weeks[index]?.startDay ?? today, pattern);
  const xAxis = createIndexAxis(weeks.length, formatWeek);
  const currentIndex = weeks.findIndex(({ startDay }) => today < startDay + DAYS_PER_WEEK);

  function formatSummary(title: string, formatValue: (week: TrendWeek) => string): string {
    const weekSummaries = weeks.map((week, index) =>
      i18n.t("analysis:trend.weekSummary", {
        date: formatWeek(index),
        value: week.sessionCount > 0 ? formatValue(week) : i18n.t("analysis:trend.noSessions"),
      }),
    );
    return [title, ...weekSummaries].join(". ");
  }

  return {
    pace: {
      xAxis: { ...xAxis, ticks: [] },
      yAxis: createFasterUpAxis(paceRange),
      layers: [{ series: { x, y: paces }, shape: "dottedLine", color: "strokeRate" }],
      summary: formatSummary(i18n.t("analysis:trend.pace"), (week) =>
        formatPrecisePace(week.paceSeconds),
      ),
    },
    distance: {
      xAxis,
      yAxis: createValueAxis(
        { min: 0, max: Math.max(...distances) },
        createUnitFormat(units === "metric" ? "km" : "mi"),
        MIN_DISTANCE_SPAN,
      ),
      layers: [{ series: { x, y: distances }, shape: "bars", color: "textPrimary", currentIndex }],
      summary: formatSummary(i18n.t("analysis:trend.distance"), (week) =>
        joinQuantity(getTotalQuantity(week.distanceM, week.distanceEstimated, units)),
      ),
    },
  };
}
