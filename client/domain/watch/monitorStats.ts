import type { LiveValues } from "@/domain/recording/liveValues";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import type { LiveStats } from "@watch/messages";

function getSegmentStats(live: LiveValues, segmentCount: number): LiveStats["segment"] {
  const { planIndex, plan, remaining } = live.segment;
  if (planIndex === null || plan === null) return null;
  return { index: planIndex, count: segmentCount, plan, remainingAmount: remaining ?? 0 };
}

/** A monitor session's values, as the watch displays them. */
export function getMonitorStats(live: LiveValues, plan: readonly PlannedSegment[]): LiveStats {
  return {
    state: live.state,
    movingSeconds: live.movingSeconds,
    distanceM: live.distanceM,
    strokes: live.strokes,
    paceSeconds: live.paceSeconds,
    averagePaceSeconds: live.avgPaceSeconds,
    spm: live.spm,
    hr: live.hr,
    activeKcal: live.kcal,
    segment: getSegmentStats(live, plan.length),
  };
}
