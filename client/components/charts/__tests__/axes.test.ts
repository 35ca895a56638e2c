import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createIndexAxis } from "../axes";
import { createMetricAxis, createSessionAxis } from "../metricAxes";

const listLabels = (axis) => axis.ticks.map(({ label }) => label);

describe("value axis", () => {
  it("has round paces", () => {
    expect(listLabels(createMetricAxis("pace", { min: 113.2, max: 124.1 }))).toEqual([
      "1:50",
      "1:55",
      "2:00",
      "2:05",
    ]);
  });

  it("has round watts", () => {
    expect(listLabels(createMetricAxis("power", { min: 183, max: 247 }))).toEqual([
      "180",
      "200",
      "220",
      "240",
      "260",
    ]);
  });

  it("centres a constant value", () => {
    expect(listLabels(createMetricAxis("strokeRate", { min: 38, max: 38 }))).toEqual([
      "34",
      "36",
      "38",
      "40",
      "42",
    ]);
  });

  it("does not go below 0", () => {
    expect(createMetricAxis("power", { min: 3, max: 3 })).toMatchObject({ min: 0, max: 20 });
  });

  it("covers any range with two to five ticks", () => {
    const value = fc.double({ min: 0, max: 5000, noNaN: true });
    fc.assert(
      fc.property(fc.constantFrom("pace", "power"), value, value, (metric, min, span) => {
        const axis = createMetricAxis(metric, { min, max: min + span });
        expect(axis.min).toBeLessThanOrEqual(min + 0.1);
        expect(axis.max).toBeGreaterThanOrEqual(min + span - 0.1);
        expect([2, 3, 4, 5]).toContain(axis.ticks.length);
      }),
      { seed: 1 },
    );
  });
});

describe("position axis", () => {
  it.each([
    [60, ["0:00", "0:15", "0:30", "0:45", "1:00"]],
    [472, ["0:00", "2:00", "4:00", "6:00", "7:52"]],
    [14_400, ["0", "1 h", "2 h", "3 h", "4 h"]],
  ])("labels %i s", (seconds, labels) => {
    expect(listLabels(createSessionAxis("time", seconds))).toEqual(labels);
  });

  it("has the unit on the first distance", () => {
    expect(listLabels(createSessionAxis("distance", 2000))).toEqual([
      "0 m",
      "500",
      "1,000",
      "1,500",
      "2,000",
    ]);
  });
});

it("labels every fourth of 12 items", () => {
  expect(listLabels(createIndexAxis(12, String))).toEqual(["0", "4", "8"]);
});
