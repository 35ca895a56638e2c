/**
 * The phase of the workout that the monitor itself runs. `waiting` is before the first stroke,
 * when the counters can still hold the previous workout.
 */
export const WORKOUT_PHASES = ["waiting", "work", "rest", "ended"] as const;
export type WorkoutPhase = (typeof WORKOUT_PHASES)[number];

/** The monitor's own totals for a completed interval or split. */
export interface SplitTotal {
  /** From 1 in each workout. */
  number: number;
  workSeconds: number;
  workDistanceM: number;
  restDistanceM: number;
}

/** The monitor's own totals for a completed workout. They exclude rest. */
export interface WorkoutTotal {
  workSeconds: number;
  workDistanceM: number;
}

/**
 * The content of one packet, in the units of the field names and independent of the protocol.
 * A field that the packet does not carry is absent, which is not the same as zero. Counters are
 * the monitor's own: they start anywhere and can reset.
 */
export interface MonitorSample {
  /** The distance counter, from periodic status packets only. */
  distanceM?: number;
  /** The monitor's clock at `distanceM`. */
  elapsedSeconds?: number;
  strokeCount?: number;
  /** Whether the stroke state is the drive. */
  isDriving?: boolean;
  spm?: number;
  speedMps?: number;
  powerW?: number;
  /** Null when the monitor reports that it has no heart rate. */
  hr?: number | null;
  dragFactor?: number;
  workoutPhase?: WorkoutPhase;
  /** Whether the monitor runs intervals, which reset its counters at each new interval. */
  isIntervalWorkout?: boolean;
  /** The programmed length of the current piece or work interval; absent in a free workout. */
  workoutGoal?: { unit: "meters" | "seconds"; amount: number };
  /** Absent outside a rest, and in a rest without a set length. */
  remainingRestSeconds?: number;
  splitTotal?: SplitTotal;
  workoutTotal?: WorkoutTotal;
  driveLengthM?: number;
  strokeDistanceM?: number;
}
