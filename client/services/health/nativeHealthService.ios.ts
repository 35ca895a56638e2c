import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  deleteObjects,
  isHealthDataAvailable,
  isObjectTypeAvailable,
  requestAuthorization,
  saveWorkoutSample,
  subscribeToChanges,
  WorkoutActivityType,
  type QuantitySampleForSaving,
} from "@kingstinct/react-native-healthkit";
import * as Linking from "expo-linking";

import type { HealthAccess } from "@/domain/health/healthAccess";
import { omitStoredMinutes, type HealthWorkout } from "@/domain/health/healthWorkout";
import type { Clock } from "@/services/clock/clock";
import { didResolve } from "@/utils/didResolve";

import {
  canQuery,
  ENERGY_TYPE,
  HEART_RATE_TYPE,
  READ_TYPES,
  readActivityRings,
  readHeartRates,
  readNewestHeartRate,
  readWatchEnergy,
  readWeightKg,
} from "./healthKitQueries";
import type { HealthService } from "./healthService";

const WORKOUT_TYPE = "HKWorkoutTypeIdentifier";
const DISTANCE_TYPE = "HKQuantityTypeIdentifierDistanceCrossCountrySkiing";
const WRITE_TYPES = [DISTANCE_TYPE, ENERGY_TYPE, HEART_RATE_TYPE, WORKOUT_TYPE] as const;
type WriteType = (typeof WRITE_TYPES)[number];

/** The library copies a workout's metadata onto its samples, so this key finds all of them. */
const SESSION_ID_KEY = "HKExternalUUID";
/** Values of `HKError.Code`. */
const INVALID_ARGUMENT_CODE = 3;
const NO_DATA_CODE = 11;

/** Nitro passes only the description of an NSError to JavaScript. */
function hasErrorCode(error: unknown, code: number): boolean {
  return String(error).includes(`Domain=com.apple.healthkit Code=${code} `);
}

/** `DISTANCE_TYPE` needs iOS 18. */
function listAvailableTypes(): WriteType[] {
  return WRITE_TYPES.filter((type) => isObjectTypeAvailable(type));
}

function listAuthorizedTypes(): WriteType[] {
  return listAvailableTypes().filter(
    (type) => authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized,
  );
}

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return "unavailable";
  const workoutStatus = authorizationStatusFor(WORKOUT_TYPE);
  if (workoutStatus === AuthorizationStatus.notDetermined) return "undetermined";
  if (workoutStatus === AuthorizationStatus.sharingDenied) return "denied";
  return listAuthorizedTypes().length === listAvailableTypes().length ? "granted" : "partial";
}

async function deleteWorkout(sessionId: string): Promise<void> {
  // A metadata filter without a value matches the objects of every session.
  if (!sessionId) throw new Error("sessionId must be a non-empty string");
  const metadata = {
    withMetadataKey: SESSION_ID_KEY,
    operatorType: ComparisonPredicateOperator.equalTo,
    value: sessionId,
  };
  // Deleting a workout leaves its samples.
  for (const type of listAuthorizedTypes()) {
    try {
      await deleteObjects(type, { metadata });
    } catch (error) {
      // HealthKit can report a filter that matches nothing as an error.
      if (!hasErrorCode(error, NO_DATA_CODE)) throw error;
    }
  }
}

async function buildSamples(workout: HealthWorkout): Promise<QuantitySampleForSaving[]> {
  const dates = { startDate: new Date(workout.startMs), endDate: new Date(workout.endMs) };
  const samples: QuantitySampleForSaving[] = [
    { ...dates, quantityType: DISTANCE_TYPE, unit: "m", quantity: workout.distanceM },
  ];
  // An Apple Watch stores its own heart rate and energy, which can reach the phone after Save.
  if (workout.isMeasuredByWatch) return samples;

  if ((await readWatchEnergy(workout)).length === 0) {
    samples.push({ ...dates, quantityType: ENERGY_TYPE, unit: "kcal", quantity: workout.kcal });
  }
  const heartRates = omitStoredMinutes(workout.heartRatesBpm, await readHeartRates(workout));
  return samples.concat(
    heartRates.map(({ epochMs, value }) => ({
      startDate: new Date(epochMs),
      endDate: new Date(epochMs),
      quantityType: HEART_RATE_TYPE,
      unit: "count/min",
      quantity: value,
    })),
  );
}

async function saveWorkout(workout: HealthWorkout): Promise<string> {
  // HealthKit cannot update a workout, and a failed save can leave one without its samples.
  await deleteWorkout(workout.sessionId);
  const authorizedTypes = new Set<string>(listAuthorizedTypes());
  const samples = await buildSamples(workout);
  const { uuid } = await saveWorkoutSample(
    WorkoutActivityType.crossCountrySkiing,
    samples.filter((sample) => authorizedTypes.has(sample.quantityType)),
    new Date(workout.startMs),
    new Date(workout.endMs),
    { distance: workout.distanceM, energyBurned: workout.kcal },
    { [SESSION_ID_KEY]: workout.sessionId, HKIndoorWorkout: true },
  );
  return uuid;
}

export function createNativeHealthService(clock: Clock): HealthService {
  return {
    provider: "appleHealth",
    getAccess,
    async requestPermissions() {
      if (isHealthDataAvailable()) {
        await requestAuthorization({ toShare: listAvailableTypes(), toRead: READ_TYPES });
      }
      return getAccess();
    },
    async openSettings() {
      await Linking.openURL("x-apple-health://");
    },
    saveWorkout,
    deleteWorkout,
    isInvalidDataError: (error) => hasErrorCode(error, INVALID_ARGUMENT_CODE),
    subscribeHeartRate(listener) {
      let subscription: { remove(): void } | undefined;
      let isSubscribed = true;

      async function emitHeartRate(): Promise<void> {
        const heartRate = await readNewestHeartRate();
        if (heartRate && isSubscribed) listener(heartRate);
      }

      async function startObserving(): Promise<void> {
        if (!(await canQuery()) || !isSubscribed) return;
        // A query fails while the phone is locked. The next change repeats it.
        subscription = subscribeToChanges(HEART_RATE_TYPE, () => void didResolve(emitHeartRate()));
      }

      void didResolve(startObserving());
      return () => {
        isSubscribed = false;
        subscription?.remove();
      };
    },
    readWeightKg,
    readWatchEnergy,
    readActivityRings: () => readActivityRings(new Date(clock.getEpochMs())),
  };
}
