import type { HealthWorkout } from "@/domain/health/healthWorkout";

export const WORKOUT_START_MS = Date.parse("2027-01-14T07:00:00.000Z");

/** A two-minute monitor workout with one heart rate in each minute. */
export function buildWorkout(overrides: Partial<HealthWorkout> = {}): HealthWorkout {
  return {
    sessionId: "session-1",
    isMeasuredByWatch: false,
    title: "",
    startMs: WORKOUT_START_MS,
    endMs: WORKOUT_START_MS + 120_000,
    distanceM: 500,
    kcal: 33,
    heartRatesBpm: [
      { epochMs: WORKOUT_START_MS + 5_000, value: 120 },
      { epochMs: WORKOUT_START_MS + 65_000, value: 150 },
    ],
    powersW: [{ epochMs: WORKOUT_START_MS + 5_000, value: 200 }],
    ...overrides,
  };
}
