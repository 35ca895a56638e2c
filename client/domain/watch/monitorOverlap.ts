import { HEART_RATE_TIMEOUT_MS } from "@/domain/heartRate/readings";
import { findFirstIndex, getMaximum } from "@/domain/session/arithmetic";
import type { RecordedSession } from "@/domain/session/recordedSession";
import { getSegmentAverages } from "@/domain/session/segmentAverages";
import type { Session } from "@/domain/session/session";
import { getElapsedSeconds, getWorkSegments } from "@/domain/session/timelineLookup";
import { getSessionPeriod, type TimeRange } from "@/domain/session/timeRange";
import type { RecordingDocument, WatchEvent } from "@watch/recordingDocument";

/** After this long without moving time, the athlete may be training elsewhere. */
const IDLE_TIMEOUT_MS = 600_000;

/**
 * The session's period without its long pauses. A timeline omits the wait for the first stroke,
 * which delays every later event, so each period ends `IDLE_TIMEOUT_MS` after its moving time.
 */
export function listActivePeriods({ session, timeline }: RecordedSession): TimeRange[] {
  const sessionPeriod = getSessionPeriod(session);
  const periods: TimeRange[] = [];
  let startMs = sessionPeriod.startMs;
  let pausedMs = 0;
  for (const { position, durationSeconds } of timeline.pauses) {
    const pauseStartMs = sessionPeriod.startMs + position.seconds * 1000 + pausedMs;
    const durationMs = durationSeconds * 1000;
    pausedMs += durationMs;
    if (durationMs <= IDLE_TIMEOUT_MS) continue;
    periods.push({ startMs, endMs: pauseStartMs + IDLE_TIMEOUT_MS });
    startMs = pauseStartMs + durationMs;
  }
  const movingEndMs = sessionPeriod.startMs + session.movingSeconds * 1000 + pausedMs;
  const endMs = Math.min(sessionPeriod.endMs, movingEndMs + IDLE_TIMEOUT_MS);
  return [...periods, { startMs, endMs }];
}

/** Converts `period` to the time scale of the document's events. */
function toEventTimes({ header }: RecordingDocument, period: TimeRange): TimeRange {
  return {
    startMs: period.startMs - header.startedAtEpochMs,
    endMs: period.endMs - header.startedAtEpochMs,
  };
}

function getDurationMs({ events }: RecordingDocument): number {
  return events.at(-1)?.timeMs ?? 0;
}

export function isOverlapping(document: RecordingDocument, period: TimeRange): boolean {
  const { startMs, endMs } = toEventTimes(document, period);
  return startMs < getDurationMs(document) && endMs > 0;
}

/** Pauses the recording during `period` of a monitor session, so no stroke is counted twice. */
export function excludeOverlap(document: RecordingDocument, period: TimeRange): RecordingDocument {
  const eventTimes = toEventTimes(document, period);
  const startMs = Math.max(0, eventTimes.startMs);
  const endMs = Math.min(getDurationMs(document), eventTimes.endMs);
  // The measured energy is cumulative, and so includes the overlap.
  const events = document.events.filter(({ type }) => type !== "energy");
  return {
    ...document,
    events: [
      ...events.filter(({ timeMs }) => timeMs < startMs),
      { type: "pause", timeMs: startMs },
      { type: "resume", timeMs: endMs },
      ...events.filter(({ timeMs }) => timeMs >= endMs),
    ],
  };
}

function createHeartRateLookup(events: WatchEvent[]): (timeMs: number) => number | null {
  const readings = events.filter((event) => event.type === "heartRate");
  return (timeMs) => {
    const isLater = (index: number): boolean => (readings[index]?.timeMs ?? 0) > timeMs;
    const reading = readings[findFirstIndex(readings.length, isLater) - 1];
    return reading && timeMs - reading.timeMs <= HEART_RATE_TIMEOUT_MS ? reading.hr : null;
  };
}

/** A timeline omits the wait for the first stroke, so the watch's first stroke marks its origin. */
function findClockStartMs(document: RecordingDocument, session: Session): number {
  const { startMs, endMs } = toEventTimes(document, getSessionPeriod(session));
  if (startMs < 0) return startMs;
  const stroke = document.events.find(({ type, timeMs }) => type === "stroke" && timeMs >= startMs);
  return Math.min(stroke?.timeMs ?? startMs, endMs - session.movingSeconds * 1000);
}

/** Fills the samples of a monitor session that have no heart rate with the watch's. */
export function addWatchHeartRate(
  { session, timeline }: RecordedSession,
  document: RecordingDocument,
): RecordedSession {
  const getHeartRate = createHeartRateLookup(document.events);
  const clockStartMs = findClockStartMs(document, session);
  const hr = timeline.samples.hr.map(
    (sampleHr, second) =>
      sampleHr ?? getHeartRate(clockStartMs + getElapsedSeconds(timeline, second) * 1000),
  );
  const mergedTimeline = { ...timeline, samples: { ...timeline.samples, hr } };
  const meanHr = getSegmentAverages(mergedTimeline, getWorkSegments(timeline)).hr;
  return {
    session: {
      ...session,
      avgHr: meanHr && Math.round(meanHr),
      maxHr: getMaximum(hr),
      hasWatchHeartRate:
        session.hasWatchHeartRate || document.events.some(({ type }) => type === "heartRate"),
    },
    timeline: mergedTimeline,
  };
}
