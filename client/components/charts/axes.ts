import type { Range } from "@/domain/analysis/series";
import { EPSILON } from "@/domain/session/arithmetic";

export interface Tick {
  value: number;
  label: string;
}

export interface Axis extends Range {
  /** Ascending. */
  ticks: Tick[];
  /** Puts `min` at the top, as for a pace. */
  isInverted?: boolean;
}

export interface AxisFormat {
  /** The distances between ticks that read as round, ascending. */
  steps: readonly number[];
  formatTick(value: number): string;
}

export const DECIMAL_STEPS = [1, 10, 100, 1000, 10_000, 100_000].flatMap((power) =>
  [1, 2, 5].map((factor) => factor * power),
);

export const SECONDS_STEPS = [
  1, 2, 5, 10, 15, 20, 30, 60, 120, 300, 600, 900, 1200, 1800, 3600, 7200, 10_800, 21_600,
];

const MAX_VALUE_INTERVALS = 4;
const MAX_POSITION_INTERVALS = 4.5;
const MAX_INDEX_TICKS = 3;

function createTicks(values: number[], { formatTick }: AxisFormat): Tick[] {
  return values.map((value) => ({ value, label: formatTick(value) }));
}

function listMultiples(step: number, firstFactor: number, lastFactor: number): number[] {
  const length = lastFactor - firstFactor + 1;
  return Array.from({ length }, (_, index) => (firstFactor + index) * step);
}

/**
 * An axis from one round value to another that covers `range`. It spans at least `minSpan`, which
 * centres a constant value and keeps noise from filling the chart.
 */
export function createValueAxis(range: Range, format: AxisFormat, minSpan: number): Axis {
  const padding = Math.max(0, minSpan - (range.max - range.min)) / 2;
  const min = Math.max(0, range.min - padding);
  const max = Math.max(range.max + padding, min + minSpan);
  const getFirstFactor = (step: number): number => Math.floor(min / step + EPSILON);
  const getLastFactor = (step: number): number => Math.ceil(max / step - EPSILON);
  const step =
    format.steps.find(
      (size) => getLastFactor(size) - getFirstFactor(size) <= MAX_VALUE_INTERVALS,
    ) ?? max;
  return {
    min: getFirstFactor(step) * step,
    max: getLastFactor(step) * step,
    ticks: createTicks(listMultiples(step, getFirstFactor(step), getLastFactor(step)), format),
  };
}

/** An axis from 0 to exactly `max`, with ticks at round values and at `max`. */
export function createPositionAxis(max: number, format: AxisFormat): Axis {
  const step = format.steps.find((size) => max / size <= MAX_POSITION_INTERVALS) ?? max;
  const roundValues = listMultiples(step, 0, Math.ceil(max / step) - 1);
  return { min: 0, max, ticks: createTicks([...roundValues, max], format) };
}

/** An axis with an equal slot for each of `count` items, whose x values are their indexes. */
export function createIndexAxis(count: number, formatTick: (index: number) => string): Axis {
  const step = Math.ceil(count / MAX_INDEX_TICKS);
  const indexes = listMultiples(step, 0, Math.ceil(count / step) - 1);
  return { min: -0.5, max: count - 0.5, ticks: createTicks(indexes, { steps: [], formatTick }) };
}
