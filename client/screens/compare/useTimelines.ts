import { useEffect, useState } from "react";

import type { Session } from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";
import { useAppStore } from "@/hooks/useAppStore";

export type TimelinesResult =
  | { status: "loading" }
  | { status: "failed"; retry: () => void }
  | { status: "loaded"; timelines: (Timeline | null)[] };

/** One timeline per session, or null where it has none. A new `sessions` array loads them again. */
export function useTimelines(sessions: readonly Session[]): TimelinesResult {
  const loadTimeline = useAppStore("history", (state) => state.loadTimeline);
  const [response, setResponse] = useState<{
    sessions: readonly Session[];
    result: TimelinesResult;
  }>();

  useEffect(() => {
    let isCurrent = true;
    async function loadTimelines(): Promise<void> {
      const result = await Promise.all(sessions.map((session) => loadTimeline(session))).then(
        (timelines): TimelinesResult => ({ status: "loaded", timelines }),
        (): TimelinesResult => ({ status: "failed", retry: () => void loadTimelines() }),
      );
      if (isCurrent) setResponse({ sessions, result });
    }
    void loadTimelines();
    return () => {
      isCurrent = false;
    };
  }, [loadTimeline, sessions]);

  return response?.sessions === sessions ? response.result : { status: "loading" };
}
