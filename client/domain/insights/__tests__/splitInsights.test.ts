import { describe, expect, it } from "vitest";

import { getSplitInsights } from "../splitInsights";

function buildSplits(times) {
  return times.map((seconds, index) => ({ index, distanceM: 500, seconds, spm: 40 }));
}

describe("getSplitInsights", () => {
  it("finds the fastest and the slowest split", () => {
    expect(getSplitInsights(buildSplits([116.8, 119.6, 120.9, 115.1]))).toMatchObject({
      fastest: { index: 3 },
      slowest: { index: 2 },
    });
  });

  it("ignores a shorter last split", () => {
    const splits = [...buildSplits([120, 122]), { index: 2, distanceM: 40, seconds: 9, spm: 40 }];

    expect(getSplitInsights(splits)?.fastest.index).toBe(0);
  });

  it("is null for a single split", () => {
    expect(getSplitInsights(buildSplits([120]))).toBeNull();
  });

  it.each([
    ["even", [120, 120, 121, 122], 1.5],
    ["negative", [124, 122, 120, 118], -4],
    ["fading", [116, 118, 122, 124], 6],
  ])("calls the pacing %s for splits of %j", (kind, times, differenceSeconds) => {
    expect(getSplitInsights(buildSplits(times))?.pacing).toMatchObject({ kind, differenceSeconds });
  });

  it("leaves the middle split out of both halves", () => {
    expect(getSplitInsights(buildSplits([120, 150, 120]))?.pacing).toEqual({
      kind: "even",
      differenceSeconds: 0,
      evenPaceSeconds: 120,
    });
  });
});
