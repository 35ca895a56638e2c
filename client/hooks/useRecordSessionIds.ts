import { getRecordSessionIds } from "@/domain/personalBests/currentBests";

import { useAppStore } from "./useAppStore";

const NO_SESSION_IDS: ReadonlySet<string> = new Set();

/** The IDs of the sessions that hold a current personal best; empty until all are loaded. */
export function useRecordSessionIds(): ReadonlySet<string> {
  return useAppStore("history", ({ sessions, isComplete }) =>
    isComplete ? getRecordSessionIds(sessions) : NO_SESSION_IDS,
  );
}
