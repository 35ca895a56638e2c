import { canSaveSession } from "@/domain/session/minimumLength";
import type { RecordedSession } from "@/domain/session/recordedSession";
import { correctDistance, getWatchEstimate } from "@/domain/watch/distanceCorrection";
import { decodeMetadata } from "@/domain/watch/sessionMetadata";
import { addStrapReadings } from "@/domain/watch/strapReadings";
import {
  addAcknowledgedId,
  addAcknowledgement,
  addReview,
  findReview,
  isAcknowledged,
  removeReview,
  type WatchSync,
} from "@/domain/watch/watchSync";
import { formatMeters } from "@/format/quantities";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { AppStorage } from "@/services/storage/appStorage";
import type { StoredValue } from "@/services/storage/storedValue";
import type { WatchLink } from "@/services/watch/watchLink";
import { didResolve } from "@/utils/didResolve";
import { createSerialExecutor } from "@/utils/serialExecutor";
import type { RecordingDocument } from "@watch/recordingDocument";
import { replayRecording } from "@watch/replayRecording";

import type { HistoryStore } from "../history/historyStore";
import { getReview } from "../recording/recordingState";
import type { RecordingStore } from "../recording/recordingStore";
import type { ToastStore } from "../toastStore";
import { createOverlapResolver } from "./overlapResolver";
import { createStrapLog } from "./strapLog";

type FileAction = "keepFile" | "deleteFile";

function replayDocument(document: RecordingDocument, sync: WatchSync): RecordedSession {
  const { sessionId, metadata } = document.header;
  const { session, timeline } = replayRecording(document, decodeMetadata(metadata));
  const watchEstimate = getWatchEstimate(document, session);
  const recorded = { session: { ...session, watchEstimate }, timeline };
  const correctedDistanceM = findReview(sync, sessionId)?.correctedDistanceM;
  return correctedDistanceM ? correctDistance(recorded, correctedDistanceM) : recorded;
}

/**
 * Returns a function that imports every received recording. The order is save, acknowledge, delete
 * the file. Each step is idempotent, so a crash or a failure only leads to a repeat.
 */
export function createRecordingImporter(dependencies: {
  link: WatchLink;
  storage: AppStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  storedSync: Pick<StoredValue<WatchSync>, "read" | "update">;
  history: HistoryStore;
  recording: RecordingStore;
  toast: ToastStore;
  openReview(recorded: RecordedSession): void;
}): () => Promise<void> {
  const { link, lifecycle, storedSync, history, recording, toast, openReview } = dependencies;
  const resolveOverlap = createOverlapResolver(dependencies);
  const strapLog = createStrapLog(dependencies);
  const runSerially = createSerialExecutor();

  function shouldReview(sessionId: string, sync: WatchSync): boolean {
    const { sessionState, options } = recording.getState();
    if (findReview(sync, sessionId)) return sessionState === "idle";
    return options?.id === sessionId && lifecycle.isForeground();
  }

  async function saveSession({ session, timeline }: RecordedSession): Promise<boolean> {
    if (!(await history.getState().saveSession(session, timeline))) return false;
    const distance = formatMeters(session.distanceM, true);
    toast.getState().showToast("success", i18n.t("watch:sessionSaved", { distance }));
    return true;
  }

  async function importDocument(received: RecordingDocument): Promise<FileAction> {
    const { sessionId } = received.header;
    if (getReview(recording.getState())?.session.id === sessionId) return "keepFile";
    const sync = await storedSync.read();
    if (isAcknowledged(sync, sessionId) && !findReview(sync, sessionId)) return "deleteFile";

    const document = await resolveOverlap(received);
    if (!document) return "keepFile";
    const strapReadings = await strapLog.listReadings(sessionId);
    const recorded = replayDocument(addStrapReadings(document, strapReadings), sync);
    const { session } = recorded;
    const isSaved = await history.getState().hasSession(session);

    if (!isSaved && shouldReview(sessionId, sync)) {
      await storedSync.update((current) =>
        addReview(addAcknowledgement(current, document), sessionId),
      );
      // The athlete can close the mirror or start another session during the write.
      if (shouldReview(sessionId, sync)) {
        openReview(recorded);
        return "keepFile";
      }
    }
    if (!isSaved && canSaveSession(session) && !(await saveSession(recorded))) return "keepFile";
    await storedSync.update((current) =>
      removeReview(addAcknowledgement(current, document), sessionId),
    );
    recording.getState().closeMirror(sessionId);
    return "deleteFile";
  }

  async function importAll(): Promise<void> {
    const recordings = await link.readRecordings();
    for (const { document, deleteFile } of recordings) {
      const action = await importDocument(document).catch((): FileAction => "keepFile");
      if (action === "keepFile") continue;
      await didResolve(strapLog.removeReadings(document.header.sessionId));
      await deleteFile();
    }
    // A repeated transfer means that the watch has missed the acknowledgement.
    if (recordings.length > 0) link.sendContext();
  }

  // A deleted session whose import was interrupted after its save would be imported again.
  history.getState().addFollowUpListener(async ({ kind, session: { id, source } }) => {
    if (kind !== "deleted" || source !== "watch") return;
    await storedSync.update((sync) => removeReview(addAcknowledgedId(sync, id), id));
  });

  // The storage layer reports its failures, and the next transfer or launch tries again.
  return async () => void (await didResolve(runSerially(importAll)));
}
