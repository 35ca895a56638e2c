import { z } from "zod";

import { HEART_RATE_SOURCES, type HeartRateSource } from "./recordingEvent";

const EXPIRY_MS = 15_000;
const MINIMUM_BPM = 25;
const MAXIMUM_BPM = 250;

export const heartRatesSchema = z.partialRecord(
  z.enum(HEART_RATE_SOURCES),
  z.object({ bpm: z.number(), atMs: z.number() }),
);

/** The latest reading of each source. */
type HeartRates = z.infer<typeof heartRatesSchema>;

/** Ignores a `bpm` that no heart has, such as the markers 0 and 255. */
export function addHeartRate(
  heartRates: HeartRates,
  source: HeartRateSource,
  bpm: number,
  atMs: number,
): HeartRates {
  const isPlausible = bpm >= MINIMUM_BPM && bpm <= MAXIMUM_BPM;
  return isPlausible ? { ...heartRates, [source]: { bpm: Math.round(bpm), atMs } } : heartRates;
}

/** The source with the highest priority that has an unexpired reading. */
export function getHeartRateSource(heartRates: HeartRates, nowMs: number): HeartRateSource | null {
  for (const source of HEART_RATE_SOURCES) {
    const reading = heartRates[source];
    if (reading && nowMs - reading.atMs <= EXPIRY_MS) return source;
  }
  return null;
}

export function getHeartRate(heartRates: HeartRates, nowMs: number): number | null {
  const source = getHeartRateSource(heartRates, nowMs);
  return source && (heartRates[source]?.bpm ?? null);
}
