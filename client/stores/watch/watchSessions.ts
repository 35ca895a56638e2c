import { canSaveSession } from "@/domain/session/minimumLength";
import { isInProgress } from "@/domain/session/sessionState";
import { decodeMetadata } from "@/domain/watch/sessionMetadata";
import { formatMeters } from "@/format/quantities";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { WatchLink } from "@/services/watch/watchLink";

import type { MonitorStore } from "../devices/monitorStore";
import type { HealthStore } from "../health/healthStore";
import { getReview } from "../recording/recordingState";
import type { RecordingStore } from "../recording/recordingStore";
import type { SettingsStore } from "../settingsStore";
import type { ToastStore } from "../toastStore";

/** Answers the watch's Start button, and mirrors each session that the watch reports. */
export function subscribeWatchSessions(dependencies: {
  link: WatchLink;
  clock: Clock;
  health: HealthStore;
  monitor: MonitorStore;
  recording: RecordingStore;
  settings: SettingsStore;
  toast: ToastStore;
  isAcknowledged(sessionId: string): boolean;
}): void {
  const { link, clock, health, monitor, recording, settings, toast, isAcknowledged } = dependencies;
  /** The watch session that last called `closeReview`. A failure is not repeated for each status. */
  let reviewClosingSessionId: string | null = null;

  /**
   * An athlete who starts again on the watch cannot see Summary, which would block the new session.
   * Save is its default, and a session below the minimum length has no option but Discard.
   */
  async function closeReview(newSessionId: string, startedAtMs: number): Promise<void> {
    const { save, discard } = recording.getState();
    const session = getReview(recording.getState())?.session;
    if (!session || newSessionId === reviewClosingSessionId) return;
    if (startedAtMs < Date.parse(session.endedAt)) return;
    reviewClosingSessionId = newSessionId;
    if (!canSaveSession(session)) {
      await discard();
    } else if (await save()) {
      const distance = formatMeters(session.distanceM, session.distanceEstimated);
      toast.getState().showToast("success", i18n.t("watch:previousSessionSaved", { distance }));
    }
  }

  async function answerStartRequest(sessionId: string): Promise<void> {
    // The next status of a monitor session is the answer.
    if (isAcknowledged(sessionId) || monitor.getState().isSessionActive) return;
    if (monitor.getState().linkStatus === "connected") {
      await closeReview(sessionId, clock.getEpochMs());
      await recording.getState().start({ source: "monitor" });
    } else {
      await link.start(sessionId, { plan: [], metadata: null });
    }
  }

  link.onStartRequest((sessionId) => void answerStartRequest(sessionId));

  link.onLiveStats(({ sessionId, stats, startedAtEpochMs, metadata }) => {
    const { options, openMirror } = recording.getState();
    const isNewSession = sessionId !== options?.id && !isAcknowledged(sessionId);
    if (!isNewSession || !isInProgress(stats.state)) return;
    const { autoPause, weightKg, onboarded } = settings.getState().settings;
    if (!onboarded) return;
    // While a review closes, `openMirror` has no effect, and the next status opens the mirror.
    void closeReview(sessionId, startedAtEpochMs);
    openMirror({
      ...decodeMetadata(metadata),
      id: sessionId,
      source: "watch",
      startedAtMs: startedAtEpochMs,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(),
      autoPause,
      weightKg: health.getState().weightKg ?? weightKg,
    });
  });
}
