import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildPlannedSegment } from "@test/builders/recordingOptions";
import { recordSession } from "@test/builders/recordSession";

import { findFastestWindow, findFastestWindows } from "../fastestWindow";
import { buildTimeline, holdSpeed } from "./buildTimeline";

/** Tries every window that starts on a whole meter. Whole-meter samples put the fastest there. */
function searchByBruteForce(distancesM: number[], lengthM: number): number {
  const interpolate = (index: number, meters: number) =>
    index + (meters - distancesM[index]) / (distancesM[index + 1] - distancesM[index]);
  let fastest = Infinity;
  for (let startM = 0; startM + lengthM <= distancesM[distancesM.length - 1]; startM++) {
    const startIndex = distancesM.findLastIndex((meters) => meters <= startM);
    const endIndex = distancesM.findIndex((meters) => meters >= startM + lengthM) - 1;
    fastest = Math.min(
      fastest,
      interpolate(endIndex, startM + lengthM) - interpolate(startIndex, startM),
    );
  }
  return fastest;
}

describe("findFastestWindow", () => {
  const getPoint = (seconds: number) => ({ seconds, distanceM: 4 * seconds });

  it("finds the fastest stretch inside a longer session", () => {
    const timeline = buildTimeline([
      ...holdSpeed(60, 3),
      ...holdSpeed(100, 5),
      ...holdSpeed(60, 3),
    ]);
    expect(findFastestWindow(timeline, 500)).toEqual({ startSeconds: 60, seconds: 100 });
  });

  it("interpolates the start of a window that ends on a sample", () => {
    const timeline = buildTimeline([...holdSpeed(10, 4), ...holdSpeed(98, 5)]);
    expect(findFastestWindow(timeline, 500)).toEqual({ startSeconds: 7.5, seconds: 100.5 });
  });

  it("finds nothing in a shorter session", () => {
    expect(findFastestWindow(buildTimeline(holdSpeed(124, 4)), 500)).toBeNull();
  });

  it("uses the exact end of a session of exactly that distance", () => {
    const { timeline } = recordSession({ distanceM: 2000, paceSeconds: 117.3 });
    expect(findFastestWindow(timeline, 2000)?.seconds).toBeCloseTo(469.2, 3);
  });

  it("never spans a pause", () => {
    const pauses = [{ position: getPoint(100), durationSeconds: 9, coastDistanceM: 0 }];
    expect(findFastestWindow(buildTimeline(holdSpeed(200, 4), { pauses }), 500)).toBeNull();
  });

  it("takes no head start from distance that was coasted in a pause", () => {
    const pauses = [{ position: getPoint(10), durationSeconds: 9, coastDistanceM: 12 }];
    const timeline = buildTimeline([...holdSpeed(10, 4), 16, ...holdSpeed(130, 4)], { pauses });
    expect(findFastestWindow(timeline, 500)?.seconds).toBe(125);
  });

  it.each([
    [5, 125],
    [6, undefined],
  ])("with a gap of %i s gives %s", (gapSeconds, expectedSeconds) => {
    const gaps = [{ start: getPoint(100), end: getPoint(100 + gapSeconds) }];
    const timeline = buildTimeline(holdSpeed(200, 4), { gaps });
    expect(findFastestWindow(timeline, 500)?.seconds).toBe(expectedSeconds);
  });

  it("never includes a rest", () => {
    const work = buildPlannedSegment("work", 490, "meters");
    const { timeline } = recordSession({
      plan: [work, buildPlannedSegment("rest", 30, "seconds"), work],
    });
    expect(findFastestWindow(timeline, 500)).toBeNull();
  });

  it("agrees with a brute-force search", () => {
    const speeds = fc.array(fc.integer({ min: 0, max: 7 }), { maxLength: 60, size: "max" });
    const property = fc.property(speeds, fc.integer({ min: 1, max: 100 }), (speedsMps, lengthM) => {
      const timeline = buildTimeline(speedsMps);
      const expectedSeconds = searchByBruteForce(timeline.samples.distanceM, lengthM);
      expect(findFastestWindow(timeline, lengthM)?.seconds ?? Infinity).toBeCloseTo(
        expectedSeconds,
        6,
      );
    });
    fc.assert(property, { seed: 20_260_310, numRuns: 300 });
  });
});

describe("findFastestWindows", () => {
  it("lists the race distances that the session covers", () => {
    expect(findFastestWindows(buildTimeline(holdSpeed(300, 4)))).toEqual({
      500: { startSeconds: 0, seconds: 125 },
      1000: { startSeconds: 0, seconds: 250 },
    });
  });

  it("leaves out an implausible time", () => {
    expect(findFastestWindows(buildTimeline(holdSpeed(70, 8)))).toEqual({});
  });
});
