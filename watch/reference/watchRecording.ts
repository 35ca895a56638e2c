import { isInProgress } from "@/domain/session/sessionState";

import type { Command, LiveStats } from "./messages";
import {
  type RecordingDocument,
  type RecordingHeader,
  recordingHeaderSchema,
  type WatchEvent,
  watchEventSchema,
} from "./recordingDocument";
import { createSessionTracker } from "./sessionTracker";
import type { DetectedStroke } from "./strokeDetector";
import { calibrateBaseline, estimateStrokeLengthM } from "./strokeLength";
import type { WatchPlatform } from "./watchPlatform";
import { parseJson, PROTOCOL_VERSION } from "./wireFormat";

export const LOG_EXTENSION = ".jsonl";
/** Assumed for the first stroke after a break: 40 strokes per minute. */
const DEFAULT_STROKE_SECONDS = 1.5;

/**
 * A session that the watch owns. Its log file has the header and then one event per line, and is
 * both the checkpoint for a crash and the copy that waits for the phone's acknowledgement.
 */
export interface WatchRecording {
  header: RecordingHeader;
  addStroke(stroke: DetectedStroke): void;
  addHeartRate(hr: number): void;
  /** `workoutKcal` is the total of the system's workout session. */
  addEnergy(workoutKcal: number): void;
  applyCommand(command: Command): void;
  advanceTime(): void;
  getStats(): LiveStats;
  getBaseline(): number | null;
  getCalibratedBaseline(): number | null;
  hasWriteFailed(): boolean;
  encodeDocument(): string;
}

/** With `restoredEvents`, an unfinished recording reopens paused at its last event. */
export function openRecording(
  platform: WatchPlatform,
  header: RecordingHeader,
  restoredEvents: readonly WatchEvent[] | null,
  isWorkoutNew: boolean,
): WatchRecording {
  const fileName = header.sessionId + LOG_EXTENSION;
  const tracker = createSessionTracker(header);
  const events: WatchEvent[] = [];
  const calibrationValues: number[] = [];
  let calibratedBaseline: number | null = null;
  // The first total of a workout session that may predate this recording adds nothing.
  let previousWorkoutKcal = isWorkoutNew ? 0 : Infinity;
  let isLogComplete = true;

  const restoredTimeMs = restoredEvents?.at(-1)?.timeMs ?? 0;
  const openedAtMs = Math.max(restoredTimeMs, platform.getEpochMs() - header.startedAtEpochMs);
  const originMs = platform.getMonotonicMs() - openedAtMs;

  function getTimeMs(): number {
    return Math.round(platform.getMonotonicMs() - originMs);
  }

  function getBaseline(): number | null {
    return header.baseline ?? calibratedBaseline;
  }

  function isStopped(): boolean {
    return events.at(-1)?.type === "stop";
  }

  function writeLog(): void {
    const lines = [header, ...events].map((value) => `${JSON.stringify(value)}\n`);
    isLogComplete = platform.writeFile(fileName, lines.join(""));
  }

  function applyEvent(event: WatchEvent): void {
    events.push(event);
    tracker.applyEvent(event);
    const value = event.type === "stroke" ? event.normalizedPeakAcceleration : null;
    if (value === null || value === 0 || getBaseline() !== null) return;
    calibrationValues.push(value);
    calibratedBaseline = calibrateBaseline(calibrationValues, header.usualStrokeLengthM);
  }

  function recordEvent(event: WatchEvent): void {
    if (isStopped()) return;
    applyEvent(event);
    if (isLogComplete) isLogComplete = platform.appendFile(fileName, `${JSON.stringify(event)}\n`);
    else writeLog();
    recordFinish(event.timeMs);
  }

  /** The log ends with `stop` also when the plan or the time limit has finished the session. */
  function recordFinish(timeMs: number): void {
    if (!isInProgress(tracker.getState())) recordEvent({ type: "stop", timeMs });
  }

  restoredEvents?.forEach(applyEvent);
  if (!isStopped()) {
    // Rewriting also removes a line that a crash has truncated.
    writeLog();
    if (restoredEvents) recordEvent({ type: "pause", timeMs: restoredTimeMs });
  }

  return {
    header,
    addStroke({ periodSeconds, normalizedPeakAcceleration }) {
      if (tracker.getState() === "paused") return;
      recordEvent({
        type: "stroke",
        timeMs: getTimeMs(),
        lengthM: estimateStrokeLengthM(
          normalizedPeakAcceleration,
          getBaseline(),
          header.usualStrokeLengthM,
        ),
        durationMs: Math.round((periodSeconds ?? DEFAULT_STROKE_SECONDS) * 1000),
        normalizedPeakAcceleration,
      });
    },
    addHeartRate: (hr) => recordEvent({ type: "heartRate", timeMs: getTimeMs(), hr }),
    addEnergy(workoutKcal) {
      const addedKcal = workoutKcal - previousWorkoutKcal;
      previousWorkoutKcal = workoutKcal;
      if (addedKcal <= 0) return;
      const activeKcal = (tracker.getStats().activeKcal ?? 0) + addedKcal;
      recordEvent({ type: "energy", timeMs: getTimeMs(), activeKcal });
    },
    applyCommand: (command) => recordEvent({ type: command, timeMs: getTimeMs() }),
    advanceTime() {
      const timeMs = getTimeMs();
      tracker.advanceTo(timeMs);
      recordFinish(timeMs);
    },
    getStats: tracker.getStats,
    getBaseline,
    getCalibratedBaseline: () => calibratedBaseline,
    hasWriteFailed: () => !isLogComplete,
    encodeDocument: () =>
      JSON.stringify({
        version: PROTOCOL_VERSION,
        header,
        calibratedBaseline,
        events,
      } satisfies RecordingDocument),
  };
}

/** Returns null, and leaves the file as it is, when its header cannot be read. */
export function restoreRecording(platform: WatchPlatform, fileName: string): WatchRecording | null {
  const [headerJson, ...eventJsons] = (platform.readFile(fileName) ?? "")
    .split("\n")
    .map(parseJson);
  const header = recordingHeaderSchema.safeParse(headerJson).data;
  const events = eventJsons.flatMap((json) => watchEventSchema.safeParse(json).data ?? []);
  return header ? openRecording(platform, header, events, false) : null;
}
