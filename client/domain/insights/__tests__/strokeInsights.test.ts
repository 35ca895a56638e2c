import { describe, expect, it } from "vitest";

import { getMetersPerStroke, getStrokeRateTime } from "../strokeInsights";

const RANGE = { minSpm: 30, maxSpm: 50 };

function buildSegment(kind, startSeconds, endSeconds, strokes) {
  return {
    kind,
    start: { seconds: startSeconds, distanceM: startSeconds * 4 },
    end: { seconds: endSeconds, distanceM: endSeconds * 4 },
    strokes,
  };
}

describe("getMetersPerStroke", () => {
  it("counts work segments only", () => {
    const segments = [buildSegment("work", 0, 60, 40), buildSegment("rest", 60, 120, 5)];

    expect(getMetersPerStroke({ segments })).toBe(6);
  });

  it("is null without a stroke", () => {
    expect(getMetersPerStroke({ segments: [buildSegment("work", 0, 60, 0)] })).toBeNull();
  });
});

describe("getStrokeRateTime", () => {
  it("counts a rate that rounds to a limit as inside the range", () => {
    const timeline = {
      samples: { spm: [0, 29, 29.6, 40, 50.4, 51] },
      segments: [buildSegment("work", 0, 5, 3)],
    };

    expect(getStrokeRateTime(timeline, RANGE)).toMatchObject({
      seconds: { below: 1, inside: 3, above: 1 },
      insideFraction: 0.6,
    });
  });

  it.each([
    ["inside", [40, 40, 40, 40, 20]],
    ["below", [40, 40, 20, 20, 60]],
    ["above", [40, 40, 20, 60, 60]],
  ])("bases its advice on the time %s the range for rates of %j", (expectedPosition, rates) => {
    const timeline = { samples: { spm: [0, ...rates] }, segments: [buildSegment("work", 0, 5, 3)] };

    expect(getStrokeRateTime(timeline, RANGE)?.advicePosition).toBe(expectedPosition);
  });

  it("leaves out rests", () => {
    const timeline = {
      samples: { spm: [0, 40, 40, 15, 15] },
      segments: [buildSegment("work", 0, 2.5, 2), buildSegment("rest", 2.5, 4, 1)],
    };

    expect(getStrokeRateTime(timeline, RANGE)?.seconds).toEqual({ below: 0, inside: 2, above: 0 });
  });

  it("is null when the monitor reported no rate", () => {
    const timeline = { samples: { spm: [0, 0, 0] }, segments: [buildSegment("work", 0, 2, 0)] };

    expect(getStrokeRateTime(timeline, RANGE)).toBeNull();
  });
});
