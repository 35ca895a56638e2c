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
  removedScores: Score[],
  addedScores: Score[],
): Promise<void> {
  const deltas = new Map<string, Bucket>();

  function addDelta({ kind, source, sortKey }: Score, delta: number): void {
    for (const width of BUCKET_WIDTHS) {
      const firstSortKey = sortKey & -width;
      const key = [kind, source, width, firstSortKey].join();
      const entryCount = (deltas.get(key)?.entryCount ?? 0) + delta;
      deltas.set(key, { kind, source, width, firstSortKey, entryCount });
    }
  }

  for (const score of removedScores) addDelta(score, -1);
  for (const score of addedScores) addDelta(score, 1);

  // All transactions lock buckets in the same order, so they cannot deadlock.
  const changedBuckets = [...deltas]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, bucket]) => bucket)
    .filter((bucket) => bucket.entryCount !== 0);
  if (changedBuckets.length === 0) return;

  await transaction
    .insert(rankBuckets)
    .values(changedBuckets)
    .onConflictDoUpdate({
      target: [rankBuckets.kind, rankBuckets.source, rankBuckets.width, rankBuckets.firstSortKey],
      set: { entryCount: sql`${rankBuckets.entryCount} + excluded.entry_count` },
    });
}
