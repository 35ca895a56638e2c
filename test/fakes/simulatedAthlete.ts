import type { Clock } from "@/services/clock/clock";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";

export interface AthleteEffort {
  /** Seconds per 500 m. */
  paceSeconds: number;
  spm: number;
  /** The heart rate that the athlete approaches while skiing. */
  heartRate: number;
  /** The largest relative deviation of a stroke from the pace and rate; 0 gives exact values. */
  variation: number;
}

export interface SimulatedStroke {
  /** From the start of this drive to the start of the next. */
  durationMs: number;
  driveMs: number;
  speedMps: number;
  powerW: number;
  driveLengthM: number;
}

/** The source of movement and heart rate for every simulated device. */
export interface SimulatedAthlete {
  /** The first drive starts now, or when the stroke in progress has ended. */
  startSkiing(): void;
  /** Completes the stroke in progress. */
  stopSkiing(): void;
  isSkiing(): boolean;
  /** Applies from the next stroke. */
  setEffort(changes: Partial<AthleteEffort>): void;
  getEffort(): AthleteEffort;
  getHeartRate(): number;
  /** Called at the start of each drive. */
  onStroke(listener: (stroke: SimulatedStroke) => void): Unsubscribe;
}

const DEFAULT_EFFORT: AthleteEffort = {
  paceSeconds: 125,
  spm: 38,
  heartRate: 152,
  variation: 0.02,
};
/** Exactly 4 m/s, with a stroke every 1.5 s. */
export const STEADY_EFFORT: Partial<AthleteEffort> = { paceSeconds: 125, spm: 40, variation: 0 };

const RESTING_HEART_RATE = 78;
const HEART_RATE_TIME_CONSTANT_MS = 25_000;
const DRIVE_FRACTION = 0.38;
const DRIVE_LENGTH_M = 1.25;
// Concept2's conversion: watts = 2.8 × (m/s)³.
const POWER_COEFFICIENT = 2.8;

/** Returns a generator of values from -1 to 1 (Park-Miller). `seed` is a positive integer. */
function createNoise(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

export function createSimulatedAthlete(clock: Clock, seed = 20_270_114): SimulatedAthlete {
  const strokes = createEmitter<SimulatedStroke>();
  const getNoise = createNoise(seed);
  let effort = DEFAULT_EFFORT;
  let isSkiing = false;
  let isStrokeInProgress = false;
  let heartRate = RESTING_HEART_RATE;
  let heartRateUpdatedMs = clock.getMonotonicMs();

  function updateHeartRate(): void {
    const nowMs = clock.getMonotonicMs();
    const target = isSkiing ? effort.heartRate : RESTING_HEART_RATE;
    const decay = Math.exp((heartRateUpdatedMs - nowMs) / HEART_RATE_TIME_CONSTANT_MS);
    heartRate = target + (heartRate - target) * decay;
    heartRateUpdatedMs = nowMs;
  }

  function addVariation(value: number): number {
    return value * (1 + effort.variation * getNoise());
  }

  function performStroke(): void {
    isStrokeInProgress = isSkiing;
    if (!isSkiing) return;
    const durationMs = addVariation(60_000 / effort.spm);
    const speedMps = addVariation(500 / effort.paceSeconds);
    strokes.emit({
      durationMs,
      driveMs: durationMs * DRIVE_FRACTION,
      speedMps,
      powerW: POWER_COEFFICIENT * speedMps ** 3,
      driveLengthM: addVariation(DRIVE_LENGTH_M),
    });
    clock.scheduleTimeout(performStroke, durationMs);
  }

  return {
    startSkiing() {
      updateHeartRate();
      isSkiing = true;
      if (!isStrokeInProgress) performStroke();
    },
    stopSkiing() {
      updateHeartRate();
      isSkiing = false;
    },
    isSkiing: () => isSkiing,
    setEffort(changes) {
      updateHeartRate();
      effort = { ...effort, ...changes };
    },
    getEffort: () => effort,
    getHeartRate() {
      updateHeartRate();
      return Math.round(heartRate);
    },
    onStroke: strokes.subscribe,
  };
}
