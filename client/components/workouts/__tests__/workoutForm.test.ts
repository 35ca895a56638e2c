import { expect, it } from "vitest";

import { PRESET_STEPS } from "@/domain/workouts/presets";
import { buildStep } from "@test/builders/workout";

import { resolveWorkout, toWorkoutValues } from "../workoutForm";

const [DEFAULT_STEP] = toWorkoutValues({ name: "", steps: [buildStep()] }).steps;

function resolveSteps(...changes) {
  return resolveWorkout({
    name: "",
    steps: changes.map((change) => ({ ...DEFAULT_STEP, ...change })),
  });
}

it("returns an unedited workout unchanged", () => {
  const workout = { name: "Race day", steps: PRESET_STEPS.hyrox };
  expect(resolveWorkout(toWorkoutValues(workout)).values).toEqual(workout);
});

it("reads empty minutes and 90 seconds as 1:30", () => {
  const { values } = resolveSteps({ restSeconds: { minutes: "", seconds: "90" } });
  expect(values.steps[0].restSeconds).toBe(90);
});

it("reads a distance with a thousands separator", () => {
  expect(resolveSteps({ meters: "1,000" }).errors).toEqual({});
});

it("ignores invalid text in the field of another unit", () => {
  expect(resolveSteps({ kcal: "many" }).errors).toEqual({});
});

it.each([
  ["meters", { meters: "1e3" }, "Enter 50 to 100,000."],
  [
    "seconds",
    { unit: "seconds", seconds: { minutes: "0", seconds: "5" } },
    "Enter 0:10 to 4:00:00.",
  ],
  ["repeatCount", { repeatCount: "101" }, "Enter 1 to 100."],
  ["restSeconds", { restSeconds: { minutes: "-1", seconds: "" } }, "Enter 0:00 to 30:00."],
  ["targetSpm", { targetSpm: "38.5" }, "Enter 10 to 90."],
  ["pace", { targetKind: "pace", pace: { minutes: "0", seconds: "59" } }, "Enter 1:00 to 5:00."],
  ["time", { meters: "1000", targetKind: "time" }, "Enter 2:00 to 10:00."],
])("names the allowed range beside %s", (inputName, change, message) => {
  expect(resolveSteps(change).errors.steps[0][inputName].message).toBe(message);
});

it("reports too many intervals beside the last step's repeats", () => {
  const { errors } = resolveSteps({ repeatCount: "60" }, { repeatCount: "60" });
  expect(errors.steps[1].repeatCount.message).toBe("Use up to 100 intervals in all.");
});
