import { z } from "zod";

import { clamp, EPSILON } from "@/domain/session/arithmetic";
import { PACE_DISTANCE_M } from "@/domain/session/pace";
import type { TimelinePoint } from "@/domain/session/timeline";

export const liveSplitSchema = z.object({
  completedCount: z.number(),
  /** The work time at which the current split began. */
  startSeconds: z.number(),
  lastSeconds: z.number().nullable(),
});

/** The running count of 500 m splits, kept so that live values need no search of the samples. */
type LiveSplit = z.infer<typeof liveSplitSchema>;

/** Completes each split that `step` crosses. `work` is the total of work before `step`. */
export function advanceSplit(
  split: LiveSplit,
  work: TimelinePoint,
  step: TimelinePoint,
): LiveSplit {
  const remainingM = (split.completedCount + 1) * PACE_DISTANCE_M - work.distanceM;
  if (step.distanceM === 0 || remainingM > step.distanceM + EPSILON) return split;
  const endSeconds = work.seconds + clamp(remainingM / step.distanceM, 0, 1) * step.seconds;
  const next = {
    completedCount: split.completedCount + 1,
    startSeconds: endSeconds,
    lastSeconds: endSeconds - split.startSeconds,
  };
  return advanceSplit(next, work, step);
}

/** From 0 to 1. */
export function getSplitProgress({ completedCount }: LiveSplit, workDistanceM: number): number {
  return clamp(workDistanceM / PACE_DISTANCE_M - completedCount, 0, 1);
}
