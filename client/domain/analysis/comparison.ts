import { subtractRounded } from "./metrics";
import { getSessionKind } from "./sessionKind";
import type { Session } from "../session/session";
import type { Split } from "../session/splits";

export const MIN_COMPARED_SESSIONS = 2;
export const MAX_COMPARED_SESSIONS = 6;

/** Similar sessions differ by at most this fraction in work distance or in work time. */
const SIMILAR_LENGTH_FRACTION = 0.1;

export interface SplitPair {
  /** Work distance from the start to the end of the split. */
  endM: number;
  seconds: number;
  referenceSeconds: number;
  differenceSeconds: number;
}

function isSimilarLength(length: number, reference: number): boolean {
  return Math.abs(length - reference) <= reference * SIMILAR_LENGTH_FRACTION;
}

/** The latest earlier session of the same source, kind and length. `sessions` is newest first. */
export function findLastSimilarSession(
  sessions: readonly Session[],
  session: Session,
): Session | undefined {
  const kind = getSessionKind(session);
  return sessions.find(
    (other) =>
      other.startedAt < session.startedAt &&
      other.source === session.source &&
      other.intervalCount === session.intervalCount &&
      (isSimilarLength(other.workDistanceM, session.workDistanceM) ||
        isSimilarLength(other.workSeconds, session.workSeconds)) &&
      getSessionKind(other) === kind,
  );
}

/** The newest session with its last similar one, or else the two newest. */
export function getDefaultSelection(sessions: readonly Session[]): Session[] {
  const [newest] = sessions;
  const similar = newest && findLastSimilarSession(sessions, newest);
  return similar ? [newest, similar] : sessions.slice(0, MIN_COMPARED_SESSIONS);
}

/** In the order of `sessions`. The search ends at the last match, since a history can be long. */
export function findSessionsById(
  sessions: readonly Session[],
  sessionIds: readonly string[],
): Session[] {
  const remainingIds = new Set(sessionIds);
  const matches: Session[] = [];
  for (const session of sessions) {
    if (remainingIds.size === 0) break;
    if (remainingIds.delete(session.id)) matches.push(session);
  }
  return matches;
}

/** Up to `MAX_COMPARED_SESSIONS` sessions at even steps, including the first and the last. */
export function selectEvenlySpaced(sessions: readonly Session[]): Session[] {
  if (sessions.length <= MAX_COMPARED_SESSIONS) return [...sessions];
  const step = (sessions.length - 1) / (MAX_COMPARED_SESSIONS - 1);
  const indexes = Array.from({ length: MAX_COMPARED_SESSIONS }, (_, index) =>
    Math.round(index * step),
  );
  return indexes.flatMap((index) => sessions[index] ?? []);
}

/** The splits that have the same length in both sessions, from the start. */
export function pairSplits(
  splits: readonly Split[],
  referenceSplits: readonly Split[],
): SplitPair[] {
  const pairs: SplitPair[] = [];
  for (const { index, distanceM, seconds } of splits) {
    const reference = referenceSplits[index];
    if (!reference || Math.round(reference.distanceM) !== Math.round(distanceM)) break;
    pairs.push({
      endM: (pairs.at(-1)?.endM ?? 0) + distanceM,
      seconds,
      referenceSeconds: reference.seconds,
      differenceSeconds: subtractRounded(seconds, reference.seconds, 1),
    });
  }
  return pairs;
}
