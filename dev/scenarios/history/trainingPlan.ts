import { DAYS_PER_WEEK } from "@/domain/history/calendarDay";

import { createIntervals, createSteadyWorkout, createTimeTrial, type Workout } from "./workouts";

export interface ScheduledWorkout extends Workout {
  daysAgo: number;
  /** The local start time, in minutes after midnight. */
  startMinutes: number;
}

export const PLAN_WEEK_COUNT = 12;

const MORNING_MINUTES = 6 * 60 + 10;
const LATE_MORNING_MINUTES = 10 * 60 + 5;
const EVENING_MINUTES = 18 * 60 + 30;
const WARM_UP_MINUTES = 10;

/** A week with one session only. */
const HOLIDAY_WEEK_INDEX = 8;

const LONG_DISTANCES_M = [5000, 6000, 7000, 6000, 8000, 9000, 12_040, 8000, 0, 9500, 10_000, 8500];

/** By week index. The other weeks have intervals. */
const TIME_TRIALS: Record<number, Workout> = {
  0: createTimeTrial("2k test", 2000, 503.6),
  3: createTimeTrial("500 m test", 500, 110.8),
  6: createTimeTrial("2k test", 2000, 478.9),
  7: createTimeTrial("1k test", 1000, 224),
  9: createTimeTrial("500 m test", 500, 106.3),
  11: {
    ...createTimeTrial("2k test", 2000, 472.4),
    note: "Went out too fast. Strong last 300.",
  },
};

/** Four training days a week, ending today, at paces that improve by 0.7 s a week. */
export function listScheduledWorkouts(): ScheduledWorkout[] {
  return Array.from({ length: PLAN_WEEK_COUNT }, (_, weekIndex) => listWeek(weekIndex)).flat();
}

function listWeek(weekIndex: number): ScheduledWorkout[] {
  const daysAgo = (PLAN_WEEK_COUNT - 1 - weekIndex) * DAYS_PER_WEEK;
  const paceSeconds = 141.7 - 0.7 * weekIndex;
  const delayMinutes = (weekIndex * 17) % 11;

  const watchSession: ScheduledWorkout = {
    ...createSteadyWorkout(4000 + 500 * (weekIndex % 3), paceSeconds + 5, -7),
    source: "watch",
    daysAgo: daysAgo + 1,
    startMinutes: EVENING_MINUTES + delayMinutes,
  };
  if (weekIndex === HOLIDAY_WEEK_INDEX) return [watchSession];

  return [
    {
      ...createSteadyWorkout(LONG_DISTANCES_M[weekIndex] ?? 0, paceSeconds + 6, 8),
      title: "Long ski",
      pauses: [{ atSeconds: 1200, durationSeconds: 45 }],
      daysAgo: daysAgo + 5,
      startMinutes: LATE_MORNING_MINUTES + delayMinutes,
    },
    {
      ...createSteadyWorkout(4000 + 200 * weekIndex, paceSeconds),
      title: "Steady state",
      daysAgo: daysAgo + 3,
      startMinutes: MORNING_MINUTES + delayMinutes,
    },
    watchSession,
    {
      ...createSteadyWorkout(1250, paceSeconds + 12, -10),
      title: "Warm-up",
      daysAgo,
      startMinutes: MORNING_MINUTES,
    },
    {
      ...(TIME_TRIALS[weekIndex] ?? createIntervals(4 + (weekIndex % 3), 500, paceSeconds - 17)),
      daysAgo,
      startMinutes: MORNING_MINUTES + WARM_UP_MINUTES,
    },
  ];
}
