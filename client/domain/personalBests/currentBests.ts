import {
  isImprovement,
  PERSONAL_BEST_KINDS,
  type PersonalBest,
  type PersonalBestKind,
} from "./personalBest";
import { getProgression } from "./progression";
import { memoizeByReference } from "../memoizeByReference";
import { SESSION_SOURCES, type Session, type SessionSource } from "../session/session";

export interface NewRecord {
  best: PersonalBest;
  /** Undefined for the first best of its kind. */
  previous: PersonalBest | undefined;
}

/** `source` applies to times only. */
export function getPersonalBest(
  sessions: readonly Session[],
  kind: PersonalBestKind,
  source: SessionSource,
): PersonalBest | undefined {
  return getProgression(sessions, kind, source).at(-1);
}

/** The kinds that have a best, in the order of `PERSONAL_BEST_KINDS`. */
function listPersonalBests(sessions: readonly Session[], source: SessionSource): PersonalBest[] {
  return PERSONAL_BEST_KINDS.flatMap((kind) => getPersonalBest(sessions, kind, source) ?? []);
}

/** Of several bests from one session, the longest race distance is the most notable. */
const NOTABILITY_ORDER: readonly PersonalBestKind[] = [
  "t2000",
  "t1000",
  "t500",
  "longestSession",
  "rolling14d",
];

/** The most notable best of the latest day on which a session of `source` set one. */
export function findNewestRecord(
  sessions: readonly Session[],
  source: SessionSource,
): NewRecord | undefined {
  const [best] = listPersonalBests(sessions, source)
    .filter((candidate) => candidate.source === source)
    .sort(
      (first, second) =>
        second.day - first.day ||
        NOTABILITY_ORDER.indexOf(first.kind) - NOTABILITY_ORDER.indexOf(second.kind),
    );
  return best && { best, previous: getProgression(sessions, best.kind, source).at(-2) };
}

/** The sessions that hold a current best. The 14-day total belongs to no single session. */
export const getRecordSessionIds = memoizeByReference(
  (sessions: readonly Session[]): ReadonlySet<string> => {
    const bests = SESSION_SOURCES.flatMap((source) => listSessionBests(sessions, source));
    return new Set(bests.map((best) => best.sessionId));
  },
);

/** The current bests that `session` holds. */
export function listHeldBests(sessions: readonly Session[], session: Session): PersonalBest[] {
  return listSessionBests(sessions, session.source).filter((best) => best.sessionId === session.id);
}

function listSessionBests(sessions: readonly Session[], source: SessionSource): PersonalBest[] {
  return listPersonalBests(sessions, source).filter(({ kind }) => kind !== "rolling14d");
}

/** The bests that saving `session` improves. `savedSessions` may already include it. */
export function findNewRecords(savedSessions: readonly Session[], session: Session): NewRecord[] {
  const otherSessions = savedSessions.filter(({ id }) => id !== session.id);
  return listPersonalBests([session, ...otherSessions], session.source)
    .map((best) => ({ best, previous: getPersonalBest(otherSessions, best.kind, session.source) }))
    .filter(({ best, previous }) => isImprovement(best.kind, best.value, previous));
}
