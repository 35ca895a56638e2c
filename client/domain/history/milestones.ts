import { getSessionDay, type CalendarDay } from "./calendarDay";
import { memoizeByReference } from "../memoizeByReference";
import { sortOldestFirst } from "./sessionOrder";
import type { Session } from "../session/session";

export const FIRST_SESSION_MILESTONE_M = 0;
export const MARATHON_MILESTONE_M = 42_195;

/** Lifetime distances, ascending. */
const MILESTONE_DISTANCES_M = [
  FIRST_SESSION_MILESTONE_M,
  10_000,
  MARATHON_MILESTONE_M,
  100_000,
  250_000,
  500_000,
  1_000_000,
  2_000_000,
  5_000_000,
  10_000_000,
  25_000_000,
  50_000_000,
];

export interface Milestone {
  distanceM: number;
  /** The session in which the lifetime distance reached `distanceM`. */
  sessionId: string;
  day: CalendarDay;
}

/** Ascending. */
export const getReachedMilestones = memoizeByReference(
  (sessions: readonly Session[]): readonly Milestone[] => {
    const milestones: Milestone[] = [];
    let lifetimeM = 0;
    for (const session of sortOldestFirst(sessions)) {
      lifetimeM += session.distanceM;
      let distanceM = MILESTONE_DISTANCES_M[milestones.length];
      while (distanceM !== undefined && distanceM <= lifetimeM) {
        milestones.push({ distanceM, sessionId: session.id, day: getSessionDay(session) });
        distanceM = MILESTONE_DISTANCES_M[milestones.length];
      }
    }
    return milestones;
  },
);

interface NextMilestone {
  distanceM: number;
  remainingM: number;
  /** The lifetime distance over `distanceM`. */
  fraction: number;
}

/** Returns null once the last milestone is reached. */
export function getNextMilestone(lifetimeM: number): NextMilestone | null {
  const distanceM = MILESTONE_DISTANCES_M.find((milestoneM) => milestoneM > lifetimeM);
  if (distanceM === undefined) return null;
  return { distanceM, remainingM: distanceM - lifetimeM, fraction: lifetimeM / distanceM };
}

/** The milestones that saving `session` reaches. `savedSessions` may already include it. */
export function findNewMilestones(
  savedSessions: readonly Session[],
  session: Session,
): Milestone[] {
  const otherSessions = savedSessions.filter(({ id }) => id !== session.id);
  const previousCount = getReachedMilestones(otherSessions).length;
  return getReachedMilestones([session, ...otherSessions]).slice(previousCount);
}
