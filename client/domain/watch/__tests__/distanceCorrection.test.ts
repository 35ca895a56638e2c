import { expect, test } from "vitest";

import { recordSession } from "@test/builders/recordSession";

import { correctDistance, getCorrectionRange } from "../distanceCorrection";

/** 900 m in 225 s. */
const RECORDED = recordSession({ source: "watch", distanceM: 900, paceSeconds: 125 });
const ESTIMATED = { isEnergyEstimated: true };

test("the range is 1.5 to 12 m per stroke", () => {
  expect(getCorrectionRange({ strokes: 101 })).toEqual({ min: 152, max: 1212 });
});

test("the range excludes a distance that is too short to save", () => {
  expect(getCorrectionRange({ strokes: 20 }).min).toBe(50);
});

test("samples and segments are scaled to the new total", () => {
  const { timeline } = correctDistance(RECORDED, 1125, ESTIMATED);

  expect(timeline.samples.distanceM[100]).toBe(500);
  expect(timeline.samples.speedMps[100]).toBe(5);
  expect(timeline.segments[0].end).toEqual({ seconds: 225, distanceM: 1125 });
});

test("the fastest windows are searched again", () => {
  const { session } = correctDistance(RECORDED, 1125, ESTIMATED);

  expect(session.fastestWindows).toMatchObject({ 500: { seconds: 100 }, 1000: { seconds: 200 } });
});

test("a correction to exactly 1,000 m sets a 1,000 m time", () => {
  const recorded = recordSession({ source: "watch", distanceM: 899.9996, paceSeconds: 125 });

  expect(correctDistance(recorded, 1000, ESTIMATED).session.fastestWindows[1000].seconds).toBe(225);
});

test("estimated calories equal those of a session at the corrected speed", () => {
  const expected = recordSession({ source: "watch", distanceM: 1125, paceSeconds: 100 });

  expect(correctDistance(RECORDED, 1125, ESTIMATED).session.kcal).toBeCloseTo(
    expected.session.kcal,
    0,
  );
});

test("measured calories do not change", () => {
  const { session } = correctDistance(RECORDED, 1125, { isEnergyEstimated: false });

  expect(session.kcal).toBe(RECORDED.session.kcal);
});
