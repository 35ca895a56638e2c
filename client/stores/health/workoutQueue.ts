import { z } from "zod";

import { canWriteWorkouts, type HealthAccess } from "@/domain/health/healthAccess";
import { buildHealthWorkout } from "@/domain/health/healthWorkout";
import type { Session } from "@/domain/session/session";
import { i18n } from "@/locales/i18n";
import type { HealthService } from "@/services/health/healthService";
import type { AppStorage } from "@/services/storage/appStorage";
import {
  createDurableQueue,
  type DurableQueue,
  type QueueResult,
} from "@/services/storage/durableQueue";
import type { FollowUp } from "@/services/storage/sessions/sessionPages";

import { loadAllSessions } from "../history/allSessions";
import type { HistoryStore } from "../history/historyStore";
import type { ToastStore } from "../toastStore";

const workoutChangeSchema = z.object({
  action: z.enum(["write", "delete"]),
  sessionId: z.string().min(1),
});

type WorkoutChange = z.infer<typeof workoutChangeSchema>;

/** Repeats each saved, corrected and deleted session in the health store. */
export function createWorkoutQueue(dependencies: {
  health: HealthService;
  storage: AppStorage;
  history: HistoryStore;
  toast: ToastStore;
  /** Resolves to null while the access is unknown, and never rejects. */
  refreshAccess(): Promise<HealthAccess | null>;
  onFailure(): void;
}): DurableQueue<WorkoutChange> {
  const { health, storage, history, toast, refreshAccess, onFailure } = dependencies;
  const queue = createDurableQueue(storage, {
    key: "health:queue",
    version: 1,
    itemSchema: workoutChangeSchema,
    handleItem: applyChange,
  });

  async function findSession(sessionId: string): Promise<Session | undefined> {
    const isMatch = ({ id }: Session): boolean => id === sessionId;
    return (
      history.getState().sessions.find(isMatch) ?? (await loadAllSessions(history)).find(isMatch)
    );
  }

  async function writeWorkout(sessionId: string): Promise<void> {
    const session = await findSession(sessionId);
    if (!session) return;
    const timeline = await history.getState().loadTimeline(session);
    const healthWorkoutId = await health.saveWorkout(buildHealthWorkout(session, timeline));
    // Without the ID, a deletion while access is off would leave the workout behind.
    if (!(await history.getState().updateSession(session, { healthWorkoutId }))) {
      throw new Error(`healthWorkoutId could not be stored for session ${sessionId}`);
    }
  }

  async function isWriteRefused(): Promise<boolean> {
    const access = await refreshAccess();
    return access !== null && !canWriteWorkouts(access);
  }

  async function applyChange({ action, sessionId }: WorkoutChange): Promise<QueueResult> {
    if (await isWriteRefused()) return "retry";
    try {
      await (action === "write" ? writeWorkout(sessionId) : health.deleteWorkout(sessionId));
      return "done";
    } catch (error) {
      if (health.isInvalidDataError(error)) {
        const name = i18n.t(`health:providers.${health.provider}`);
        toast.getState().showToast("error", i18n.t("health:changeRefused", { name }));
        return "drop";
      }
      onFailure();
      return "retry";
    }
  }

  async function enqueueFollowUp({ id, kind, session }: FollowUp): Promise<void> {
    if (session.logbookId !== null) return;
    let mayBeWritten = session.healthWorkoutId !== null;
    if (kind === "deleted") {
      await queue.cancel((change) => {
        const isPendingWrite = change.action === "write" && change.sessionId === session.id;
        // A failed write can have left part of the workout behind.
        mayBeWritten ||= isPendingWrite;
        return isPendingWrite;
      });
    }
    // Without access a session stays local, but a change to a written one waits for access.
    if (!mayBeWritten && (await isWriteRefused())) return;
    const action = kind === "deleted" ? "delete" : "write";
    await queue.enqueue(id, [{ action, sessionId: session.id }]);
    void queue.drain();
  }

  history.getState().addFollowUpListener(enqueueFollowUp);
  return queue;
}
