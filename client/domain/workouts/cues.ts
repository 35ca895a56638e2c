import type { LiveSegment, LiveValues } from "@/domain/recording/liveValues";
import type { RecordingOptions } from "@/domain/recording/recording";

export type WorkoutCue =
  | { type: "work" | "rest" | "getReady" | "complete" }
  | { type: "countdown"; remainingSeconds: number };

const COUNTDOWN_SECONDS = 3;
export const GET_READY_SECONDS = 10;
// In a shorter segment these cues would cut off the announcement of the segment itself.
const MIN_SECONDS_WITH_COUNTDOWN = 10;
const MIN_SECONDS_WITH_GET_READY = 20;
/** The time that an announcement or a split takes to speak, with a margin. */
const UTTERANCE_SECONDS = 6;

/** A race also has a plan, but its own screen and announcements. */
export function isGuidedWorkout({ plan, arcadeTarget }: RecordingOptions): boolean {
  return plan.length > 0 && arcadeTarget === null;
}

function getCountdownCue(segment: LiveSegment, previous: LiveSegment): WorkoutCue | null {
  const goal = segment.plan?.goal;
  if (goal?.unit !== "seconds" || goal.amount < MIN_SECONDS_WITH_COUNTDOWN) return null;
  const remainingSeconds = Math.ceil(segment.remaining ?? 0);
  if (remainingSeconds === Math.ceil(previous.remaining ?? 0)) return null;
  if (remainingSeconds <= COUNTDOWN_SECONDS) return { type: "countdown", remainingSeconds };
  const hasGetReady = segment.kind === "rest" && goal.amount >= MIN_SECONDS_WITH_GET_READY;
  return hasGetReady && remainingSeconds === GET_READY_SECONDS ? { type: "getReady" } : null;
}

/** The cue for the change from `previous` to `live` in a guided workout. */
export function getWorkoutCue(live: LiveValues, previous: LiveValues): WorkoutCue | null {
  const { segment } = live;
  if (live.state === "finished") {
    return previous.state !== "finished" && segment.remaining === 0 ? { type: "complete" } : null;
  }
  const hasStarted = previous.isAwaitingFirstStroke && !live.isAwaitingFirstStroke;
  if (hasStarted || segment.planIndex !== previous.segment.planIndex) return { type: segment.kind };
  return getCountdownCue(segment, previous.segment);
}

/** Whether an utterance that starts now would overlap a cue at either end of `segment`. */
export function isNearWorkoutCue({ kind, seconds, progress }: LiveSegment): boolean {
  if (kind === "rest" || seconds < UTTERANCE_SECONDS) return true;
  const remainingSeconds = progress ? seconds / progress - seconds : Infinity;
  return remainingSeconds < UTTERANCE_SECONDS + COUNTDOWN_SECONDS;
}
