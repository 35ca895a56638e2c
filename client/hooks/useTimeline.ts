import { useEffect, useState } from "react";

import type { Session } from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";

import { useAppStore } from "./useAppStore";

/** "absent" is an imported session, or one whose stored timeline is damaged. */
export type TimelineResult =
  | { status: "loading" | "absent" }
  | { status: "failed"; retry: () => void }
  | { status: "loaded"; timeline: Timeline };

/** Loads the timeline of a saved session, and again when its distance is corrected. */
export function useTimeline({ id, startedAt, distanceM }: Session): TimelineResult {
  const loadTimeline = useAppStore("history", (state) => state.loadTimeline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState<{ requestKey: string; result: TimelineResult }>();
  const requestKey = `${id}:${distanceM}:${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    function setResult(result: TimelineResult): void {
      if (isCurrent) setResponse({ requestKey, result });
    }
    loadTimeline({ id, startedAt }).then(
      (timeline) => setResult(timeline ? { status: "loaded", timeline } : { status: "absent" }),
      () => setResult({ status: "failed", retry: () => setAttemptCount((count) => count + 1) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [id, startedAt, requestKey, loadTimeline]);

  return response?.requestKey === requestKey ? response.result : { status: "loading" };
}
