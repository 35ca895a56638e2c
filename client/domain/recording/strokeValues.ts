import { z } from "zod";

import { getStrokeRate } from "@/domain/session/pace";
import { STROKE_TIMEOUT_MS } from "@/domain/session/sessionState";

import type { MonitorSample } from "./monitorSample";

/** Strokes that are noted closer together arrived in one burst of packets. */
const MIN_STROKE_SECONDS = 0.5;

/** The time constant for the speed that is derived from distance. It spans about two strokes. */
const SPEED_SMOOTHING_SECONDS = 3;

export const strokeValuesSchema = z.object({
  strokeAtMs: z.number().nullable(),
  /** Strokes since the last stroke timeout or pause. */
  consecutiveStrokes: z.number(),
  spm: z.number().nullable(),
  speedMps: z.number().nullable(),
  powerW: z.number().nullable(),
  /** Replacements for a monitor that sends no rate or no speed. */
  derivedSpm: z.number().nullable(),
  derivedSpeedMps: z.number().nullable(),
  hasPower: z.boolean(),
  dragFactor: z.number().nullable(),
  driveLengthM: z.number().nullable(),
  strokeDistanceM: z.number().nullable(),
});

/** The latest values that describe a stroke. A monitor repeats them after the athlete stops. */
type StrokeValues = z.infer<typeof strokeValuesSchema>;

export type CurrentValues = Pick<
  StrokeValues,
  "spm" | "speedMps" | "powerW" | "driveLengthM" | "strokeDistanceM"
>;

export const NO_CURRENT_VALUES: CurrentValues = {
  spm: null,
  speedMps: null,
  powerW: null,
  driveLengthM: null,
  strokeDistanceM: null,
};

export function createStrokeValues(): StrokeValues {
  return {
    ...NO_CURRENT_VALUES,
    strokeAtMs: null,
    consecutiveStrokes: 0,
    derivedSpm: null,
    derivedSpeedMps: null,
    hasPower: false,
    dragFactor: null,
  };
}

export function hasRecentStroke({ strokeAtMs }: StrokeValues, nowMs: number): boolean {
  return strokeAtMs !== null && nowMs - strokeAtMs < STROKE_TIMEOUT_MS;
}

export function noteStrokes(values: StrokeValues, strokes: number, nowMs: number): StrokeValues {
  if (!hasRecentStroke(values, nowMs)) {
    return {
      ...values,
      spm: null,
      powerW: null,
      derivedSpm: null,
      strokeAtMs: nowMs,
      consecutiveStrokes: strokes,
    };
  }
  const seconds = (nowMs - (values.strokeAtMs ?? nowMs)) / 1000;
  return {
    ...values,
    derivedSpm: seconds >= MIN_STROKE_SECONDS ? getStrokeRate(seconds, strokes) : values.derivedSpm,
    strokeAtMs: nowMs,
    consecutiveStrokes: values.consecutiveStrokes + strokes,
  };
}

export function noteSpeed(values: StrokeValues, speedMps: number, seconds: number): StrokeValues {
  const previousMps = values.derivedSpeedMps ?? speedMps;
  const weight = Math.min(1, seconds / SPEED_SMOOTHING_SECONDS);
  return { ...values, derivedSpeedMps: previousMps + weight * (speedMps - previousMps) };
}

/** A field that `sample` lacks keeps its previous value. */
export function mergeStrokeValues(values: StrokeValues, sample: MonitorSample): StrokeValues {
  // The first stroke after a pause can report a rate of 78 where the next reports 29.
  const isFirstStroke = values.consecutiveStrokes === 1;
  return {
    ...values,
    spm: isFirstStroke ? null : (sample.spm ?? values.spm),
    speedMps: sample.speedMps ?? values.speedMps,
    powerW: sample.powerW ?? values.powerW,
    hasPower: values.hasPower || (sample.powerW ?? 0) > 0,
    // The drag factor is 0 until the monitor has measured it.
    dragFactor: sample.dragFactor || values.dragFactor,
    driveLengthM: sample.driveLengthM || values.driveLengthM,
    strokeDistanceM: sample.strokeDistanceM || values.strokeDistanceM,
  };
}

/** All values are null once the stroke timeout has passed. */
export function getCurrentValues(values: StrokeValues, nowMs: number): CurrentValues {
  if (!hasRecentStroke(values, nowMs)) return NO_CURRENT_VALUES;
  return {
    spm: values.spm || values.derivedSpm,
    speedMps: values.speedMps || values.derivedSpeedMps,
    powerW: values.hasPower ? values.powerW : null,
    driveLengthM: values.driveLengthM,
    strokeDistanceM: values.strokeDistanceM,
  };
}
