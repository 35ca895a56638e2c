import { millisecondsInMinute } from "date-fns/constants";

import { getSessionDay } from "../history/calendarDay";
import { indexSessionsByDay } from "../history/totals";
import type { Session } from "../session/session";

/** The Logbook drops the seconds of a date. */
const TIME_TOLERANCE_MS = millisecondsInMinute;
/** A free recording runs on while the flywheel slows down and until the auto-pause. */
const DISTANCE_TOLERANCE_M = 25;
const DURATION_TOLERANCE_SECONDS = 10;

function getLocalRange(session: Session): { startMs: number; endMs: number; middleMs: number } {
  const offsetMs = session.utcOffsetMinutes * millisecondsInMinute;
  const startMs = Date.parse(session.startedAt) + offsetMs;
  const endMs = Date.parse(session.endedAt) + offsetMs;
  return { startMs, endMs, middleMs: (startMs + endMs) / 2 };
}

function isDuringRecording(imported: Session, recording: Session): boolean {
  const { startMs, endMs } = getLocalRange(recording);
  const { middleMs } = getLocalRange(imported);
  return middleMs >= startMs - TIME_TOLERANCE_MS && middleMs <= endMs;
}

function hasSameWork(imported: Session, recording: Session): boolean {
  return (
    Math.abs(imported.workDistanceM - recording.workDistanceM) <= DISTANCE_TOLERANCE_M &&
    Math.abs(imported.workSeconds - recording.workSeconds) <= DURATION_TOLERANCE_SECONDS
  );
}

function getSeparationMs(first: Session, second: Session): number {
  return Math.abs(getLocalRange(first).middleMs - getLocalRange(second).middleMs);
}

/**
 * Maps the ID of each imported session that Staka also recorded to that recording. A recording
 * matches the pieces that took place during it. Without any, it matches the nearest piece of that
 * day with the same work, since a monitor's clock can be wrong and some rows have no time of day.
 */
export function matchRecordedSessions(
  imports: readonly Session[],
  recordings: readonly Session[],
): Map<string, Session> {
  const importsByDay = indexSessionsByDay(imports);
  const matches = new Map<string, Session>();
  const unmatchedRecordings: Session[] = [];

  for (const recording of recordings) {
    const day = getSessionDay(recording);
    const pieces = [day - 1, day, day + 1]
      .flatMap((nearbyDay) => importsByDay.get(nearbyDay) ?? [])
      .filter((imported) => isDuringRecording(imported, recording));
    pieces.forEach(({ id }) => matches.set(id, recording));
    if (pieces.length === 0) unmatchedRecordings.push(recording);
  }
  for (const recording of unmatchedRecordings) {
    const [nearest] = (importsByDay.get(getSessionDay(recording)) ?? [])
      .filter((imported) => !matches.has(imported.id) && hasSameWork(imported, recording))
      .sort(
        (first, second) => getSeparationMs(first, recording) - getSeparationMs(second, recording),
      );
    if (nearest) matches.set(nearest.id, recording);
  }
  return matches;
}
