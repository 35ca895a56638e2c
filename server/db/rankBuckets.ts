import { and, eq, gte, lt, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Transaction } from "./connection";
import type { Board, Score } from "./repository";
import { rankBuckets } from "./schema";

/**
 * Each board is counted in three nested histograms. The entries ahead of a sort key are those in
 * the preceding widest buckets, plus those in the preceding buckets within its own bucket at each
 * narrower width. A rank therefore sums a bounded number of rows, whatever the board's size.
 * Widths are powers of two, so `sortKey & -width` is a bucket's first key, for negative keys too.
 */
export const BUCKET_WIDTHS = [4096, 64, 1] as const;

export type RankedEntry = Pick<Score, "kind" | "source" | "sortKey">;
type Bucket = typeof rankBuckets.$inferInsert;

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

export async function updateRankBuckets(
  transaction: Transaction,
  removedEntries: RankedEntry[],
  addedEntries: RankedEntry[],
): Promise<void> {
  const deltas = new Map<string, Bucket>();

  function addDelta({ kind, source, sortKey }: RankedEntry, delta: number): void {
    for (const width of BUCKET_WIDTHS) {
      const firstSortKey = sortKey & -width;
      const key = [kind, source, width, firstSortKey].join();
      const entryCount = (deltas.get(key)?.entryCount ?? 0) + delta;
      deltas.set(key, { kind, source, width, firstSortKey, entryCount });
    }
  }

  for (const entry of removedEntries) addDelta(entry, -1);
  for (const entry of addedEntries) addDelta(entry, 1);

  // All transactions lock buckets in the same order, so they cannot deadlock.
  const changedBuckets = [...deltas]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, bucket]) => bucket)
    .filter((bucket) => bucket.entryCount !== 0);
  if (changedBuckets.length === 0) return;

  // One JSON parameter, since the query builder is slow for the up to 120 values of a session.
  await transaction.execute(sql`
    insert into rank_buckets (kind, source, width, first_sort_key, entry_count)
    select * from json_to_recordset(${JSON.stringify(changedBuckets)})
      as bucket(kind score_kind, source score_source, width int, "firstSortKey" int, "entryCount" int)
    on conflict (kind, source, width, first_sort_key)
    do update set entry_count = rank_buckets.entry_count + excluded.entry_count`);
}
