import { describe, expect, it } from "vitest";

import { timelineSchema } from "@/domain/session/timelineSchema";
import { recordSession } from "@test/builders/recordSession";
import { buildStep } from "@test/builders/workout";

import { findFastestInterval, getIntervalResults, hasOnlyShortIntervals } from "../intervalResults";
import { buildPlan } from "../plan";

const plan = buildPlan([
  buildStep({ repeatCount: 3, restSeconds: 60, target: { kind: "pace", seconds: 128 } }),
]);

function getResults(script) {
  return getIntervalResults(recordSession({ plan, paceSeconds: 125, ...script }).timeline);
}

describe("getIntervalResults", () => {
  it("leaves the rest out of an interval's values", () => {
    expect(getResults()[0]).toMatchObject({
      number: 1,
      seconds: 125,
      distanceM: 500,
      paceSeconds: 125,
    });
  });

  it("gives each interval the rest that followed it", () => {
    expect(getResults().map(({ rest }) => rest && Math.round(rest.distanceM))).toEqual([
      72,
      72,
      null,
    ]);
  });

  it("measures the lead over the target pace", () => {
    expect(getResults()[0].leadSeconds).toBe(3);
  });

  it("marks the interval in which the workout was stopped", () => {
    expect(getResults({ seconds: 200 }).map(({ isComplete }) => isComplete)).toEqual([true, false]);
  });

  it("counts the interval before a stop in the rest as complete", () => {
    expect(getResults({ seconds: 150 }).map(({ isComplete }) => isComplete)).toEqual([true]);
  });

  it("counts a last calorie interval as complete", () => {
    const caloriePlan = buildPlan([buildStep({ goal: { unit: "kcal", amount: 15 } })]);
    expect(getResults({ plan: caloriePlan })[0].isComplete).toBe(true);
  });

  it("reads a timeline that was stored without an unfinished plan", () => {
    const stored = { ...recordSession({ plan }).timeline, unfinishedPlan: undefined };
    expect(getIntervalResults(timelineSchema.parse(stored))).toHaveLength(3);
  });
});

it("an unfinished interval is never the fastest", () => {
  const results = getResults({
    seconds: 200,
    paceSeconds: (distanceM) => (distanceM < 500 ? 125 : 100),
  });
  expect(findFastestInterval(results).number).toBe(1);
});

it.each([
  [500, true],
  [1_000, false],
])("hasOnlyShortIntervals for intervals of %i m is %s", (amount, expected) => {
  const step = buildStep({ goal: { unit: "meters", amount }, repeatCount: 2, restSeconds: 30 });
  expect(hasOnlyShortIntervals(recordSession({ plan: buildPlan([step]) }).timeline)).toBe(expected);
});
