import { clamp, roundTo } from "@/domain/session/arithmetic";
import { getPaceSeconds } from "@/domain/session/pace";
import type { PlannedSegment, SegmentGoal, SegmentKind } from "@/domain/session/plannedSegment";
import type { SessionState } from "@/domain/session/sessionState";

import { getHeartRate, getHeartRateSource } from "./heartRate";
import { getSplitProgress } from "./liveSplit";
import { getKcal } from "./measuredEnergy";
import type { Recording } from "./recording";
import type { HeartRateSource } from "./recordingEvent";
import { getSegmentAmount, getSegmentLength, getWorkTotal } from "./segments";
import {
  type CurrentValues,
  getCurrentValues,
  hasRecentStroke,
  NO_CURRENT_VALUES,
} from "./strokeValues";

export interface LiveSegment {
  kind: SegmentKind;
  /** From 1. A rest has the number of the work before it. */
  intervalNumber: number;
  planIndex: number | null;
  plan: PlannedSegment | null;
  /** Whether the monitor runs this interval or rest. */
  isMonitorInterval: boolean;
  /** Of the plan or the monitor. */
  goal: SegmentGoal | null;
  seconds: number;
  distanceM: number;
  /** In the unit of `goal`. */
  remaining: number | null;
  /** From 0 to 1. */
  progress: number | null;
}

export interface LiveValues extends CurrentValues {
  state: SessionState;
  pauseReason: Recording["pauseReason"];
  isAwaitingFirstStroke: boolean;
  isLinkLost: boolean;
  /** Not rounded to whole seconds. */
  movingSeconds: number;
  /** The duration of the current pause. */
  pausedSeconds: number;
  distanceM: number;
  strokes: number;
  /** Strokes since the last pause or stroke timeout. */
  consecutiveStrokes: number;
  /** Above 0 when the athlete skis in a pause that only Resume ends. */
  strokesWhilePaused: number;
  paceSeconds: number | null;
  /** Of the work segments. */
  avgPaceSeconds: number | null;
  /** Whether the source has measured power in this session. */
  hasPower: boolean;
  hr: number | null;
  hrSource: HeartRateSource | null;
  kcal: number;
  dragFactor: number | null;
  completedSplitCount: number;
  /** The time of the latest complete 500 m. */
  lastSplitSeconds: number | null;
  /** From 0 to 1 within the current 500 m. */
  splitProgress: number;
  segment: LiveSegment;
  /** The latest completed work segment. */
  lastInterval: Recording["lastInterval"];
}

/** A monitor's interval follows the monitor's counters, which can have started before the session. */
function getCoveredAmount(recording: Recording, unit: SegmentGoal["unit"]): number {
  const { segment, distanceCounter: counter } = recording;
  const isCounted = segment.monitorInterval && segment.kind === "work" && counter?.phase === "work";
  if (!isCounted) return getSegmentAmount(recording, unit);
  return unit === "meters" ? counter.distanceM : (counter.elapsedSeconds ?? 0);
}

function getLiveSegment(recording: Recording): LiveSegment {
  const { kind, intervalNumber, planIndex, plan, monitorInterval } = recording.segment;
  const goal = plan?.goal ?? monitorInterval?.goal ?? null;
  const progress = goal && clamp(getCoveredAmount(recording, goal.unit) / goal.amount, 0, 1);
  const { seconds, distanceM } = getSegmentLength(recording);
  return {
    seconds,
    distanceM,
    kind,
    intervalNumber,
    planIndex,
    plan,
    isMonitorInterval: monitorInterval !== undefined,
    goal,
    remaining: goal && roundTo(goal.amount * (1 - (progress ?? 0)), 3),
    progress,
  };
}

export function getLiveValues(recording: Recording): LiveValues {
  const { state, position, openPause, strokeValues, nowMs } = recording;
  const isSkiing =
    state === "running" && !recording.isLinkLost && hasRecentStroke(strokeValues, nowMs);
  const current = isSkiing ? getCurrentValues(strokeValues, nowMs) : NO_CURRENT_VALUES;
  const work = getWorkTotal(recording);
  return {
    state,
    pauseReason: recording.pauseReason,
    isAwaitingFirstStroke: recording.isAwaitingFirstStroke,
    isLinkLost: recording.isLinkLost,
    movingSeconds: roundTo(position.seconds, 3),
    pausedSeconds: openPause && state !== "running" ? (nowMs - openPause.startedAtMs) / 1000 : 0,
    distanceM: roundTo(position.distanceM, 3),
    strokes: recording.strokes,
    consecutiveStrokes: isSkiing ? strokeValues.consecutiveStrokes : 0,
    strokesWhilePaused: state === "paused" ? (openPause?.strokes ?? 0) : 0,
    spm: current.spm,
    speedMps: current.speedMps,
    powerW: current.powerW,
    driveLengthM: current.driveLengthM,
    strokeDistanceM: current.strokeDistanceM,
    paceSeconds: getPaceSeconds(1, current.speedMps ?? 0),
    avgPaceSeconds: getPaceSeconds(work.seconds, work.distanceM),
    hasPower: strokeValues.hasPower,
    hr: getHeartRate(recording.heartRates, nowMs),
    hrSource: getHeartRateSource(recording.heartRates, nowMs),
    kcal: getKcal(recording),
    dragFactor: strokeValues.dragFactor,
    completedSplitCount: recording.split.completedCount,
    lastSplitSeconds: recording.split.lastSeconds,
    splitProgress: getSplitProgress(recording.split, work.distanceM),
    segment: getLiveSegment(recording),
    lastInterval: recording.lastInterval,
  };
}
