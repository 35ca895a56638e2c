// The fields are listed in wire order, so the encoders share no offset with the decoder.
import type { SplitTotal, WorkoutTotal } from "@/domain/recording/monitorSample";

import type { SimulatedStroke } from "../simulatedAthlete";
import { encodeFields, type Field } from "./encodeFields";
import type { ErgometerReading } from "./simulatedErgometer";
import { getRemainingRestSeconds, type MonitorProgram } from "./workoutCounters";

export interface Pm5Packet {
  characteristicId: string;
  direct: Uint8Array;
  /** The payload on 0080, where it differs. */
  multiplexed?: Uint8Array;
}

const DRAG_FACTOR = 96;
const NO_HEART_RATE = 255;
const STROKE_STATES = { stopped: 1, drive: 2, recovery: 4 };
const NEWTONS_PER_LBF = 4.448;
const FORCE_SAMPLE_INTERVAL_MS = 16;
const POINTS_PER_PACKET = 9;
const MAX_POINT_COUNT = 15 * POINTS_PER_PACKET;

function getWorkoutType(program: MonitorProgram | null): number {
  if (program === null) return 1;
  if (program.goal.unit === "meters") return program.intervals ? 7 : 3;
  return program.intervals ? 6 : 5;
}

function getWorkoutState({ phase, program }: ErgometerReading): number {
  if (phase !== "work") return { waiting: 0, rest: 3, ended: 12 }[phase];
  if (!program?.intervals) return 1;
  return program.goal.unit === "meters" ? 5 : 4;
}

function getWorkJoules(stroke: SimulatedStroke): number {
  return (stroke.powerW * stroke.durationMs) / 1000;
}

function getAverageForceLbf(stroke: SimulatedStroke): number {
  return getWorkJoules(stroke) / stroke.driveLengthM / NEWTONS_PER_LBF;
}

/** A half sine with its peak moved forward, as in double-poling. */
function buildForceCurve(stroke: SimulatedStroke): number[] {
  const peakLbf = (getAverageForceLbf(stroke) * Math.PI) / 2;
  const length = Math.min(Math.round(stroke.driveMs / FORCE_SAMPLE_INTERVAL_MS), MAX_POINT_COUNT);
  return Array.from({ length }, (_, index) =>
    Math.round(peakLbf * Math.sin(Math.PI * ((index + 0.5) / length) ** 0.75)),
  );
}

export function encodeGeneralStatus(reading: ErgometerReading): Pm5Packet {
  const goal = reading.program?.goal;
  const isTimeGoal = goal?.unit === "seconds";
  return {
    characteristicId: "0031",
    direct: encodeFields(
      [reading.elapsedSeconds * 100, 3],
      [reading.distanceM * 10, 3],
      [getWorkoutType(reading.program), 1],
      [isTimeGoal ? 0 : 1, 1], // interval type
      [getWorkoutState(reading), 1],
      [reading.flywheel === "stopped" ? 0 : 1, 1], // rowing state
      [STROKE_STATES[reading.flywheel], 1],
      [0, 3], // total work distance
      [(goal?.amount ?? 0) * (isTimeGoal ? 100 : 1), 3],
      [isTimeGoal ? 0x00 : 0x80, 1], // duration type
      [reading.stroke ? DRAG_FACTOR : 0, 1],
    ),
  };
}

/** A `machineType` of null is old firmware, which ends the packet before that field. */
export function encodeAdditionalStatus(
  reading: ErgometerReading,
  machineType: number | null,
): Pm5Packet {
  const speedMps = reading.stroke?.speedMps ?? 0;
  const paceCentiseconds = speedMps > 0 ? 50_000 / speedMps : 0;
  const fields: Field[] = [
    [reading.elapsedSeconds * 100, 3],
    [speedMps * 1000, 2],
    [reading.spm, 1],
    [reading.heartRate ?? NO_HEART_RATE, 1],
    [paceCentiseconds, 2],
    [paceCentiseconds, 2], // average pace
    [0, 2], // rest distance
    [getRemainingRestSeconds(reading) * 100, 3],
  ];
  const machineFields: Field[] = machineType === null ? [] : [[machineType, 1]];
  return {
    characteristicId: "0032",
    direct: encodeFields(...fields, ...machineFields),
    multiplexed: encodeFields(...fields, [reading.stroke?.powerW ?? 0, 2], ...machineFields),
  };
}

