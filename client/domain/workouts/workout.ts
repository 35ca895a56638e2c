import { z } from "zod";

import { MAX_TITLE_LENGTH } from "@/domain/history/sessionText";
import { sumBy } from "@/domain/session/arithmetic";
import { getPaceSeconds } from "@/domain/session/pace";
import type { SegmentGoal } from "@/domain/session/plannedSegment";
import type { NumberRange } from "@/domain/settings/settings";

/** Inclusive limits. The editor, storage and backups all validate with the schemas below. */
export const WORKOUT_RANGES = {
  meters: { min: 50, max: 100_000 },
  seconds: { min: 10, max: 4 * 60 * 60 },
  kcal: { min: 3, max: 3_000 },
  repeatCount: { min: 1, max: 100 },
  restSeconds: { min: 0, max: 30 * 60 },
  paceSeconds: { min: 60, max: 5 * 60 },
  targetSpm: { min: 10, max: 90 },
} as const satisfies Record<string, NumberRange>;

export const MAX_STEP_COUNT = 30;
/** Keeps the plan, which is part of the watch's start message, small. */
export const MAX_INTERVAL_COUNT = 100;

function createIntegerSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

const goalSchema = z.discriminatedUnion("unit", [
  z.object({ unit: z.literal("meters"), amount: createIntegerSchema(WORKOUT_RANGES.meters) }),
  z.object({ unit: z.literal("seconds"), amount: createIntegerSchema(WORKOUT_RANGES.seconds) }),
  z.object({ unit: z.literal("kcal"), amount: createIntegerSchema(WORKOUT_RANGES.kcal) }),
]);

/** "pace" is per 500 m. "time" is for the whole of a distance goal. */
const targetSchema = z.object({ kind: z.enum(["pace", "time"]), seconds: z.number().int() });

/** Null without a target, and for a goal time on a goal that is no distance. */
export function getTargetPaceSeconds(step: {
  goal: SegmentGoal;
  target: z.infer<typeof targetSchema> | null;
}): number | null {
  const { goal, target } = step;
  if (target === null) return null;
  if (target.kind === "pace") return target.seconds;
  return goal.unit === "meters" ? getPaceSeconds(target.seconds, goal.amount) : null;
}

const paceSchema = z
  .number()
  .min(WORKOUT_RANGES.paceSeconds.min)
  .max(WORKOUT_RANGES.paceSeconds.max);

const stepSchema = z
  .object({
    goal: goalSchema,
    repeatCount: createIntegerSchema(WORKOUT_RANGES.repeatCount),
    /** Follows each repeat, except the last interval of the workout. */
    restSeconds: createIntegerSchema(WORKOUT_RANGES.restSeconds),
    target: targetSchema.nullable(),
    targetSpm: createIntegerSchema(WORKOUT_RANGES.targetSpm).nullable(),
  })
  .refine((step) => !step.target || paceSchema.safeParse(getTargetPaceSeconds(step)).success, {
    path: ["target"],
    error: "target must imply a pace within WORKOUT_RANGES.paceSeconds",
  });

export type WorkoutStep = z.infer<typeof stepSchema>;

export function countIntervals(steps: readonly WorkoutStep[]): number {
  return sumBy(steps, (step) => step.repeatCount);
}

export const workoutDefinitionSchema = z.object({
  /** Empty for a workout that is named after its steps. */
  name: z.string().trim().max(MAX_TITLE_LENGTH),
  steps: z
    .array(stepSchema)
    .min(1)
    .max(MAX_STEP_COUNT)
    .refine((steps) => countIntervals(steps) <= MAX_INTERVAL_COUNT, {
      error: "The sum of repeatCount must not exceed MAX_INTERVAL_COUNT",
    }),
});

export type WorkoutDefinition = z.infer<typeof workoutDefinitionSchema>;

/** The athlete's own workouts, newest first. */
export const workoutListSchema = z.array(workoutDefinitionSchema.extend({ id: z.string().min(1) }));

export type Workout = z.infer<typeof workoutListSchema>[number];
