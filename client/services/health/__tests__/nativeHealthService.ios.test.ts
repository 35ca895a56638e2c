import { beforeEach, expect, test, vi } from "vitest";

import { buildWorkout, WORKOUT_START_MS } from "@test/builders/healthWorkout";
import { createFakeClock, flushMicrotasks } from "@test/fakes/fakeClock";

import { createNativeHealthService } from "../nativeHealthService.ios";

const healthKit = vi.hoisted(() => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  ComparisonPredicateOperator: { equalTo: 4 },
  WorkoutActivityType: { crossCountrySkiing: 60 },
  authorizationStatusFor: vi.fn(() => 2),
  deleteObjects: vi.fn(async () => 0),
  getMostRecentQuantitySample: vi.fn(),
  getRequestStatusForAuthorization: vi.fn(async () => 2),
  isHealthDataAvailable: vi.fn(() => true),
  isObjectTypeAvailable: vi.fn(() => true),
  queryActivitySummary: vi.fn(async () => []),
  queryQuantitySamples: vi.fn(async () => []),
  requestAuthorization: vi.fn(async () => true),
  saveWorkoutSample: vi.fn(async () => ({ uuid: "uuid-1" })),
  subscribeToChanges: vi.fn(() => ({ remove() {} })),
}));

vi.mock("@kingstinct/react-native-healthkit", () => healthKit);
vi.mock("expo-linking", () => ({}));

const WORKOUT = "HKWorkoutTypeIdentifier";
const DISTANCE = "HKQuantityTypeIdentifierDistanceCrossCountrySkiing";
const ENERGY = "HKQuantityTypeIdentifierActiveEnergyBurned";
const HEART_RATE = "HKQuantityTypeIdentifierHeartRate";

const service = createNativeHealthService(createFakeClock());

beforeEach(() => void vi.resetAllMocks());

function setStatus(changedType, status) {
  healthKit.authorizationStatusFor.mockImplementation((type) =>
    type === changedType ? status : 2,
  );
}

function storeSample(storedType, productType) {
  const sample = {
    startDate: new Date(WORKOUT_START_MS),
    endDate: new Date(WORKOUT_START_MS + 10_000),
    quantity: 2,
    sourceRevision: { productType, source: { bundleIdentifier: "com.apple.health" } },
  };
  healthKit.queryQuantitySamples.mockImplementation(async (type) =>
    type === storedType ? [sample] : [],
  );
}

function listSavedSamples() {
  const [, samples] = healthKit.saveWorkoutSample.mock.calls[0];
  return samples.map(({ quantityType, quantity, unit }) => [quantityType, quantity, unit]);
}

test.each([
  [WORKOUT, 0, "undetermined"],
  [WORKOUT, 1, "denied"],
  [HEART_RATE, 1, "partial"],
  [WORKOUT, 2, "granted"],
])("%s with status %i gives the access %s", async (type, status, expectedAccess) => {
  setStatus(type, status);
  expect(await service.getAccess()).toBe(expectedAccess);
});

test("without health data the access is unavailable", async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);
  expect(await service.requestPermissions()).toBe("unavailable");
});

test("the skiing distance is not requested before iOS 18", async () => {
  healthKit.isObjectTypeAvailable.mockImplementation((type) => type !== DISTANCE);
  await service.requestPermissions();
  const [{ toShare }] = healthKit.requestAuthorization.mock.calls[0];
  expect(toShare).toEqual([ENERGY, HEART_RATE, WORKOUT]);
});

test("a workout is saved as indoor cross-country skiing with totals and its session ID", async () => {
  expect(await service.saveWorkout(buildWorkout())).toBe("uuid-1");
  expect(healthKit.saveWorkoutSample).toHaveBeenCalledExactlyOnceWith(
    60,
    expect.any(Array),
    new Date("2027-01-14T07:00:00Z"),
    new Date("2027-01-14T07:02:00Z"),
    { distance: 500, energyBurned: 33 },
    { HKExternalUUID: "session-1", HKIndoorWorkout: true },
  );
});

test("a workout has distance, energy and heart rate samples", async () => {
  await service.saveWorkout(buildWorkout());
  expect(listSavedSamples()).toEqual([
    [DISTANCE, 500, "m"],
    [ENERGY, 33, "kcal"],
    [HEART_RATE, 120, "count/min"],
    [HEART_RATE, 150, "count/min"],
  ]);
});

test("an earlier write is deleted before the save", async () => {
  await service.saveWorkout(buildWorkout());
  expect(healthKit.deleteObjects).toHaveBeenCalledBefore(healthKit.saveWorkoutSample);
});

