import { secondsInHour, secondsInMinute } from "date-fns/constants";

import type { PlannedSegment, SegmentGoal } from "@/domain/session/plannedSegment";
import { estimatePlan } from "@/domain/workouts/estimate";
import { buildPlan } from "@/domain/workouts/plan";
import { getTargetPosition } from "@/domain/workouts/target";
import {
  countIntervals,
  type WorkoutDefinition,
  type WorkoutStep,
} from "@/domain/workouts/workout";
import { i18n } from "@/locales/i18n";

import { formatDuration, formatDurationInWords, formatPace } from "./durations";
import { formatInteger, formatTenths } from "./numbers";
import { formatMeters, joinQuantity, markEstimate } from "./quantities";
import { joinDetails } from "./sessions";

/** "45 s", "4 min" or "1:30". Unlike `formatDurationInWords`, it never rounds. */
function formatPlannedDuration(seconds: number): string {
  const isWholeMinutes = seconds % secondsInMinute === 0 && seconds < secondsInHour;
  return seconds < secondsInMinute || isWholeMinutes
    ? formatDurationInWords(seconds)
    : formatDuration(seconds);
}

/** "500 m", "4 min" or "15 kcal" */
function formatGoal({ unit, amount }: SegmentGoal): string {
  if (unit === "meters") return formatMeters(amount);
  if (unit === "seconds") return formatPlannedDuration(amount);
  return joinQuantity({ value: formatInteger(amount), unit: i18n.t("units.kcal") });
}

/** "8 × 500 m", or "500 m" without repeats. */
export function formatStepTitle({ goal, repeatCount }: WorkoutStep): string {
  if (repeatCount === 1) return formatGoal(goal);
  return i18n.t("workouts:step.repeats", { repeatCount, goal: formatGoal(goal) });
}

function formatTargetPace(paceSeconds: number): string {
  return i18n.t("workouts:step.targetPace", { pace: formatPace(paceSeconds) });
}

function formatTargetRate(spm: number | null): string | null {
  return spm === null ? null : i18n.t("workouts:step.targetRate", { spm });
}

/** "at 1:55 · 40 spm · 1:30 rest". Empty for a step without targets or rest. */
export function formatStepDetails(step: WorkoutStep, isLastStep: boolean): string {
  const { target, targetSpm, restSeconds, repeatCount } = step;
  const hasRest = restSeconds > 0 && (repeatCount > 1 || !isLastStep);
  return joinDetails(
    target?.kind === "pace" && formatTargetPace(target.seconds),
    target?.kind === "time" &&
      i18n.t("workouts:step.goalTime", { time: formatDuration(target.seconds) }),
    formatTargetRate(targetSpm),
    hasRest && i18n.t("workouts:step.rest", { duration: formatPlannedDuration(restSeconds) }),
  );
}

/** "500 m · at 1:55 · 40 spm" */
export function formatPlannedWork({ goal, targetPaceSeconds, targetSpm }: PlannedSegment): string {
  return joinDetails(
    formatGoal(goal),
    targetPaceSeconds !== null && formatTargetPace(targetPaceSeconds),
    formatTargetRate(targetSpm),
  );
}

/** The athlete's name for the workout, or else "8 × 500 m" or "7 intervals". */
export function formatWorkoutName({ name, steps }: WorkoutDefinition): string {
  if (name !== "") return name;
  const [firstStep] = steps;
  return firstStep && steps.length === 1
    ? formatStepTitle(firstStep)
    : i18n.t("workouts:intervalCount", { count: countIntervals(steps) });
}

/** "8 intervals · ≈29 min", or "2,000 m · ≈9 min" for a single piece. */
export function formatWorkoutSummary(steps: readonly WorkoutStep[]): string {
  const { seconds, isTimeExact, workDistanceM, isDistanceExact } = estimatePlan(buildPlan(steps));
  const count = countIntervals(steps);
  return joinDetails(
    count > 1
      ? i18n.t("workouts:intervalCount", { count })
      : formatMeters(workDistanceM, !isDistanceExact),
    markEstimate(formatDurationInWords(seconds), !isTimeExact),
  );
}

/** "1.2 s ahead", "On target" or "0.8 s behind" */
export function formatLead(leadSeconds: number): string {
  const seconds = formatTenths(Math.abs(leadSeconds));
  return i18n.t(`workouts:lead.${getTargetPosition(leadSeconds)}`, { seconds });
}