export function encodeStrokeData(reading: ErgometerReading, stroke: SimulatedStroke): Pm5Packet {
  const fields: Field[] = [
    [reading.elapsedSeconds * 100, 3],
    [reading.distanceM * 10, 3],
    [stroke.driveLengthM * 100, 1],
    [stroke.driveMs / 10, 1],
    [(stroke.durationMs - stroke.driveMs) / 10, 2],
    [(stroke.speedMps * stroke.durationMs) / 10, 2], // stroke distance
    [Math.max(...buildForceCurve(stroke)) * 10, 2],
    [getAverageForceLbf(stroke) * 10, 2],
  ];
  return {
    characteristicId: "0035",
    direct: encodeFields(...fields, [getWorkJoules(stroke) * 10, 2], [reading.strokeCount, 2]),
    multiplexed: encodeFields(...fields, [reading.strokeCount, 2]),
  };
}

export function encodeAdditionalStrokeData(
  reading: ErgometerReading,
  stroke: SimulatedStroke,
): Pm5Packet {
  const fields: Field[] = [
    [reading.elapsedSeconds * 100, 3],
    [stroke.powerW, 2],
    [stroke.powerW * 3.44 + 300, 2], // kcal per hour
    [reading.strokeCount, 2],
    [0, 6], // projected time and distance
  ];
  return {
    characteristicId: "0036",
    direct: encodeFields(...fields),
    multiplexed: encodeFields(...fields, [getWorkJoules(stroke) * 10, 2]),
  };
}

export function encodeSplitData(reading: ErgometerReading, total: SplitTotal): Pm5Packet {
  return {
    characteristicId: "0037",
    direct: encodeFields(
      [reading.elapsedSeconds * 100, 3],
      [reading.distanceM * 10, 3],
      [total.workSeconds * 10, 3],
      [total.workDistanceM, 3],
      [reading.program?.intervals?.restSeconds ?? 0, 2],
      [total.restDistanceM, 2],
      [reading.program?.goal.unit === "seconds" ? 0 : 1, 1], // interval type
      [total.number, 1],
    ),
  };
}

export function encodeWorkoutSummary(reading: ErgometerReading, total: WorkoutTotal): Pm5Packet {
  const fields: Field[] = [
    [0, 4], // date and time
    [total.workSeconds * 100, 3],
    [total.workDistanceM * 10, 3],
    [reading.spm, 1],
    [0, 4], // heart rates
    [DRAG_FACTOR, 1],
    [0, 1], // recovery heart rate
    [getWorkoutType(reading.program), 1],
  ];
  const paceDeciseconds =
    total.workDistanceM > 0 ? (5000 * total.workSeconds) / total.workDistanceM : 0;
  return {
    characteristicId: "0039",
    direct: encodeFields(...fields, [paceDeciseconds, 2]),
    multiplexed: encodeFields(...fields),
  };
}

export function encodeForceCurve(stroke: SimulatedStroke): Pm5Packet[] {
  const curve = buildForceCurve(stroke);
  const packetCount = Math.ceil(curve.length / POINTS_PER_PACKET);
  return Array.from({ length: packetCount }, (_, index) => {
    const points = curve.slice(index * POINTS_PER_PACKET, (index + 1) * POINTS_PER_PACKET);
    return {
      characteristicId: "003d",
      direct: encodeFields(
        [(packetCount << 4) | points.length, 1],
        [index, 1],
        ...points.map((forceLbf): Field => [forceLbf, 2]),
      ),
    };
  });
}
