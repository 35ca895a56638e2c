import { secondsInMinute } from "date-fns/constants";
import { set, type FieldErrors, type ResolverResult } from "react-hook-form";
import type { z } from "zod";

import { MAX_TITLE_LENGTH } from "@/domain/history/sessionText";
import { PACE_DISTANCE_M } from "@/domain/session/pace";
import type { SegmentGoal } from "@/domain/session/plannedSegment";
import type { NumberRange } from "@/domain/settings/settings";
import {
  MAX_INTERVAL_COUNT,
  WORKOUT_RANGES,
  workoutDefinitionSchema,
  type WorkoutDefinition,
  type WorkoutStep,
} from "@/domain/workouts/workout";
import { formatDuration } from "@/format/durations";
import { parseNumber } from "@/format/numberInput";
import { formatInteger, padTwoDigits } from "@/format/numbers";
import { i18n } from "@/locales/i18n";

export interface DurationText {
  minutes: string;
  seconds: string;
}

/** A step as typed. Each unit and target has its own field, so switching loses nothing. */
export interface StepValues {
  unit: SegmentGoal["unit"];
  meters: string;
  seconds: DurationText;
  kcal: string;
  repeatCount: string;
  restSeconds: DurationText;
  targetKind: "none" | "pace" | "time";
  pace: DurationText;
  time: DurationText;
  targetSpm: string;
}

export interface WorkoutValues {
  name: string;
  steps: StepValues[];
}

const DEFAULT_AMOUNTS = { meters: 500, seconds: 120, kcal: 15 };
const DEFAULT_PACE_SECONDS = 130;

function toDurationText(totalSeconds: number): DurationText {
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  return { minutes: String(minutes), seconds: padTwoDigits(totalSeconds % secondsInMinute) };
}

function toStepValues({
  goal,
  repeatCount,
  restSeconds,
  target,
  targetSpm,
}: WorkoutStep): StepValues {
  const amounts = { ...DEFAULT_AMOUNTS, [goal.unit]: goal.amount };
  return {
    unit: goal.unit,
    meters: String(amounts.meters),
    seconds: toDurationText(amounts.seconds),
    kcal: String(amounts.kcal),
    repeatCount: String(repeatCount),
    restSeconds: toDurationText(restSeconds),
    targetKind: target?.kind ?? "none",
    pace: toDurationText(target?.kind === "pace" ? target.seconds : DEFAULT_PACE_SECONDS),
    time: target?.kind === "time" ? toDurationText(target.seconds) : { minutes: "", seconds: "" },
    targetSpm: String(targetSpm ?? ""),
  };
}

export function toWorkoutValues({ name, steps }: WorkoutDefinition): WorkoutValues {
  return { name, steps: steps.map(toStepValues) };
}

/** 0 for empty text, and NaN, which the schema refuses, for anything but a whole number. */
function parseWholeNumber(text: string): number {
  const value = parseNumber(text.trim() || "0", false);
  return Number.isInteger(value) ? value : NaN;
}

function parseDuration({ minutes, seconds }: DurationText): number {
  return parseWholeNumber(minutes) * secondsInMinute + parseWholeNumber(seconds);
}

/** The step that `values` describe, which may be outside the limits. */
export function parseStep(values: StepValues): WorkoutStep {
  const { unit, targetKind, targetSpm } = values;
  return {
    goal: {
      unit,
      amount: unit === "seconds" ? parseDuration(values.seconds) : parseWholeNumber(values[unit]),
    },
    repeatCount: parseWholeNumber(values.repeatCount),
    restSeconds: parseDuration(values.restSeconds),
    target:
      targetKind === "none"
        ? null
        : { kind: targetKind, seconds: parseDuration(values[targetKind]) },
    targetSpm: targetSpm.trim() === "" ? null : parseWholeNumber(targetSpm),
  };
}

export function parseWorkout({
  name,
  steps,
}: WorkoutValues): z.ZodSafeParseResult<WorkoutDefinition> {
  return workoutDefinitionSchema.safeParse({ name, steps: steps.map(parseStep) });
}

function formatRangeError(
  { min, max }: NumberRange,
  formatLimit: (limit: number) => string,
): string {
  return i18n.t("workouts:errors.range", { min: formatLimit(min), max: formatLimit(max) });
}

function getGoalTimeRange(distanceM: number): NumberRange {
  const { min, max } = WORKOUT_RANGES.paceSeconds;
  const splitCount = distanceM / PACE_DISTANCE_M;
  return { min: Math.ceil(min * splitCount), max: Math.floor(max * splitCount) };
}

/** The input and the message for an issue in `property` of a step. */
function describeStepIssue(
  step: StepValues,
  property: keyof WorkoutStep,
): [keyof StepValues, string] {
  switch (property) {
    case "goal": {
      const formatLimit = step.unit === "seconds" ? formatDuration : formatInteger;
      return [step.unit, formatRangeError(WORKOUT_RANGES[step.unit], formatLimit)];
    }
    case "target":
      return step.targetKind === "time"
        ? [
            "time",
            formatRangeError(getGoalTimeRange(parseWholeNumber(step.meters)), formatDuration),
          ]
        : ["pace", formatRangeError(WORKOUT_RANGES.paceSeconds, formatDuration)];
    case "restSeconds":
      return [property, formatRangeError(WORKOUT_RANGES[property], formatDuration)];
    case "repeatCount":
    case "targetSpm":
      return [property, formatRangeError(WORKOUT_RANGES[property], formatInteger)];
  }
}

/** The path of the input and the message for an issue of `workoutDefinitionSchema`. */
function describeIssue({ path }: z.core.$ZodIssue, values: WorkoutValues): [string, string] {
  const [section, stepIndex, property] = path;
  if (section === "name") {
    return ["name", i18n.t("history:edit.tooLong", { maxLength: MAX_TITLE_LENGTH })];
  }
  const step = values.steps[Number(stepIndex)];
  if (!step) {
    const message = i18n.t("workouts:errors.intervalCount", { max: MAX_INTERVAL_COUNT });
    return [`steps.${values.steps.length - 1}.repeatCount`, message];
  }
  const [inputName, message] = describeStepIssue(step, property as keyof WorkoutStep);
  return [`steps.${Number(stepIndex)}.${inputName}`, message];
}

/** A react-hook-form resolver that validates typed text with the domain's schema. */
export function resolveWorkout(
  values: WorkoutValues,
): ResolverResult<WorkoutValues, WorkoutDefinition> {
  const result = parseWorkout(values);
  if (result.success) return { values: result.data, errors: {} };
  const errors: FieldErrors<WorkoutValues> = {};
  // In reverse, so that the first issue of an input is the one that remains.
  for (const issue of [...result.error.issues].reverse()) {
    const [path, message] = describeIssue(issue, values);
    set(errors, path, { type: issue.code, message });
  }
  return { values: {}, errors };
}
