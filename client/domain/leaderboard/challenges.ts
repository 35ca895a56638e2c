import { challengeCodeSchema, type Challenge } from "@shared/challenges";

import type { RaceGhost } from "../session/session";

const LINK_PREFIX = "staka://challenge/";
const LINK_PATTERN = new RegExp(`${LINK_PREFIX}(\\w+)`, "i");

export function createChallengeLink(code: string): string {
  return LINK_PREFIX + code;
}

/** Accepts a typed code, a link, or a pasted message that contains a link. Null otherwise. */
export function parseChallengeCode(text: string): string | null {
  return challengeCodeSchema.safeParse(LINK_PATTERN.exec(text)?.[1] ?? text).data ?? null;
}

export type ChallengeStanding =
  Exclude<Challenge["status"], "open"> | "noOpponent" | "noTimes" | "ahead" | "behind" | "level";

/** The result of a finished challenge, or the current position in an open one. */
export function getStanding({ status, self, opponent }: Challenge): ChallengeStanding {
  if (status !== "open") return status;
  if (opponent === null) return "noOpponent";
  if (self.bestSeconds === opponent.bestSeconds) {
    return self.bestSeconds === null ? "noTimes" : "level";
  }
  return (self.bestSeconds ?? Infinity) < (opponent.bestSeconds ?? Infinity) ? "ahead" : "behind";
}

export function listOpenChallenges(challenges: readonly Challenge[]): Challenge[] {
  return challenges.filter(({ status }) => status === "open");
}

/** Undefined until the opponent has set a time. */
export function getOpponentGhost({ opponent }: Challenge): RaceGhost | undefined {
  if (opponent === null || opponent.bestSeconds === null) return undefined;
  return { kind: "friend", nickname: opponent.nickname, seconds: opponent.bestSeconds };
}
