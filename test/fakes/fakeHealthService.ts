import type { ActivityRings } from "@/domain/health/activityRings";
import { canWriteWorkouts, type HealthAccess } from "@/domain/health/healthAccess";
import type { HealthWorkout } from "@/domain/health/healthWorkout";
import type { Clock } from "@/services/clock/clock";
import type { HealthService } from "@/services/health/healthService";

export const HEALTH_FAULTS = ["none", "write", "delete", "invalidData"] as const;

export interface FakeHealthState {
  access: HealthAccess;
  /** What the athlete chooses in the permission sheet. */
  requestResult: HealthAccess;
  fault: (typeof HEALTH_FAULTS)[number];
  heartRateBpm: number | null;
  /** How long a heart rate takes to reach the phone. */
  heartRateDelayMs: number;
  weightKg: number | null;
  /** Null when no watch measures active energy. */
  watchKcalPerMinute: number | null;
  /** The rings before any workout is added to them. */
  rings: ActivityRings | null;
  saveCount: number;
  openSettingsCount: number;
}

export interface FakeHealthService extends HealthService {
  getState(): FakeHealthState;
  setState(changes: Partial<FakeHealthState>): void;
  listWorkouts(): HealthWorkout[];
}

const HEART_RATE_INTERVAL_MS = 1_000;

export function createFakeHealthService(clock: Clock): FakeHealthService {
  const workouts = new Map<string, HealthWorkout>();
  const state: FakeHealthState = {
    access: "undetermined",
    requestResult: "granted",
    fault: "none",
    heartRateBpm: 142,
    heartRateDelayMs: 0,
    weightKg: null,
    watchKcalPerMinute: null,
    rings: null,
    saveCount: 0,
    openSettingsCount: 0,
  };

  function readIfPermitted<Value>(value: Value): Value | null {
    return canWriteWorkouts(state.access) ? value : null;
  }

  function assertCanChange(operation: "write" | "delete"): void {
    if (!canWriteWorkouts(state.access)) throw new Error(`access is "${state.access}"`);
    if (state.fault === operation) throw new Error(`Simulated ${operation} failure`);
  }

  return {
    provider: "appleHealth",
    getState: () => state,
    setState: (changes) => void Object.assign(state, changes),
    listWorkouts: () => [...workouts.values()],
    getAccess: async () => state.access,
    async requestPermissions() {
      if (state.access === "undetermined") state.access = state.requestResult;
      return state.access;
    },
    openSettings: async () => void state.openSettingsCount++,
    async saveWorkout(workout) {
      assertCanChange("write");
      if (state.fault === "invalidData") throw new RangeError("Simulated invalid workout");
      workouts.set(workout.sessionId, workout);
      return `workout-${++state.saveCount}`;
    },
    async deleteWorkout(sessionId) {
      assertCanChange("delete");
      workouts.delete(sessionId);
    },
    isInvalidDataError: (error) => error instanceof RangeError,
    subscribeHeartRate: (listener) =>
      clock.scheduleInterval(() => {
        const value = readIfPermitted(state.heartRateBpm);
        if (value) listener({ epochMs: clock.getEpochMs() - state.heartRateDelayMs, value });
      }, HEART_RATE_INTERVAL_MS),
    readWeightKg: async () => readIfPermitted(state.weightKg),
    async readWatchEnergy({ startMs, endMs }) {
      const kcalPerMinute = readIfPermitted(state.watchKcalPerMinute);
      if (kcalPerMinute === null) return [];
      const kcal = (kcalPerMinute * (endMs - startMs)) / 60_000;
      return [{ startMs, endMs, kcal, sourceId: "watch" }];
    },
    async readActivityRings() {
      const rings = readIfPermitted(state.rings);
      if (!rings) return null;
      const workoutKcal = [...workouts.values()].reduce((sum, { kcal }) => sum + kcal, 0);
      return { ...rings, moveKcal: rings.moveKcal + workoutKcal };
    },
  };
}
