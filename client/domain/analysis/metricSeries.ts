import type { Metric } from "./metrics";
import { getRange, selectSortedValue, smoothValues, type Range, type Series } from "./series";
import { clamp } from "../session/arithmetic";
import { PACE_DISTANCE_M } from "../session/pace";
import type { Gap, SampleColumns, Timeline } from "../session/timeline";
import { getWorkSegments } from "../session/timelineLookup";

/** What the x axis measures: moving time in seconds, or distance in meters. */
export type PositionAxis = "distance" | "time";

export interface MetricSeries extends Series {
  /** The values that the axis must cover. A start-up spike or a stop lies outside it. */
  range: Range;
}

const METRIC_COLUMNS: Record<Metric, keyof SampleColumns> = {
  pace: "speedMps",
  strokeRate: "spm",
  power: "powerW",
  heartRate: "hr",
};

/** The time that the flywheel and the stroke rate need to settle after a start or before a stop. */
const TRANSIENT_SECONDS = 8;

/** After a rest, the readings show its last stroke until the first new one ends. */
const STALE_SECONDS = 2;

/** Of the settled samples, this fraction with the lowest effort cannot stretch the axis. */
const OUTLIER_FRACTION = 0.02;

/** An excluded sample still counts when it is within this fraction of the settled range. */
const RANGE_EXTENSION_FRACTION = 0.75;

/** Returns null when the session has no value of `metric`. */
export function buildMetricSeries(
  timeline: Timeline,
  metric: Metric,
  axis: PositionAxis,
): MetricSeries | null {
  const { distanceM } = timeline.samples;
  const radius = getSmoothingRadius(distanceM.length);
  const values = smoothValues(readValues(timeline, metric), radius);
  const range =
    metric === "heartRate" ? getRange(values) : getEffortRange(timeline, values, radius);
  if (range === null) return null;

  const x = axis === "distance" ? listDistances(timeline) : distanceM.map((_, second) => second);
  if (metric !== "pace") return { x, y: values, range };
  // Speed is averaged first: the mean of paces would overweight the slow seconds.
  for (let second = 0; second < values.length; second++) {
    values[second] = convertToPace(values[second] ?? NaN);
  }
  return { x, y: values, range: { min: convertToPace(range.max), max: convertToPace(range.min) } };
}

function convertToPace(speedMps: number): number {
  return PACE_DISTANCE_M / speedMps;
}

/** The last sample stands for the finish, which lies up to a second beyond it. */
function listDistances({ samples, segments }: Timeline): number[] {
  return samples.distanceM.slice().fill(segments.at(-1)?.end.distanceM ?? 0, -1);
}

/** A window of 5 s, about three strokes, grows to 21 s where a pixel spans as much anyway. */
function getSmoothingRadius(sampleCount: number): number {
  return clamp(Math.round(sampleCount / 200), 2, 10);
}

/** Samples of 0 are unknown values. Only the heart rate continues through rests and gaps. */
function readValues({ samples, segments, gaps }: Timeline, metric: Metric): Float64Array {
  const column = samples[METRIC_COLUMNS[metric]];
  const values = new Float64Array(column.length);
  for (let second = 0; second < column.length; second++) values[second] = column[second] || NaN;
  if (metric === "heartRate") return values;

  const omittedSpans: Gap[] = [...segments.filter(({ kind }) => kind === "rest"), ...gaps];
  for (const { start, end } of omittedSpans) {
    values.fill(NaN, Math.floor(start.seconds) + 1, Math.floor(end.seconds) + STALE_SECONDS + 1);
  }
  return values;
}

/** `values` rise with effort. Their peaks count, unless they are next to a start or a stop. */
function getEffortRange(timeline: Timeline, values: Float64Array, radius: number): Range | null {
  const settledValues = listSettledValues(timeline, values, TRANSIENT_SECONDS + radius);
  const max = getRange(settledValues)?.max;
  if (max === undefined) return getRange(values);

  const min = selectSortedValue(settledValues, Math.floor(settledValues.length * OUTLIER_FRACTION));
  const extension = (max - min) * RANGE_EXTENSION_FRACTION;
  return getRange(values, { min: min - extension, max: max + extension });
}

/** The values that are more than `seconds` from a start, a stop or a pause, without NaN. */
function listSettledValues(
  timeline: Timeline,
  values: Float64Array,
  seconds: number,
): Float64Array {
  const transitions = [
    ...getWorkSegments(timeline).flatMap(({ start, end }) => [start, end]),
    ...timeline.pauses.map(({ position }) => position),
  ];
  const remainingValues = values.slice();
  for (const transition of transitions) {
    const second = Math.round(transition.seconds);
    remainingValues.fill(NaN, Math.max(0, second - seconds), second + seconds + 1);
  }
  let count = 0;
  for (let second = 0; second < remainingValues.length; second++) {
    const value = remainingValues[second] ?? NaN;
    if (!Number.isNaN(value)) remainingValues[count++] = value;
  }
  return remainingValues.subarray(0, count);
}

export function listRestRanges({ segments }: Timeline): Range[] {
  return segments
    .filter(({ kind }) => kind === "rest")
    .map(({ start, end }) => ({ min: start.seconds, max: end.seconds }));
}

/** The moving time of each pause, except those before the first and after the last stroke. */
export function listPauseSeconds({ pauses, samples }: Timeline): number[] {
  const endM = samples.distanceM.at(-1) ?? 0;
  return pauses
    .filter(({ position }) => position.distanceM > 0 && position.distanceM < endM)
    .map(({ position }) => position.seconds);
}
