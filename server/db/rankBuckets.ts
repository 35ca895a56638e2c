import { and, eq, gte, lt, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Board } from "./repository";
import { rankBuckets } from "./schema";

/**
 * Each board is counted in three nested histograms. The entries ahead of a sort key are those in
 * the preceding widest buckets, plus those in the preceding buckets within its own bucket at each
 * narrower width. A rank therefore sums a bounded number of rows, whatever the board's size.
 * Widths are powers of two, so `sortKey & -width` is a bucket's first key, for negative keys too.
 */
export const BUCKET_WIDTHS = [4096, 64, 1] as const;

function sumBuckets(board: Board, width: number, range?: SQL): SQL<number> {
  const condition = and(
    eq(rankBuckets.kind, board.kind),
    eq(rankBuckets.source, board.source),
    eq(rankBuckets.width, width),
    range,
  );
  return sql`(select coalesce(sum(${rankBuckets.entryCount}), 0)::int
    from ${rankBuckets} where ${condition})`;
}

export function buildEntryCountSql(board: Board): SQL<number> {
  return sumBuckets(board, BUCKET_WIDTHS[0]);
}

export function buildRankSql(board: Board, sortKey: SQLWrapper): SQL<number> {
  const precedingCounts = BUCKET_WIDTHS.map((width, level) => {
    const parentWidth = BUCKET_WIDTHS[level - 1];
    const range = and(
      parentWidth ? gte(rankBuckets.firstSortKey, sql`(${sortKey} & ${-parentWidth})`) : undefined,
      lt(rankBuckets.firstSortKey, sql`(${sortKey} & ${-width})`),
    );
    return sumBuckets(board, width, range);
  });
  return sql`1 + ${sql.join(precedingCounts, sql` + `)}`;
}
