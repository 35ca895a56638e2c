import {
  findTechniqueFaults,
  ROLLING_WINDOW_SECONDS,
  TECHNIQUE_FAULTS,
  type StrokeRateRange,
  type StrokeReading,
  type TechniqueFault,
} from "./techniqueFaults";

/** "neutral" applies in a quiet period, and to a fault whose cue is throttled. */
export type TechniqueFeedback = TechniqueFault | "steady" | "neutral";

interface CueHistory {
  spokenCount: number;
  /** Consecutive strokes without the fault. */
  correctStrokeCount: number;
}

export interface Coach {
  feedback: TechniqueFeedback;
  /** The cue to speak for the latest stroke. */
  spokenCue: TechniqueFault | null;
  readings: StrokeReading[];
  remainingQuietStrokeCount: number;
  lastCueMs: number;
  cueHistories: Record<TechniqueFault, CueHistory>;
}

const CUE_INTERVAL_MS = 30_000;
const QUIET_STROKE_COUNT_AT_START = 10;
const QUIET_STROKE_COUNT_AFTER_BREAK = 3;
const MAX_SPOKEN_COUNT = 2;
// A rate that hovers at a limit crosses it every few strokes, which is not an effect of the cue.
const EFFECTIVE_CUE_STROKE_COUNT = 10;

const EMPTY_HISTORY: CueHistory = { spokenCount: 0, correctStrokeCount: 0 };

export const INITIAL_COACH: Coach = {
  feedback: "neutral",
  spokenCue: null,
  readings: [],
  remainingQuietStrokeCount: QUIET_STROKE_COUNT_AT_START,
  lastCueMs: -Infinity,
  cueHistories: { lowRate: EMPTY_HISTORY, highRate: EMPTY_HISTORY, paceDrop: EMPTY_HISTORY },
};

/** Applies to a pause, a rest and a lost link. The rolling average starts again afterwards. */
export function applyBreak(coach: Coach): Coach {
  return {
    ...coach,
    feedback: "neutral",
    spokenCue: null,
    readings: [],
    remainingQuietStrokeCount: Math.max(
      coach.remainingQuietStrokeCount,
      QUIET_STROKE_COUNT_AFTER_BREAK,
    ),
  };
}

/** Applies one stroke of a work segment. `nowMs` is monotonic. */
export function applyStroke(
  coach: Coach,
  reading: StrokeReading,
  range: StrokeRateRange,
  nowMs: number,
): Coach {
  const windowStartSeconds = reading.movingSeconds - ROLLING_WINDOW_SECONDS;
  const readings = [...coach.readings, reading].filter(
    ({ movingSeconds }) => movingSeconds >= windowStartSeconds,
  );
  if (coach.remainingQuietStrokeCount > 0) {
    return { ...coach, readings, remainingQuietStrokeCount: coach.remainingQuietStrokeCount - 1 };
  }

  const faults = findTechniqueFaults(readings, range);
  const cueHistories = countCorrectStrokes(coach.cueHistories, faults);
  return selectCue({ ...coach, readings, cueHistories, spokenCue: null }, faults, nowMs);
}

function countCorrectStrokes(
  previousHistories: Coach["cueHistories"],
  faults: TechniqueFault[],
): Coach["cueHistories"] {
  const histories = { ...previousHistories };
  for (const fault of TECHNIQUE_FAULTS) {
    const history = histories[fault];
    const correctStrokeCount = faults.includes(fault) ? 0 : history.correctStrokeCount + 1;
    const hadEffect = correctStrokeCount >= EFFECTIVE_CUE_STROKE_COUNT;
    histories[fault] = { correctStrokeCount, spokenCount: hadEffect ? 0 : history.spokenCount };
  }
  return histories;
}

function selectCue(coach: Coach, faults: TechniqueFault[], nowMs: number): Coach {
  if (faults.length === 0) return { ...coach, feedback: "steady" };

  const { cueHistories } = coach;
  const spokenCue = faults.find((fault) => cueHistories[fault].spokenCount < MAX_SPOKEN_COUNT);
  if (spokenCue && nowMs - coach.lastCueMs >= CUE_INTERVAL_MS) {
    const history = { correctStrokeCount: 0, spokenCount: cueHistories[spokenCue].spokenCount + 1 };
    return {
      ...coach,
      feedback: spokenCue,
      spokenCue,
      lastCueMs: nowMs,
      cueHistories: { ...cueHistories, [spokenCue]: history },
    };
  }

  // A cue that was given earlier stays on screen for as long as its fault lasts.
  const visibleCue =
    faults.find((fault) => fault === coach.feedback) ??
    faults.find((fault) => cueHistories[fault].spokenCount > 0);
  return { ...coach, feedback: visibleCue ?? "neutral" };
}
