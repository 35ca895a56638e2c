import { z } from "zod";

import { RACE_DISTANCES_M, SESSION_SOURCES, type Session } from "./session";
import { SESSION_STATES } from "./sessionState";

const amountSchema = z.number().nonnegative();

const fastestWindowSchema = z.object({ startSeconds: amountSchema, seconds: amountSchema });

const fastestWindowsSchema = z.object({
  500: fastestWindowSchema.optional(),
  1000: fastestWindowSchema.optional(),
  2000: fastestWindowSchema.optional(),
});

export const sessionSchema = z.object({
  id: z.string().min(1),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  utcOffsetMinutes: z.number(),
  source: z.enum(SESSION_SOURCES),
  mode: z.enum(["free", "arcade"]),
  arcadeTarget: z.literal(RACE_DISTANCES_M).nullable(),
  ghost: z
    .object({
      kind: z.enum(["personalBest", "defaultPace", "friend"]),
      nickname: z.string().nullable(),
      seconds: amountSchema,
      markSeconds: z.array(amountSchema).optional(),
    })
    .nullable(),
  state: z.enum(SESSION_STATES),
  movingSeconds: amountSchema,
  distanceM: amountSchema,
  workSeconds: amountSchema,
  workDistanceM: amountSchema,
  intervalCount: amountSchema,
  strokes: amountSchema,
  avgSpm: amountSchema,
  avgPowerW: amountSchema.nullable(),
  kcal: amountSchema,
  avgHr: amountSchema.nullable(),
  maxHr: amountSchema.nullable(),
  hasWatchHeartRate: z.boolean().optional(),
  dragFactor: amountSchema.nullable(),
  // Validated without a copy: V8 gives an object built with these integer keys a 24 KB array.
  fastestWindows: z.custom<Session["fastestWindows"]>(
    (windows) => fastestWindowsSchema.safeParse(windows).success,
  ),
  title: z.string(),
  note: z.string(),
  healthWorkoutId: z.string().nullable(),
  distanceEstimated: z.boolean(),
  watchEstimate: z
    .object({ baseline: z.number().positive().nullable(), isEnergyEstimated: z.boolean() })
    .optional(),
  logbookId: z.string().nullable(),
}) satisfies z.ZodType<Session>;
