import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";

import type { MonitorSample } from "@/domain/recording/monitorSample";
import { buildRecordedSession } from "@/domain/recording/recordedSession";
import { applyEvent } from "@/domain/recording/recorder";
import { startRecording } from "@/domain/recording/recording";
import type { RecordedSession } from "@/domain/session/recordedSession";
import { decodeMonitorPacket } from "@/services/monitor/decoders/decodeMonitorPacket";
import { buildRecordingOptions } from "@test/builders/recordingOptions";

import { estimateIntervalsMs } from "./packetIntervals";

const TICK_INTERVAL_MS = 1_000;

/** Ticks after this long in a silence change nothing, since a session ends at 24 hours. */
const MAX_SILENCE_MS = millisecondsInDay;

const notificationSchema = z.object({
  timeMs: z.number().nullish(),
  characteristic: z.string(),
  hex: z.hex(),
});

export type Notification = z.infer<typeof notificationSchema>;

interface TimedSample {
  atMs: number;
  /** Null for a packet that the decoder drops. */
  sample: MonitorSample | null;
}

function parseLine(line: string, lineNumber: number): Notification {
  try {
    return notificationSchema.parse(JSON.parse(line));
  } catch {
    const expected = "a JSON object with timeMs, characteristic and hex";
    throw new Error(`Line ${lineNumber} is not ${expected}.`);
  }
}

/** Parses a capture in JSON Lines, with one Bluetooth notification on each line. */
export function parseCapture(text: string): Notification[] {
  const notifications = text
    .split("\n")
    .flatMap((line, index) => (line.trim() === "" ? [] : [parseLine(line, index + 1)]));
  if (notifications.length === 0) throw new Error("The capture has no notifications.");
  return notifications;
}

function decodeNotifications(notifications: Notification[]): TimedSample[] {
  const samples = notifications.map(({ characteristic, hex }) =>
    decodeMonitorPacket(characteristic, Buffer.from(hex, "hex")),
  );
  const intervalsMs = estimateIntervalsMs(samples);
  let atMs = notifications.find(({ timeMs }) => typeof timeMs === "number")?.timeMs ?? 0;
  return samples.map((sample, index) => {
    atMs = notifications[index]?.timeMs ?? atMs + (intervalsMs[index] ?? 0);
    return { atMs, sample };
  });
}

/** Records a session with Start before the first notification and Stop after the last. */
export function replayCapture(notifications: Notification[], autoPause: boolean): RecordedSession {
  const timedSamples = decodeNotifications(notifications);
  let previousAtMs = timedSamples[0]?.atMs ?? 0;
  let recording = startRecording(
    buildRecordingOptions({ id: "replay", startedAtMs: previousAtMs, autoPause }),
  );
  for (const { atMs, sample } of timedSamples) {
    const lastTickMs = Math.min(atMs, previousAtMs + MAX_SILENCE_MS);
    for (
      let tickMs = previousAtMs + TICK_INTERVAL_MS;
      tickMs < lastTickMs;
      tickMs += TICK_INTERVAL_MS
    ) {
      recording = applyEvent(recording, { type: "tick", atMs: tickMs });
    }
    recording = applyEvent(
      recording,
      sample ? { type: "monitorSample", sample, atMs } : { type: "tick", atMs },
    );
    previousAtMs = atMs;
  }
  return buildRecordedSession(applyEvent(recording, { type: "stop", atMs: previousAtMs }));
}
