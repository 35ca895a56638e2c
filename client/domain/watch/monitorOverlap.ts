import { findFirstIndex, getMean } from "@/domain/session/arithmetic";
import type { RecordedSession } from "@/domain/session/recordedSession";
import type { Session } from "@/domain/session/session";
import { getWorkSegments, sliceColumn } from "@/domain/session/timelineLookup";
import type { RecordingDocument, WatchEvent } from "@watch/recordingDocument";
import { HEART_RATE_TIMEOUT_MS } from "@watch/sessionTracker";

/** On the time scale of a document's events. */
interface TimeRange {
  startMs: number;
  endMs: number;
}

type SessionTimes = Pick<Session, "startedAt" | "endedAt">;

function getTimeRange({ header }: RecordingDocument, session: SessionTimes): TimeRange {
  return {
    startMs: Date.parse(session.startedAt) - header.startedAtEpochMs,
    endMs: Date.parse(session.endedAt) - header.startedAtEpochMs,
  };
}

function getDurationMs({ events }: RecordingDocument): number {
  return events.at(-1)?.timeMs ?? 0;
}

export function isOverlapping(document: RecordingDocument, session: SessionTimes): boolean {
  const { startMs, endMs } = getTimeRange(document, session);
  return startMs < getDurationMs(document) && endMs > 0;
}

/** Pauses the recording for the duration of `monitorSession`, so no stroke is counted twice. */
export function excludeOverlap(
  document: RecordingDocument,
  monitorSession: SessionTimes,
): RecordingDocument {
  const range = getTimeRange(document, monitorSession);
  const startMs = Math.max(0, range.startMs);
  const endMs = Math.min(getDurationMs(document), range.endMs);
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
  const { startMs, endMs } = getTimeRange(document, session);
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
  const hr = timeline.samples.hr.map((sampleHr, second) => {
    const pausedSeconds = timeline.pauses
      .filter(({ position }) => position.seconds < second)
      .reduce((sum, pause) => sum + pause.durationSeconds, 0);
    return sampleHr ?? getHeartRate(clockStartMs + (second + pausedSeconds) * 1000);
  });
  const meanHr = getMean(
    getWorkSegments(timeline).flatMap(({ start, end }) =>
      sliceColumn(hr, start.seconds, end.seconds),
    ),
  );
  const maxHr = hr.reduce((maximum: number, value) => Math.max(maximum, value ?? 0), 0);
  return {
    session: { ...session, avgHr: meanHr && Math.round(meanHr), maxHr: maxHr || null },
    timeline: { ...timeline, samples: { ...timeline.samples, hr } },
  };
}
