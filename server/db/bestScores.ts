import { eq, sql } from "drizzle-orm";

import type { Transaction } from "./connection";
import { updateRankBuckets, type RankedEntry } from "./rankBuckets";
import { devices } from "./schema";

/** Serializes the device's transactions. Returns false if the device does not exist. */
export async function lockDevice(transaction: Transaction, deviceId: string): Promise<boolean> {
  const rows = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.id, deviceId))
    .for("no key update");
  return rows.length > 0;
}

/** Derives the device's `best_scores` and their `rank_buckets`. The caller holds `lockDevice`. */
export async function refreshBestScores(transaction: Transaction, deviceId: string): Promise<void> {
  const currentBests = sql`
    select distinct on (kind, source) kind, source, sort_key, achieved_at
    from scores where device_id = ${deviceId}
    order by kind, source, sort_key, achieved_at`;

  const removed = await transaction.execute<RankedEntry>(sql`
    delete from best_scores
    where device_id = ${deviceId} and (kind, source, sort_key, achieved_at) not in (${currentBests})
    returning kind, source, sort_key as "sortKey"`);
  const added = await transaction.execute<RankedEntry>(sql`
    insert into best_scores (kind, source, sort_key, achieved_at, device_id, nickname)
    select best.*, devices.id, devices.nickname
    from (${currentBests}) best join devices on devices.id = ${deviceId}
    on conflict do nothing
    returning kind, source, sort_key as "sortKey"`);

  await updateRankBuckets(transaction, removed.rows, added.rows);
}
