import { isInProgress } from "@/domain/session/sessionState";

import type { RecordingStore } from "./recordingStore";

/** Calls `listener` when a session starts or ceases to be in progress. A pause is no change. */
export function subscribeSessionActivity(
  recording: RecordingStore,
  listener: (isSessionActive: boolean) => void,
): void {
  recording.subscribe((state, previousState) => {
    const isSessionActive = isInProgress(state.sessionState);
    if (isSessionActive !== isInProgress(previousState.sessionState)) listener(isSessionActive);
  });
}
