import { and, desc, eq, isNull, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Database } from "./connection";
import {
  MAXIMUM_LISTED_CHALLENGE_COUNT,
  type ChallengeRepository,
  type Participant,
  type StoredChallenge,
} from "./repository";
import { challenges, devices, scores } from "./schema";

function buildParticipantSql(deviceId: SQLWrapper): SQL {
  const bestSortKey = sql`select min(${scores.sortKey}) from ${scores}
    where ${scores.deviceId} = ${deviceId}
      and ${scores.kind} = ('t' || ${challenges.distanceM})::score_kind
      and ${scores.source} = ${challenges.source}
      and ${scores.achievedAt} >= ${challenges.startsAt}
      and ${scores.achievedAt} < ${challenges.endsAt}`;
  return sql`select json_build_object(
      'deviceId', ${devices.id}, 'nickname', ${devices.nickname}, 'bestSortKey', (${bestSortKey}))
    from ${devices} where ${devices.id} = ${deviceId}`;
}

export function createChallengeRepository(database: Database): ChallengeRepository {
  function selectChallenges(condition: SQL | undefined): Promise<StoredChallenge[]> {
    return database
      .select({
        code: challenges.code,
        requestId: challenges.requestId,
        distanceM: challenges.distanceM,
        source: challenges.source,
        startsAt: challenges.startsAt,
        endsAt: challenges.endsAt,
        creator: sql<Participant>`(${buildParticipantSql(challenges.creatorId)})`,
        opponent: sql<Participant | null>`(${buildParticipantSql(challenges.opponentId)})`,
      })
      .from(challenges)
      .where(condition)
      .orderBy(desc(challenges.startsAt), challenges.code)
      .limit(MAXIMUM_LISTED_CHALLENGE_COUNT);
  }

  function matchUnansweredChallenge(code: string): SQL | undefined {
    return and(eq(challenges.code, code), isNull(challenges.opponentId));
  }

  return {
    async insertChallenge(challenge) {
      await database.insert(challenges).values(challenge).onConflictDoNothing();
    },

    async findChallenge(code) {
      const [challenge] = await selectChallenges(eq(challenges.code, code));
      return challenge ?? null;
    },

    async findChallengeByRequest(creatorId, requestId) {
      const [challenge] = await selectChallenges(
        and(eq(challenges.creatorId, creatorId), eq(challenges.requestId, requestId)),
      );
      return challenge ?? null;
    },

    listChallenges: (deviceId) =>
      selectChallenges(or(eq(challenges.creatorId, deviceId), eq(challenges.opponentId, deviceId))),

    async setOpponent(code, opponentId) {
      await database.update(challenges).set({ opponentId }).where(matchUnansweredChallenge(code));
    },

    async deleteUnansweredChallenge(code, creatorId) {
      await database
        .delete(challenges)
        .where(and(matchUnansweredChallenge(code), eq(challenges.creatorId, creatorId)));
    },
  };
}
