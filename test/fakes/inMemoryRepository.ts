import { addMilliseconds } from "date-fns/addMilliseconds";

import { MAX_LEADERBOARD_LIMIT } from "@shared/scores";

import {
  MAX_LISTED_CHALLENGE_COUNT,
  MAX_OPEN_CHALLENGE_COUNT,
  type Board,
  type NewChallenge,
  type Participant,
  type RateLimitCounter,
  type Repository,
  type Score,
  type StoredChallenge,
} from "../../server/db/repository";

interface Device {
  id: string;
  nickname: string;
  scoresBySessionId: Map<string, Score[]>;
}

interface ChallengeRow extends NewChallenge {
  opponentId: string | null;
}

function compareScores(left: Score, right: Score): number {
  return left.sortKey - right.sortKey || left.achievedAt.getTime() - right.achievedAt.getTime();
}

/** Best first. */
function listScores(device: Device, { kind, source }: Board): Score[] {
  return [...device.scoresBySessionId.values()]
    .flat()
    .filter((score) => score.kind === kind && score.source === source)
    .sort(compareScores);
}

/** The server's repository without a database. It derives everything on each read. */
export function createInMemoryRepository(): Repository {
  const devices = new Map<string, Device>();
  const challenges = new Map<string, ChallengeRow>();
  const counters = new Map<string, RateLimitCounter>();

  function getParticipant(deviceId: string, row: ChallengeRow): Participant {
    const device = devices.get(deviceId);
    if (!device) throw new Error(`Challenge ${row.code} refers to a missing device.`);
    const bestScore = listScores(device, { kind: `t${row.distanceM}`, source: row.source }).find(
      (score) => score.achievedAt >= row.startsAt && score.achievedAt < row.endsAt,
    );
    return { deviceId, nickname: device.nickname, bestSortKey: bestScore?.sortKey ?? null };
  }

  function resolveChallenge(row: ChallengeRow): StoredChallenge {
    return {
      ...row,
      creator: getParticipant(row.creatorId, row),
      opponent: row.opponentId === null ? null : getParticipant(row.opponentId, row),
    };
  }

  function listChallengeRows(deviceId: string): ChallengeRow[] {
    return [...challenges.values()].filter(
      (row) => row.creatorId === deviceId || row.opponentId === deviceId,
    );
  }

  function canAddChallenge(deviceId: string, now: Date): boolean {
    const openRows = listChallengeRows(deviceId).filter((row) => row.endsAt > now);
    return devices.has(deviceId) && openRows.length < MAX_OPEN_CHALLENGE_COUNT;
  }

  function findRowByRequest(creatorId: string, requestId: string): ChallengeRow | undefined {
    return [...challenges.values()].find(
      (row) => row.creatorId === creatorId && row.requestId === requestId,
    );
  }

  return {
    checkConnection: async () => undefined,

    findNickname: async (deviceId) => devices.get(deviceId)?.nickname ?? null,

    async insertDevice(id, nickname) {
      if (!devices.has(id)) devices.set(id, { id, nickname, scoresBySessionId: new Map() });
    },

    async upsertDevice(id, nickname) {
      const scoresBySessionId = devices.get(id)?.scoresBySessionId ?? new Map();
      devices.set(id, { id, nickname, scoresBySessionId });
    },

    async deleteDevice(deviceId) {
      for (const row of listChallengeRows(deviceId)) challenges.delete(row.code);
      devices.delete(deviceId);
    },

    async replaceSessionScores(deviceId, sessionId, scores) {
      devices.get(deviceId)?.scoresBySessionId.set(sessionId, scores);
    },

    async readBoard(board, deviceId) {
      const rows = [...devices.values()]
        .flatMap((device) => {
          const [score] = listScores(device, board);
          return score ? [{ ...score, id: device.id, nickname: device.nickname }] : [];
        })
        .sort((left, right) => compareScores(left, right) || left.id.localeCompare(right.id))
        .map(({ id, nickname, sortKey }) => ({ nickname, sortKey, isOwn: id === deviceId }));
      const ownRow = rows.find((row) => row.isOwn);
      const rank = rows.findIndex((row) => row.sortKey === ownRow?.sortKey) + 1;
      return {
        topRows: rows.slice(0, MAX_LEADERBOARD_LIMIT),
        ownRow: ownRow ? { ...ownRow, rank } : null,
        entryCount: rows.length,
      };
    },

    async insertChallenge(challenge) {
      const { code, creatorId, requestId } = challenge;
      if (challenges.has(code) || findRowByRequest(creatorId, requestId)) return;
      if (!canAddChallenge(creatorId, challenge.startsAt)) return;
      challenges.set(code, { ...challenge, opponentId: null });
    },

    async findChallenge(code) {
      const row = challenges.get(code);
      return row ? resolveChallenge(row) : null;
    },

    async findChallengeByRequest(creatorId, requestId) {
      const row = findRowByRequest(creatorId, requestId);
      return row ? resolveChallenge(row) : null;
    },

    listChallenges: async (deviceId) =>
      listChallengeRows(deviceId)
        .sort((left, right) => right.startsAt.getTime() - left.startsAt.getTime())
        .slice(0, MAX_LISTED_CHALLENGE_COUNT)
        .map(resolveChallenge),

    async setOpponent(code, opponentId, now) {
      const row = challenges.get(code);
      if (row && canAddChallenge(opponentId, now)) row.opponentId ??= opponentId;
    },

    async deleteUnansweredChallenge(code, creatorId) {
      const row = challenges.get(code);
      if (row?.creatorId === creatorId && row.opponentId === null) challenges.delete(code);
    },

    async incrementCounter(key, now, windowMs) {
      const previous = counters.get(key);
      const counter =
        previous && previous.expiresAt > now
          ? { ...previous, hitCount: previous.hitCount + 1 }
          : { hitCount: 1, expiresAt: addMilliseconds(now, windowMs) };
      counters.set(key, counter);
      return counter;
    },
  };
}
