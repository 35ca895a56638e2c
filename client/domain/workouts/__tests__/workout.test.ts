import { describe, expect, it } from "vitest";

import { buildStep } from "@test/builders/workout";

import { estimatePlan } from "../estimate";
import { buildPlan } from "../plan";
import { PRESET_IDS, PRESET_STEPS } from "../presets";
import { getProfileBars } from "../profile";
import { workoutDefinitionSchema } from "../workout";

function isValid(steps) {
  return workoutDefinitionSchema.safeParse({ name: "", steps }).success;
}

describe("the workout schema", () => {
  it.each(PRESET_IDS)("accepts the preset %s", (presetId) => {
    expect(isValid(PRESET_STEPS[presetId])).toBe(true);
  });

  it("accepts 100 intervals", () => {
    expect(isValid([buildStep({ repeatCount: 60 }), buildStep({ repeatCount: 40 })])).toBe(true);
  });

  it.each([
    ["no steps", []],
    ["101 intervals", [buildStep({ repeatCount: 60 }), buildStep({ repeatCount: 41 })]],
    ["49 m", [buildStep({ goal: { unit: "meters", amount: 49 } })]],
    ["500 m in 59 s", [buildStep({ target: { kind: "time", seconds: 59 } })]],
    [
      "a goal time on a timed step",
      [
        buildStep({
          goal: { unit: "seconds", amount: 60 },
          target: { kind: "time", seconds: 120 },
        }),
      ],
    ],
  ])("refuses %s", (_name, steps) => {
    expect(isValid(steps)).toBe(false);
  });
});

describe("estimatePlan", () => {
  it("gives timed intervals an exact time", () => {
    expect(estimatePlan(buildPlan(PRESET_STEPS.fourByFour))).toEqual({
      seconds: 1_500,
      isTimeExact: true,
      workDistanceM: 3_560,
      isDistanceExact: false,
    });
  });

  it("times a distance at its target pace", () => {
    const step = buildStep({
      repeatCount: 2,
      restSeconds: 60,
      target: { kind: "pace", seconds: 125 },
    });
    expect(estimatePlan(buildPlan([step]))).toEqual({
      seconds: 310,
      isTimeExact: false,
      workDistanceM: 1_000,
      isDistanceExact: true,
    });
  });
});

describe("getProfileBars", () => {
  it("gives each bar its share of the time", () => {
    const step = buildStep({
      goal: { unit: "seconds", amount: 30 },
      repeatCount: 2,
      restSeconds: 60,
    });
    expect(getProfileBars(buildPlan([step])).map(({ width }) => width)).toEqual([0.25, 0.5, 0.25]);
  });

  it("draws a faster target higher", () => {
    const steps = [130, 110].map((seconds) => buildStep({ target: { kind: "pace", seconds } }));
    expect(getProfileBars(buildPlan(steps)).map(({ height }) => height)).toEqual([0.35, 1]);
  });
});
