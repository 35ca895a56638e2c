import { createStore, type StoreApi } from "zustand/vanilla";

import { applyStanding, INITIAL_ANNOUNCER, type RaceCue } from "@/domain/race/announcer";
import { createEvenGhost, findBestEffort, getMarkSeconds, getRace } from "@/domain/race/ghost";
import { getRaceResult } from "@/domain/race/result";
import { getStanding, type Standing } from "@/domain/race/standing";
import type { RecordedSession } from "@/domain/session/recordedSession";
import type { RaceDistanceM, RaceGhost, SessionSource } from "@/domain/session/session";
import { formatResultTitle } from "@/format/race";
import { i18n } from "@/locales/i18n";
import type { HapticPattern, Haptics } from "@/services/haptics/haptics";
import type { Voice } from "@/services/voice/voice";

import type { HistoryStore } from "./history/historyStore";
import type { RecordingStore } from "./recording/recordingStore";
import type { SettingsStore } from "./settingsStore";
import type { ToastStore } from "./toastStore";

interface RaceRequest {
  distanceM: RaceDistanceM;
  source: SessionSource;
  /** Replaces the ghost of the athlete's best. */
  friendGhost?: RaceGhost;
}

interface RaceState {
  /** Null unless the recording store holds a race. */
  standing: Standing | null;
  isStarting: boolean;
  /** Resolves to false, and shows the reason, when the race did not start. */
  startRace(request: RaceRequest): Promise<boolean>;
}

export type RaceStore = StoreApi<RaceState>;

const CUE_HAPTICS: Record<RaceCue, HapticPattern> = {
  leadTaken: "success",
  leadLost: "warning",
  finalStretch: "impact",
};

/** The longest interval between two distance readings of an athlete in motion. */
const READING_INTERVAL_SECONDS = 1.5;

/** Moving time also advances between readings, when the ghost alone would seem to gain. */
function isBetweenReadings(standing: Standing, previous: Standing): boolean {
  const elapsedSeconds = standing.seconds - previous.seconds;
  return standing.athleteM === previous.athleteM && elapsedSeconds < READING_INTERVAL_SECONDS;
}

/** Starts races, and follows the recording store with the standing and its announcements. */
export function createRaceStore(dependencies: {
  recording: RecordingStore;
  history: HistoryStore;
  settings: SettingsStore;
  toast: ToastStore;
  haptics: Haptics;
  voice: Voice;
}): RaceStore {
  const { recording, history, settings, toast, haptics, voice } = dependencies;
  let announcer = INITIAL_ANNOUNCER;

  const store = createStore<RaceState>((set, get) => ({
    standing: null,
    isStarting: false,
    async startRace(request) {
      if (get().isStarting) return false;
      set({ isStarting: true });
      return startRecording(request).finally(() => set({ isStarting: false }));
    },
  }));

  async function loadGhost({ distanceM, source }: RaceRequest): Promise<RaceGhost | null> {
    if (!(await history.getState().loadAll())) return null;
    const best = findBestEffort(history.getState().sessions, distanceM, source);
    const ghost = createEvenGhost(distanceM, best);
    if (!best) return ghost;
    // Without a readable timeline, the ghost still finishes in the best's time.
    const timeline = await history
      .getState()
      .loadTimeline(best.session)
      .catch(() => null);
    return timeline ? { ...ghost, markSeconds: getMarkSeconds(timeline, best.window) } : ghost;
  }

  async function startRecording(request: RaceRequest): Promise<boolean> {
    const ghost = request.friendGhost ?? (await loadGhost(request));
    if (!ghost) {
      toast.getState().showToast("error", i18n.t("race:setup.bestUnreadable"));
      return false;
    }
    const { source, distanceM } = request;
    return recording.getState().start({ source, arcadeTarget: distanceM, ghost });
  }

  function playAnnouncement(text: string, pattern: HapticPattern): void {
    haptics.playPattern(pattern);
    if (settings.getState().settings.voice) voice.speakText(text);
  }

  function announceResult({ session, timeline }: RecordedSession): void {
    const result = getRaceResult(session, timeline);
    if (!result || result.outcome === "stopped") return;
    playAnnouncement(formatResultTitle(result), result.outcome === "won" ? "success" : "impact");
  }

  function updateStanding(standing: Standing): void {
    const previous = store.getState().standing;
    if (previous && isBetweenReadings(standing, previous)) return;
    store.setState({ standing });
    announcer = previous ? applyStanding(announcer, standing, previous) : INITIAL_ANNOUNCER;
    if (announcer.cue) {
      playAnnouncement(i18n.t(`race:cues.${announcer.cue}`), CUE_HAPTICS[announcer.cue]);
    }
  }

  recording.subscribe(({ options, live, finished }, previous) => {
    const race = options && getRace(options);
    if (!race || !live) {
      if (store.getState().standing) store.setState({ standing: null });
    } else if (!finished) {
      updateStanding(getStanding(race, live));
    } else if (previous.live && !previous.finished) {
      announceResult(finished);
    }
  });

  return store;
}
