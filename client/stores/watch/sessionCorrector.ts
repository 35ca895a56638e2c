import type { RecordedSession } from "@/domain/session/recordedSession";
import type { Session } from "@/domain/session/session";
import { correctDistance, getCorrectionRange } from "@/domain/watch/distanceCorrection";
import { addCorrection, type WatchSync } from "@/domain/watch/watchSync";
import type { StoredValue } from "@/services/storage/storedValue";

import type { WatchState } from "./watchStore";
import type { HistoryStore } from "../history/historyStore";
import type { RecordingStore } from "../recording/recordingStore";

export function createSessionCorrector(dependencies: {
  storedSync: Pick<StoredValue<WatchSync>, "update">;
  history: HistoryStore;
  recording: RecordingStore;
  openReview(recorded: RecordedSession): void;
}): WatchState["correctSession"] {
  const { storedSync, history, recording, openReview } = dependencies;

  async function storeCorrection(session: Session, distanceM: number): Promise<boolean> {
    const { finished } = recording.getState();
    const isInReview = finished?.session.id === session.id;
    const timeline = isInReview
      ? finished.timeline
      : await history.getState().loadTimeline(session);
    if (!timeline) return false;
    const corrected = correctDistance({ session, timeline }, distanceM);
    if (!isInReview) {
      const { replaceSession } = history.getState();
      if (!(await replaceSession(corrected.session, corrected.timeline))) return false;
    }
    await storedSync.update((sync) => addCorrection(sync, corrected.session));
    if (recording.getState().finished?.session.id === session.id) openReview(corrected);
    return true;
  }

  return async (session, distanceM) => {
    const { min, max } = getCorrectionRange(session);
    if (!(distanceM >= min && distanceM <= max)) {
      throw new RangeError(`distanceM must be from ${min} to ${max}, but is ${distanceM}`);
    }
    return storeCorrection(session, distanceM).catch(() => false);
  };
}
