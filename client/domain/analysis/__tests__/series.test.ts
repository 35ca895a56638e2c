import { describe, expect, it } from "vitest";

import { getRange, selectSortedValue } from "../series";

describe("getRange", () => {
  it("skips values outside the bounds", () => {
    expect(getRange([1, 4, NaN, 6, 9], { min: 2, max: 6 })).toEqual({ min: 4, max: 6 });
  });

  it("returns null when no value is inside the bounds", () => {
    expect(getRange([1, 9], { min: 2, max: 6 })).toBeNull();
  });
});

describe("selectSortedValue", () => {
  it.each([
    { order: "unordered", values: [7, 2, 9, 4, 1, 8], expected: [1, 2, 4, 7, 8, 9] },
    { order: "descending", values: [5, 4, 3, 2, 1], expected: [1, 2, 3, 4, 5] },
    { order: "repeated", values: [3, 1, 3, 3, 1, 2, 3], expected: [1, 1, 2, 3, 3, 3, 3] },
    { order: "single", values: [6], expected: [6] },
  ])("finds the value at each sorted index of $order values", ({ values, expected }) => {
    const selected = values.map((_, index) => selectSortedValue(Float64Array.from(values), index));
    expect(selected).toEqual(expected);
  });

  it("finds a low index among values that rise and fall", () => {
    const values = Float64Array.from({ length: 1001 }, (_, index) => Math.min(index, 1000 - index));
    expect(selectSortedValue(values, 20)).toBe(10);
  });
});
