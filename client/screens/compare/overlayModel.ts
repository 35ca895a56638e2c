import type { ChartModel } from "@/components/charts/chartModel";
import { createMetricAxis, createSessionAxis } from "@/components/charts/metricAxes";
import type { Metric } from "@/domain/analysis/metrics";
import {
  buildMetricSeries,
  type MetricSeries,
  type PositionAxis,
} from "@/domain/analysis/metricSeries";
import { mergeRanges } from "@/domain/analysis/series";
import type { Timeline } from "@/domain/session/timeline";
import { formatMetricRange } from "@/format/analysis";
import { i18n } from "@/locales/i18n";

import type { ComparedSession } from "./comparedSessions";

export interface OverlayOptions {
  items: readonly ComparedSession[];
  /** In the order of `items`. */
  timelines: readonly (Timeline | null)[];
  metric: Metric;
  axis: PositionAxis;
}

interface Overlay {
  lines: (ComparedSession & { series: MetricSeries })[];
  model: ChartModel;
  /** The end of the longest line, which the rounded end of the axis can exceed. */
  lastX: number;
}

/** Leaves out the sessions without `metric`, and returns null when none has it. */
export function createOverlay({ items, timelines, metric, axis }: OverlayOptions): Overlay | null {
  const lines = items.flatMap((item, index) => {
    const timeline = timelines[index];
    const series = timeline && buildMetricSeries(timeline, metric, axis);
    return series ? { ...item, series } : [];
  });
  const range = mergeRanges(lines.map(({ series }) => series.range));
  if (range === null) return null;

  const lastX = Math.max(...lines.map(({ series: { x } }) => x[x.length - 1] ?? 0));
  const maxDistanceM = Math.max(...lines.map(({ session }) => Math.round(session.distanceM)));
  const lineSummaries = lines.map(({ letter, series }) =>
    i18n.t("analysis:compare.overlay.lineSummary", {
      letter,
      range: formatMetricRange(metric, series.range),
    }),
  );
  const title = i18n.t("analysis:compare.overlay.summary", {
    metric: i18n.t(`analysis:metrics.${metric}`),
  });
  const model: ChartModel = {
    xAxis: createSessionAxis(axis, axis === "distance" ? maxDistanceM : lastX),
    yAxis: createMetricAxis(metric, range),
    // The newest session is drawn on top.
    layers: lines
      .map(({ series, color, dashPattern }) => ({
        series,
        color,
        dashPattern,
        shape: "line" as const,
      }))
      .reverse(),
    summary: [title, ...lineSummaries].join(" "),
  };
  return { lines, model, lastX };
}
