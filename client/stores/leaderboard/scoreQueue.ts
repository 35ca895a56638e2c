import { z } from "zod";

import { sortOldestFirst } from "@/domain/history/sessionOrder";
import { getErrorCode, isRefusal } from "@/domain/leaderboard/requestError";
import { buildSubmission, isInSubmittedTotal } from "@/domain/leaderboard/submissions";
import type { LeaderboardService } from "@/services/leaderboard/leaderboardService";
import type { AppStorage } from "@/services/storage/appStorage";
import {
  createDurableQueue,
  type DurableQueue,
  type QueueResult,
} from "@/services/storage/durableQueue";
import type { FollowUp } from "@/services/storage/sessions/sessionPages";
import { createStoredValue } from "@/services/storage/storedValue";
import { submitScoresRequestSchema } from "@shared/scores";

import type { Refusal } from "./membership";
import { loadAllSessions } from "../history/allSessions";
import type { HistoryStore } from "../history/historyStore";

const scoreChangeSchema = z.object({
  sessionId: z.string(),
  /** Null withdraws the session's scores. */
  submission: submitScoresRequestSchema.nullable(),
});

type ScoreChange = z.infer<typeof scoreChangeSchema>;

interface ScoreQueue extends Pick<DurableQueue<ScoreChange>, "load" | "drain" | "onItemsChange"> {
  /** Queues the session's own change, and a correction of each total that counts the session. */
  enqueueFollowUp(followUp: FollowUp): Promise<void>;
  clear(): Promise<void>;
}

/** Keeps the list of IDs below the size limit of one stored value. */
const MAX_SUBMITTED_ID_COUNT = 10_000;

export function createScoreQueue(dependencies: {
  storage: AppStorage;
  history: HistoryStore;
  /** Throws while no request is allowed. */
  getService(): LeaderboardService;
  onSent(): void;
  onRefusal(refusal: Refusal): Promise<void>;
}): ScoreQueue {
  const { storage, history, getService, onSent, onRefusal } = dependencies;
  const queue = createDurableQueue(storage, {
    key: "leaderboard:queue",
    version: 1,
    itemSchema: scoreChangeSchema,
    handleItem: sendChange,
  });
  // A correction must not publish a session that was saved before joining.
  const storedSubmittedIds = createStoredValue<string[]>(storage, {
    key: "leaderboard:submittedSessionIds",
    version: 1,
    schema: z.array(z.string()),
    defaultValue: [],
  });

  async function sendChange({ sessionId, submission }: ScoreChange): Promise<QueueResult> {
    try {
      const service = getService();
      await (submission ? service.submitScores(submission) : service.withdrawScores(sessionId));
      onSent();
      return "done";
    } catch (error) {
      if (!isRefusal(error)) return "retry";
      const scoreRefusal = getErrorCode(error) === "future_score" ? "futureScore" : "score";
      await onRefusal(submission ? scoreRefusal : "withdrawal");
      return "drop";
    }
  }

  async function enqueueFollowUp({ id, kind, session }: FollowUp): Promise<void> {
    if (session.logbookId !== null) return;
    await loadAllSessions(history);
    const submittedIds = await storedSubmittedIds.update((ids) =>
      kind === "saved" && !ids.includes(session.id)
        ? [...ids, session.id].slice(-MAX_SUBMITTED_ID_COUNT)
        : ids,
    );

    const { sessions } = history.getState();
    const affectedSessions = sessions.filter(
      (other) => isInSubmittedTotal(session, other) && submittedIds.includes(other.id),
    );
    const changes = sortOldestFirst(affectedSessions).map((affectedSession) => ({
      sessionId: affectedSession.id,
      submission: buildSubmission(affectedSession, sessions),
    }));
    if (kind === "deleted") {
      await queue.cancel((change) => change.sessionId === session.id && change.submission !== null);
      // Also after a cancelled submission, which can have timed out and still been stored.
      changes.unshift({ sessionId: session.id, submission: null });
    }
    await queue.enqueue(id, changes);
  }

  return {
    load: queue.load,
    drain: queue.drain,
    onItemsChange: queue.onItemsChange,
    enqueueFollowUp,
    async clear() {
      await queue.cancel(() => true);
      await storedSubmittedIds.remove();
    },
  };
}
