import { buildPlannedSegment } from "@test/builders/recordingOptions";
import type { SessionScript } from "@test/builders/recordSession";

/** A session without its date. */
export interface Workout extends Omit<SessionScript, "id" | "startedAt"> {
  note?: string;
}

/** A pace that drifts by about a second either way, and rises by `fadeSeconds` over `distanceM`. */
function createPaceCurve(
  meanPaceSeconds: number,
  distanceM: number,
  fadeSeconds = 0,
): (positionM: number) => number {
  return (positionM) =>
    meanPaceSeconds +
    fadeSeconds * (positionM / distanceM - 0.5) +
    1.2 * Math.sin(positionM / 310 + meanPaceSeconds) +
    0.7 * Math.sin(positionM / 47);
}

export function createSteadyWorkout(
  distanceM: number,
  paceSeconds: number,
  fadeSeconds = 0,
): Workout {
  const getPaceSeconds = createPaceCurve(paceSeconds, distanceM, fadeSeconds);
  return {
    distanceM,
    paceSeconds: getPaceSeconds,
    spm: (positionM) => 35 + (140 - getPaceSeconds(positionM)) / 2,
    hr: (positionM) => 278 - getPaceSeconds(positionM) + positionM / 900,
  };
}

/** Starts fast, slows in the middle and finishes with a sprint. */
export function createTimeTrial(title: string, distanceM: number, seconds: number): Workout {
  const meanPaceSeconds = (500 * seconds) / distanceM;
  function getPaceSeconds(positionM: number): number {
    const angle = (2 * Math.PI * positionM) / distanceM;
    return meanPaceSeconds - 2.8 * Math.cos(angle) + 1.2 * Math.sin(angle);
  }
  return {
    title,
    distanceM,
    paceSeconds: getPaceSeconds,
    spm: (positionM) => 43 + (118 - getPaceSeconds(positionM)) * 0.7,
    hr: (positionM) => 162 + (18 * positionM) / distanceM,
  };
}

export function createIntervals(count: number, distanceM: number, paceSeconds: number): Workout {
  const work = buildPlannedSegment("work", distanceM, "meters");
  const rest = buildPlannedSegment("rest", 90, "seconds");
  return {
    title: `${count} × ${distanceM} m`,
    plan: Array.from({ length: 2 * count - 1 }, (_, index) => (index % 2 === 0 ? work : rest)),
    paceSeconds: createPaceCurve(paceSeconds, count * distanceM, 3),
    spm: 43,
    hr: 159,
  };
}
