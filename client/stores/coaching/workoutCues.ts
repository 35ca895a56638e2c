import type { LiveValues } from "@/domain/recording/liveValues";
import type { PlannedSegment, SegmentGoal } from "@/domain/session/plannedSegment";
import {
  GET_READY_SECONDS,
  getWorkoutCue,
  isGuidedWorkout,
  type WorkoutCue,
} from "@/domain/workouts/cues";
import { countWorkSegments } from "@/domain/workouts/plan";
import { formatSpokenDuration } from "@/format/durations";
import { i18n } from "@/locales/i18n";
import type { HapticPattern, Haptics } from "@/services/haptics/haptics";
import type { Voice } from "@/services/voice/voice";

import type { RecordingStore } from "../recording/recordingStore";
import type { SettingsStore } from "../settingsStore";

const CUE_HAPTICS: Record<WorkoutCue["type"], HapticPattern> = {
  work: "warning",
  rest: "success",
  getReady: "impact",
  countdown: "impact",
  complete: "success",
};

function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(" ");
}

function formatSpokenAmount({ unit, amount }: SegmentGoal): string {
  if (unit === "seconds") return formatSpokenDuration(amount);
  return i18n.t(`workouts:voice.${unit}`, { count: Math.round(amount) });
}

function formatWorkCue(work: PlannedSegment, number: number, count: number): string {
  const { goal, targetPaceSeconds, targetSpm } = work;
  return joinSentences(
    count > 1 &&
      i18n.t(number === count ? "workouts:voice.lastInterval" : "workouts:voice.interval", {
        number,
        count,
      }),
    i18n.t("workouts:voice.goal", { goal: formatSpokenAmount(goal) }),
    targetPaceSeconds !== null &&
      i18n.t("workouts:voice.targetPace", { pace: formatSpokenDuration(targetPaceSeconds) }),
    targetSpm !== null && i18n.t("workouts:voice.targetRate", { spm: targetSpm }),
  );
}

/** The result is the distance of a timed interval, and the time of any other. */
function formatRestCue(
  rest: PlannedSegment,
  work: PlannedSegment | undefined,
  { seconds, distanceM }: NonNullable<LiveValues["lastInterval"]>,
): string {
  const result: SegmentGoal =
    work?.goal.unit === "seconds"
      ? { unit: "meters", amount: distanceM }
      : { unit: "seconds", amount: seconds };
  return joinSentences(
    i18n.t("workouts:voice.rest", { duration: formatSpokenAmount(rest.goal) }),
    i18n.t("workouts:voice.result", { result: formatSpokenAmount(result) }),
  );
}

function formatCue(cue: WorkoutCue, live: LiveValues, plan: PlannedSegment[]): string | null {
  const { plan: current, planIndex, intervalNumber } = live.segment;
  if (current === null || planIndex === null) return null;
  switch (cue.type) {
    case "work":
      return formatWorkCue(current, intervalNumber, countWorkSegments(plan));
    case "rest":
      return live.lastInterval && formatRestCue(current, plan[planIndex - 1], live.lastInterval);
    case "getReady":
      return i18n.t("workouts:voice.getReady", { count: GET_READY_SECONDS });
    case "countdown":
      return String(cue.remainingSeconds);
    case "complete":
      return i18n.t("workouts:voice.complete");
  }
}

/** Announces each change of a guided workout, and counts down to it. */
export function subscribeWorkoutCues(dependencies: {
  recording: RecordingStore;
  settings: SettingsStore;
  haptics: Haptics;
  voice: Voice;
}): void {
  const { recording, settings, haptics, voice } = dependencies;

  recording.subscribe(({ live, options }, { live: previousLive }) => {
    if (!live || !previousLive || !options || !isGuidedWorkout(options)) return;
    const cue = getWorkoutCue(live, previousLive);
    if (!cue) return;
    haptics.playPattern(CUE_HAPTICS[cue.type]);
    const text = formatCue(cue, live, options.plan);
    if (text === null || !settings.getState().settings.voice) return;
    // A cue is only right at its moment, so it does not wait in the queue.
    voice.cancelSpeech();
    voice.speakText(text);
  });
}
