import { isPlausibleScore } from "@shared/plausibility";

import {
  isImprovement,
  TIME_KIND_DISTANCES_M,
  type PersonalBest,
  type PersonalBestKind,
  type TimeKind,
} from "./personalBest";
import { getSessionDay } from "../history/calendarDay";
import { sortOldestFirst } from "../history/sessionOrder";
import { getRollingTotals, indexSessionsByDay, listTrainingDays } from "../history/totals";
import { memoizeByReference } from "../memoizeByReference";
import type { Session, SessionSource } from "../session/session";

/** A piece runs on a little past its distance while the flywheel slows down. */
export const SAME_DISTANCE_RATIO = 1.05;

type Progressions = Record<PersonalBestKind, readonly PersonalBest[]>;

/**
 * Every value that was the best of `kind` in its time, oldest first. Times count only sessions of
 * `source`; distances count all sessions.
 */
export function getProgression(
  sessions: readonly Session[],
  kind: PersonalBestKind,
  source: SessionSource,
): readonly PersonalBest[] {
  return getProgressions(sessions)[source][kind];
}

const getProgressions = memoizeByReference(
  (sessions: readonly Session[]): Record<SessionSource, Progressions> => {
    const orderedSessions = sortOldestFirst(sessions);
    const longestSession = listLongestSessions(orderedSessions);
    const rolling14d = listLongestRollingTotals(sessions);

    function getSourceProgressions(source: SessionSource): Progressions {
      const sourceSessions = orderedSessions.filter((session) => session.source === source);
      return {
        t500: listFastestTimes(sourceSessions, "t500"),
        t1000: listFastestTimes(sourceSessions, "t1000"),
        t2000: listFastestTimes(sourceSessions, "t2000"),
        longestSession,
        rolling14d,
      };
    }
    return { monitor: getSourceProgressions("monitor"), watch: getSourceProgressions("watch") };
  },
);

function listFastestTimes(orderedSessions: readonly Session[], kind: TimeKind): PersonalBest[] {
  const distanceM = TIME_KIND_DISTANCES_M[kind];
  const bests: PersonalBest[] = [];
  for (const session of orderedSessions) {
    const seconds = session.fastestWindows[distanceM]?.seconds;
    if (seconds === undefined || !isPlausibleScore(kind, seconds)) continue;
    if (!isImprovement(kind, seconds, bests.at(-1))) continue;
    const isFromLongerSession = session.distanceM > distanceM * SAME_DISTANCE_RATIO;
    bests.push({ ...createBest(kind, seconds, session), isFromLongerSession });
  }
  return bests;
}

function listLongestSessions(orderedSessions: readonly Session[]): PersonalBest[] {
  const bests: PersonalBest[] = [];
  for (const session of orderedSessions) {
    if (!isImprovement("longestSession", session.distanceM, bests.at(-1))) continue;
    bests.push(createBest("longestSession", session.distanceM, session));
  }
  return bests;
}

// A rolling total rises only on a day with a session, so only those days can end a best period.
function listLongestRollingTotals(sessions: readonly Session[]): PersonalBest[] {
  const bests: PersonalBest[] = [];
  for (const day of listTrainingDays(sessions)) {
    const { distanceM, distanceEstimated } = getRollingTotals(sessions, day);
    const lastSession = indexSessionsByDay(sessions).get(day)?.at(-1);
    if (lastSession === undefined || !isPlausibleScore("rolling14d", distanceM)) continue;
    if (!isImprovement("rolling14d", distanceM, bests.at(-1))) continue;
    bests.push({ ...createBest("rolling14d", distanceM, lastSession), distanceEstimated });
  }
  return bests;
}

function createBest(kind: PersonalBestKind, value: number, session: Session): PersonalBest {
  return {
    kind,
    value,
    sessionId: session.id,
    source: session.source,
    achievedAt: session.startedAt,
    day: getSessionDay(session),
    distanceEstimated: session.distanceEstimated,
    isFromLongerSession: false,
  };
}
