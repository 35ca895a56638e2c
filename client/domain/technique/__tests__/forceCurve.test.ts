import { expect, test } from "vitest";

import { addToAverage, getPeakForce, getPeakFraction } from "../forceCurve";

function averageCurves(curves) {
  return curves.reduce(addToAverage, null);
}

test("each stroke has the same weight in the average", () => {
  const average = averageCurves([
    [0, 60, 0],
    [0, 90, 0],
    [0, 150, 0],
  ]);
  expect(getPeakForce(average.curve)).toBe(100);
});

test("drives of different durations are aligned by their fraction", () => {
  const average = averageCurves([
    [0, 100, 0],
    [0, 50, 100, 50, 0],
  ]);
  expect([0, 10, 20, 30, 40].map((index) => average.curve[index])).toEqual([0, 50, 100, 50, 0]);
});

test("a curve of one point averages to a constant", () => {
  expect(new Set(averageCurves([[30]]).curve)).toEqual(new Set([30]));
});

test.each([
  [[0, 90, 60, 30, 0], 0.25],
  [[30], 0],
])("the peak of %j is at %d of the drive", (curve, expectedFraction) => {
  expect(getPeakFraction(curve)).toBe(expectedFraction);
});
