import { z } from "zod";

import { HEART_RATE_TIMEOUT_MS, isPlausibleHeartRate } from "@/domain/heartRate/readings";

import { HEART_RATE_SOURCES, type HeartRateSource } from "./recordingEvent";

export const heartRatesSchema = z.partialRecord(
  z.enum(HEART_RATE_SOURCES),
  z.object({ bpm: z.number(), atMs: z.number() }),
);

/** The latest reading of each source. */
type HeartRates = z.infer<typeof heartRatesSchema>;

/** Ignores an implausible `bpm`. */
export function addHeartRate(
  heartRates: HeartRates,
  source: HeartRateSource,
  bpm: number,
  atMs: number,
): HeartRates {
  if (!isPlausibleHeartRate(bpm)) return heartRates;
  return { ...heartRates, [source]: { bpm: Math.round(bpm), atMs } };
}

/** The source with the highest priority that has an unexpired reading. */
export function getHeartRateSource(heartRates: HeartRates, nowMs: number): HeartRateSource | null {
  for (const source of HEART_RATE_SOURCES) {
    const reading = heartRates[source];
    if (reading && nowMs - reading.atMs <= HEART_RATE_TIMEOUT_MS) return source;
  }
  return null;
}

export function getHeartRate(heartRates: HeartRates, nowMs: number): number | null {
  const source = getHeartRateSource(heartRates, nowMs);
  return source && (heartRates[source]?.bpm ?? null);
}
