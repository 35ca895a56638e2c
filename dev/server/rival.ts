import { addHours } from "date-fns/addHours";
import { addMilliseconds } from "date-fns/addMilliseconds";

import { CHALLENGE_DURATION_DAYS } from "@shared/challenges";

import { RIVAL_CHALLENGE_CODE, RIVAL_NICKNAME, RIVAL_RESPONSE_DELAY_MS } from "./controls";
import type { NewChallenge } from "../../server/db/repository";
import type { ServiceContext } from "../../server/services/context";
import { submitScores } from "../../server/services/scoreService";

const RIVAL_DEVICE_ID = "rival";

export interface Rival {
  observeChallenge(challenge: NewChallenge): void;
  /** Does what has become due: answers challenges, and keeps the rival's own challenge open. */
  performDueActions(paceSeconds: number): Promise<void>;
}

export function createRival(context: ServiceContext): Rival {
  const { repository, getCurrentDate } = context;
  const pendingChallenges = new Set<NewChallenge>();

  function submitTime(challenge: NewChallenge, paceSeconds: number): Promise<void> {
    const { code, distanceM, source, startsAt } = challenge;
    return submitScores(context, RIVAL_DEVICE_ID, {
      sessionId: code,
      source,
      achievedAt: startsAt.toISOString(),
      scores: [{ kind: `t${distanceM}`, value: (paceSeconds * distanceM) / 500 }],
    });
  }

  async function renewOwnChallenge(paceSeconds: number): Promise<void> {
    const now = getCurrentDate();
    const current = await repository.findChallenge(RIVAL_CHALLENGE_CODE);
    if (current && (current.opponent || (current.startsAt <= now && now < current.endsAt))) return;

    const challenge: NewChallenge = {
      code: RIVAL_CHALLENGE_CODE,
      creatorId: RIVAL_DEVICE_ID,
      requestId: RIVAL_CHALLENGE_CODE,
      distanceM: 2000,
      source: "monitor",
      startsAt: now,
      endsAt: addHours(now, CHALLENGE_DURATION_DAYS * 24),
    };
    await repository.deleteUnansweredChallenge(RIVAL_CHALLENGE_CODE, RIVAL_DEVICE_ID);
    await repository.insertChallenge(challenge);
    await submitTime(challenge, paceSeconds);
  }

  return {
    observeChallenge: (challenge) => void pendingChallenges.add(challenge),

    async performDueActions(paceSeconds) {
      await repository.insertDevice(RIVAL_DEVICE_ID, RIVAL_NICKNAME);
      await renewOwnChallenge(paceSeconds);

      for (const challenge of pendingChallenges) {
        const dueAt = addMilliseconds(challenge.startsAt, RIVAL_RESPONSE_DELAY_MS);
        if (getCurrentDate() < dueAt) continue;
        pendingChallenges.delete(challenge);
        if (getCurrentDate() >= challenge.endsAt) continue;
        await repository.setOpponent(challenge.code, RIVAL_DEVICE_ID, getCurrentDate());
        await submitTime(challenge, paceSeconds);
      }
    },
  };
}
