import { HEART_RATE_TIMEOUT_MS } from "@/domain/heartRate/readings";
import { sumBy } from "@/domain/session/arithmetic";
import { estimateKcal, estimatePowerW } from "@/domain/session/calories";
import { getPaceSeconds, getStrokeRate } from "@/domain/session/pace";
import {
  getNextState,
  type SessionState,
  type SessionTrigger,
  STROKE_TIMEOUT_MS,
} from "@/domain/session/sessionState";
import { MAX_SESSION_SECONDS } from "@shared/plausibility";

import type { LiveStats } from "./messages";
import { createPlanProgress, interpolateTotals, type Totals } from "./planProgress";
import type { RecordingHeader, StrokeEvent, WatchEvent } from "./recordingDocument";

const MAX_MOVING_MS = MAX_SESSION_SECONDS * 1000;
const RATE_STROKE_COUNT = 3;

/** Derives state and totals from events. The result does not depend on when `advanceTo` runs. */
export interface SessionTracker {
  applyEvent(event: WatchEvent): void;
  /** `timeMs` is the time since Start. An earlier time than the current one is ignored. */
  advanceTo(timeMs: number): void;
  getState(): SessionState;
  getStats(): LiveStats;
  /** Of the planned segments that have ended. */
  getCompletedDurationsSeconds(): readonly number[];
}

function getWorkKcal({ lengthM, durationMs }: StrokeEvent): number {
  const seconds = durationMs / 1000;
  return estimateKcal(estimatePowerW(lengthM / seconds), 0, seconds);
}

/** `onChange` is called after each stroke, change of state and end of a timed segment. */
export function createSessionTracker(
  header: RecordingHeader,
  onChange?: (timeMs: number) => void,
): SessionTracker {
  const plan = createPlanProgress(header.plan);
  let state = getNextState("idle", "start");
  let isAwaitingFirstStroke = header.autoPause || header.plan.length > 0;
  let timeMs = 0;
  let stateChangedAtMs = 0;
  let activityAtMs = 0;
  let movingMs = 0;
  let distanceM = 0;
  let workKcal = 0;
  let strokes = 0;
  let recentStrokes: StrokeEvent[] = [];
  let heartRate: { hr: number; timeMs: number } | null = null;
  let activeKcal: number | null = null;

  function getTotals(): Totals {
    const seconds = movingMs / 1000;
    const kcal = workKcal + estimateKcal(0, header.weightKg, seconds);
    return { seconds, meters: distanceM, kcal };
  }

  function applyTrigger(trigger: SessionTrigger): void {
    const nextState = getNextState(state, trigger);
    if (nextState === state) return;
    state = nextState;
    stateChangedAtMs = timeMs;
    activityAtMs = timeMs;
    onChange?.(timeMs);
  }

  function advanceTo(targetMs: number): void {
    while (state === "running" && timeMs < targetMs) {
      const canAutoPause = header.autoPause && plan.getSegment()?.kind !== "rest";
      const pauseAtMs = canAutoPause ? activityAtMs + STROKE_TIMEOUT_MS : Infinity;
      const remainingMs = Math.round(plan.getRemainingAmount("seconds", getTotals()) * 1000);
      const segmentEndMs = isAwaitingFirstStroke ? Infinity : timeMs + remainingMs;
      const nextMs = Math.min(targetMs, pauseAtMs, segmentEndMs, timeMs + MAX_MOVING_MS - movingMs);
      if (!isAwaitingFirstStroke) movingMs += nextMs - timeMs;
      timeMs = nextMs;

      if (timeMs === segmentEndMs) {
        plan.completeSegment(getTotals());
        activityAtMs = timeMs;
        onChange?.(timeMs);
      } else if (timeMs === pauseAtMs) {
        applyTrigger("strokeTimeout");
      }
      if (plan.isComplete() || movingMs === MAX_MOVING_MS) applyTrigger("stop");
    }
    timeMs = Math.max(timeMs, targetMs);
  }

  /** A stroke is detected late, so the clock that it starts is backdated by its duration. */
  function startClock(stroke: StrokeEvent): void {
    timeMs = Math.max(stateChangedAtMs, stroke.timeMs - stroke.durationMs);
    activityAtMs = timeMs;
    isAwaitingFirstStroke = false;
    applyTrigger("stroke");
    advanceTo(stroke.timeMs);
  }

  /** Ends the distance and calorie segments whose goals lie between `strokeStart` and now. */
  function completeReachedSegments(strokeStart: Totals): void {
    const strokeEnd = getTotals();
    let start = strokeStart;
    let unit = plan.getSegment()?.goal.unit;
    while (unit && unit !== "seconds" && plan.getRemainingAmount(unit, strokeEnd) === 0) {
      const fraction = plan.getRemainingAmount(unit, start) / (strokeEnd[unit] - start[unit]);
      start = interpolateTotals(start, strokeEnd, fraction);
      plan.completeSegment(start);
      unit = plan.getSegment()?.goal.unit;
    }
    if (!plan.isComplete()) return;
    movingMs = Math.round(start.seconds * 1000);
    distanceM = start.meters;
    applyTrigger("stop");
  }

  function applyStroke(stroke: StrokeEvent): void {
    if (state === "autoPaused" || (state === "running" && isAwaitingFirstStroke)) {
      startClock(stroke);
    }
    if (state !== "running") return;

    const durationMs = Math.min(stroke.durationMs, timeMs - stateChangedAtMs);
    const strokeStart = { ...getTotals(), seconds: (movingMs - durationMs) / 1000 };
    strokes += 1;
    distanceM += stroke.lengthM;
    workKcal += getWorkKcal(stroke);
    activityAtMs = timeMs;
    const hasPeriod = stroke.normalizedPeakAcceleration !== null;
    recentStrokes = hasPeriod ? [...recentStrokes, stroke].slice(-RATE_STROKE_COUNT) : [];
    completeReachedSegments(strokeStart);
    if (state === "running") onChange?.(timeMs);
  }

  function getRates(): Pick<LiveStats, "paceSeconds" | "spm"> {
    const idleMs = timeMs - (recentStrokes.at(-1)?.timeMs ?? -Infinity);
    if (state !== "running" || idleMs >= STROKE_TIMEOUT_MS) return { paceSeconds: null, spm: null };
    const seconds = sumBy(recentStrokes, (stroke) => stroke.durationMs) / 1000;
    const lengthM = sumBy(recentStrokes, (stroke) => stroke.lengthM);
    return {
      paceSeconds: getPaceSeconds(seconds, lengthM),
      spm: getStrokeRate(seconds, recentStrokes.length),
    };
  }

  return {
    applyEvent(event) {
      advanceTo(event.timeMs);
      if (event.type === "stroke") applyStroke(event);
      else if (event.type === "heartRate") heartRate = event;
      else if (event.type === "energy") activeKcal = event.activeKcal;
      else applyTrigger(event.type);
    },
    advanceTo,
    getState: () => state,
    getCompletedDurationsSeconds: plan.getCompletedDurationsSeconds,
    getStats: () => ({
      state,
      movingSeconds: movingMs / 1000,
      distanceM,
      strokes,
      ...getRates(),
      averagePaceSeconds: plan.getAveragePaceSeconds(getTotals()),
      hr: heartRate && timeMs - heartRate.timeMs <= HEART_RATE_TIMEOUT_MS ? heartRate.hr : null,
      activeKcal,
      segment: plan.getSegmentStats(getTotals()),
    }),
  };
}
