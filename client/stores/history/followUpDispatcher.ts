import type { FollowUp } from "@/services/storage/sessions/sessionPages";
import type { SessionRepository } from "@/services/storage/sessions/sessionRepository";
import { didResolve } from "@/utils/didResolve";
import { createSerialExecutor } from "@/utils/serialExecutor";

/**
 * Stores its own work, typically with `queue.enqueue(followUp.id, items)`, and resolves without
 * waiting for that work. After a rejection or a crash it receives the same `id` again.
 */
export type FollowUpListener = (followUp: FollowUp) => Promise<void>;

interface FollowUpDispatcher {
  addListener(listener: FollowUpListener): void;
  /** Delivers the stored follow-ups in order, and removes each once every listener has it. */
  dispatchFollowUps(): void;
}

export function createFollowUpDispatcher(repository: SessionRepository): FollowUpDispatcher {
  const listeners: FollowUpListener[] = [];
  const runSerially = createSerialExecutor();

  async function deliverFollowUps(): Promise<void> {
    for (const followUp of repository.getFollowUps()) {
      await Promise.all(listeners.map((listener) => listener(followUp)));
      await repository.removeFollowUp(followUp);
    }
  }

  return {
    addListener: (listener) => void listeners.push(listener),
    // A follow-up that fails stays stored until the next change, foreground event or launch.
    dispatchFollowUps: () => void didResolve(runSerially(deliverFollowUps)),
  };
}