test("a denied type is omitted", async () => {
  setStatus(HEART_RATE, 1);
  await service.saveWorkout(buildWorkout());
  expect(listSavedSamples().map(([type]) => type)).toEqual([DISTANCE, ENERGY]);
});

test("a session that a watch measured has only a distance sample", async () => {
  await service.saveWorkout(buildWorkout({ isMeasuredByWatch: true }));
  expect(listSavedSamples()).toEqual([[DISTANCE, 500, "m"]]);
});

test.each([
  ["Watch7,1", false],
  ["iPhone17,1", true],
])("with stored energy from %s, an energy sample is written: %s", async (product, expected) => {
  storeSample(ENERGY, product);
  await service.saveWorkout(buildWorkout());
  expect(listSavedSamples().some(([type]) => type === ENERGY)).toBe(expected);
});

test("heart rate is omitted in a minute that already has one", async () => {
  storeSample(HEART_RATE, "Watch7,1");
  await service.saveWorkout(buildWorkout());
  expect(listSavedSamples().slice(2)).toEqual([[HEART_RATE, 150, "count/min"]]);
});

test("a deletion removes the samples and the workout of that session", async () => {
  await service.deleteWorkout("session-1");
  const metadata = { withMetadataKey: "HKExternalUUID", operatorType: 4, value: "session-1" };
  expect(healthKit.deleteObjects.mock.calls).toEqual(
    [DISTANCE, ENERGY, HEART_RATE, WORKOUT].map((type) => [type, { metadata }]),
  );
});

test("a deletion without a session ID is refused", async () => {
  await expect(service.deleteWorkout(undefined)).rejects.toThrow("sessionId");
});

test.each([
  ["Error Domain=com.apple.healthkit Code=3 (null)", true],
  ["Error Domain=com.apple.healthkit Code=6 (null)", false],
])("%s is an invalid-data error: %s", (message, expected) => {
  expect(service.isInvalidDataError(new Error(message))).toBe(expected);
});

test("a first save succeeds when HealthKit reports nothing to delete", async () => {
  healthKit.deleteObjects.mockRejectedValue(
    new Error('Error Domain=com.apple.healthkit Code=11 "No data available"'),
  );
  expect(await service.saveWorkout(buildWorkout())).toBe("uuid-1");
});

test("nothing is saved when the earlier workout cannot be deleted", async () => {
  healthKit.deleteObjects.mockRejectedValue(
    new Error('Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"'),
  );
  await expect(service.saveWorkout(buildWorkout())).rejects.toThrow("Code=6");
  expect(healthKit.saveWorkoutSample).not.toHaveBeenCalled();
});

test("nothing is queried before permission was requested", async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(1);
  service.subscribeHeartRate(() => {});
  await Promise.all([service.readWeightKg(), service.readActivityRings(), flushMicrotasks()]);
  expect(healthKit.subscribeToChanges).not.toHaveBeenCalled();
  expect(healthKit.getMostRecentQuantitySample).not.toHaveBeenCalled();
  expect(healthKit.queryActivitySummary).not.toHaveBeenCalled();
});

test("a change emits the newest heart rate", async () => {
  const listener = vi.fn();
  healthKit.getMostRecentQuantitySample.mockResolvedValue({ endDate: new Date(9), quantity: 141 });
  service.subscribeHeartRate(listener);
  await flushMicrotasks();
  const [, notifyChange] = healthKit.subscribeToChanges.mock.calls[0];
  notifyChange();
  await flushMicrotasks();
  expect(listener).toHaveBeenCalledExactlyOnceWith({ epochMs: 9, value: 141 });
});

test("unsubscribing at once starts no observer", async () => {
  service.subscribeHeartRate(() => {})();
  await flushMicrotasks();
  expect(healthKit.subscribeToChanges).not.toHaveBeenCalled();
});

test("the activity summary gives the Move and Exercise rings", async () => {
  healthKit.queryActivitySummary.mockResolvedValue([
    {
      activeEnergyBurned: { quantity: 310 },
      activeEnergyBurnedGoal: { quantity: 600 },
      appleExerciseTime: { quantity: 12 },
      appleExerciseTimeGoal: { quantity: 45 },
    },
  ]);
  expect(await service.readActivityRings()).toEqual({
    moveKcal: 310,
    moveGoalKcal: 600,
    exerciseMinutes: 12,
    exerciseGoalMinutes: 45,
  });
});
