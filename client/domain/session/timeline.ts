import type { PlannedSegment, SegmentGoal, SegmentKind } from "./plannedSegment";

/** One sample per second of moving time, as columns of equal length. Index `t` is second `t`. */
export interface SampleColumns {
  /** Cumulative; 0 at index 0. */
  distanceM: number[];
  spm: number[];
  speedMps: number[];
  powerW: (number | null)[];
  hr: (number | null)[];
}

/** An exact position in a session: moving time and the cumulative distance at that time. */
export interface TimelinePoint {
  seconds: number;
  distanceM: number;
}

export interface Segment {
  kind: SegmentKind;
  start: TimelinePoint;
  end: TimelinePoint;
  strokes: number;
  /** The step of the plan that the segment followed, if any. */
  plan: PlannedSegment | null;
  /** Present in an interval or a rest that the monitor ran. It does not report every goal. */
  monitorInterval?: { goal: SegmentGoal | null };
}

export interface Pause {
  position: TimelinePoint;
  durationSeconds: number;
  /** Distance that the flywheel added during the pause. The session resumes that much further. */
  coastDistanceM: number;
}

/** Readings up to this far apart count as continuous. */
export const MAX_BRIDGED_GAP_SECONDS = 5;

/** A stretch without readings, whose distance is spread evenly. */
export interface Gap {
  start: TimelinePoint;
  end: TimelinePoint;
}

/** The detail of a session. It is stored apart from the summary and loaded on demand. */
export interface Timeline {
  samples: SampleColumns;
  /** Contiguous, from the session's start to its end. */
  segments: Segment[];
  pauses: Pause[];
  gaps: Gap[];
  /** The exact points at which the distance began or ceased to rise, which fall between samples. */
  motionEdges: TimelinePoint[];
  /** What remained of the plan at an early stop, starting with the last segment's own step. */
  unfinishedPlan: PlannedSegment[];
}
