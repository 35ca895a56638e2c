import { useEffect } from "react";

import type { Session } from "@/domain/session/session";

import { useAppStore } from "./useAppStore";

/**
 * Loads the whole history, newest first, and returns null until it is complete. Personal bests and
 * lifetime totals would be wrong for the recent sessions that are loaded at launch.
 */
export function useAllSessions(): Session[] | null {
  const loadAll = useAppStore("history", (state) => state.loadAll);
  useEffect(() => void loadAll(), [loadAll]);
  return useAppStore("history", (state) => (state.isComplete ? state.sessions : null));
}
