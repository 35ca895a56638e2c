import type { Recording } from "./recording";

/** A watch's energy readings must reach this close to both ends of the session. */
const COVERAGE_TOLERANCE_SECONDS = 60;

export function addMeasuredEnergy(recording: Recording, kcal: number): Recording {
  const { measuredEnergy: previous, position } = recording;
  const measuredEnergy = {
    kcal: Math.max(previous?.kcal ?? 0, kcal),
    firstSeconds: previous?.firstSeconds ?? position.seconds,
    lastSeconds: position.seconds,
  };
  return { ...recording, measuredEnergy };
}

/** The energy that a watch measured across the whole session, or else the estimate. */
export function getKcal({ measuredEnergy, estimatedKcal, position }: Recording): number {
  const isMeasured =
    measuredEnergy !== null &&
    measuredEnergy.kcal > 0 &&
    measuredEnergy.firstSeconds <= COVERAGE_TOLERANCE_SECONDS &&
    position.seconds - measuredEnergy.lastSeconds <= COVERAGE_TOLERANCE_SECONDS;
  return isMeasured ? measuredEnergy.kcal : estimatedKcal;
}
