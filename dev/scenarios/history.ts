import {
  millisecondsInDay,
  millisecondsInMinute,
  secondsInDay,
  secondsInHour,
} from "date-fns/constants";

import { DAYS_PER_WEEK, getCalendarDay } from "@/domain/history/calendarDay";
import type { Session } from "@/domain/session/session";
import type { Clock } from "@/services/clock/clock";
import type { SessionRecord } from "@/services/storage/sessions/sessionRepository";
import { recordSession } from "@test/builders/recordSession";
import { storeSessions } from "@test/stores/seedStorage";

import {
  listScheduledWorkouts,
  PLAN_WEEK_COUNT,
  type ScheduledWorkout,
} from "./history/trainingPlan";
import type { ScenarioMap } from "./scenario";

const LARGE_HISTORY_SESSION_COUNT = 3650;

const FOUR_HOUR_WORKOUT: ScheduledWorkout = {
  title: "Four hours",
  seconds: 4 * secondsInHour,
  paceSeconds: (positionM) => 146 + positionM / 8000 + 2 * Math.sin(positionM / 700),
  spm: 34,
  hr: 136,
  daysAgo: 2,
  startMinutes: 8 * 60,
};

const FULL_DAY_WORKOUT: ScheduledWorkout = {
  ...FOUR_HOUR_WORKOUT,
  title: "Full day",
  seconds: secondsInDay,
};

/** The plan ends today, or yesterday while today's sessions would still lie in the future. */
const PLAN_END_MINUTES = 6 * 60 + 30;

function recordWorkout(clock: Clock, workout: ScheduledWorkout): SessionRecord {
  const { daysAgo, startMinutes, note = "", ...script } = workout;
  const utcOffsetMinutes = clock.getUtcOffsetMinutes();
  const lastDay = getCalendarDay(clock.getEpochMs(), utcOffsetMinutes - PLAN_END_MINUTES);
  const startMs =
    (lastDay - daysAgo) * millisecondsInDay +
    (startMinutes - utcOffsetMinutes) * millisecondsInMinute;
  const { session, timeline } = recordSession({
    ...script,
    utcOffsetMinutes,
    id: createSessionId(startMs),
    startedAt: new Date(startMs).toISOString(),
  });
  return { session: { ...session, note }, timeline };
}

/** A UUID that is the same on each load of a scenario. */
function createSessionId(startMs: number): string {
  return `00000000-0000-4000-8000-${startMs.toString(16).padStart(12, "0")}`;
}

function recordTwelveWeeks(clock: Clock): SessionRecord[] {
  return listScheduledWorkouts().map((workout) => recordWorkout(clock, workout));
}

/** An earlier copy of `template` as a Logbook import: a summary without a timeline. */
function createImportedRecord(template: Session, earlierMs: number): SessionRecord {
  const startMs = Date.parse(template.startedAt) - earlierMs;
  const endMs = Date.parse(template.endedAt) - earlierMs;
  const session: Session = {
    ...template,
    id: createSessionId(startMs),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    fastestWindows: {},
    logbookId: String(Math.floor(startMs / millisecondsInMinute)),
  };
  return { session, timeline: null };
}

/** `copyCount` multiplies the imported sessions of each day, and with them the whole history. */
function recordLargeHistory(
  clock: Clock,
  copyCount: number,
  longestWorkout: ScheduledWorkout,
): SessionRecord[] {
  const sessionCount = copyCount * LARGE_HISTORY_SESSION_COUNT;
  const twelveWeeks = recordTwelveWeeks(clock);
  const templates = twelveWeeks
    .map(({ session }) => session)
    .filter((session) => session.source === "monitor");
  const records = [...twelveWeeks, recordWorkout(clock, longestWorkout)];
  for (let cycle = 1; records.length < sessionCount; cycle++) {
    const cycleMs = cycle * PLAN_WEEK_COUNT * DAYS_PER_WEEK * millisecondsInDay;
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
      const earlierMs = cycleMs + copyIndex * millisecondsInMinute;
      records.push(...templates.map((template) => createImportedRecord(template, earlierMs)));
    }
  }
  return records.slice(0, sessionCount);
}

export const historyScenarios: ScenarioMap = {
  twelveWeeks: {
    description: "Twelve weeks of training with a monitor and a watch",
    setUpPhone: (phone) => storeSessions(phone, recordTwelveWeeks(phone.clock)),
  },
  largeHistory: {
    description: "3,650 sessions, most of them imported, and one of four hours",
    setUpPhone: (phone) =>
      storeSessions(phone, recordLargeHistory(phone.clock, 1, FOUR_HOUR_WORKOUT)),
  },
  hugeHistory: {
    description: "36,500 sessions, most of them imported, and one of 24 hours",
    setUpPhone: (phone) =>
      storeSessions(phone, recordLargeHistory(phone.clock, 10, FULL_DAY_WORKOUT)),
  },
};
