import { PACE_DISTANCE_M } from "@/domain/session/pace";
import { isGuidedWorkout, isNearWorkoutCue } from "@/domain/workouts/cues";
import { formatSpokenDuration } from "@/format/durations";
import { i18n } from "@/locales/i18n";
import type { Voice } from "@/services/voice/voice";

import type { RecordingStore } from "../recording/recordingStore";
import type { SettingsStore } from "../settingsStore";

export function subscribeSpokenSplits(dependencies: {
  recording: RecordingStore;
  settings: SettingsStore;
  voice: Voice;
}): void {
  const { recording, settings, voice } = dependencies;

  recording.subscribe(({ live, options }, { live: previousLive }) => {
    if (!live || !previousLive || !options || live.lastSplitSeconds === null) return;
    if (live.completedSplitCount <= previousLive.completedSplitCount) return;
    const { spokenSplits, voice: areCuesSpoken } = settings.getState().settings;
    if (!spokenSplits) return;
    if (areCuesSpoken && isGuidedWorkout(options) && isNearWorkoutCue(live.segment)) return;
    voice.speakText(
      i18n.t("coaching:split.announcement", {
        distanceM: live.completedSplitCount * PACE_DISTANCE_M,
        time: formatSpokenDuration(live.lastSplitSeconds),
      }),
    );
  });
}
