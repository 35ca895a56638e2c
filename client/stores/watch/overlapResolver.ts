import type { Session } from "@/domain/session/session";
import { addWatchHeartRate, excludeOverlap, isOverlapping } from "@/domain/watch/monitorOverlap";
import type { Clock } from "@/services/clock/clock";
import type { RecordingDocument } from "@watch/recordingDocument";

import type { HistoryStore } from "../historyStore";
import type { RecordingStore } from "../recordingStore";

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
    return isOverlapping(document, {
      startedAt: new Date(options.startedAtMs).toISOString(),
      endedAt: finished?.session.endedAt ?? new Date(clock.getEpochMs()).toISOString(),
    });
  }

  async function storeHeartRate(session: Session, document: RecordingDocument): Promise<boolean> {
    const timeline = await history.getState().loadTimeline(session);
    if (!timeline) return true;
    const merged = addWatchHeartRate({ session, timeline }, document);
    const { avgHr, maxHr } = merged.session;
    if (avgHr === session.avgHr && maxHr === session.maxHr) return true;
    return history.getState().replaceSession(merged.session, merged.timeline);
  }

  return async (document) => {
    if (!(await history.getState().loadAll()) || overlapsUnsavedSession(document)) return null;
    const monitorSessions = history
      .getState()
      .sessions.filter(
        (session) => session.source === "monitor" && isOverlapping(document, session),
      );
    for (const session of monitorSessions) {
      if (!(await storeHeartRate(session, document))) return null;
    }
    return monitorSessions.reduce(excludeOverlap, document);
  };
}
