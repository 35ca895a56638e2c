import type { Series } from "@/domain/analysis/series";
import { clamp } from "@/domain/session/arithmetic";

import type { Axis } from "./axes";

/** The area between the axes. Its coordinates are points from its top left corner. */
export interface Plot {
  width: number;
  height: number;
  xAxis: Axis;
  yAxis: Axis;
}

export interface Point {
  x: number;
  y: number;
}

export interface PlacedLabel {
  label: string;
  left: number;
  width: number;
}

const MIN_LABEL_GAP = 6;

function getFraction({ min, max }: Axis, value: number): number {
  return max > min ? clamp((value - min) / (max - min), 0, 1) : 0;
}

export function scaleX({ xAxis, width }: Plot, value: number): number {
  return getFraction(xAxis, value) * width;
}

/** A value outside the axis lies on the plot's edge. */
export function scaleY({ yAxis, height }: Plot, value: number): number {
  const fraction = getFraction(yAxis, value);
  return (yAxis.isInverted ? fraction : 1 - fraction) * height;
}

export function unscaleX({ xAxis, width }: Plot, x: number): number {
  return xAxis.min + clamp(x / width, 0, 1) * (xAxis.max - xAxis.min);
}

/**
 * The indexes to draw, as one list per run of values without a missing one. Each bucket of
 * `bucketWidth` along x keeps its lowest and highest value, and each run keeps both its ends.
 */
export function downsampleSeries({ x, y }: Series, bucketWidth: number): number[][] {
  const getY = (index: number): number => y[index] ?? NaN;
  const runs: number[][] = [];
  for (let index = 0; index < y.length; index++) {
    if (Number.isNaN(getY(index))) continue;
    const indexes = [index];
    while (!Number.isNaN(getY(index))) {
      const bucketEndX = (x[index] ?? 0) + bucketWidth;
      let minIndex = index;
      let maxIndex = index;
      for (index++; (x[index] ?? Infinity) < bucketEndX; index++) {
        const value = y[index] ?? NaN;
        if (Number.isNaN(value)) break;
        if (value < (y[minIndex] ?? NaN)) minIndex = index;
        if (value > (y[maxIndex] ?? NaN)) maxIndex = index;
      }
      indexes.push(Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex));
    }
    runs.push([...new Set([...indexes, index - 1])]);
  }
  return runs;
}

/** The runs of `series` in plot coordinates, with at most two points for each point of width. */
export function projectSeries(plot: Plot, series: Series): Point[][] {
  const bucketWidth = (plot.xAxis.max - plot.xAxis.min) / plot.width;
  return downsampleSeries(series, bucketWidth).map((indexes) =>
    indexes.map((index) => ({
      x: scaleX(plot, series.x[index] ?? 0),
      y: scaleY(plot, series.y[index] ?? 0),
    })),
  );
}

function formatPoints(points: readonly Point[]): string {
  return points
    .map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`)
    .join("L");
}

/** "h0" makes a round line cap draw a run of one point. */
export function buildLinePath(runs: readonly Point[][]): string {
  return runs.map((points) => `M${formatPoints(points)}h0`).join("");
}

export function buildAreaPath(runs: readonly Point[][], baseY: number): string {
  return runs
    .map(
      (points) =>
        `M${formatPoints([...points, { x: points.at(-1)?.x ?? 0, y: baseY }, { x: points[0]?.x ?? 0, y: baseY }])}Z`,
    )
    .join("");
}

/** Holds each value until the next point. */
export function convertToSteps(points: readonly Point[]): Point[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous ? [{ x: point.x, y: previous.y }, point] : [point];
  });
}

/** Centres the x labels on their ticks, inside the plot. Of two that overlap, the later stays. */
export function placeXLabels(plot: Plot, glyphWidth: number): PlacedLabel[] {
  const labels: PlacedLabel[] = [];
  for (const { value, label } of [...plot.xAxis.ticks].reverse()) {
    const width = label.length * glyphWidth;
    const left = clamp(scaleX(plot, value) - width / 2, 0, plot.width - width);
    const nextLeft = labels[0]?.left ?? Infinity;
    if (left + width + MIN_LABEL_GAP <= nextLeft) labels.unshift({ label, left, width });
  }
  return labels;
}
