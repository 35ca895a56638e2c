import type { WorkoutStep } from "@/domain/workouts/workout";

/** 500 m once, without rest or targets. */
export function buildStep(overrides: Partial<WorkoutStep> = {}): WorkoutStep {
  return {
    goal: { unit: "meters", amount: 500 },
    repeatCount: 1,
    restSeconds: 0,
    target: null,
    targetSpm: null,
    ...overrides,
  };
}
