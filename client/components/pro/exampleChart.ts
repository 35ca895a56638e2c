import type { Series } from "@/domain/analysis/series";

import type { ChartModel } from "../charts/chartModel";
import { createMetricAxis, createSessionAxis } from "../charts/metricAxes";

const DISTANCE_M = 2000;
const STEP_M = 10;

/** The pace of a piece that starts fast, slows in the middle and ends with a sprint. */
function createPaceSeries(meanSeconds: number, phase: number): Series {
  const x = Array.from({ length: DISTANCE_M / STEP_M + 1 }, (_, index) => index * STEP_M);
  const y = x.map(
    (positionM) =>
      meanSeconds -
      3.6 * Math.cos((2 * Math.PI * positionM) / (DISTANCE_M * 1.06)) +
      0.55 * Math.sin(positionM / 32 + phase),
  );
  return { x, y };
}

/** An illustration of Pro. It shows none of the athlete's data. */
export function createExampleChart(summary: string): ChartModel {
  return {
    xAxis: createSessionAxis("distance", DISTANCE_M),
    yAxis: createMetricAxis("pace", { min: 115, max: 125 }),
    layers: [
      { series: createPaceSeries(120.8, 2), shape: "line", color: "strokeRate" },
      { series: createPaceSeries(119.2, 0), shape: "line", color: "accentText" },
    ],
    summary,
  };
}
