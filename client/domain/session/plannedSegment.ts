export type SegmentKind = "work" | "rest";

/** The amount that ends a segment. */
export interface SegmentGoal {
  unit: "meters" | "seconds" | "kcal";
  amount: number;
}

/**
 * One step of a session's plan. A free session has an empty plan, a race has one work segment,
 * and intervals alternate work and rest. The session finishes with the last segment.
 */
export interface PlannedSegment {
  kind: SegmentKind;
  goal: SegmentGoal;
  /** Seconds per 500 m. */
  targetPaceSeconds: number | null;
  targetSpm: number | null;
}
