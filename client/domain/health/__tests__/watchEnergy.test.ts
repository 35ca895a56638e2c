import { expect, test } from "vitest";

import { getMeasuredKcal } from "../watchEnergy";

const RANGE = { startMs: 100_000, endMs: 400_000 };

function buildSample(startSeconds, endSeconds, kcal, sourceId = "watch") {
  return { startMs: startSeconds * 1000, endMs: endSeconds * 1000, kcal, sourceId };
}

test("the samples of one source add up", () => {
  expect(getMeasuredKcal([buildSample(100, 200, 10), buildSample(200, 390, 25)], RANGE)).toBe(35);
});

test("a sample that began before the range counts in proportion", () => {
  expect(getMeasuredKcal([buildSample(0, 400, 40)], RANGE)).toBe(30);
});

test("two sources are not added together", () => {
  const samples = [buildSample(100, 400, 40), buildSample(100, 400, 45, "otherApp")];
  expect(getMeasuredKcal(samples, RANGE)).toBe(45);
});

test("samples that end over a minute before the range does give null", () => {
  expect(getMeasuredKcal([buildSample(100, 339, 40)], RANGE)).toBeNull();
});
