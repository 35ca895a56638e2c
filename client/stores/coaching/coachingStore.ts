import { createStore, type StoreApi } from "zustand/vanilla";

import {
  applyBreak,
  applyStroke,
  INITIAL_COACH,
  type Coach,
  type TechniqueFeedback,
} from "@/domain/coaching/coach";
import { getTargetRateRange, type StrokeRateRange } from "@/domain/coaching/techniqueFaults";
import type { LiveValues } from "@/domain/recording/liveValues";
import { isInProgress } from "@/domain/session/sessionState";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { Haptics } from "@/services/haptics/haptics";
import type { Voice } from "@/services/voice/voice";

import { subscribeSessionAlerts } from "./sessionAlerts";
import { subscribeSpokenSplits } from "./spokenSplits";
import { subscribeWorkoutCues } from "./workoutCues";
import type { RecordingStore } from "../recording/recordingStore";
import type { SettingsStore } from "../settingsStore";

interface CoachingState {
  feedback: TechniqueFeedback;
}

export type CoachingStore = StoreApi<CoachingState>;

function isWorking(live: LiveValues): boolean {
  return live.state === "running" && !live.isLinkLost && live.segment.kind === "work";
}

/** Follows the recording store with technique cues, alerts, spoken splits and workout cues. */
export function createCoachingStore(dependencies: {
  recording: RecordingStore;
  settings: SettingsStore;
  clock: Clock;
  haptics: Haptics;
  voice: Voice;
}): CoachingStore {
  const { recording, settings, clock, haptics, voice } = dependencies;
  const store = createStore<CoachingState>(() => ({ feedback: INITIAL_COACH.feedback }));
  let coach = INITIAL_COACH;

  function speakText(text: string): void {
    if (settings.getState().settings.voice) voice.speakText(text);
  }

  function setCoach(nextCoach: Coach): void {
    coach = nextCoach;
    if (coach.spokenCue) speakText(i18n.t(`coaching:cues.${coach.spokenCue}`));
    if (coach.feedback !== store.getState().feedback) store.setState({ feedback: coach.feedback });
  }

  function getRateRange({ segment }: LiveValues): StrokeRateRange {
    if (segment.plan?.targetSpm) return getTargetRateRange(segment.plan.targetSpm);
    const { minSpm, maxSpm } = settings.getState().settings;
    // A racer sprints on purpose, so no rate is too high.
    return { minSpm, maxSpm: recording.getState().options?.arcadeTarget ? Infinity : maxSpm };
  }

  function handleStroke(live: LiveValues): void {
    const { movingSeconds, distanceM, spm, speedMps } = live;
    if (spm === null || speedMps === null) return;
    const reading = { movingSeconds, distanceM, spm, speedMps };
    setCoach(applyStroke(coach, reading, getRateRange(live), clock.getMonotonicMs()));
  }

  recording.subscribe(({ live }, { live: previousLive }) => {
    if (!live || !previousLive) {
      setCoach(INITIAL_COACH);
    } else if (isInProgress(previousLive.state) && !isInProgress(live.state)) {
      voice.cancelSpeech();
    } else if (!isWorking(live) || live.segment.planIndex !== previousLive.segment.planIndex) {
      setCoach(applyBreak(coach));
    } else if (live.strokes > previousLive.strokes) {
      handleStroke(live);
    }
  });
  subscribeSessionAlerts({ recording, clock, haptics, speakText });
  subscribeSpokenSplits({ recording, settings, voice });
  subscribeWorkoutCues({ recording, settings, haptics, voice });

  return store;
}
