import { memoizeByReference } from "../memoizeByReference";
import type { Session } from "../session/session";

/** Linear for input that is already ordered either way, as the history store's is. */
export const sortOldestFirst = memoizeByReference(
  (sessions: readonly Session[]): readonly Session[] => [...sessions].sort(compareStartTimes),
);

// ISO 8601 timestamps in UTC sort as text.
function compareStartTimes(first: Session, second: Session): number {
  if (first.startedAt === second.startedAt) return 0;
  return first.startedAt < second.startedAt ? -1 : 1;
}
