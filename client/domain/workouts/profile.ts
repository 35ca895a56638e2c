import type { PlannedSegment } from "@/domain/session/plannedSegment";

import { estimatePlan, estimateSegmentSeconds, getPlannedSpeedMps } from "./estimate";

/** Positions and sizes are fractions of the whole profile. */
interface ProfileBar {
  start: number;
  width: number;
  height: number;
  isWork: boolean;
}

const REST_HEIGHT = 0.14;
const MIN_WORK_HEIGHT = 0.35;

/** Ranks work by target pace if the targets differ, else by target rate, else by duration. */
function createLevelScale(plan: readonly PlannedSegment[]): (segment: PlannedSegment) => number {
  const measures = [
    getPlannedSpeedMps,
    ({ targetSpm }: PlannedSegment) => targetSpm ?? 0,
    estimateSegmentSeconds,
  ];
  for (const measure of measures) {
    const values = plan.filter(({ kind }) => kind === "work").map(measure);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    if (max > min) return (segment) => (measure(segment) - min) / (max - min);
  }
  // A single piece is drawn low, as a line of steady work.
  return () => (plan.length > 1 ? 1 : 0);
}

/** A bar's width is its segment's share of the estimated time. */
export function getProfileBars(plan: readonly PlannedSegment[]): ProfileBar[] {
  const totalSeconds = estimatePlan(plan).seconds;
  const getLevel = createLevelScale(plan);
  let end = 0;
  return plan.map((segment) => {
    const start = end;
    const width = estimateSegmentSeconds(segment) / totalSeconds;
    const isWork = segment.kind === "work";
    const workHeight = MIN_WORK_HEIGHT + (1 - MIN_WORK_HEIGHT) * getLevel(segment);
    end += width;
    return { start, width, height: isWork ? workHeight : REST_HEIGHT, isWork };
  });
}
