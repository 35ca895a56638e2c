import { describe, expect, it } from "vitest";

import { getRange } from "../series";

describe("getRange", () => {
  it("skips values outside the bounds", () => {
    expect(getRange([1, 4, NaN, 6, 9], { min: 2, max: 6 })).toEqual({ min: 4, max: 6 });
  });

  it("returns null when no value is inside the bounds", () => {
    expect(getRange([1, 9], { min: 2, max: 6 })).toBeNull();
  });
});
