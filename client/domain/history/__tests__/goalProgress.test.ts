import { describe, expect, it } from "vitest";

import { getDailyGoalProgress } from "../goalProgress";

const GOALS = { distanceM: 5000, kcal: 400, minutes: 30 };

describe("getDailyGoalProgress", () => {
  it("adds the contributions before it counts whole minutes", () => {
    const saved = { distanceM: 2000, kcal: 150, movingSeconds: 570 };
    const running = { distanceM: 500, kcal: 50, movingSeconds: 350 };

    expect(getDailyGoalProgress([saved, running], GOALS)).toEqual({
      distanceM: { value: 2500, goal: 5000, fraction: 0.5 },
      kcal: { value: 200, goal: 400, fraction: 0.5 },
      minutes: { value: 15, goal: 30, fraction: 0.5 },
    });
  });

  it("caps the fraction but not the value past the goal", () => {
    const progress = getDailyGoalProgress([{ distanceM: 8000, kcal: 0, movingSeconds: 0 }], GOALS);

    expect(progress.distanceM).toEqual({ value: 8000, goal: 5000, fraction: 1 });
  });
});
