import { expect, test } from "vitest";

import { calibrateBaseline, estimateStrokeLengthM } from "../strokeLength";

test.each([
  [10, 3],
  [20, 6],
  [1, 1.5],
  [100, 12],
])("a normalized peak of %d on a baseline of 10 is %d m", (normalizedPeak, expectedM) => {
  expect(estimateStrokeLengthM(normalizedPeak, 10, 5.5)).toBe(expectedM);
});

test("a stroke has the usual length before calibration", () => {
  expect(estimateStrokeLengthM(40, null, 6.2)).toBe(6.2);
});

test("19 strokes calibrate no baseline", () => {
  expect(calibrateBaseline(Array(19).fill(22), 5.5)).toBeNull();
});

test("the baseline gives the median stroke the usual length, despite outliers", () => {
  expect(calibrateBaseline([300, 1, ...Array(18).fill(22)], 5.5)).toBe(12);
});
