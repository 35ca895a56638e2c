import type { RecordingOptions } from "@/domain/recording/recording";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import type { Settings } from "@/domain/settings/settings";
import type { Clock } from "@/services/clock/clock";
import type { RandomSource } from "@/services/random/randomSource";

import type { StartOptions } from "./recordingState";

function getRacePlan(distanceM: number): PlannedSegment[] {
  const goal = { unit: "meters", amount: distanceM } as const;
  return [{ kind: "work", goal, targetPaceSeconds: null, targetSpm: null }];
}

export function buildRecordingOptions(
  { source = "monitor", plan, title = "", arcadeTarget = null, ghost = null }: StartOptions,
  context: {
    clock: Clock;
    random: RandomSource;
    settings: Settings;
    healthWeightKg: number | null;
  },
): RecordingOptions {
  const { clock, random, settings, healthWeightKg } = context;
  return {
    id: random.createUuid(),
    startedAtMs: clock.getEpochMs(),
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
    source,
    autoPause: settings.autoPause,
    weightKg: healthWeightKg ?? settings.weightKg,
    plan: plan ?? (arcadeTarget ? getRacePlan(arcadeTarget) : []),
    arcadeTarget,
    ghost,
    title,
  };
}
