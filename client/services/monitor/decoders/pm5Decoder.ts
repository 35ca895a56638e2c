// Layouts: Concept2 PM CSAFE Communication Definition, revision 0.27.
import type { WorkoutPhase } from "@/domain/recording/monitorSample";

import { readUnsigned, toHeartRate, type DecodedPacket, type MachineKind } from "./packetFields";

export const PM5_CHARACTERISTIC = {
  generalStatus: "0031",
  additionalStatus: "0032",
  strokeData: "0035",
  additionalStrokeData: "0036",
  splitData: "0037",
  workoutSummary: "0039",
  forceCurve: "003d",
  multiplexed: "0080",
} as const;

const GENERAL_STATUS = {
  minLength: 19,
  elapsedCentiseconds: 0,
  distanceDecimeters: 3,
  workoutType: 6,
  workoutState: 8,
  strokeState: 10,
  duration: 14,
  durationType: 17,
  dragFactor: 18,
};
const ADDITIONAL_STATUS = {
  minLength: 16,
  speedMmPerSecond: 3,
  strokeRate: 5,
  heartRate: 6,
  remainingRestCentiseconds: 13,
  machineType: { direct: 16, multiplexed: 18 },
};
const STROKE_DATA = {
  driveLengthCm: 6,
  strokeDistanceCm: 10,
  strokeCount: { direct: 18, multiplexed: 16 },
};
const ADDITIONAL_STROKE_DATA = { minLength: 15, powerW: 3, strokeCount: 7 };
const SPLIT_DATA = { minLength: 18, deciseconds: 6, distanceM: 9, restDistanceM: 14, number: 17 };
const WORKOUT_SUMMARY = { minLength: 18, elapsedCentiseconds: 4, distanceDecimeters: 7 };

/** Indexed by workout state. */
const WORKOUT_PHASES: readonly WorkoutPhase[] = [
  "waiting", // 0: before the first stroke
  "work", // 1: single piece
  "waiting", // 2: countdown
  "rest", // 3: interval rest
  "work", // 4: time interval
  "work", // 5: distance interval
  "rest", // 6: rest to time interval
  "rest", // 7: rest to distance interval
  "work", // 8: time interval to rest
  "work", // 9: distance interval to rest
  "ended", // 10: completed
  "ended", // 11: terminated
  "ended", // 12: logged
  "waiting", // 13: rearm
];
const JUST_ROW_WORKOUT_TYPES = [0, 1];
const INTERVAL_WORKOUT_TYPES = [6, 7, 8, 9, 12];
const STROKE_STATE_DRIVE = 2;
const STROKE_STATE_MAX = 4;
const DURATION_TYPE = { time: 0x00, distance: 0x80 };

const MACHINE_TYPES: [MachineKind, number[]][] = [
  ["ski", [128, 143, 225]],
  ["rower", [0, 1, 2, 3, 5, 7, 8, 16, 17, 18, 19, 20, 32, 224]],
  ["bike", [192, 193, 194, 207, 226]],
  ["other", [64]],
];

const MAX_AVERAGE_SPEED_MPS = 15;

type Pm5Layout = "direct" | "multiplexed";

export interface Pm5Message {
  characteristicId: string;
  payload: Uint8Array;
  layout: Pm5Layout;
}

/** A multiplexed packet starts with the low byte of the characteristic that it replaces. */
export function unwrapPm5Packet(characteristicId: string, bytes: Uint8Array): Pm5Message {
  if (characteristicId !== PM5_CHARACTERISTIC.multiplexed) {
    return { characteristicId, payload: bytes, layout: "direct" };
  }
  return {
    characteristicId: readUnsigned(bytes, 0, 1).toString(16).padStart(4, "0"),
    payload: bytes.subarray(1),
    layout: "multiplexed",
  };
}

export function decodePm5Message(message: Pm5Message): DecodedPacket | null {
  const { characteristicId, payload, layout } = message;
  switch (characteristicId) {
    case PM5_CHARACTERISTIC.generalStatus:
      return decodeGeneralStatus(payload);
    case PM5_CHARACTERISTIC.additionalStatus:
      return decodeAdditionalStatus(payload, layout);
    case PM5_CHARACTERISTIC.strokeData:
      return decodeStrokeData(payload, layout);
    case PM5_CHARACTERISTIC.additionalStrokeData:
      return decodeAdditionalStrokeData(payload);
    case PM5_CHARACTERISTIC.splitData:
      return decodeSplitData(payload);
    case PM5_CHARACTERISTIC.workoutSummary:
      return decodeWorkoutSummary(payload);
    default:
      return null;
  }
}

