import { isPlausibleScore, SCORE_KINDS, type ScoreKind } from "@shared/plausibility";
import type { SubmitScoresRequest } from "@shared/scores";

import { getSessionDay } from "../history/calendarDay";
import { ROLLING_PERIOD_DAYS, sumSessions } from "../history/totals";
import { isTimeKind, roundValue, TIME_KIND_DISTANCES_M } from "../personalBests/personalBest";
import type { Session } from "../session/session";

/** Whether `session` counts toward the 14-day total that is submitted with `lastSession`. */
export function isInSubmittedTotal(session: Session, lastSession: Session): boolean {
  const ageDays = getSessionDay(lastSession) - getSessionDay(session);
  return (
    session.source === lastSession.source &&
    session.logbookId === null &&
    ageDays < ROLLING_PERIOD_DAYS &&
    Date.parse(session.startedAt) <= Date.parse(lastSession.startedAt)
  );
}

/**
 * Omits implausible values, since one would make the server refuse the others. Null when none
 * remains. `sessions` includes `session`.
 */
export function buildSubmission(
  session: Session,
  sessions: readonly Session[],
): SubmitScoresRequest | null {
  function getValue(kind: ScoreKind): number | undefined {
    if (isTimeKind(kind)) return session.fastestWindows[TIME_KIND_DISTANCES_M[kind]]?.seconds;
    return sumSessions(sessions.filter((other) => isInSubmittedTotal(other, session))).distanceM;
  }

  const scores = SCORE_KINDS.flatMap((kind) => {
    const value = getValue(kind);
    if (value === undefined || !isPlausibleScore(kind, value)) return [];
    return { kind, value: roundValue(kind, value) };
  });
  if (scores.length === 0) return null;
  // The end, so that a race begun right after its challenge counts on a phone whose clock is slow.
  return { sessionId: session.id, source: session.source, achievedAt: session.endedAt, scores };
}
