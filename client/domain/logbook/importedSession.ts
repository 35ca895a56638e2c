import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInMinute,
} from "date-fns/constants";

import type { LogbookResult } from "./logbookFile";
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../history/sessionText";
import { estimateKcal, estimatePowerW } from "../session/calories";
import { getSpeedMps, getStrokeRate } from "../session/pace";
import { RACE_DISTANCES_M, type Session } from "../session/session";

export interface ImportContext {
  /** The Logbook has no time zone. Any offset preserves the day and the time of day. */
  utcOffsetMinutes: number;
  /** For a row without calories. */
  weightKg: number;
}

/** Shortens `text` to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}

/** Reads "8x300m/2:00r" and "v500m/2:00r...5". Rest without a count implies at least two. */
function getIntervalCount({ description, restSeconds, restDistanceM }: LogbookResult): number {
  const [, repeatCount, variableCount] =
    /^(\d{1,3}) ?x ?\d|^v\d.*(?:\.\.\.|…)(\d{1,3})\b/i.exec(description) ?? [];
  return Number(repeatCount ?? variableCount) || (restSeconds + restDistanceM > 0 ? 2 : 1);
}

export function createImportedSession(result: LogbookResult, context: ImportContext): Session {
  const { logbookId, endLocalMs, workSeconds, workDistanceM, spm, powerW } = result;
  const { utcOffsetMinutes, weightKg } = context;
  const seconds = workSeconds + result.restSeconds;
  const durationMs = Math.round(seconds * millisecondsInSecond);
  // Midnight stands for an unknown time of day, and the session must stay on that date.
  const startLocalMs = endLocalMs % millisecondsInDay === 0 ? endLocalMs : endLocalMs - durationMs;
  const startMs = startLocalMs - utcOffsetMinutes * millisecondsInMinute;
  const intervalCount = getIntervalCount(result);
  const isRacePiece =
    intervalCount === 1 && RACE_DISTANCES_M.some((distanceM) => distanceM === workDistanceM);
  const strokes = result.strokes ?? ((spm ?? 0) * workSeconds) / secondsInMinute;
  const effortW = powerW ?? estimatePowerW(getSpeedMps(workSeconds, workDistanceM));
  const title = result.description.normalize("NFC").replace(/[\s\0]+/g, " ");

  return {
    id: `logbook-${logbookId}`,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + durationMs).toISOString(),
    utcOffsetMinutes,
    source: "monitor",
    mode: "free",
    arcadeTarget: null,
    ghost: null,
    state: "saved",
    movingSeconds: Math.round(seconds),
    distanceM: workDistanceM + result.restDistanceM,
    workSeconds,
    workDistanceM,
    intervalCount,
    strokes: Math.round(strokes),
    avgSpm: spm ?? getStrokeRate(workSeconds, strokes),
    avgPowerW: powerW,
    kcal: result.kcal ?? Math.round(estimateKcal(effortW, weightKg, workSeconds)),
    avgHr: result.hr,
    maxHr: null,
    dragFactor: result.dragFactor,
    fastestWindows: isRacePiece
      ? { [workDistanceM]: { startSeconds: 0, seconds: workSeconds } }
      : {},
    title: truncateText(title.trim(), MAX_TITLE_LENGTH),
    note: truncateText(result.comments.normalize("NFC"), MAX_NOTE_LENGTH),
    healthWorkoutId: null,
    distanceEstimated: false,
    logbookId,
  };
}
