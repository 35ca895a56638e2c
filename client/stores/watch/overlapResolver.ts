import type { RecordedSession } from "@/domain/session/recordedSession";
import { getSessionPeriod, type TimeRange } from "@/domain/session/timeRange";
import {
  addWatchHeartRate,
  excludeOverlap,
  isOverlapping,
  listActivePeriods,
} from "@/domain/watch/monitorOverlap";
import type { Clock } from "@/services/clock/clock";
import type { RecordingDocument } from "@watch/recordingDocument";

import type { HistoryStore } from "../history/historyStore";
import type { RecordingStore } from "../recording/recordingStore";

/**
 * Adds the document's heart rate to the monitor sessions that it overlaps, and resolves to the
 * document without those periods. Resolves to null when the import has to be retried later.
 */
type OverlapResolver = (document: RecordingDocument) => Promise<RecordingDocument | null>;

export function createOverlapResolver(dependencies: {
  clock: Clock;
  history: HistoryStore;
  recording: RecordingStore;
}): OverlapResolver {
  const { clock, history, recording } = dependencies;

  /** Such a session may still be discarded, and the watch's distance then counts. */
  function overlapsUnsavedSession(document: RecordingDocument): boolean {
    const { options, finished } = recording.getState();
    if (options?.source !== "monitor") return false;
    const endMs = finished ? Date.parse(finished.session.endedAt) : clock.getEpochMs();
    return isOverlapping(document, { startMs: options.startedAtMs, endMs });
  }

  async function storeHeartRate(
    recorded: RecordedSession,
    document: RecordingDocument,
  ): Promise<boolean> {
    const { session, timeline } = addWatchHeartRate(recorded, document);
    const { avgHr, maxHr } = recorded.session;
    if (session.avgHr === avgHr && session.maxHr === maxHr) return true;
    return history.getState().replaceSession(session, timeline);
  }

  return async (document) => {
    if (!(await history.getState().loadAll()) || overlapsUnsavedSession(document)) return null;
    const isOverlap = (period: TimeRange): boolean => isOverlapping(document, period);
    const monitorSessions = history
      .getState()
      .sessions.filter(
        (session) => session.source === "monitor" && isOverlap(getSessionPeriod(session)),
      );
    const overlaps: TimeRange[] = [];
    for (const session of monitorSessions) {
      const timeline = await history.getState().loadTimeline(session);
      if (timeline && !(await storeHeartRate({ session, timeline }, document))) return null;
      const periods = timeline
        ? listActivePeriods({ session, timeline })
        : [getSessionPeriod(session)];
      overlaps.push(...periods.filter(isOverlap));
    }
    return overlaps.reduce(excludeOverlap, document);
  };
}
