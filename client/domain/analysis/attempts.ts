import { isPlausibleScore } from "@shared/plausibility";

import { subtractRounded } from "./metrics";
import { isPieceOfDistance } from "./sessionKind";
import { sortOldestFirst } from "../history/sessionOrder";
import { getProgression } from "../personalBests/progression";
import type { RaceDistanceM, Session, SessionSource } from "../session/session";

export interface Attempt {
  session: Session;
  seconds: number;
  isFromLongerSession: boolean;
  /** Whether it was a personal best in its time. */
  isBest: boolean;
  /** The personal best after this attempt. */
  bestSeconds: number;
  /** Against the personal best before this attempt, or null for the first. */
  differenceSeconds: number | null;
}

/** The fastest time over `distanceM` in each session of `source` that has one, oldest first. */
export function listAttempts(
  sessions: readonly Session[],
  distanceM: RaceDistanceM,
  source: SessionSource,
): Attempt[] {
  const kind = `t${distanceM}` as const;
  const bestIds = new Set(getProgression(sessions, kind, source).map((best) => best.sessionId));
  const attempts: Attempt[] = [];
  for (const session of sortOldestFirst(sessions)) {
    const seconds = session.fastestWindows[distanceM]?.seconds;
    if (session.source !== source || !seconds || !isPlausibleScore(kind, seconds)) continue;
    const previous = attempts.at(-1);
    const isBest = bestIds.has(session.id);
    attempts.push({
      session,
      seconds,
      isFromLongerSession: !isPieceOfDistance(session, distanceM),
      isBest,
      bestSeconds: isBest || !previous ? seconds : previous.bestSeconds,
      differenceSeconds: previous ? subtractRounded(seconds, previous.bestSeconds, 1) : null,
    });
  }
  return attempts;
}

/** Keeps a time from a longer session only if it set a personal best. */
export function omitLongerSessions(attempts: readonly Attempt[]): Attempt[] {
  return attempts.filter(({ isBest, isFromLongerSession }) => isBest || !isFromLongerSession);
}
