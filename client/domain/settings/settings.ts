import { z } from "zod";

export interface NumberRange {
  min: number;
  max: number;
}

/** Inclusive limits, for the stored schema and for the forms. */
export const SETTING_RANGES = {
  weightKg: { min: 30, max: 250 },
  minSpm: { min: 10, max: 90 },
  maxSpm: { min: 10, max: 90 },
  dailyGoalM: { min: 500, max: 100_000 },
  dailyGoalKcal: { min: 50, max: 5_000 },
  dailyGoalMinutes: { min: 5, max: 600 },
  maxHeartRate: { min: 100, max: 230 },
} as const satisfies Record<string, NumberRange>;

function createIntegerSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

export const settingsSchema = z
  .object({
    wrist: z.enum(["left", "right"]),
    weightKg: z.number().min(SETTING_RANGES.weightKg.min).max(SETTING_RANGES.weightKg.max),
    units: z.enum(["metric", "imperial"]),
    voice: z.boolean(),
    spokenSplits: z.boolean(),
    autoPause: z.boolean(),
    onboarded: z.boolean(),
    minSpm: createIntegerSchema(SETTING_RANGES.minSpm),
    maxSpm: createIntegerSchema(SETTING_RANGES.maxSpm),
    dailyGoalM: createIntegerSchema(SETTING_RANGES.dailyGoalM),
    dailyGoalKcal: createIntegerSchema(SETTING_RANGES.dailyGoalKcal),
    dailyGoalMinutes: createIntegerSchema(SETTING_RANGES.dailyGoalMinutes),
    maxHeartRate: createIntegerSchema(SETTING_RANGES.maxHeartRate),
    theme: z.enum(["system", "light", "dark"]),
  })
  .refine((settings) => settings.minSpm < settings.maxSpm, {
    path: ["maxSpm"],
    message: "maxSpm must be greater than minSpm",
  });

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  wrist: "left",
  weightKg: 75,
  units: "metric",
  voice: true,
  spokenSplits: false,
  autoPause: true,
  onboarded: false,
  minSpm: 30,
  maxSpm: 50,
  dailyGoalM: 5_000,
  dailyGoalKcal: 400,
  dailyGoalMinutes: 30,
  maxHeartRate: 190,
  theme: "system",
};
