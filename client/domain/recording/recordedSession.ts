import { getMaximum, roundTo } from "@/domain/session/arithmetic";
import { findFastestWindows } from "@/domain/session/fastestWindow";
import { getIntervalSegments } from "@/domain/session/intervalSegments";
import type { RecordedSession } from "@/domain/session/recordedSession";
import { getSegmentAverages } from "@/domain/session/segmentAverages";
import type { Session } from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";
import { getWorkSegments } from "@/domain/session/timelineLookup";

import { getKcal } from "./measuredEnergy";
import type { Recording } from "./recording";
import { mergeChunks } from "./recordingChunk";
import { getUnfinishedPlan } from "./segments";

type WorkSummary = Pick<
  Session,
  "workSeconds" | "workDistanceM" | "intervalCount" | "avgSpm" | "avgPowerW" | "avgHr"
>;

function buildTimeline(recording: Recording): Timeline {
  const { segmentStarts, ...entries } = mergeChunks([...recording.chunks, recording.openChunk]);
  const starts = [...segmentStarts, recording.segment];
  const segments = starts.map(({ kind, start, plan, monitorInterval, strokesBefore }, index) => {
    const next = starts[index + 1];
    const strokes = (next?.strokesBefore ?? recording.strokes) - strokesBefore;
    const end = next?.start ?? recording.position;
    return { kind, start, end, strokes, plan, ...(monitorInterval && { monitorInterval }) };
  });
  return { ...entries, segments, unfinishedPlan: getUnfinishedPlan(recording) };
}

function summarizeWork(timeline: Timeline): WorkSummary {
  const { seconds, distanceM, spm, powerW, hr } = getSegmentAverages(
    timeline,
    getWorkSegments(timeline),
  );
  return {
    workSeconds: roundTo(seconds, 3),
    workDistanceM: roundTo(distanceM, 3),
    intervalCount: Math.max(1, getIntervalSegments(timeline).length),
    avgSpm: roundTo(spm, 1),
    avgPowerW: powerW && roundTo(powerW, 1),
    avgHr: hr && roundTo(hr, 0),
  };
}

/** The session as recorded so far. It takes linear time, so live screens use `getLiveValues`. */
export function buildRecordedSession(recording: Recording): RecordedSession {
  const { options, position } = recording;
  const timeline = buildTimeline(recording);
  const durationMs = Math.max(recording.nowMs, position.seconds * 1000);
  const session: Session = {
    id: options.id,
    startedAt: new Date(options.startedAtMs).toISOString(),
    endedAt: new Date(options.startedAtMs + durationMs).toISOString(),
    utcOffsetMinutes: options.utcOffsetMinutes,
    source: options.source,
    mode: options.arcadeTarget === null ? "free" : "arcade",
    arcadeTarget: options.arcadeTarget,
    ghost: options.ghost,
    state: recording.state,
    movingSeconds: Math.floor(roundTo(position.seconds, 3)),
    distanceM: roundTo(position.distanceM, 3),
    strokes: recording.strokes,
    ...summarizeWork(timeline),
    kcal: roundTo(getKcal(recording), 1),
    maxHr: getMaximum(timeline.samples.hr),
    hasWatchHeartRate: recording.heartRates.watch !== undefined,
    dragFactor: recording.strokeValues.dragFactor,
    fastestWindows: findFastestWindows(timeline),
    title: options.title,
    note: "",
    healthWorkoutId: null,
    distanceEstimated: options.source === "watch",
    logbookId: null,
  };
  return { session, timeline };
}
