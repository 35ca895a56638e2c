import { getLiveStatus, type LiveStatus } from "@/domain/coaching/liveStatus";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { HapticPattern, Haptics } from "@/services/haptics/haptics";

import type { RecordingStore } from "../recording/recordingStore";

const ALERT_HAPTICS = {
  skiingWhilePaused: "warning",
  monitorLost: "warning",
  monitorReturned: "success",
  monitorTimedOut: "warning",
  watchLost: "warning",
} satisfies Record<string, HapticPattern>;

type SessionAlert = keyof typeof ALERT_HAPTICS;

/** Limits the repetition of one alert, for an unstable link or an athlete who keeps skiing. */
const ALERT_INTERVAL_MS = 15_000;

function getLinkAlert(status: LiveStatus, previousStatus: LiveStatus): SessionAlert | null {
  if (status === previousStatus) return null;
  if (status === "monitorReconnecting") return "monitorLost";
  if (status === "monitorTimedOut") return "monitorTimedOut";
  if (status === "watchDisconnected") return "watchLost";
  return previousStatus === "monitorReconnecting" && status !== "paused" ? "monitorReturned" : null;
}

/** Tells an athlete who is not looking at the phone that their meters are not being recorded. */
export function subscribeSessionAlerts(dependencies: {
  recording: RecordingStore;
  clock: Clock;
  haptics: Haptics;
  speakText(text: string): void;
}): void {
  const { recording, clock, haptics, speakText } = dependencies;
  const lastAlertTimesMs: Partial<Record<SessionAlert, number>> = {};

  function playAlert(alert: SessionAlert): void {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - (lastAlertTimesMs[alert] ?? -Infinity) < ALERT_INTERVAL_MS) return;
    lastAlertTimesMs[alert] = nowMs;
    haptics.playPattern(ALERT_HAPTICS[alert]);
    speakText(i18n.t(`coaching:alerts.${alert}`));
  }

  recording.subscribe(({ live, options }, { live: previousLive }) => {
    if (!live || !previousLive || !options || live.state === "finished") return;
    if (live.strokesWhilePaused > previousLive.strokesWhilePaused) playAlert("skiingWhilePaused");

    const linkAlert = getLinkAlert(
      getLiveStatus(live, options.source),
      getLiveStatus(previousLive, options.source),
    );
    if (linkAlert) playAlert(linkAlert);
  });
}
