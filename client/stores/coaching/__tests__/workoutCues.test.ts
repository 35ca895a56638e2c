import { describe, expect, it } from "vitest";

import { buildPlan } from "@/domain/workouts/plan";
import { buildStep } from "@test/builders/workout";
import { launchPairedPhone, skiSession } from "@test/stores/recordingActions";

const TWO_INTERVALS = [
  buildStep({ goal: { unit: "meters", amount: 200 }, repeatCount: 2, restSeconds: 30 }),
];

/** The athlete skis 4 m/s at 40 spm throughout. */
async function skiWorkout(steps, seconds, settings = {}) {
  const app = await launchPairedPhone();
  await app.settings.getState().updateSettings(settings);
  await skiSession(app, seconds, { plan: buildPlan(steps) });
  return app;
}

describe("workout cues", () => {
  it("announces each change, and counts down the rest", async () => {
    const { phone } = await skiWorkout(TWO_INTERVALS, 135);
    expect(phone.speech.spokenTexts).toEqual([
      "Go. Interval 1 of 2. 200 meters.",
      "Rest 30 seconds. That was 50 seconds.",
      "10 seconds. Get ready.",
      "3",
      "2",
      "1",
      "Go. Last interval. 200 meters.",
      "Workout complete.",
    ]);
  });

  it("names the targets", async () => {
    const step = buildStep({ target: { kind: "pace", seconds: 125 }, targetSpm: 40 });
    const { phone } = await skiWorkout([step], 5);
    expect(phone.speech.spokenTexts).toEqual(["500 meters. Pace 2 minutes 5 seconds. Rate 40."]);
  });

  it("gives the meters of a timed interval as its result", async () => {
    const step = buildStep({
      goal: { unit: "seconds", amount: 30 },
      repeatCount: 2,
      restSeconds: 30,
    });
    const { phone } = await skiWorkout([step], 35);
    expect(phone.speech.spokenTexts.at(-1)).toBe("Rest 30 seconds. That was 120 meters.");
  });

  it("only vibrates when voice is off", async () => {
    const { phone } = await skiWorkout(TWO_INTERVALS, 55, { voice: false });
    expect([phone.speech.spokenTexts, phone.haptics.playedPatterns]).toEqual([
      [],
      ["warning", "success"],
    ]);
  });

  it("does not call a workout that was stopped early complete", async () => {
    const { phone, recording } = await skiWorkout(TWO_INTERVALS, 20);
    recording.getState().stop();
    await phone.clock.advanceTime(1_000);
    expect(phone.speech.spokenTexts).toEqual(["Go. Interval 1 of 2. 200 meters."]);
  });
});

describe("technique cues in a workout", () => {
  it("use the interval's target rate", async () => {
    const { coaching } = await skiWorkout([buildStep({ targetSpm: 34 })], 40);
    expect(coaching.getState().feedback).toBe("highRate");
  });

  it("stay quiet in a rest", async () => {
    const step = buildStep({ repeatCount: 2, restSeconds: 120, targetSpm: 34 });
    const { coaching } = await skiWorkout([step], 200);
    expect(coaching.getState().feedback).toBe("neutral");
  });
});

describe("spoken splits in a workout", () => {
  it("leave out the split that ends an interval", async () => {
    const step = buildStep({
      goal: { unit: "meters", amount: 1_000 },
      repeatCount: 2,
      restSeconds: 60,
    });
    const { phone } = await skiWorkout([step], 260, { spokenSplits: true });
    expect(phone.speech.spokenTexts.slice(1)).toEqual([
      "500 meters. Split 2 minutes 5 seconds.",
      "Rest 1 minute. That was 4 minutes 10 seconds.",
    ]);
  });
});
