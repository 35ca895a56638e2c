import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chart } from "@/components/charts/Chart";
import { ChartHeader } from "@/components/charts/ChartHeader";
import type { ChartCursor, ChartModel } from "@/components/charts/chartModel";
import { createMetricAxis, createSessionAxis } from "@/components/charts/metricAxes";
import { METRIC_COLORS } from "@/components/pro/metricColors";
import { getSessionAverage, type Metric } from "@/domain/analysis/metrics";
import {
  buildMetricSeries,
  listPauseSeconds,
  listRestRanges,
  type MetricSeries,
} from "@/domain/analysis/metricSeries";
import { getValueAt } from "@/domain/analysis/series";
import type { Session } from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";
import { formatMetricRange, getMetricQuantity } from "@/format/analysis";
import { formatDuration, formatDurationInWords } from "@/format/durations";
import { i18n } from "@/locales/i18n";
import { spacing } from "@/theme/metrics";

interface MetricChartCardProps {
  session: Session;
  timeline: Timeline;
  metric: Metric;
  cursor: ChartCursor;
}

const PLOT_HEIGHT = 96;

function createModel(timeline: Timeline, metric: Metric, series: MetricSeries): ChartModel {
  const endSeconds = series.x.length - 1;
  return {
    xAxis: createSessionAxis("time", endSeconds),
    yAxis: createMetricAxis(metric, series.range),
    layers: [{ series, shape: "area", color: METRIC_COLORS[metric] }],
    bands: listRestRanges(timeline),
    markers: listPauseSeconds(timeline),
    summary: i18n.t("analysis:charts.summary", {
      metric: i18n.t(`analysis:metrics.${metric}`),
      duration: formatDurationInWords(endSeconds),
      range: formatMetricRange(metric, series.range),
    }),
  };
}

/** One metric over moving time, or the reason why the session has none. */
export function MetricChartCard({
  session,
  timeline,
  metric,
  cursor,
}: MetricChartCardProps): ReactElement {
  const { t } = useTranslation("analysis");
  const series = useMemo(() => buildMetricSeries(timeline, metric, "time"), [metric, timeline]);
  const model = useMemo(
    () => series && createModel(timeline, metric, series),
    [metric, series, timeline],
  );
  const title = t(`metrics.${metric}`);

  if (!series || !model) {
    const reason = metric === "power" && session.source === "watch" ? "watchPower" : metric;
    return (
      <Card>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t(`charts.missing.${reason}`)}
        </AppText>
      </Card>
    );
  }

  const { x } = cursor;
  const value = x === null ? getSessionAverage(session, metric) : getValueAt(series, x);
  return (
    <Card style={styles.card} testID={`chart-${metric}`}>
      <ChartHeader
        title={title}
        caption={x === null ? t("average") : t("at", { position: formatDuration(Math.round(x)) })}
        quantity={getMetricQuantity(metric, value)}
        color={METRIC_COLORS[metric]}
      />
      <Chart model={model} plotHeight={PLOT_HEIGHT} cursor={cursor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
