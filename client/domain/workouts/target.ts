import { PACE_DISTANCE_M } from "@/domain/session/pace";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import type { TimelinePoint } from "@/domain/session/timeline";

export type TargetPosition = "ahead" | "level" | "behind";

/** A smaller lead is within the variation of speed during one stroke. */
const LEVEL_TOLERANCE_SECONDS = 0.5;

/** The time that the target pace needs for `length`, minus the time taken. Null without a target. */
export function getLeadSeconds(
  length: TimelinePoint,
  plan: PlannedSegment | null | undefined,
): number | null {
  if (!plan?.targetPaceSeconds) return null;
  return (length.distanceM * plan.targetPaceSeconds) / PACE_DISTANCE_M - length.seconds;
}

export function getTargetPosition(leadSeconds: number): TargetPosition {
  if (Math.abs(leadSeconds) < LEVEL_TOLERANCE_SECONDS) return "level";
  return leadSeconds > 0 ? "ahead" : "behind";
}
