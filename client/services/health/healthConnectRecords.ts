import {
  DeviceType,
  ExerciseType,
  RecordingMethod,
  type HealthConnectRecord,
} from "react-native-health-connect";

import { omitStoredMinutes, type HealthWorkout } from "@/domain/health/healthWorkout";

import { CLIENT_RECORD_PREFIX, readHeartRates, readWatchEnergy } from "./healthConnectQueries";

export const WRITE_TYPES = [
  "ExerciseSession",
  "Distance",
  "ActiveCaloriesBurned",
  "HeartRate",
  "Power",
] as const;

export function getClientRecordId(sessionId: string, recordType: string): string {
  return `${CLIENT_RECORD_PREFIX}${sessionId}:${recordType}`;
}

function formatTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/**
 * At most one record of each type, without what a watch's own app has stored. Each replaces the
 * stored record of the same session and type that has a lower `version`.
 */
export async function buildRecords(
  workout: HealthWorkout,
  version: number,
): Promise<HealthConnectRecord[]> {
  const times = { startTime: formatTime(workout.startMs), endTime: formatTime(workout.endMs) };
  const title = workout.title || undefined;
  const records: HealthConnectRecord[] = [
    { ...times, recordType: "ExerciseSession", exerciseType: ExerciseType.SKIING, title },
    { ...times, recordType: "Distance", distance: { value: workout.distanceM, unit: "meters" } },
  ];

  if ((await readWatchEnergy(workout)).length === 0) {
    const energy = { value: workout.kcal, unit: "kilocalories" } as const;
    records.push({ ...times, recordType: "ActiveCaloriesBurned", energy });
  }
  const heartRates = omitStoredMinutes(workout.heartRatesBpm, await readHeartRates(workout));
  if (heartRates.length > 0) {
    const samples = heartRates.map(({ epochMs, value }) => ({
      time: formatTime(epochMs),
      beatsPerMinute: value,
    }));
    records.push({ ...times, recordType: "HeartRate", samples });
  }
  if (workout.powersW.length > 0) {
    const samples = workout.powersW.map(({ epochMs, value }) => ({
      time: formatTime(epochMs),
      power: { value, unit: "watts" } as const,
    }));
    records.push({ ...times, recordType: "Power", samples });
  }

  return records.map((record) => ({
    ...record,
    metadata: {
      clientRecordId: getClientRecordId(workout.sessionId, record.recordType),
      clientRecordVersion: version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DeviceType.TYPE_PHONE },
    },
  }));
}
