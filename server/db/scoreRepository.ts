import { and, eq, sql } from "drizzle-orm";

import { MAXIMUM_LEADERBOARD_LIMIT } from "@shared/scores";

import { lockDevice, refreshBestScores } from "./bestScores";
import { runTransaction, type Database } from "./connection";
import { buildEntryCountSql, buildRankSql } from "./rankBuckets";
import type { BoardSnapshot, ScoreRepository } from "./repository";
import { bestScores, devices, scores } from "./schema";

const board = { kind: sql.placeholder("kind"), source: sql.placeholder("source") };
const callerId = sql.placeholder("deviceId");

const boardRowsSql = sql`${bestScores} join ${devices} on ${devices.id} = ${bestScores.deviceId}
  where ${bestScores.kind} = ${board.kind} and ${bestScores.source} = ${board.source}`;
const rowColumnsSql = sql`${devices.nickname}, ${bestScores.sortKey} as "sortKey",
  ${bestScores.deviceId} = ${callerId} as "isOwn"`;

// The limit is a literal, since PostgreSQL plans a statement again for each parameterized limit.
const topRowsSql = sql`select ${rowColumnsSql} from ${boardRowsSql}
  order by ${bestScores.sortKey}, ${bestScores.achievedAt}, ${bestScores.deviceId}
  limit ${sql.raw(String(MAXIMUM_LEADERBOARD_LIMIT))}`;
const ownRowSql = sql`select ${rowColumnsSql}, ${buildRankSql(board, bestScores.sortKey)} as rank
  from ${boardRowsSql} and ${bestScores.deviceId} = ${callerId}`;

export function createScoreRepository(database: Database): ScoreRepository {
  // One statement reads one snapshot, so the list, the rank and the size always agree.
  const boardQuery = database
    .select({
      topRows: sql<BoardSnapshot["topRows"]>`
        (select coalesce(json_agg(top_row), '[]') from (${topRowsSql}) top_row)`,
      ownRow: sql<BoardSnapshot["ownRow"]>`(select to_json(own_row) from (${ownRowSql}) own_row)`,
      entryCount: sql<number>`board.entry_count`,
    })
    .from(sql`(select ${buildEntryCountSql(board)} as entry_count) board`)
    .prepare("read_board");

  return {
    replaceSessionScores: (deviceId, sessionId, sessionScores) =>
      runTransaction(database, async (transaction) => {
        if (!(await lockDevice(transaction, deviceId))) return;
        await transaction
          .delete(scores)
          .where(and(eq(scores.deviceId, deviceId), eq(scores.sessionId, sessionId)));
        if (sessionScores.length > 0) {
          const rows = sessionScores.map((score) => ({ ...score, deviceId, sessionId }));
          await transaction.insert(scores).values(rows);
        }
        await refreshBestScores(transaction, deviceId);
      }),

    async readBoard({ kind, source }, deviceId) {
      const [snapshot] = await boardQuery.execute({ kind, source, deviceId });
      if (!snapshot) throw new Error("The read_board statement returned no row.");
      return snapshot;
    },
  };
}
