import type { PlannedSegment, SegmentGoal } from "@/domain/session/plannedSegment";

import type { LiveStats } from "./messages";

/** A position in a session, in every unit that a goal can have. */
export type Totals = Record<SegmentGoal["unit"], number>;

export interface PlanProgress {
  /** Undefined in a free session and after the last segment. */
  getSegment(): PlannedSegment | undefined;
  /** Infinity when the current segment has no goal in `unit`. */
  getRemainingAmount(unit: SegmentGoal["unit"], totals: Totals): number;
  /** Ends the current segment at `end`, where the next one starts. */
  completeSegment(end: Totals): void;
  isComplete(): boolean;
  getCompletedDurationsSeconds(): readonly number[];
  getAveragePaceSeconds(totals: Totals): number | null;
  getSegmentStats(totals: Totals): LiveStats["segment"];
}

export function interpolateTotals(start: Totals, end: Totals, fraction: number): Totals {
  return {
    seconds: start.seconds + (end.seconds - start.seconds) * fraction,
    meters: start.meters + (end.meters - start.meters) * fraction,
    kcal: start.kcal + (end.kcal - start.kcal) * fraction,
  };
}

export function createPlanProgress(plan: readonly PlannedSegment[]): PlanProgress {
  const durationsSeconds: number[] = [];
  let index = 0;
  let start: Totals = { seconds: 0, meters: 0, kcal: 0 };
  let completedWorkSeconds = 0;
  let completedWorkDistanceM = 0;

  function getRemainingAmount(unit: SegmentGoal["unit"], totals: Totals): number {
    const goal = plan[index]?.goal;
    return goal?.unit === unit ? Math.max(0, start[unit] + goal.amount - totals[unit]) : Infinity;
  }

  function getWorkTotals(totals: Totals): { seconds: number; distanceM: number } {
    const end = plan[index]?.kind === "rest" ? start : totals;
    return {
      seconds: completedWorkSeconds + end.seconds - start.seconds,
      distanceM: completedWorkDistanceM + end.meters - start.meters,
    };
  }

  return {
    getSegment: () => plan[index],
    getRemainingAmount,
    completeSegment(end) {
      const work = getWorkTotals(end);
      completedWorkSeconds = work.seconds;
      completedWorkDistanceM = work.distanceM;
      durationsSeconds.push(end.seconds - start.seconds);
      start = end;
      index += 1;
    },
    isComplete: () => plan.length > 0 && index === plan.length,
    getCompletedDurationsSeconds: () => durationsSeconds,
    getAveragePaceSeconds(totals) {
      const work = getWorkTotals(totals);
      return work.distanceM > 0 ? (500 * work.seconds) / work.distanceM : null;
    },
    getSegmentStats(totals) {
      const segment = plan[index];
      if (!segment) return null;
      const remainingAmount = getRemainingAmount(segment.goal.unit, totals);
      return { index, count: plan.length, plan: segment, remainingAmount };
    },
  };
}
