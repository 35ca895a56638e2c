import { millisecondsInMinute } from "date-fns/constants";

import type { Session } from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";
import { getElapsedSeconds } from "@/domain/session/timelineLookup";
import { getSessionPeriod, type TimeRange } from "@/domain/session/timeRange";

export interface TimedValue {
  epochMs: number;
  value: number;
}

/** A session on the wall clock, as the health store takes it. */
export interface HealthWorkout extends TimeRange {
  sessionId: string;
  /** The watch app recorded the session, or measured heart rate beside the monitor. */
  isMeasuredByWatch: boolean;
  title: string;
  distanceM: number;
  kcal: number;
  heartRatesBpm: TimedValue[];
  powersW: TimedValue[];
}

const MIN_SAMPLE_INTERVAL_SECONDS = 5;
/** Keeps a series well below Health Connect's limit of 1 MB per record. */
const MAX_SAMPLE_COUNT = 3_600;

function buildSeries(timeline: Timeline, column: "hr" | "powerW", range: TimeRange): TimedValue[] {
  const values = timeline.samples[column];
  const step = Math.max(MIN_SAMPLE_INTERVAL_SECONDS, Math.ceil(values.length / MAX_SAMPLE_COUNT));
  const series: TimedValue[] = [];
  for (let seconds = 0; seconds < values.length; seconds += step) {
    const epochMs = range.startMs + Math.round(getElapsedSeconds(timeline, seconds) * 1000);
    const value = values[seconds] ?? null;
    if (value !== null && epochMs < range.endMs) series.push({ epochMs, value });
  }
  return series;
}

/** Without a `timeline`, the workout has totals only. */
export function buildHealthWorkout(session: Session, timeline: Timeline | null): HealthWorkout {
  const range = getSessionPeriod(session);
  return {
    ...range,
    sessionId: session.id,
    isMeasuredByWatch: session.source === "watch" || session.hasWatchHeartRate === true,
    title: session.title,
    distanceM: session.distanceM,
    kcal: session.kcal,
    heartRatesBpm: timeline ? buildSeries(timeline, "hr", range) : [],
    powersW: timeline ? buildSeries(timeline, "powerW", range) : [],
  };
}

/** Removes the entries of `series` in each clock minute in which `storedSeries` has one. */
export function omitStoredMinutes(series: TimedValue[], storedSeries: TimedValue[]): TimedValue[] {
  const getMinute = ({ epochMs }: TimedValue): number => Math.floor(epochMs / millisecondsInMinute);
  const storedMinutes = new Set(storedSeries.map(getMinute));
  return series.filter((entry) => !storedMinutes.has(getMinute(entry)));
}
