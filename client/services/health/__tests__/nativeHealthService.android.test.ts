import { beforeEach, expect, test, vi } from "vitest";

import { buildWorkout } from "@test/builders/healthWorkout";
import { createFakeClock } from "@test/fakes/fakeClock";

import { createNativeHealthService } from "../nativeHealthService.android";

const healthConnect = vi.hoisted(() => ({
  DeviceType: { TYPE_PHONE: 2 },
  ExerciseType: { SKIING: 61 },
  RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  deleteRecordsByUuids: vi.fn(),
  getGrantedPermissions: vi.fn(),
  getSdkStatus: vi.fn(async () => 3),
  initialize: vi.fn(async () => true),
  insertRecords: vi.fn(async ([record]) => [`id-${record.recordType}`]),
  readRecords: vi.fn(async () => ({ records: [] })),
  requestPermission: vi.fn(),
}));

vi.mock("react-native-health-connect", () => healthConnect);
vi.mock("expo-linking", () => ({}));

const WRITE_TYPES = ["ExerciseSession", "Distance", "ActiveCaloriesBurned", "HeartRate", "Power"];
const READ_TYPES = ["HeartRate", "ActiveCaloriesBurned", "Weight"];

let clock;
let service;

beforeEach(() => {
  vi.resetAllMocks();
  grantPermissions(WRITE_TYPES, READ_TYPES);
  clock = createFakeClock();
  service = createNativeHealthService(clock);
});

function grantPermissions(writeTypes, readTypes = []) {
  healthConnect.getGrantedPermissions.mockResolvedValue([
    ...writeTypes.map((recordType) => ({ accessType: "write", recordType })),
    ...readTypes.map((recordType) => ({ accessType: "read", recordType })),
  ]);
}

function storeRecord(storedType, record) {
  healthConnect.readRecords.mockImplementation(async (type) => ({
    records: type === storedType ? [record] : [],
  }));
}

function listInsertedRecords() {
  return healthConnect.insertRecords.mock.calls.map(([[record]]) => record);
}

function listInsertedTypes() {
  return listInsertedRecords().map((record) => record.recordType);
}

test.each([
  [1, "unavailable"],
  [2, "installRequired"],
  [3, "granted"],
])("the SDK status %i gives the access %s", async (status, expectedAccess) => {
  healthConnect.getSdkStatus.mockResolvedValue(status);
  expect(await service.requestPermissions()).toBe(expectedAccess);
});

test("no permission is undetermined before a request and denied after it", async () => {
  grantPermissions([]);
  expect(await service.getAccess()).toBe("undetermined");
  expect(await service.requestPermissions()).toBe("denied");
});

test("a missing write permission gives partial access", async () => {
  grantPermissions(["ExerciseSession", "Distance"]);
  expect(await service.getAccess()).toBe("partial");
});

test("a workout is one record of each type", async () => {
  expect(await service.saveWorkout(buildWorkout())).toBe("id-ExerciseSession");
  const time = "2027-01-14T07:00:05.000Z";
  expect(listInsertedRecords()).toMatchObject([
    {
      exerciseType: 61,
      startTime: "2027-01-14T07:00:00.000Z",
      endTime: "2027-01-14T07:02:00.000Z",
    },
    { distance: { value: 500, unit: "meters" } },
    { energy: { value: 33, unit: "kilocalories" } },
    { samples: [{ time, beatsPerMinute: 120 }, { beatsPerMinute: 150 }] },
    { samples: [{ time, power: { value: 200, unit: "watts" } }] },
  ]);
});

test("a second save uses the same client ID with a higher version", async () => {
  grantPermissions(["ExerciseSession"]);
  clock.setEpochMs(1_000);
  await service.saveWorkout(buildWorkout());
  clock.setEpochMs(2_000);
  await service.saveWorkout(buildWorkout());
  expect(listInsertedRecords().map((record) => record.metadata)).toMatchObject([
    { clientRecordId: "staka:session-1:ExerciseSession", clientRecordVersion: 1_000 },
    { clientRecordId: "staka:session-1:ExerciseSession", clientRecordVersion: 2_000 },
  ]);
});

test("an empty series is not inserted", async () => {
  await service.saveWorkout(buildWorkout({ heartRatesBpm: [], powersW: [] }));
  expect(listInsertedTypes()).toEqual(["ExerciseSession", "Distance", "ActiveCaloriesBurned"]);
});

test("a type without permission is not inserted", async () => {
  grantPermissions(["ExerciseSession", "Power"]);
  await service.saveWorkout(buildWorkout());
  expect(listInsertedTypes()).toEqual(["ExerciseSession", "Power"]);
});

test("energy that a watch has stored is not written again", async () => {
  storeRecord("ActiveCaloriesBurned", {
    startTime: "2027-01-14T07:00:00Z",
    endTime: "2027-01-14T07:01:00Z",
    energy: { inKilocalories: 12 },
    metadata: { device: { type: 1 } },
  });
  await service.saveWorkout(buildWorkout());
  expect(listInsertedTypes()).toEqual(["ExerciseSession", "Distance", "HeartRate", "Power"]);
});

test.each([
  ["other-app-1", [150]],
  ["staka:session-1:HeartRate", [120, 150]],
])("a stored heart rate with the client ID %s leaves %j", async (clientRecordId, expectedBpm) => {
  const samples = [{ time: "2027-01-14T07:00:30Z", beatsPerMinute: 118 }];
  storeRecord("HeartRate", { samples, metadata: { clientRecordId } });
  await service.saveWorkout(buildWorkout());
  expect(listInsertedRecords()[3].samples.map((sample) => sample.beatsPerMinute)).toEqual(
    expectedBpm,
  );
});

test("a deletion removes the record of each type", async () => {
  await service.deleteWorkout("session-1");
  expect(healthConnect.deleteRecordsByUuids.mock.calls).toEqual(
    WRITE_TYPES.map((type) => [type, [], [`staka:session-1:${type}`]]),
  );
});

test("a deletion continues past a record that does not exist", async () => {
  healthConnect.deleteRecordsByUuids.mockRejectedValue(new Error("Request contains invalid UID."));
  await service.deleteWorkout("session-1");
  expect(healthConnect.deleteRecordsByUuids).toHaveBeenCalledTimes(5);
});

test("a deletion rejects for any other error", async () => {
  healthConnect.deleteRecordsByUuids.mockRejectedValue(new Error("Binder died"));
  await expect(service.deleteWorkout("session-1")).rejects.toThrow("Binder died");
});

test("polling emits the newest heart rate", async () => {
  const listener = vi.fn();
  const samples = [
    { time: "1970-01-01T00:00:01Z", beatsPerMinute: 118 },
    { time: "1970-01-01T00:00:02Z", beatsPerMinute: 121 },
  ];
  storeRecord("HeartRate", { samples });
  service.subscribeHeartRate(listener);
  await clock.advanceTime(5_000);
  expect(listener).toHaveBeenCalledExactlyOnceWith({ epochMs: 2_000, value: 121 });
});

test("the weight is in kilograms", async () => {
  storeRecord("Weight", { weight: { inKilograms: 82.5 } });
  expect(await service.readWeightKg()).toBe(82.5);
});

test("the weight is null without read permission", async () => {
  storeRecord("Weight", { weight: { inKilograms: 82.5 } });
  grantPermissions(WRITE_TYPES);
  expect(await service.readWeightKg()).toBeNull();
});
