import { SCORE_KINDS } from "@shared/plausibility";
import { SCORE_SOURCES } from "@shared/scores";

import type { Transaction } from "./connection";
import { BUCKET_WIDTHS } from "./rankBuckets";

// Every submission runs these statements. They have a `name`, so each connection plans them once.

const LOCK_DEVICE = {
  name: "lock_device",
  text: "select from devices where id = $1 for no key update",
};

// All parts of one statement read the same snapshot, so `old_bests` precedes the writes.
const REFRESH_BEST_SCORES = {
  name: "refresh_best_scores",
  text: `
    with old_bests as (
      select kind, source, sort_key, achieved_at from best_scores where device_id = $1
    ), new_bests as (
      -- One index lookup per board, however many sessions the device has.
      select best.*
      from unnest('{${SCORE_KINDS.join()}}'::score_kind[]) board_kind,
        unnest('{${SCORE_SOURCES.join()}}'::score_source[]) board_source,
        lateral (select kind, source, sort_key, achieved_at from scores
          where device_id = $1 and kind = board_kind and source = board_source
          order by sort_key, achieved_at limit 1) best
    ), deleted_bests as (
      delete from best_scores
      where device_id = $1 and (kind, source) not in (select kind, source from new_bests)
    ), upserted_bests as (
      insert into best_scores (kind, source, sort_key, achieved_at, device_id, nickname)
      select changed_bests.*, $1, (select nickname from devices where id = $1)
      from (select * from new_bests except select * from old_bests) changed_bests
      on conflict (device_id, kind, source)
      do update set sort_key = excluded.sort_key, achieved_at = excluded.achieved_at
    )
    insert into rank_buckets (kind, source, width, first_sort_key, entry_count)
    select kind, source, width, sort_key & -width as first_sort_key, sum(delta)
    from (select *, -1 as delta from old_bests union all select *, 1 from new_bests) entries,
      unnest(array[${BUCKET_WIDTHS.join()}]) width
    group by kind, source, width, first_sort_key
    having sum(delta) <> 0
    -- All transactions lock buckets in this order, so they cannot deadlock.
    order by kind, source, width, first_sort_key
    on conflict (kind, source, width, first_sort_key)
    do update set entry_count = rank_buckets.entry_count + excluded.entry_count`,
};

/** Serializes the device's transactions. Returns false if the device does not exist. */
export async function lockDevice(transaction: Transaction, deviceId: string): Promise<boolean> {
  const { rowCount } = await transaction.query(LOCK_DEVICE, [deviceId]);
  return rowCount === 1;
}

/** Derives the device's `best_scores` and their `rank_buckets`. The caller holds `lockDevice`. */
export async function refreshBestScores(transaction: Transaction, deviceId: string): Promise<void> {
  await transaction.query(REFRESH_BEST_SCORES, [deviceId]);
}
