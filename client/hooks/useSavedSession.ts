import { useState } from "react";

import type { Session } from "@/domain/session/session";

import { useAppStore } from "./useAppStore";

/**
 * Undefined until the session is loaded, and for an unknown ID. After a deletion it keeps the last
 * value, so that a closing screen keeps its content.
 */
export function useSavedSession(sessionId: string): Session | undefined {
  const storedSession = useAppStore("history", (state) =>
    state.sessions.find(({ id }) => id === sessionId),
  );
  const [lastSession, setLastSession] = useState(storedSession);
  if (storedSession && storedSession !== lastSession) setLastSession(storedSession);
  return storedSession ?? (lastSession?.id === sessionId ? lastSession : undefined);
}
