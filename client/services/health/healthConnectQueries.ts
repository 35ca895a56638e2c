import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  SdkAvailabilityStatus,
  type ReadRecordsOptions,
  type RecordResult,
} from "react-native-health-connect";

import type { TimedValue } from "@/domain/health/healthWorkout";
import type { EnergySample } from "@/domain/health/watchEnergy";
import type { TimeRange } from "@/domain/session/timeRange";

export const READ_TYPES = ["HeartRate", "ActiveCaloriesBurned", "Weight"] as const;

/** Starts the `clientRecordId` of each record that the app writes. */
export const CLIENT_RECORD_PREFIX = "staka:";

/** `Device.TYPE_WATCH`, which the library's `DeviceType` omits. */
const WATCH_DEVICE_TYPE: number = 1;
const MAX_PAGE_SIZE = 5_000;

/** Also creates the library's client, which every later call needs. */
export async function listGrantedTypes(accessType: "read" | "write"): Promise<string[]> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return [];
  await initialize();
  return (await getGrantedPermissions())
    .filter((permission) => permission.accessType === accessType)
    .map((permission) => permission.recordType);
}

async function readPermittedRecords<Type extends (typeof READ_TYPES)[number]>(
  recordType: Type,
  options: ReadRecordsOptions,
): Promise<RecordResult<Type>[]> {
  if (!(await listGrantedTypes("read")).includes(recordType)) return [];
  return (await readRecords(recordType, { ascendingOrder: false, ...options })).records;
}

function createRangeOptions({ startMs, endMs }: TimeRange): ReadRecordsOptions {
  const startTime = new Date(startMs).toISOString();
  const endTime = new Date(endMs).toISOString();
  return { timeRangeFilter: { operator: "between", startTime, endTime }, pageSize: MAX_PAGE_SIZE };
}

/** The heart rates that other apps wrote, newest first. */
export async function readHeartRates(range: TimeRange): Promise<TimedValue[]> {
  const records = await readPermittedRecords("HeartRate", createRangeOptions(range));
  return records
    .filter((record) => !record.metadata?.clientRecordId?.startsWith(CLIENT_RECORD_PREFIX))
    .flatMap((record) => record.samples)
    .map((sample) => ({ epochMs: Date.parse(sample.time), value: sample.beatsPerMinute }))
    .sort((first, second) => second.epochMs - first.epochMs);
}

export async function readWeightKg(nowMs: number): Promise<number | null> {
  const [record] = await readPermittedRecords("Weight", {
    timeRangeFilter: { operator: "before", endTime: new Date(nowMs).toISOString() },
    pageSize: 1,
  });
  return record?.weight.inKilograms ?? null;
}

export async function readWatchEnergy(range: TimeRange): Promise<EnergySample[]> {
  const records = await readPermittedRecords("ActiveCaloriesBurned", createRangeOptions(range));
  return records
    .filter((record) => record.metadata?.device?.type === WATCH_DEVICE_TYPE)
    .map((record) => ({
      startMs: Date.parse(record.startTime),
      endMs: Date.parse(record.endTime),
      kcal: record.energy.inKilocalories,
      sourceId: record.metadata?.dataOrigin ?? "",
    }));
}
