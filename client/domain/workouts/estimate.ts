import { sumBy } from "@/domain/session/arithmetic";
import { estimateKcal, estimatePowerW } from "@/domain/session/calories";
import { PACE_DISTANCE_M } from "@/domain/session/pace";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";

/** The pace of a recreational athlete, assumed for work without a target. */
const ASSUMED_PACE_SECONDS = 135;
const ESTIMATE_STEP_M = 10;

interface PlanEstimate {
  /** Work and rest. */
  seconds: number;
  /** False when `seconds` depends on the athlete's pace. */
  isTimeExact: boolean;
  workDistanceM: number;
  isDistanceExact: boolean;
}

export function getPlannedSpeedMps({ kind, targetPaceSeconds }: PlannedSegment): number {
  return kind === "rest" ? 0 : PACE_DISTANCE_M / (targetPaceSeconds ?? ASSUMED_PACE_SECONDS);
}

export function estimateSegmentSeconds(segment: PlannedSegment): number {
  const { unit, amount } = segment.goal;
  if (unit === "seconds") return amount;
  const speedMps = getPlannedSpeedMps(segment);
  if (unit === "meters") return amount / speedMps;
  return amount / estimateKcal(estimatePowerW(speedMps), DEFAULT_SETTINGS.weightKg, 1);
}

export function estimatePlan(plan: readonly PlannedSegment[]): PlanEstimate {
  const isDistanceExact = plan.every(({ kind, goal }) => kind === "rest" || goal.unit === "meters");
  const stepM = isDistanceExact ? 1 : ESTIMATE_STEP_M;
  const distanceM = sumBy(
    plan,
    (segment) => estimateSegmentSeconds(segment) * getPlannedSpeedMps(segment),
  );
  return {
    seconds: sumBy(plan, estimateSegmentSeconds),
    isTimeExact: plan.every(({ goal }) => goal.unit === "seconds"),
    workDistanceM: Math.round(distanceM / stepM) * stepM,
    isDistanceExact,
  };
}
