import { z } from "zod";

import type { RecordingDocument } from "@watch/recordingDocument";

export const strapReadingsSchema = z.array(z.object({ epochMs: z.number(), bpm: z.int() }));

export type StrapReadings = z.infer<typeof strapReadingsSchema>;

export function getEpochSecond(epochMs: number): number {
  return Math.floor(epochMs / 1000);
}

/** Replaces the watch's heart rate in each second for which `readings` has an entry. */
export function addStrapReadings(
  document: RecordingDocument,
  readings: StrapReadings,
): RecordingDocument {
  const { startedAtEpochMs } = document.header;
  const strapSeconds = new Set(readings.map(({ epochMs }) => getEpochSecond(epochMs)));
  const watchEvents = document.events.filter(
    ({ type, timeMs }) =>
      type !== "heartRate" || !strapSeconds.has(getEpochSecond(startedAtEpochMs + timeMs)),
  );
  const strapEvents = readings.map(({ epochMs, bpm }) => ({
    type: "heartRate" as const,
    timeMs: Math.max(0, epochMs - startedAtEpochMs),
    hr: bpm,
  }));
  // The replay orders heart rates by their time, and needs the other events in their own order.
  return { ...document, events: [...strapEvents, ...watchEvents] };
}
