import type { Session } from "./session";

const MINIMUM_SESSION_SECONDS = 60;
export const MINIMUM_SESSION_DISTANCE_M = 50;

/** A session below either minimum can only be discarded. */
export function canSaveSession(session: Pick<Session, "movingSeconds" | "distanceM">): boolean {
  return (
    session.movingSeconds >= MINIMUM_SESSION_SECONDS &&
    session.distanceM >= MINIMUM_SESSION_DISTANCE_M
  );
}
