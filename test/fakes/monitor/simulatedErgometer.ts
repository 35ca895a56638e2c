import type { SplitTotal, WorkoutTotal } from "@/domain/recording/monitorSample";
import type { Clock } from "@/services/clock/clock";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";

import type { SimulatedAthlete, SimulatedStroke } from "../simulatedAthlete";
import {
  advanceCounters,
  createWorkoutCounters,
  type MonitorProgram,
  type WorkoutCounters,
} from "./workoutCounters";

export interface ErgometerReading extends WorkoutCounters {
  flywheel: "drive" | "recovery" | "stopped";
  /** The last completed drive. It stays unchanged after the athlete stops. */
  stroke: SimulatedStroke | null;
  /** 0 until the second stroke, and unchanged after a stop. */
  spm: number;
  heartRate: number | null;
}

export type ErgometerEvent =
  | { type: "driveEnd" | "recoveryEnd" }
  | { type: "split"; total: SplitTotal }
  | { type: "workoutEnd"; total: WorkoutTotal };

/** The flywheel and the monitor's counters, independent of the Bluetooth protocol. */
export interface SimulatedErgometer {
  getReading(): ErgometerReading;
  onEvent(listener: (event: ErgometerEvent, reading: ErgometerReading) => void): Unsubscribe;
  /** Zeroes the counters, as the Menu button does. Null selects a free workout. */
  programWorkout(program: MonitorProgram | null): void;
  /** Whether a chest strap is paired with the monitor itself. */
  setHasHeartRate(hasHeartRate: boolean): void;
}

// In real captures the counters keep advancing for about 6 s and 16 to 20 m after the last drive.
const COASTING_MS = 6_000;
const COASTING_SPEED_FRACTION = 0.68;
// Real monitors reported 75 and 78 for the first stroke after a pause.
const SPM_AFTER_PAUSE = 75;

export function createSimulatedErgometer(
  clock: Clock,
  athlete: SimulatedAthlete,
): SimulatedErgometer {
  const events = createEmitter<ErgometerEvent>();
  let counters = createWorkoutCounters(null);
  let flywheel: ErgometerReading["flywheel"] = "stopped";
  let stroke: SimulatedStroke | null = null;
  let spm = 0;
  let hasHeartRate = true;
  let speedMps = 0;
  let updatedMs = clock.getMonotonicMs();
  let cancelSlowdown: Unsubscribe | undefined;

  function updateCounters(): void {
    const seconds = (clock.getMonotonicMs() - updatedMs) / 1000;
    updatedMs = clock.getMonotonicMs();
    advanceCounters(counters, seconds, speedMps, {
      onSplit: (total) => events.emit({ type: "split", total }),
      onWorkoutEnd: (total) => events.emit({ type: "workoutEnd", total }),
    });
  }

  function buildReading(): ErgometerReading {
    const heartRate = hasHeartRate ? athlete.getHeartRate() : null;
    return { ...counters, flywheel, stroke, spm, heartRate };
  }

  function emitStrokeEvent(type: "driveEnd" | "recoveryEnd"): void {
    if (counters.strokeCount > 0 && counters.phase !== "ended") events.emit({ type });
  }

  function startDrive(newStroke: SimulatedStroke): void {
    updateCounters();
    cancelSlowdown?.();
    const isAfterPause = flywheel === "stopped";
    if (!isAfterPause) emitStrokeEvent("recoveryEnd");
    if (counters.phase === "waiting") counters.phase = "work";
    flywheel = "drive";
    speedMps = newStroke.speedMps;
    clock.scheduleTimeout(() => endDrive(newStroke, isAfterPause), newStroke.driveMs);
  }

  function endDrive(newStroke: SimulatedStroke, isAfterPause: boolean): void {
    updateCounters();
    flywheel = "recovery";
    if (counters.phase === "work" || counters.phase === "rest") {
      if (stroke !== null) spm = isAfterPause ? SPM_AFTER_PAUSE : 60_000 / newStroke.durationMs;
      stroke = newStroke;
      counters.strokeCount++;
      emitStrokeEvent("driveEnd");
    }
    const recoveryMs = newStroke.durationMs - newStroke.driveMs;
    cancelSlowdown = clock.scheduleTimeout(
      () => startCoasting(COASTING_MS - recoveryMs),
      recoveryMs,
    );
  }

  function startCoasting(durationMs: number): void {
    updateCounters();
    speedMps *= COASTING_SPEED_FRACTION;
    cancelSlowdown = clock.scheduleTimeout(stopFlywheel, durationMs);
  }

  function stopFlywheel(): void {
    updateCounters();
    speedMps = 0;
    flywheel = "stopped";
  }

  athlete.onStroke(startDrive);

  return {
    getReading() {
      updateCounters();
      return buildReading();
    },
    onEvent: (listener) => events.subscribe((event) => listener(event, buildReading())),
    programWorkout(program) {
      updateCounters();
      counters = createWorkoutCounters(program);
      stroke = null;
      spm = 0;
    },
    setHasHeartRate(value) {
      hasHeartRate = value;
    },
  };
}
