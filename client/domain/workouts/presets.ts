import type { SegmentGoal } from "@/domain/session/plannedSegment";

import type { WorkoutStep } from "./workout";

function createStep(
  amount: number,
  unit: SegmentGoal["unit"],
  options: Partial<Omit<WorkoutStep, "goal">> = {},
): WorkoutStep {
  const goal = { unit, amount };
  return { goal, repeatCount: 1, restSeconds: 0, target: null, targetSpm: null, ...options };
}

/** In display order. A pace depends on the athlete, so only the adjustable goal time sets one. */
export const PRESET_STEPS = {
  hyrox: [createStep(1_000, "meters", { target: { kind: "time", seconds: 260 } })],
  eightBy500: [createStep(500, "meters", { repeatCount: 8, restSeconds: 90 })],
  fourByFour: [createStep(240, "seconds", { repeatCount: 4, restSeconds: 180 })],
  thirtyThirty: [createStep(30, "seconds", { repeatCount: 12, restSeconds: 30 })],
  pyramid: [250, 500, 750, 1_000, 750, 500, 250].map((distanceM) =>
    createStep(distanceM, "meters", { restSeconds: 60 }),
  ),
  calorieSprints: [createStep(15, "kcal", { repeatCount: 10, restSeconds: 45 })],
  rateLadder: [32, 36, 40, 44].map((targetSpm) => createStep(180, "seconds", { targetSpm })),
  test2000: [createStep(2_000, "meters")],
  steady30: [createStep(1_800, "seconds")],
} satisfies Record<string, WorkoutStep[]>;

export type PresetId = keyof typeof PRESET_STEPS;

export const PRESET_IDS = Object.keys(PRESET_STEPS) as PresetId[];
