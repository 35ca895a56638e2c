import { clamp, roundTo, sumBy } from "@/domain/session/arithmetic";
import type { Session } from "@/domain/session/session";
import {
  DEFAULT_USUAL_STROKE_LENGTH_M,
  MAX_STROKE_LENGTH_M,
  MIN_STROKE_LENGTH_M,
} from "@watch/strokeLength";

const RECENT_SESSION_COUNT = 10;

/** The mean stroke length of the latest monitor sessions in `sessions`, which is newest first. */
export function getUsualStrokeLengthM(sessions: readonly Session[]): number {
  const measured = sessions
    .filter(({ source, strokes }) => source === "monitor" && strokes > 0)
    .slice(0, RECENT_SESSION_COUNT);
  if (measured.length === 0) return DEFAULT_USUAL_STROKE_LENGTH_M;
  const distanceM = sumBy(measured, (session) => session.distanceM);
  const strokes = sumBy(measured, (session) => session.strokes);
  return clamp(roundTo(distanceM / strokes, 2), MIN_STROKE_LENGTH_M, MAX_STROKE_LENGTH_M);
}
