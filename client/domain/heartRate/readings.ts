/** A reading older than this is no longer the current heart rate. */
export const HEART_RATE_TIMEOUT_MS = 15_000;

const MIN_BPM = 25;
const MAX_BPM = 250;

/** False for the markers 0 and 255, which devices send without a sensor. */
export function isPlausibleHeartRate(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}