function decodeGeneralStatus(bytes: Uint8Array): DecodedPacket | null {
  if (bytes.length < GENERAL_STATUS.minLength) return null;
  const workoutPhase = WORKOUT_PHASES[readUnsigned(bytes, GENERAL_STATUS.workoutState, 1)];
  const strokeState = readUnsigned(bytes, GENERAL_STATUS.strokeState, 1);
  if (workoutPhase === undefined || strokeState > STROKE_STATE_MAX) return null;

  const workoutType = readUnsigned(bytes, GENERAL_STATUS.workoutType, 1);
  const packet: DecodedPacket = {
    elapsedSeconds: readUnsigned(bytes, GENERAL_STATUS.elapsedCentiseconds, 3) / 100,
    distanceM: readUnsigned(bytes, GENERAL_STATUS.distanceDecimeters, 3) / 10,
    isDriving: strokeState === STROKE_STATE_DRIVE,
    workoutPhase,
    isIntervalWorkout: INTERVAL_WORKOUT_TYPES.includes(workoutType),
  };
  // The drag factor is 0 until the flywheel has slowed down once.
  const dragFactor = readUnsigned(bytes, GENERAL_STATUS.dragFactor, 1);
  if (dragFactor > 0) packet.dragFactor = dragFactor;
  const goal = JUST_ROW_WORKOUT_TYPES.includes(workoutType) ? undefined : decodeWorkoutGoal(bytes);
  if (goal) packet.workoutGoal = goal;
  return packet;
}

function decodeWorkoutGoal(bytes: Uint8Array): DecodedPacket["workoutGoal"] {
  const duration = readUnsigned(bytes, GENERAL_STATUS.duration, 3);
  const durationType = readUnsigned(bytes, GENERAL_STATUS.durationType, 1);
  if (duration === 0) return undefined;
  if (durationType === DURATION_TYPE.distance) return { unit: "meters", amount: duration };
  if (durationType === DURATION_TYPE.time) return { unit: "seconds", amount: duration / 100 };
  return undefined;
}

function decodeAdditionalStatus(bytes: Uint8Array, layout: Pm5Layout): DecodedPacket | null {
  if (bytes.length < ADDITIONAL_STATUS.minLength) return null;
  const packet: DecodedPacket = {
    speedMps: readUnsigned(bytes, ADDITIONAL_STATUS.speedMmPerSecond, 2) / 1000,
    spm: readUnsigned(bytes, ADDITIONAL_STATUS.strokeRate, 1),
    hr: toHeartRate(readUnsigned(bytes, ADDITIONAL_STATUS.heartRate, 1)),
    machineKind: toMachineKind(bytes[ADDITIONAL_STATUS.machineType[layout]]),
  };
  const restCentiseconds = readUnsigned(bytes, ADDITIONAL_STATUS.remainingRestCentiseconds, 3);
  if (restCentiseconds > 0) packet.remainingRestSeconds = restCentiseconds / 100;
  return packet;
}

/** Old firmware ends the packet before the machine type. */
function toMachineKind(machineType: number | undefined): MachineKind {
  if (machineType === undefined) return "unknown";
  return MACHINE_TYPES.find(([, types]) => types.includes(machineType))?.[0] ?? "unknown";
}

function decodeStrokeData(bytes: Uint8Array, layout: Pm5Layout): DecodedPacket | null {
  const strokeCountOffset = STROKE_DATA.strokeCount[layout];
  if (bytes.length < strokeCountOffset + 2) return null;
  return {
    strokeCount: readUnsigned(bytes, strokeCountOffset, 2),
    driveLengthM: readUnsigned(bytes, STROKE_DATA.driveLengthCm, 1) / 100,
    strokeDistanceM: readUnsigned(bytes, STROKE_DATA.strokeDistanceCm, 2) / 100,
  };
}

function decodeAdditionalStrokeData(bytes: Uint8Array): DecodedPacket | null {
  if (bytes.length < ADDITIONAL_STROKE_DATA.minLength) return null;
  const strokeCount = readUnsigned(bytes, ADDITIONAL_STROKE_DATA.strokeCount, 2);
  // Count 0 marks a workout or interval boundary, and its zeroed power is not a measurement.
  if (strokeCount === 0) return { strokeCount };
  return { strokeCount, powerW: readUnsigned(bytes, ADDITIONAL_STROKE_DATA.powerW, 2) };
}

function decodeSplitData(bytes: Uint8Array): DecodedPacket | null {
  if (bytes.length < SPLIT_DATA.minLength) return null;
  const splitTotal = {
    number: readUnsigned(bytes, SPLIT_DATA.number, 1),
    workSeconds: readUnsigned(bytes, SPLIT_DATA.deciseconds, 3) / 10,
    workDistanceM: readUnsigned(bytes, SPLIT_DATA.distanceM, 3),
    restDistanceM: readUnsigned(bytes, SPLIT_DATA.restDistanceM, 2),
  };
  return isPossibleTotal(splitTotal) ? { splitTotal } : null;
}

function decodeWorkoutSummary(bytes: Uint8Array): DecodedPacket | null {
  if (bytes.length < WORKOUT_SUMMARY.minLength) return null;
  const workoutTotal = {
    workSeconds: readUnsigned(bytes, WORKOUT_SUMMARY.elapsedCentiseconds, 3) / 100,
    workDistanceM: readUnsigned(bytes, WORKOUT_SUMMARY.distanceDecimeters, 3) / 10,
  };
  return isPossibleTotal(workoutTotal) ? { workoutTotal } : null;
}

function isPossibleTotal(total: { workSeconds: number; workDistanceM: number }): boolean {
  return total.workDistanceM <= total.workSeconds * MAX_AVERAGE_SPEED_MPS;
}
