import { expect, test } from "vitest";

import { createFakeWrist } from "@test/fakes/fakeWrist";

import { createStrokeDetector } from "../strokeDetector";

function detectStrokes({ count = 20, wrist = "left", rateHz = 50, ...style }) {
  const fakeWrist = createFakeWrist(wrist);
  const detector = createStrokeDetector(wrist);
  const strokes = [];
  fakeWrist.performStrokes(count, style);
  for (let index = 0; fakeWrist.isStroking(); index++) {
    strokes.push(...detector.addSample(fakeWrist.readSample(index / rateHz)));
  }
  return strokes;
}

function getMeanNormalizedPeak(style) {
  const strokes = detectStrokes(style).slice(5);
  return (
    strokes.reduce((sum, stroke) => sum + stroke.normalizedPeakAcceleration, 0) / strokes.length
  );
}

test.each(["left", "right"])("counts 100 strokes on the %s wrist", (wrist) => {
  expect(detectStrokes({ count: 100, wrist })).toHaveLength(100);
});

test.each([18, 30, 50, 70])("counts every stroke at %i per minute", (spm) => {
  expect(detectStrokes({ spm })).toHaveLength(20);
});

test.each([10, 100])("counts every stroke at a sample rate of %i Hz", (rateHz) => {
  expect(detectStrokes({ rateHz })).toHaveLength(20);
});

test("counts strokes at least 0.8 s apart", () => {
  expect(detectStrokes({ spm: 100 })).toHaveLength(10);
});

test("ignores a small arm movement", () => {
  expect(detectStrokes({ travelM: 0.15 })).toHaveLength(0);
});

/** Vertical swings of 1.5 s from the top, with a forearm whose x gravity is `getGravityX`. */
function countSwings(swingCount, wrist, getGravityX) {
  const detector = createStrokeDetector(wrist);
  return Array.from({ length: swingCount * 75 }, (_, index) => {
    const gx = getGravityX(index / 50);
    const ax = -9 * Math.cos((2 * Math.PI * index) / 75) * Math.sign(gx);
    return detector.addSample({ timeSeconds: index / 50, ax, ay: 0, az: 0, gx, gy: 0, gz: 0 });
  }).flat().length;
}

test.each([
  ["left", 9.8],
  ["right", -9.8],
])("ignores swings of a hanging %s arm", (wrist, gravityX) => {
  expect(countSwings(10, wrist, () => gravityX)).toBe(0);
});

test("ignores a single downswing in which the forearm does not rotate", () => {
  expect(countSwings(1, "left", () => -9.8)).toBe(0);
});

test("counts that downswing once another follows", () => {
  expect(countSwings(2, "left", () => -9.8)).toBe(2);
});

test("counts a first stroke from the top when the forearm comes down", () => {
  expect(countSwings(1, "left", (seconds) => (seconds < 0.6 ? -9.8 : 9.8))).toBe(1);
});

test("keeps counting after a sample that is not a number", () => {
  const fakeWrist = createFakeWrist("left");
  const detector = createStrokeDetector("left");
  fakeWrist.performStrokes(5);
  const samples = Array.from({ length: 400 }, (_, index) => fakeWrist.readSample(index / 50));
  samples[10].ax = NaN;
  expect(samples.flatMap(detector.addSample)).toHaveLength(5);
});

test("the same movement has the same normalized peak within 10% at 30 and 45 per minute", () => {
  const ratio = getMeanNormalizedPeak({ spm: 45 }) / getMeanNormalizedPeak({ spm: 30 });
  expect(Math.abs(ratio - 1)).toBeLessThan(0.1);
});

test("a harder pull at the same rate has a higher normalized peak", () => {
  const ratio = getMeanNormalizedPeak({ driveRatio: 0.35 }) / getMeanNormalizedPeak({});
  expect(ratio).toBeGreaterThan(1.2);
});
