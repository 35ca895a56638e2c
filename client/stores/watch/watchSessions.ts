import { isInProgress } from "@/domain/session/sessionState";
import { decodeMetadata } from "@/domain/watch/sessionMetadata";
import type { Clock } from "@/services/clock/clock";
import type { WatchLink } from "@/services/watch/watchLink";

import type { MonitorStore } from "../monitorStore";
import type { RecordingStore } from "../recordingStore";
import type { SettingsStore } from "../settingsStore";

/** Answers the watch's Start button, and mirrors each session that the watch reports. */
export function subscribeWatchSessions(dependencies: {
  link: WatchLink;
  clock: Clock;
  monitor: MonitorStore;
  recording: RecordingStore;
  settings: SettingsStore;
  isAcknowledged(sessionId: string): boolean;
}): void {
  const { link, clock, monitor, recording, settings, isAcknowledged } = dependencies;

  link.onStartRequest((sessionId) => {
    if (isAcknowledged(sessionId)) return;
    const { linkStatus, isSessionActive } = monitor.getState();
    // The next status of a monitor session is the answer.
    if (isSessionActive) return;
    if (linkStatus === "connected") void recording.getState().start({ source: "monitor" });
    else void link.start(sessionId, { plan: [], metadata: null });
  });

  link.onLiveStats(({ sessionId, stats, startedAtEpochMs, metadata }) => {
    const { options, openMirror } = recording.getState();
    const isNewSession = sessionId !== options?.id && !isAcknowledged(sessionId);
    if (!isNewSession || !isInProgress(stats.state)) return;
    const { autoPause, weightKg, onboarded } = settings.getState().settings;
    if (!onboarded) return;
    openMirror({
      ...decodeMetadata(metadata),
      id: sessionId,
      source: "watch",
      startedAtMs: startedAtEpochMs,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(),
      autoPause,
      weightKg,
    });
  });
}
