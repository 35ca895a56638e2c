import { expect, test } from "vitest";

import { recordSession } from "@test/builders/recordSession";

import { correctDistance, getCorrectionRange } from "../distanceCorrection";

/** 900 m in 225 s. */
const RECORDED = recordSession({ source: "watch", distanceM: 900, paceSeconds: 125 });

function withEstimate(watchEstimate) {
  return { ...RECORDED, session: { ...RECORDED.session, watchEstimate } };
}

test("the range is 1.5 to 12 m per stroke", () => {
  expect(getCorrectionRange({ strokes: 101 })).toEqual({ min: 152, max: 1212 });
});

test("the range excludes a distance that is too short to save", () => {
  expect(getCorrectionRange({ strokes: 20 }).min).toBe(50);
});

test("samples and segments are scaled to the new total", () => {
  const { timeline } = correctDistance(RECORDED, 1125);

  expect(timeline.samples.distanceM[100]).toBe(500);
  expect(timeline.samples.speedMps[100]).toBe(5);
  expect(timeline.segments[0].end).toEqual({ seconds: 225, distanceM: 1125 });
});

test("the fastest windows are searched again", () => {
  const { session } = correctDistance(RECORDED, 1125);

  expect(session.fastestWindows).toMatchObject({ 500: { seconds: 100 }, 1000: { seconds: 200 } });
});

test("a correction to exactly 1,000 m sets a 1,000 m time", () => {
  const recorded = recordSession({ source: "watch", distanceM: 899.9996, paceSeconds: 125 });

  expect(correctDistance(recorded, 1000).session.fastestWindows[1000].seconds).toBe(225);
});

test("estimated calories equal those of a session at the corrected speed", () => {
  const expected = recordSession({ source: "watch", distanceM: 1125, paceSeconds: 100 });

  expect(correctDistance(RECORDED, 1125).session.kcal).toBeCloseTo(expected.session.kcal, 0);
});

test("measured calories do not change", () => {
  const recorded = withEstimate({ baseline: 5, isEnergyEstimated: false });

  expect(correctDistance(recorded, 1125).session.kcal).toBe(RECORDED.session.kcal);
});

test("the baseline falls by the factor by which the distance rises", () => {
  const recorded = withEstimate({ baseline: 5, isEnergyEstimated: true });

  expect(correctDistance(recorded, 1125).session.watchEstimate.baseline).toBeCloseTo(4);
});
