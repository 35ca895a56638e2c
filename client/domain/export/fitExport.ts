import type { FitWriter } from "@markw65/fit-file-writer";
import { secondsInMinute } from "date-fns/constants";

import { listExportSamples } from "./exportSamples";
import { getMaximum, getMean } from "../session/arithmetic";
import { getAverageSpeedMps, getSpeedMps } from "../session/pace";
import type { SegmentKind } from "../session/plannedSegment";
import type { RecordedSession } from "../session/recordedSession";
import { getSplits } from "../session/splits";
import type { Pause, Timeline } from "../session/timeline";
import { getElapsedSeconds, getLength, sliceColumn } from "../session/timelineLookup";

interface Lap {
  kind: SegmentKind;
  startSeconds: number;
  endSeconds: number;
  distanceM: number;
}

/** The FIT profile has no ski ergometer. Concept2 writes fitness_equipment for its rower. */
const SPORT = { sport: "fitness_equipment", sub_sport: "indoor_skiing" } as const;

/** The work and rest segments of an interval session, and otherwise the 500 m splits. */
function listLaps(timeline: Timeline): Lap[] {
  if (timeline.segments.length > 1) {
    return timeline.segments.map((segment) => ({
      kind: segment.kind,
      startSeconds: segment.start.seconds,
      endSeconds: segment.end.seconds,
      distanceM: getLength(segment).distanceM,
    }));
  }
  let endSeconds = 0;
  return getSplits(timeline).map(({ seconds, distanceM }) => {
    const startSeconds = endSeconds;
    endSeconds += seconds;
    return { kind: "work", startSeconds, endSeconds, distanceM };
  });
}

/** `FitWriter` truncates a fraction, and leaves out a field that is undefined. */
function toInteger(value: number | null): number | undefined {
  return value === null ? undefined : Math.round(value);
}

/** The FIT file that is being written. */
interface Activity extends RecordedSession {
  writer: FitWriter;
  startTimestamp: number;
}

function getTimestamp({ timeline, startTimestamp }: Activity, movingSeconds: number): number {
  return startTimestamp + Math.ceil(getElapsedSeconds(timeline, movingSeconds));
}

function writeTimerEvent(writer: FitWriter, type: "start" | "stop_all", timestamp: number): void {
  writer.writeMessage("event", { timestamp, event: "timer", event_type: type });
}

function writePause({ writer, timeline, startTimestamp }: Activity, pause: Pause): void {
  const startSeconds = getElapsedSeconds(timeline, pause.position.seconds);
  const endSeconds = startSeconds + pause.durationSeconds;
  writeTimerEvent(writer, "stop_all", startTimestamp + Math.ceil(startSeconds));
  writeTimerEvent(writer, "start", startTimestamp + Math.ceil(endSeconds));
}

function writeRecords(activity: Activity): void {
  const { writer, timeline } = activity;
  let pauseIndex = 0;
  for (const { seconds, distanceM, speedMps, spm, powerW, hr } of listExportSamples(timeline)) {
    let pause = timeline.pauses[pauseIndex];
    while (pause && pause.position.seconds < seconds) {
      writePause(activity, pause);
      pause = timeline.pauses[++pauseIndex];
    }
    writer.writeMessage("record", {
      timestamp: getTimestamp(activity, seconds),
      distance: distanceM,
      speed: speedMps,
      cadence: toInteger(spm),
      power: toInteger(powerW),
      heart_rate: toInteger(hr),
    });
  }
}

function writeLap(activity: Activity, lap: Lap, index: number): void {
  const { writer, timeline } = activity;
  const { samples } = timeline;
  const { kind, startSeconds, endSeconds, distanceM } = lap;
  const heartRates = sliceColumn(samples.hr, startSeconds, endSeconds);
  const rates = sliceColumn(samples.spm, startSeconds, endSeconds).filter((spm) => spm > 0);
  writer.writeMessage("lap", {
    ...SPORT,
    message_index: { value: index },
    event: "lap",
    event_type: "stop",
    intensity: kind === "work" ? "active" : "rest",
    start_time: getTimestamp(activity, startSeconds),
    timestamp: getTimestamp(activity, endSeconds),
    total_elapsed_time:
      getElapsedSeconds(timeline, endSeconds) - getElapsedSeconds(timeline, startSeconds),
    total_timer_time: endSeconds - startSeconds,
    total_distance: distanceM,
    avg_speed: getSpeedMps(endSeconds - startSeconds, distanceM),
    avg_cadence: toInteger(getMean(rates)),
    avg_power: toInteger(getMean(sliceColumn(samples.powerW, startSeconds, endSeconds))),
    avg_heart_rate: toInteger(getMean(heartRates)),
    max_heart_rate: toInteger(getMaximum(heartRates)),
  });
}

function writeActivity(activity: Activity): void {
  const { writer, session, timeline, startTimestamp } = activity;
  const laps = listLaps(timeline);
  const timerSeconds = timeline.segments.at(-1)?.end.seconds ?? session.movingSeconds;
  const endTimestamp = getTimestamp(activity, timerSeconds);
  writer.writeMessage("file_id", {
    type: "activity",
    manufacturer: "development",
    product: 0,
    product_name: "Staka",
    time_created: startTimestamp,
  });
  writeTimerEvent(writer, "start", startTimestamp);
  writeRecords(activity);
  writeTimerEvent(writer, "stop_all", endTimestamp);
  laps.forEach((lap, index) => writeLap(activity, lap, index));
  writer.writeMessage("session", {
    ...SPORT,
    message_index: { value: 0 },
    event: "session",
    event_type: "stop",
    start_time: startTimestamp,
    timestamp: endTimestamp,
    first_lap_index: 0,
    num_laps: laps.length,
    total_elapsed_time: getElapsedSeconds(timeline, timerSeconds),
    total_timer_time: timerSeconds,
    total_distance: session.distanceM,
    total_cycles: toInteger(session.strokes),
    total_calories: toInteger(session.kcal),
    avg_speed: getAverageSpeedMps(session),
    avg_cadence: toInteger(session.avgSpm),
    avg_power: toInteger(session.avgPowerW),
    avg_heart_rate: toInteger(session.avgHr),
    max_heart_rate: toInteger(session.maxHr),
  });
  writer.writeMessage("activity", {
    event: "activity",
    event_type: "stop",
    type: "manual",
    timestamp: endTimestamp,
    local_timestamp: endTimestamp + session.utcOffsetMinutes * secondsInMinute,
    num_sessions: 1,
    total_timer_time: timerSeconds,
  });
}

export async function encodeFitActivity(recorded: RecordedSession): Promise<Uint8Array> {
  // The library builds the whole FIT profile when it loads, which would delay each launch.
  const { FitWriter: Writer } = await import("@markw65/fit-file-writer");
  // Not every importer reads compressed timestamps.
  const writer = new Writer({ noCompressedTimestamps: true });
  const startTimestamp = Math.floor(writer.time(new Date(recorded.session.startedAt)));
  writeActivity({ ...recorded, writer, startTimestamp });
  const view = writer.finish();
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength).slice();
}
