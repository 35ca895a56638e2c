import { describe, expect, it } from "vitest";

import {
  buildAreaPath,
  buildLinePath,
  convertToSteps,
  downsampleSeries,
  placeXLabels,
  projectSeries,
  scaleY,
  unscaleX,
} from "../geometry";
import { createMetricAxis, createSessionAxis } from "../metricAxes";

const PLOT = {
  width: 300,
  height: 100,
  xAxis: createSessionAxis("time", 60),
  yAxis: { min: 0, max: 10, ticks: [] },
};

const buildSeries = (y) => ({ x: y.map((_, index) => index), y });

describe("scales", () => {
  it("puts a faster pace higher", () => {
    const plot = { ...PLOT, yAxis: createMetricAxis("pace", { min: 110, max: 130 }) };

    expect([scaleY(plot, 110), scaleY(plot, 130)]).toEqual([0, 100]);
  });

  it("keeps a value outside the axis on the edge", () => {
    expect([scaleY(PLOT, 50), scaleY(PLOT, -5)]).toEqual([0, 100]);
  });

  it("keeps the cursor inside the session", () => {
    expect([-20, 150, 400].map((x) => unscaleX(PLOT, x))).toEqual([0, 30, 60]);
  });
});

describe("downsampling", () => {
  it("keeps every sample of 60 s", () => {
    expect(projectSeries(PLOT, buildSeries(Array(61).fill(5)))[0]).toHaveLength(61);
  });

  it("draws 4 hours with at most two points for each point of width", () => {
    const series = buildSeries(Array.from({ length: 14_401 }, (_, index) => 5 + Math.sin(index)));
    const [points] = projectSeries({ ...PLOT, xAxis: createSessionAxis("time", 14_400) }, series);

    expect(points.length).toBeLessThanOrEqual(604);
  });

  it("keeps both ends, a peak and a dip of one second in 4 hours", () => {
    const y = Object.assign(Array(14_401).fill(5), { 7001: 9, 9003: 1 });

    expect(downsampleSeries(buildSeries(y), 48)[0]).toEqual(
      expect.arrayContaining([0, 7001, 9003, 14_400]),
    );
  });

  it("starts a new run after missing values", () => {
    expect(downsampleSeries(buildSeries([NaN, 1, 2, NaN, NaN, 3, NaN]), 10)).toEqual([[1, 2], [5]]);
  });
});

describe("paths", () => {
  const runs = [
    [
      { x: 0, y: 10 },
      { x: 5.04, y: 20 },
    ],
    [{ x: 9, y: 30 }],
  ];

  it("leaves a line open between runs", () => {
    expect(buildLinePath(runs)).toBe("M0 10L5 20h0M9 30h0");
  });

  it("closes an area at the base", () => {
    expect(buildAreaPath([runs[0]], 100)).toBe("M0 10L5 20L5 100L0 100Z");
  });

  it("holds a step until the next point", () => {
    expect(buildLinePath([convertToSteps(runs[0])])).toBe("M0 10L5 10L5 20h0");
  });
});

it("drops a round label that would overlap the last one", () => {
  const labels = placeXLabels({ ...PLOT, xAxis: createSessionAxis("time", 490) }, 7);

  expect(labels.map(({ label }) => label)).toEqual(["0:00", "2:00", "4:00", "6:00", "8:10"]);
});
