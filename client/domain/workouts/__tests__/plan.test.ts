import { describe, expect, it } from "vitest";

import { recordSession } from "@test/builders/recordSession";
import { buildStep } from "@test/builders/workout";

import { buildPlan, buildSteps, getRecordedPlan } from "../plan";
import { PRESET_IDS, PRESET_STEPS } from "../presets";

describe("buildPlan", () => {
  it("puts a rest between repeats and none after the last", () => {
    const plan = buildPlan([buildStep({ repeatCount: 2, restSeconds: 90 })]);
    expect(plan.map(({ kind, goal }) => [kind, goal.amount])).toEqual([
      ["work", 500],
      ["rest", 90],
      ["work", 500],
    ]);
  });

  it("joins steps without rest directly", () => {
    expect(buildPlan([buildStep(), buildStep()]).map(({ kind }) => kind)).toEqual(["work", "work"]);
  });

  it("converts a goal time to a pace", () => {
    const step = buildStep({
      goal: { unit: "meters", amount: 2_000 },
      target: { kind: "time", seconds: 421 },
    });
    expect(buildPlan([step])[0].targetPaceSeconds).toBe(105.25);
  });
});

describe("buildSteps", () => {
  it.each(PRESET_IDS)("restores the plan of the preset %s", (presetId) => {
    const plan = buildPlan(PRESET_STEPS[presetId]);
    expect(buildPlan(buildSteps(plan))).toEqual(plan);
  });

  it("makes equal intervals one step", () => {
    const steps = [
      buildStep({ repeatCount: 8, restSeconds: 90, target: { kind: "pace", seconds: 115 } }),
    ];
    expect(buildSteps(buildPlan(steps))).toEqual(steps);
  });

  it("keeps a longer rest between two sets", () => {
    const steps = [
      buildStep({ repeatCount: 3, restSeconds: 30 }),
      buildStep({ restSeconds: 180 }),
      buildStep({ repeatCount: 4, restSeconds: 30 }),
    ];
    expect(buildSteps(buildPlan(steps))).toEqual(steps);
  });
});

describe("getRecordedPlan", () => {
  const plan = buildPlan([buildStep({ repeatCount: 3, restSeconds: 60 })]);

  it.each([
    ["in the first interval", 50],
    ["in a rest", 150],
    ["by the end of the plan", Infinity],
  ])("is the whole plan when the session was stopped %s", (_name, seconds) => {
    expect(getRecordedPlan(recordSession({ plan, seconds }).timeline)).toEqual(plan);
  });

  it("is empty for a free session", () => {
    expect(getRecordedPlan(recordSession({ seconds: 70 }).timeline)).toEqual([]);
  });
});
