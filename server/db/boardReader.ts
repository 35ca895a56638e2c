import { and, eq, sql } from "drizzle-orm";

import { MAXIMUM_LEADERBOARD_LIMIT } from "@shared/scores";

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
  const isOwn = sql`${bestScores.deviceId} = ${sql.placeholder("deviceId")}`;
  const columns = sql`${bestScores.nickname}, ${bestScores.sortKey} as "sortKey", ${isOwn} as "isOwn"`;
  const boardRows = sql`${bestScores}
    where ${and(eq(bestScores.kind, board.kind), eq(bestScores.source, board.source))}`;

  const topRows = sql`select ${columns} from ${boardRows}
    order by ${bestScores.sortKey}, ${bestScores.achievedAt}, ${bestScores.deviceId}
    limit ${MAXIMUM_LEADERBOARD_LIMIT}`;
  const ownRow = sql`select ${columns}, ${buildRankSql(board, bestScores.sortKey)} as rank
    from ${boardRows} and ${isOwn}`;
  const snapshot = sql`(select
    (select coalesce(json_agg(top_row), '[]') from (${topRows}) top_row) as top_rows,
    (select to_json(own_row) from (${ownRow}) own_row) as own_row,
    ${buildEntryCountSql(board)} as entry_count) snapshot`;

  const statement = database
    .select({
      topRows: sql<BoardSnapshot["topRows"]>`top_rows`,
      ownRow: sql<BoardSnapshot["ownRow"]>`own_row`,
      entryCount: sql<number>`entry_count`,
    })
    .from(sql`${snapshot.inlineParams()}`)
    .prepare(`read_board_${board.kind}_${board.source}`);

  return async (deviceId) => {
    const [row] = await statement.execute({ deviceId });
    if (!row) throw new Error(`The statement for board ${board.kind} returned no row.`);
    return row;
  };
}
