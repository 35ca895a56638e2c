import { buildRecordedSession } from "@/domain/recording/recordedSession";
import { applyEvent } from "@/domain/recording/recorder";
import { type RecordingOptions, startRecording } from "@/domain/recording/recording";
import type {
  RecordingEvent,
  RecordingInput,
  WatchReading,
} from "@/domain/recording/recordingEvent";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import type { RecordedSession } from "@/domain/session/recordedSession";

import type { LiveStats } from "./messages";
import type { RecordingDocument } from "./recordingDocument";
import { createSessionTracker } from "./sessionTracker";

// The phone's side of the protocol: these functions have no Swift or Kotlin port.

const IDLE_READING_INTERVAL_MS = 1000;

/** Finished stats count as running, so that their totals reach the recorder before `stop`. */
export function toWatchReading(stats: LiveStats): WatchReading {
  const { state, movingSeconds, distanceM, strokes, spm, paceSeconds } = stats;
  return {
    state: state === "paused" || state === "autoPaused" ? state : "running",
    movingSeconds,
    distanceM,
    strokes,
    spm: spm ?? 0,
    speedMps: paceSeconds ? 500 / paceSeconds : 0,
  };
}

interface Playback {
  /** The input of the phone's recorder, in order and ending with `stop`. */
  recordingEvents: RecordingEvent[];
  segmentDurationsSeconds: readonly number[];
}

function playDocument({ header, events }: RecordingDocument): Playback {
  const recordingEvents: RecordingEvent[] = [];
  const tracker = createSessionTracker(header, addReading);
  let readingAtMs = 0;

  function addInput(timeMs: number, input: RecordingInput): void {
    recordingEvents.push({ ...input, atMs: header.startedAtEpochMs + timeMs });
  }

  function addReading(timeMs: number): void {
    readingAtMs = timeMs;
    addInput(timeMs, { type: "watchReading", reading: toWatchReading(tracker.getStats()) });
  }

  /** The recorder spreads a reading's distance and heart rate back to the previous reading. */
  function addIdleReadings(untilMs: number): void {
    while (readingAtMs < untilMs) {
      const timeMs = Math.min(untilMs, readingAtMs + IDLE_READING_INTERVAL_MS);
      tracker.advanceTo(timeMs);
      const { state, movingSeconds } = tracker.getStats();
      if (state !== "running" || movingSeconds === 0) return;
      addReading(timeMs);
    }
  }

  for (const event of events) {
    if (event.type === "heartRate") {
      addInput(event.timeMs, { type: "heartRate", source: "watch", bpm: event.hr });
    } else if (event.type === "energy") {
      addInput(event.timeMs, { type: "activeEnergy", kcal: event.activeKcal });
    } else {
      if (event.type === "stroke") addIdleReadings(event.timeMs - event.durationMs);
      else if (event.type !== "resume") addIdleReadings(event.timeMs);
      tracker.applyEvent(event);
    }
  }
  addInput(readingAtMs, { type: "stop" });
  recordingEvents.sort((first, second) => first.atMs - second.atMs);
  return { recordingEvents, segmentDurationsSeconds: tracker.getCompletedDurationsSeconds() };
}

/** The recorder's calorie estimate differs slightly, so such a segment ends at the watch's time. */
function replaceCalorieGoal(segment: PlannedSegment, durationSeconds = Infinity): PlannedSegment {
  if (segment.goal.unit !== "kcal") return segment;
  return { ...segment, goal: { unit: "seconds", amount: durationSeconds } };
}

/** Builds the session to store. `details` are what the phone has put in the header's `metadata`. */
export function replayRecording(
  document: RecordingDocument,
  details: Pick<RecordingOptions, "arcadeTarget" | "ghost" | "title">,
): RecordedSession {
  const { header } = document;
  const { recordingEvents, segmentDurationsSeconds } = playDocument(document);
  // The last segment needs no duration: it ends with the recording.
  const durationsSeconds = segmentDurationsSeconds.slice(0, header.plan.length - 1);
  const recording = startRecording({
    ...details,
    id: header.sessionId,
    source: "watch",
    startedAtMs: header.startedAtEpochMs,
    utcOffsetMinutes: header.utcOffsetMinutes,
    autoPause: header.autoPause,
    weightKg: header.weightKg,
    plan: header.plan.map((segment, index) => replaceCalorieGoal(segment, durationsSeconds[index])),
  });
  const { session, timeline } = buildRecordedSession(recordingEvents.reduce(applyEvent, recording));
  const segments = timeline.segments.map((segment, index) => ({
    ...segment,
    plan: header.plan[index] ?? null,
  }));
  const unfinishedPlan = header.plan.slice(segmentDurationsSeconds.length);
  return { session, timeline: { ...timeline, segments, unfinishedPlan } };
}
