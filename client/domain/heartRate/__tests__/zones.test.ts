import { expect, test } from "vitest";

import { getZone, getZoneRange, getZoneSeconds, HEART_RATE_ZONES } from "../zones";

test.each([
  [40, 1],
  [113, 1],
  [114, 2],
  [133, 3],
  [151, 3],
  [152, 4],
  [171, 5],
  [205, 5],
])("%i bpm is in zone %i of a maximum of 190", (bpm, expectedZone) => {
  expect(getZone(bpm, 190)).toBe(expectedZone);
});

test("the ranges are contiguous when the limits are fractional", () => {
  expect(HEART_RATE_ZONES.map((zone) => getZoneRange(zone, 183))).toEqual([
    { minBpm: 0, maxBpm: 109 },
    { minBpm: 110, maxBpm: 128 },
    { minBpm: 129, maxBpm: 146 },
    { minBpm: 147, maxBpm: 164 },
    { minBpm: 165, maxBpm: null },
  ]);
});

test("each sample after the first is one second in its zone", () => {
  expect(getZoneSeconds([100, 100, 140, 140, 180], 190)).toEqual({ 1: 1, 2: 0, 3: 2, 4: 0, 5: 1 });
});

test("a second without a reading is in no zone", () => {
  expect(getZoneSeconds([null, null, 120], 190)).toEqual({ 1: 0, 2: 1, 3: 0, 4: 0, 5: 0 });
});
