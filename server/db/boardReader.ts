import { and, eq, sql } from "drizzle-orm";

import { MAX_LEADERBOARD_LIMIT } from "@shared/scores";

import type { Database } from "./connection";
import { buildEntryCountSql, buildRankSql } from "./rankBuckets";
import type { Board, BoardSnapshot } from "./repository";
import { bestScores } from "./schema";

export type BoardReader = (deviceId: string) => Promise<BoardSnapshot>;

/**
 * Prepares one statement for the list, the rank and the size, so that the three always agree.
 * Everything but the device ID is inlined: with more parameters PostgreSQL plans the statement on
 * each execution, which takes longer than running it.
 */
export function prepareBoardReader(database: Database, board: Board): BoardReader {
  const callerId = sql.placeholder("deviceId");
  const isOnBoard = and(eq(bestScores.kind, board.kind), eq(bestScores.source, board.source));

  // One array per column: serializing each row to a JSON object doubles the cost of the list.
  const topColumns = sql`
    select json_agg(nickname) as nicknames, json_agg(sort_key) as sort_keys,
      array_position(array_agg(device_id), ${callerId}) - 1 as own_index
    from (select nickname, sort_key, device_id from ${bestScores} where ${isOnBoard}
      order by sort_key, achieved_at, device_id limit ${MAX_LEADERBOARD_LIMIT}) top_rows`;
  const ownRow = sql`
    select json_build_object('nickname', nickname, 'sortKey', sort_key, 'isOwn', true,
      'rank', ${buildRankSql(board, bestScores.sortKey)})
    from ${bestScores} where ${isOnBoard} and device_id = ${callerId}`;
  const snapshot = sql`(
    select top_columns.*, (${ownRow}) as own_row, ${buildEntryCountSql(board)} as entry_count
    from (${topColumns}) top_columns) snapshot`;

  const statement = database
    .select({
      nicknames: sql<string[]>`coalesce(nicknames, '[]')`,
      sortKeys: sql<number[]>`coalesce(sort_keys, '[]')`,
      ownIndex: sql<number | null>`own_index`,
      ownRow: sql<BoardSnapshot["ownRow"]>`own_row`,
      entryCount: sql<number>`entry_count`,
    })
    .from(sql`${snapshot.inlineParams()}`)
    .prepare(`read_board_${board.kind}_${board.source}`);

  return async (deviceId) => {
    const [row] = await statement.execute({ deviceId });
    if (!row) throw new Error(`The statement for board ${board.kind} returned no row.`);
    const topRows = row.sortKeys.map((sortKey, index) => ({
      nickname: row.nicknames[index] ?? "",
      sortKey,
      isOwn: index === row.ownIndex,
    }));
    return { topRows, ownRow: row.ownRow, entryCount: row.entryCount };
  };
}
