import type { SplitTotal, WorkoutPhase, WorkoutTotal } from "@/domain/recording/monitorSample";

/** A workout programmed on the monitor. With `intervals` the goal is that of each work interval. */
export interface MonitorProgram {
  goal: { unit: "meters" | "seconds"; amount: number };
  intervals?: { count: number; restSeconds: number };
}

/** The numbers on the monitor's display. Time, distance and strokes restart with each interval. */
export interface WorkoutCounters {
  /** Null in a free workout. */
  program: MonitorProgram | null;
  phase: WorkoutPhase;
  intervalNumber: number;
  elapsedSeconds: number;
  distanceM: number;
  strokeCount: number;
  /** The counters at the end of the current interval's work. */
  intervalWork: WorkoutTotal;
  completedWork: WorkoutTotal;
}

export interface TotalsListener {
  onSplit(total: SplitTotal): void;
  onWorkoutEnd(total: WorkoutTotal): void;
}

export function createWorkoutCounters(program: MonitorProgram | null): WorkoutCounters {
  return {
    program,
    phase: "waiting",
    intervalNumber: 1,
    elapsedSeconds: 0,
    distanceM: 0,
    strokeCount: 0,
    intervalWork: { workSeconds: 0, workDistanceM: 0 },
    completedWork: { workSeconds: 0, workDistanceM: 0 },
  };
}

/** Advances `counters` in place by `seconds` at a constant speed, across any phase boundaries. */
export function advanceCounters(
  counters: WorkoutCounters,
  seconds: number,
  speedMps: number,
  listener: TotalsListener,
): void {
  // The clock stops with the flywheel in a free workout, and keeps running in a programmed one.
  if (counters.program === null && speedMps === 0) return;
  let remainingSeconds = seconds;
  while (remainingSeconds > 0 && (counters.phase === "work" || counters.phase === "rest")) {
    const phaseSeconds = getSecondsToPhaseEnd(counters, speedMps);
    const stepSeconds = Math.min(remainingSeconds, phaseSeconds);
    counters.elapsedSeconds += stepSeconds;
    counters.distanceM += stepSeconds * speedMps;
    remainingSeconds -= stepSeconds;
    if (stepSeconds === phaseSeconds) endPhase(counters, listener);
  }
}

export function getRemainingRestSeconds(counters: WorkoutCounters): number {
  return counters.phase === "rest" ? getSecondsToPhaseEnd(counters, 0) : 0;
}

function getSecondsToPhaseEnd(counters: WorkoutCounters, speedMps: number): number {
  const { program, elapsedSeconds, distanceM } = counters;
  if (program === null) return Infinity;
  if (counters.phase === "rest") {
    const restSeconds = program.intervals?.restSeconds ?? 0;
    return counters.intervalWork.workSeconds + restSeconds - elapsedSeconds;
  }
  const { unit, amount } = program.goal;
  if (unit === "seconds") return amount - elapsedSeconds;
  return speedMps > 0 ? (amount - distanceM) / speedMps : Infinity;
}

function endPhase(counters: WorkoutCounters, listener: TotalsListener): void {
  const isLastInterval = counters.intervalNumber === (counters.program?.intervals?.count ?? 1);
  if (counters.phase === "work") {
    counters.intervalWork = {
      workSeconds: counters.elapsedSeconds,
      workDistanceM: counters.distanceM,
    };
    counters.completedWork.workSeconds += counters.elapsedSeconds;
    counters.completedWork.workDistanceM += counters.distanceM;
    counters.phase = "rest";
    if (!isLastInterval) return;
  }
  // An interval's totals follow its rest.
  listener.onSplit({
    number: counters.intervalNumber,
    ...counters.intervalWork,
    restDistanceM: counters.distanceM - counters.intervalWork.workDistanceM,
  });
  if (isLastInterval) {
    counters.phase = "ended";
    listener.onWorkoutEnd(counters.completedWork);
    return;
  }
  counters.phase = "work";
  counters.intervalNumber++;
  counters.elapsedSeconds = 0;
  counters.distanceM = 0;
  counters.strokeCount = 0;
}
