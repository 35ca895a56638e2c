import { getPersonalBest } from "@/domain/personalBests/currentBests";
import { findFirstIndex, roundTo } from "@/domain/session/arithmetic";
import { buildDistanceCurve, getSecondsAt } from "@/domain/session/distanceCurve";
import { PACE_DISTANCE_M } from "@/domain/session/pace";
import type {
  FastestWindow,
  RaceDistanceM,
  RaceGhost,
  Session,
  SessionSource,
} from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";
import { getDistanceAt } from "@/domain/session/timelineLookup";

export interface Race {
  distanceM: RaceDistanceM;
  ghost: RaceGhost;
}

export interface BestEffort {
  session: Session;
  window: FastestWindow;
}

const DEFAULT_PACE_SECONDS = 150;
/** Follows a start and a sprint closely, and adds about 250 bytes to a stored race. */
const SECTION_COUNT = 40;

/** The race of a session or a recording, or null when it is no race. */
export function getRace({
  arcadeTarget,
  ghost,
}: Pick<Session, "arcadeTarget" | "ghost">): Race | null {
  return arcadeTarget !== null && ghost !== null ? { distanceM: arcadeTarget, ghost } : null;
}

export function findBestEffort(
  sessions: readonly Session[],
  distanceM: RaceDistanceM,
  source: SessionSource,
): BestEffort | null {
  const best = getPersonalBest(sessions, `t${distanceM}`, source);
  const session = sessions.find(({ id }) => id === best?.sessionId);
  const window = session?.fastestWindows[distanceM];
  return session && window ? { session, window } : null;
}

/** An even-paced ghost of the best, or of the default pace when `best` is null. */
export function createEvenGhost(distanceM: RaceDistanceM, best: BestEffort | null): RaceGhost {
  if (best) return { kind: "personalBest", nickname: null, seconds: best.window.seconds };
  const seconds = (DEFAULT_PACE_SECONDS * distanceM) / PACE_DISTANCE_M;
  return { kind: "defaultPace", nickname: null, seconds };
}

/** The `markSeconds` of a ghost that repeats `window` of `timeline`. */
export function getMarkSeconds(timeline: Timeline, window: FastestWindow): number[] {
  const endSeconds = window.startSeconds + window.seconds;
  const end = { seconds: endSeconds, distanceM: getDistanceAt(timeline, endSeconds) };
  const startM = getDistanceAt(timeline, window.startSeconds);
  const curve = buildDistanceCurve(
    timeline,
    { seconds: window.startSeconds, distanceM: startM },
    end,
  );
  const sectionM = (end.distanceM - startM) / SECTION_COUNT;
  return Array.from({ length: SECTION_COUNT - 1 }, (_, index) =>
    roundTo(getSecondsAt(curve, startM + (index + 1) * sectionM) - window.startSeconds, 2),
  );
}

/** The ghost's distance after `seconds` of moving time. It stays at the finish line. */
export function getGhostDistanceM({ distanceM, ghost }: Race, seconds: number): number {
  if (seconds <= 0) return 0;
  if (seconds >= ghost.seconds) return distanceM;
  const marks = ghost.markSeconds ?? [];
  const sectionIndex = findFirstIndex(marks.length, (index) => (marks[index] ?? 0) > seconds);
  const startSeconds = marks[sectionIndex - 1] ?? 0;
  const endSeconds = marks[sectionIndex] ?? ghost.seconds;
  const fraction = (seconds - startSeconds) / (endSeconds - startSeconds);
  return (distanceM * (sectionIndex + fraction)) / (marks.length + 1);
}
