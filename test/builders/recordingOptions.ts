import type { RecordingOptions } from "@/domain/recording/recording";
import type { PlannedSegment, SegmentGoal, SegmentKind } from "@/domain/session/plannedSegment";

/** A free monitor session with auto-pause, started at the Unix time 0. */
export function buildRecordingOptions(overrides: Partial<RecordingOptions> = {}): RecordingOptions {
  return {
    id: "session-1",
    startedAtMs: 0,
    utcOffsetMinutes: 0,
    source: "monitor",
    autoPause: true,
    weightKg: 75,
    plan: [],
    arcadeTarget: null,
    ghost: null,
    title: "",
    ...overrides,
  };
}

export function buildPlannedSegment(
  kind: SegmentKind,
  amount: number,
  unit: SegmentGoal["unit"],
): PlannedSegment {
  return { kind, goal: { unit, amount }, targetPaceSeconds: null, targetSpm: null };
}
