import type { Session } from "@/domain/session/session";

import type { HistoryStore } from "./historyStore";

/** Rejects when a part of the history is unreadable, so that no caller treats a partial list as complete. */
export async function loadAllSessions(history: HistoryStore): Promise<Session[]> {
  if (!(await history.getState().loadAll())) throw new Error("The history cannot be read");
  return history.getState().sessions;
}
