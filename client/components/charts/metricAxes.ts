import type { Metric } from "@/domain/analysis/metrics";
import type { PositionAxis } from "@/domain/analysis/metricSeries";
import type { Range } from "@/domain/analysis/series";
import { formatDuration } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { formatMeters } from "@/format/quantities";

import {
  createPositionAxis,
  createValueAxis,
  DECIMAL_STEPS,
  SECONDS_STEPS,
  type Axis,
  type AxisFormat,
} from "./axes";

const SECONDS_FORMAT: AxisFormat = { steps: SECONDS_STEPS, formatTick: formatDuration };
export const INTEGER_FORMAT: AxisFormat = { steps: DECIMAL_STEPS, formatTick: formatInteger };

/** In each metric's unit. A smaller variation is noise, and must not fill the chart. */
const MIN_SPANS: Record<Metric, number> = { pace: 4, strokeRate: 4, power: 20, heartRate: 10 };

/** Faster is upward. */
export function createFasterUpAxis(rangeSeconds: Range): Axis {
  return { ...createValueAxis(rangeSeconds, SECONDS_FORMAT, MIN_SPANS.pace), isInverted: true };
}

export function createMetricAxis(metric: Metric, range: Range): Axis {
  if (metric === "pace") return createFasterUpAxis(range);
  return createValueAxis(range, INTEGER_FORMAT, MIN_SPANS[metric]);
}

/** `max` is in seconds or meters. The last label of a distance has the unit. */
export function createSessionAxis(axis: PositionAxis, max: number): Axis {
  if (axis === "time") return createPositionAxis(max, SECONDS_FORMAT);
  const formatTick = (value: number): string =>
    value === max ? formatMeters(value) : formatInteger(value);
  return createPositionAxis(max, { steps: DECIMAL_STEPS, formatTick });
}
