import * as Linking from "expo-linking";
import {
  deleteRecordsByUuids,
  getSdkStatus,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
} from "react-native-health-connect";

import type { HealthAccess } from "@/domain/health/healthAccess";
import type { Clock } from "@/services/clock/clock";
import { didResolve } from "@/utils/didResolve";

import {
  listGrantedTypes,
  READ_TYPES,
  readHeartRates,
  readWatchEnergy,
  readWeightKg,
} from "./healthConnectQueries";
import { buildRecords, getClientRecordId, WRITE_TYPES } from "./healthConnectRecords";
import type { HealthService } from "./healthService";

const PERMISSIONS: Permission[] = [
  ...WRITE_TYPES.map((recordType) => ({ accessType: "write", recordType }) as const),
  ...READ_TYPES.map((recordType) => ({ accessType: "read", recordType }) as const),
];

const PROVIDER_STORE_URL = "market://details?id=com.google.android.apps.healthdata";
/** Health Connect has no change events. This uses a fifth of its background read quota. */
const POLL_INTERVAL_MS = 5_000;
/** A series record is matched by its start, which can be minutes before its newest sample. */
const POLL_WINDOW_MS = 10 * 60_000;
/** Before Android 14, deleting a record that does not exist fails with this message. */
const MISSING_RECORD_PATTERN = /invalid UID/i;

async function deleteWorkout(sessionId: string): Promise<void> {
  const grantedTypes = await listGrantedTypes("write");
  for (const recordType of WRITE_TYPES.filter((type) => grantedTypes.includes(type))) {
    try {
      await deleteRecordsByUuids(recordType, [], [getClientRecordId(sessionId, recordType)]);
    } catch (error) {
      if (!MISSING_RECORD_PATTERN.test(String(error))) throw error;
    }
  }
}

export function createNativeHealthService(clock: Clock): HealthService {
  // Health Connect does not distinguish a refused permission from one that was never requested.
  let hasRequested = false;

  async function getAccess(): Promise<HealthAccess> {
    const sdkStatus = await getSdkStatus();
    if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE) return "unavailable";
    if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) return "installRequired";
    const grantedTypes = await listGrantedTypes("write");
    if (!grantedTypes.includes("ExerciseSession")) return hasRequested ? "denied" : "undetermined";
    return WRITE_TYPES.every((type) => grantedTypes.includes(type)) ? "granted" : "partial";
  }

  return {
    provider: "healthConnect",
    getAccess,
    async requestPermissions() {
      const access = await getAccess();
      if (access === "unavailable" || access === "installRequired") return access;
      await requestPermission(PERMISSIONS);
      hasRequested = true;
      return getAccess();
    },
    async openSettings() {
      if ((await getAccess()) === "installRequired") await Linking.openURL(PROVIDER_STORE_URL);
      else openHealthConnectSettings();
    },
    async saveWorkout(workout) {
      const grantedTypes = await listGrantedTypes("write");
      const records = await buildRecords(workout, clock.getEpochMs());
      let workoutId: string | undefined;
      // `insertRecords` accepts one record type per call.
      for (const record of records.filter(({ recordType }) => grantedTypes.includes(recordType))) {
        const [recordId] = await insertRecords([record]);
        if (record.recordType === "ExerciseSession") workoutId = recordId;
      }
      if (!workoutId) throw new Error(`No ExerciseSession was written for ${workout.sessionId}`);
      return workoutId;
    },
    deleteWorkout,
    isInvalidDataError: (error) =>
      error instanceof Error && "code" in error && error.code === "ARGUMENT_VALIDATION_ERROR",
    subscribeHeartRate(listener) {
      async function emitHeartRate(): Promise<void> {
        const endMs = clock.getEpochMs();
        const [heartRate] = await readHeartRates({ startMs: endMs - POLL_WINDOW_MS, endMs });
        if (heartRate) listener(heartRate);
      }
      return clock.scheduleInterval(() => void didResolve(emitHeartRate()), POLL_INTERVAL_MS);
    },
    readWeightKg: () => readWeightKg(clock.getEpochMs()),
    readWatchEnergy,
    readActivityRings: async () => null,
  };
}
