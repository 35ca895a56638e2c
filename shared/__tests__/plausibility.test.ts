import { describe, expect, it } from "vitest";

import { isPlausibleScore } from "../plausibility";

describe("isPlausibleScore", () => {
  it.each([
    ["t500", 65],
    ["t1000", 150],
    ["t2000", 325],
    ["rolling14d", 4_000_000],
  ] as const)("accepts %s at its limit of %d", (kind, value) => {
    expect(isPlausibleScore(kind, value)).toBe(true);
  });

  it.each([
    ["t500", 64.9],
    ["t1000", 149.9],
    ["t2000", 324.9],
    ["t2000", 86_401],
    ["rolling14d", 4_000_001],
    ["rolling14d", 0],
    ["t500", NaN],
  ] as const)("rejects %s with the value %d", (kind, value) => {
    expect(isPlausibleScore(kind, value)).toBe(false);
  });
});
