import { secondsInMinute } from "date-fns/constants";

import { PACE_DISTANCE_M } from "@/domain/session/pace";
import { i18n } from "@/locales/i18n";
import type { Voice } from "@/services/voice/voice";
import type { RecordingStore } from "@/stores/recordingStore";
import type { SettingsStore } from "@/stores/settingsStore";

/** Speech engines read "2:08" as a time of day, so the units are spelled out. */
function formatSpokenDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  return [
    minutes > 0 && i18n.t("coaching:split.minutes", { count: minutes }),
    seconds > 0 && i18n.t("coaching:split.seconds", { count: seconds }),
  ]
    .filter(Boolean)
    .join(" ");
}

export function subscribeSpokenSplits(dependencies: {
  recording: RecordingStore;
  settings: SettingsStore;
  voice: Voice;
}): void {
  const { recording, settings, voice } = dependencies;

  recording.subscribe(({ live }, { live: previousLive }) => {
    if (!live || !previousLive || live.lastSplitSeconds === null) return;
    if (live.completedSplitCount <= previousLive.completedSplitCount) return;
    if (!settings.getState().settings.spokenSplits) return;
    voice.speakText(
      i18n.t("coaching:split.announcement", {
        distanceM: live.completedSplitCount * PACE_DISTANCE_M,
        time: formatSpokenDuration(live.lastSplitSeconds),
      }),
    );
  });
}
