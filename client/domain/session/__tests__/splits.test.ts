import { describe, expect, it } from "vitest";

import { buildPlannedSegment } from "@test/builders/recordingOptions";
import { recordSession } from "@test/builders/recordSession";

import { getSplits } from "../splits";
import { buildTimeline, holdSpeed } from "./buildTimeline";

describe("getSplits", () => {
  it("gives each 500 m and the remainder its time and stroke rate", () => {
    const timeline = buildTimeline([...holdSpeed(100, 5), ...holdSpeed(150, 4)]);
    expect(getSplits(timeline)).toEqual([
      { index: 0, distanceM: 500, seconds: 100, spm: 50 },
      { index: 1, distanceM: 500, seconds: 125, spm: 40 },
      { index: 2, distanceM: 100, seconds: 25, spm: 40 },
    ]);
  });

  it("interpolates a boundary between two samples", () => {
    expect(getSplits(buildTimeline(holdSpeed(100, 8)))[0].seconds).toBe(62.5);
  });

  it("gives the idle time after an exact 1,000 m to the second split", () => {
    const timeline = buildTimeline([...holdSpeed(250, 4), ...holdSpeed(5, 0)]);
    expect(getSplits(timeline).map(({ seconds }) => seconds)).toEqual([125, 130]);
  });

  it("leaves out the time and distance of a rest", () => {
    const work = buildPlannedSegment("work", 400, "meters");
    const { timeline } = recordSession({
      plan: [work, buildPlannedSegment("rest", 60, "seconds"), work],
    });
    expect(getSplits(timeline).map(({ seconds }) => Math.round(seconds))).toEqual([120, 72]);
  });

  it("is empty without distance", () => {
    expect(getSplits(buildTimeline(holdSpeed(10, 0)))).toEqual([]);
  });
});
