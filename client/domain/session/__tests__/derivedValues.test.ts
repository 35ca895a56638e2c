import { describe, expect, it } from "vitest";

import { estimateKcal, estimatePowerW } from "../calories";
import { canSaveSession } from "../minimumLength";
import { getPaceSeconds, getSpeedMps } from "../pace";
import { getDistanceAt } from "../timelineLookup";
import { buildTimeline } from "./buildTimeline";

describe("pace and speed", () => {
  it("are 2:00 per 500 m for 2,000 m in 8 minutes", () => {
    expect(getPaceSeconds(480, 2000)).toBe(120);
  });

  it("never divide by zero", () => {
    expect([getPaceSeconds(10, 0), getSpeedMps(0, 10)]).toEqual([null, 0]);
  });
});

describe("calories", () => {
  it("are 400 kcal for 30 minutes at 150 W and 75 kg", () => {
    expect(estimateKcal(150, 75, 1800)).toBeCloseTo(399.75);
  });

  it("take 179 W for 4 m/s", () => {
    expect(estimatePowerW(4)).toBeCloseTo(179.2);
  });
});

describe("canSaveSession", () => {
  it.each([
    [60, 50, true],
    [59, 500, false],
    [600, 49.9, false],
  ])("for %i s and %d m is %s", (movingSeconds, distanceM, expected) => {
    expect(canSaveSession({ movingSeconds, distanceM })).toBe(expected);
  });
});

describe("getDistanceAt", () => {
  it.each([
    [-1, 0],
    [1.5, 5],
    [9, 6],
  ])("at %d s is %d m", (seconds, expectedM) => {
    expect(getDistanceAt(buildTimeline([4, 2]), seconds)).toBe(expectedM);
  });
});
