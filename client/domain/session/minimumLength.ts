import type { Session } from "./session";

const MIN_SESSION_SECONDS = 60;
export const MIN_SESSION_DISTANCE_M = 50;

/** A session below either minimum can only be discarded. */
export function canSaveSession(session: Pick<Session, "movingSeconds" | "distanceM">): boolean {
  return (
    session.movingSeconds >= MIN_SESSION_SECONDS && session.distanceM >= MIN_SESSION_DISTANCE_M
  );
}
