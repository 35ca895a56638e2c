import type { Challenge } from "@shared/challenges";

import { convertFromSortKey } from "./sortKey";
import type { Participant, StoredChallenge } from "../db/repository";

function determineOutcome(self: Participant, opponent: Participant | null): Challenge["status"] {
  if (!opponent || (self.bestSortKey === null && opponent.bestSortKey === null)) return "expired";
  if (self.bestSortKey === opponent.bestSortKey) return "tied";
  return (self.bestSortKey ?? Infinity) < (opponent.bestSortKey ?? Infinity) ? "won" : "lost";
}

/** Presents a challenge from the side of `deviceId`, without either device's ID. */
export function createChallengeView(
  challenge: StoredChallenge,
  deviceId: string,
  now: Date,
): Challenge {
  const { code, distanceM, source, startsAt, endsAt } = challenge;
  const [self, opponent] =
    challenge.opponent?.deviceId === deviceId
      ? [challenge.opponent, challenge.creator]
      : [challenge.creator, challenge.opponent];

  function createParticipantView({ nickname, bestSortKey }: Participant): Challenge["self"] {
    const bestSeconds =
      bestSortKey === null ? null : convertFromSortKey(`t${distanceM}`, bestSortKey);
    return { nickname, bestSeconds };
  }

  return {
    code,
    distanceM,
    source,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    status: now < endsAt ? "open" : determineOutcome(self, opponent),
    self: createParticipantView(self),
    opponent: opponent && createParticipantView(opponent),
  };
}
