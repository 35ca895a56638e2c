import {
  AuthorizationRequestStatus,
  getMostRecentQuantitySample,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryActivitySummary,
  queryQuantitySamples,
  type FilterForSamples,
} from "@kingstinct/react-native-healthkit";

import type { ActivityRings } from "@/domain/health/activityRings";
import type { TimedValue } from "@/domain/health/healthWorkout";
import type { EnergySample } from "@/domain/health/watchEnergy";
import type { TimeRange } from "@/domain/session/timeRange";

export const HEART_RATE_TYPE = "HKQuantityTypeIdentifierHeartRate";
export const ENERGY_TYPE = "HKQuantityTypeIdentifierActiveEnergyBurned";
const WEIGHT_TYPE = "HKQuantityTypeIdentifierBodyMass";

export const READ_TYPES = [
  HEART_RATE_TYPE,
  ENERGY_TYPE,
  WEIGHT_TYPE,
  "HKActivitySummaryTypeIdentifier",
] as const;

const NO_LIMIT = 0;

/**
 * Using a type before requesting it can crash the app. HealthKit hides whether reading was
 * allowed: a refused query returns no samples.
 */
export async function canQuery(): Promise<boolean> {
  if (!isHealthDataAvailable()) return false;
  const status = await getRequestStatusForAuthorization({ toRead: READ_TYPES });
  return status === AuthorizationRequestStatus.unnecessary;
}

function createDateFilter({ startMs, endMs }: TimeRange): FilterForSamples {
  return { date: { startDate: new Date(startMs), endDate: new Date(endMs) } };
}

export async function readHeartRates(range: TimeRange): Promise<TimedValue[]> {
  if (!(await canQuery())) return [];
  const samples = await queryQuantitySamples(HEART_RATE_TYPE, {
    filter: createDateFilter(range),
    limit: NO_LIMIT,
    unit: "count/min",
  });
  return samples.map((sample) => ({ epochMs: sample.endDate.getTime(), value: sample.quantity }));
}

export async function readNewestHeartRate(): Promise<TimedValue | null> {
  const sample = await getMostRecentQuantitySample(HEART_RATE_TYPE, "count/min");
  return sample ? { epochMs: sample.endDate.getTime(), value: sample.quantity } : null;
}

export async function readWeightKg(): Promise<number | null> {
  if (!(await canQuery())) return null;
  return (await getMostRecentQuantitySample(WEIGHT_TYPE, "kg"))?.quantity ?? null;
}

export async function readWatchEnergy(range: TimeRange): Promise<EnergySample[]> {
  if (!(await canQuery())) return [];
  const samples = await queryQuantitySamples(ENERGY_TYPE, {
    filter: createDateFilter(range),
    limit: NO_LIMIT,
    unit: "kcal",
  });
  return samples
    .filter((sample) => sample.sourceRevision.productType?.startsWith("Watch"))
    .map((sample) => ({
      startMs: sample.startDate.getTime(),
      endMs: sample.endDate.getTime(),
      kcal: sample.quantity,
      sourceId: sample.sourceRevision.source.bundleIdentifier,
    }));
}

export async function readActivityRings(date: Date): Promise<ActivityRings | null> {
  if (!(await canQuery())) return null;
  // A filter with only `startDate` selects that calendar day.
  const [summary] = await queryActivitySummary({ date: { startDate: date } });
  if (!summary) return null;
  return {
    moveKcal: summary.activeEnergyBurned.quantity,
    moveGoalKcal: summary.activeEnergyBurnedGoal.quantity,
    exerciseMinutes: summary.appleExerciseTime.quantity,
    exerciseGoalMinutes: summary.appleExerciseTimeGoal.quantity,
  };
}
