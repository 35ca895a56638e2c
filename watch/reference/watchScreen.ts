import { PACE_DISTANCE_M } from "@/domain/session/pace";
import { isInProgress } from "@/domain/session/sessionState";

import type { LiveStats } from "./messages";
import type { Haptic, WorkoutState } from "./watchPlatform";
import type { DecodeError } from "./wireFormat";

export type SyncState = "pending" | "synced" | "tooShort";
export type WatchProblem = DecodeError | "storageFailed";

/** Everything that a watch app displays. */
export interface WatchScreen {
  /** `starting` is the wait for the phone's answer to Start. */
  kind: "start" | "starting" | "live" | "done";
  todayDistanceM: number;
  /** Finished recordings that the phone has not acknowledged. */
  pendingCount: number;
  /** Null on `start` and `starting`. */
  stats: LiveStats | null;
  /** False when `stats` are a monitor's. */
  isEstimated: boolean;
  /** The athlete should hold their usual effort. */
  isCalibrating: boolean;
  isPhoneConnected: boolean;
  /** Null unless `done` shows the watch's own recording. */
  syncState: SyncState | null;
  problem: WatchProblem | null;
}

/** The signal for the change between two stats of one session. */
export function getHaptic(previous: LiveStats, current: LiveStats): Haptic | null {
  if (!isInProgress(current.state)) return isInProgress(previous.state) ? "finish" : null;
  if (current.segment?.index !== previous.segment?.index) return "segment";
  const previousSplitCount = Math.floor(previous.distanceM / PACE_DISTANCE_M);
  return Math.floor(current.distanceM / PACE_DISTANCE_M) > previousSplitCount ? "split" : null;
}

/** An auto-pause keeps the sensors on, since only they can end it. */
export function getWorkoutState(stats: LiveStats | null): WorkoutState {
  if (!stats || !isInProgress(stats.state)) return "ended";
  return stats.state === "paused" ? "paused" : "running";
}
