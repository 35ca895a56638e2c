import { createStore, type StoreApi } from "zustand/vanilla";

import { addToAverage, type AverageCurve, type ForceCurve } from "@/domain/technique/forceCurve";
import type { MonitorService } from "@/services/monitor/monitorService";

import type { RecordingStore } from "./recording/recordingStore";

/** The force curves of the current session. They are not stored. */
export interface TechniqueState {
  lastCurve: ForceCurve | null;
  /** Of the work segments. */
  average: AverageCurve | null;
  /** The monitor counts strokes but sends no curves. */
  isCurveMissing: boolean;
}

export type TechniqueStore = StoreApi<TechniqueState>;

const INITIAL_STATE: TechniqueState = { lastCurve: null, average: null, isCurveMissing: false };

/** More than one, since a curve with a lost packet is dropped. */
const MAX_MISSED_CURVE_COUNT = 3;

export function createTechniqueStore(dependencies: {
  monitor: MonitorService;
  recording: RecordingStore;
}): TechniqueStore {
  const { monitor, recording } = dependencies;
  const store = createStore(() => INITIAL_STATE);
  let missedCurveCount = 0;

  monitor.onForceCurve((curve) => {
    const { sessionState, live } = recording.getState();
    if (sessionState !== "running" && sessionState !== "autoPaused") return;
    missedCurveCount = 0;
    store.setState(({ average }) => ({
      lastCurve: curve,
      average: live?.segment.kind === "work" ? addToAverage(average, curve) : average,
      isCurveMissing: false,
    }));
  });

  recording.subscribe(({ options, live }, previousState) => {
    if (options?.id !== previousState.options?.id) {
      missedCurveCount = 0;
      store.setState(INITIAL_STATE);
    } else if (live?.strokes !== previousState.live?.strokes) {
      // The strokes of a lost link arrive in one step, and so count once.
      missedCurveCount++;
      if (missedCurveCount > MAX_MISSED_CURVE_COUNT) store.setState({ isCurveMissing: true });
    }
  });

  return store;
}
