import { SAME_DISTANCE_RATIO } from "../personalBests/progression";
import { RACE_DISTANCES_M, type RaceDistanceM, type Session } from "../session/session";

export const SESSION_KINDS = ["steady", "intervals", "test"] as const;

/** "test" is a race, or a single piece of a race distance. */
export type SessionKind = (typeof SESSION_KINDS)[number];

export function isPieceOfDistance(session: Session, distanceM: RaceDistanceM): boolean {
  const ratio = Math.round(session.distanceM) / distanceM;
  return ratio >= 1 && ratio <= SAME_DISTANCE_RATIO;
}

export function getSessionKind(session: Session): SessionKind {
  if (session.intervalCount > 1) return "intervals";
  const isPiece = RACE_DISTANCES_M.some((distanceM) => isPieceOfDistance(session, distanceM));
  return isPiece || session.mode === "arcade" ? "test" : "steady";
}
