import { and, desc, eq, gt, isNull, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";

import { lockDevice } from "./bestScores";
import { runTransaction, type Database, type Transaction } from "./connection";
import {
  MAX_LISTED_CHALLENGE_COUNT,
  MAX_OPEN_CHALLENGE_COUNT,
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

function matchParticipant(deviceId: string): SQL | undefined {
  return or(eq(challenges.creatorId, deviceId), eq(challenges.opponentId, deviceId));
}

/** Locks the device, so that the result holds until the transaction ends. */
async function canAddChallenge(
  transaction: Transaction,
  deviceId: string,
  now: Date,
): Promise<boolean> {
  if (!(await lockDevice(transaction, deviceId))) return false;
  const isOpen = and(matchParticipant(deviceId), gt(challenges.endsAt, now));
  return (await drizzle(transaction).$count(challenges, isOpen)) < MAX_OPEN_CHALLENGE_COUNT;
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
      .limit(MAX_LISTED_CHALLENGE_COUNT);
  }

  function matchUnansweredChallenge(code: string): SQL | undefined {
    return and(eq(challenges.code, code), isNull(challenges.opponentId));
  }

  return {
    insertChallenge: (challenge) =>
      runTransaction(database, async (transaction) => {
        if (!(await canAddChallenge(transaction, challenge.creatorId, challenge.startsAt))) return;
        await drizzle(transaction).insert(challenges).values(challenge).onConflictDoNothing();
      }),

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

    listChallenges: (deviceId) => selectChallenges(matchParticipant(deviceId)),

    setOpponent: (code, opponentId, now) =>
      runTransaction(database, async (transaction) => {
        if (!(await canAddChallenge(transaction, opponentId, now))) return;
        await drizzle(transaction)
          .update(challenges)
          .set({ opponentId })
          .where(matchUnansweredChallenge(code));
      }),

    async deleteUnansweredChallenge(code, creatorId) {
      await database
        .delete(challenges)
        .where(and(matchUnansweredChallenge(code), eq(challenges.creatorId, creatorId)));
    },
  };
}
