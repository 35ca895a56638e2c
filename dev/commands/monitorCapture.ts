import { z } from "zod";

import type { MonitorSample } from "@/domain/recording/monitorSample";
import { buildRecordedSession } from "@/domain/recording/recordedSession";
import { applyEvent } from "@/domain/recording/recorder";
import { startRecording } from "@/domain/recording/recording";
import type { RecordedSession } from "@/domain/session/recordedSession";
import { decodeMonitorPacket } from "@/services/monitor/decoders/decodeMonitorPacket";
import { buildRecordingOptions } from "@test/builders/recordingOptions";

const TICK_INTERVAL_MS = 1_000;

/** The PM5's default. It spaces the status packets of a capture that has no times. */
const STATUS_PERIOD_MS = 500;

/** Ticks after this long in a silence change nothing, since a session ends at 24 hours. */
const MAXIMUM_SILENCE_MS = 24 * 60 * 60 * 1_000;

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
  } catch (cause) {
    const expected = "a JSON object with timeMs, characteristic and hex";
    throw new Error(`Line ${lineNumber} is not ${expected}.`, { cause });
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

/** The time between two status packets, by the monitor's clock where that advanced. */
function estimateIntervalMs(previous: MonitorSample, current: MonitorSample): number {
  const isReset = (current.distanceM ?? 0) < (previous.distanceM ?? 0);
  const seconds = (current.elapsedSeconds ?? 0) - (isReset ? 0 : (previous.elapsedSeconds ?? 0));
  return seconds > 0 ? seconds * 1_000 : STATUS_PERIOD_MS;
}

function decodeNotifications(notifications: Notification[]): TimedSample[] {
  let atMs = notifications.find(({ timeMs }) => typeof timeMs === "number")?.timeMs ?? 0;
  let previousStatus: MonitorSample | null = null;
  return notifications.map(({ timeMs, characteristic, hex }) => {
    const sample = decodeMonitorPacket(characteristic, Buffer.from(hex, "hex"));
    const status = sample?.distanceM === undefined ? null : sample;
    const intervalMs = status && previousStatus ? estimateIntervalMs(previousStatus, status) : 0;
    atMs = timeMs ?? atMs + intervalMs;
    previousStatus = status ?? previousStatus;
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
    const lastTickMs = Math.min(atMs, previousAtMs + MAXIMUM_SILENCE_MS);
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
