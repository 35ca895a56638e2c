import { secondsInHour } from "date-fns/constants";

import type { Metric } from "@/domain/analysis/metrics";
import type { PositionAxis } from "@/domain/analysis/metricSeries";
import type { Range } from "@/domain/analysis/series";
import { formatDuration, formatDurationInWords } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { joinQuantity } from "@/format/quantities";
import { i18n } from "@/locales/i18n";

import {
  createPositionAxis,
  createValueAxis,
  DECIMAL_STEPS,
  SECONDS_STEPS,
  type Axis,
  type AxisFormat,
} from "./axes";

const SECONDS_FORMAT: AxisFormat = { steps: SECONDS_STEPS, formatTick: formatDuration };
const INTEGER_FORMAT: AxisFormat = { steps: DECIMAL_STEPS, formatTick: formatInteger };

/** "2 h" takes less than half the width of "2:00:00". */
const HOURS_FORMAT: AxisFormat = {
  steps: SECONDS_STEPS,
  formatTick: (seconds) => (seconds === 0 ? "0" : formatDurationInWords(seconds)),
};

/** In each metric's unit. A smaller variation is noise, and must not fill the chart. */
const MIN_SPANS: Record<Metric, number> = { pace: 4, strokeRate: 8, power: 20, heartRate: 10 };

/** Whole numbers from 0, the only label with room for the unit. */
export function createUnitFormat(unit: "m" | "km" | "mi"): AxisFormat {
  const zeroLabel = joinQuantity({ value: "0", unit: i18n.t(`units.${unit}`) });
  return {
    steps: DECIMAL_STEPS,
    formatTick: (value) => (value === 0 ? zeroLabel : formatInteger(value)),
  };
}

/** Faster is upward. */
export function createFasterUpAxis(rangeSeconds: Range): Axis {
  return { ...createValueAxis(rangeSeconds, SECONDS_FORMAT, MIN_SPANS.pace), isInverted: true };
}

export function createMetricAxis(metric: Metric, range: Range): Axis {
  if (metric === "pace") return createFasterUpAxis(range);
  return createValueAxis(range, INTEGER_FORMAT, MIN_SPANS[metric]);
}

/** `max` is in seconds or meters. */
export function createSessionAxis(axis: PositionAxis, max: number): Axis {
  if (axis === "distance") return createPositionAxis(max, createUnitFormat("m"));
  return createPositionAxis(max, max < secondsInHour ? SECONDS_FORMAT : HOURS_FORMAT);
}
