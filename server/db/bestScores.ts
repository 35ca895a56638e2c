import { isDeepStrictEqual } from "node:util";

import { and, eq, or } from "drizzle-orm";

import type { Transaction } from "./connection";
import { updateRankBuckets } from "./rankBuckets";
import { bestScores, devices, scores } from "./schema";

/** Serializes the device's transactions. Returns false if the device does not exist. */
export async function lockDevice(transaction: Transaction, deviceId: string): Promise<boolean> {
  const rows = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.id, deviceId))
    .for("no key update");
  return rows.length > 0;
}

function subtractRows<Row>(rows: Row[], excludedRows: Row[]): Row[] {
  return rows.filter((row) => !excludedRows.some((excluded) => isDeepStrictEqual(row, excluded)));
}

/** Derives the device's `best_scores` and their `rank_buckets`. The caller holds `lockDevice`. */
export async function refreshBestScores(transaction: Transaction, deviceId: string): Promise<void> {
  const storedRows = await transaction
    .select()
    .from(bestScores)
    .where(eq(bestScores.deviceId, deviceId));
  const currentRows = await transaction
    .selectDistinctOn([scores.kind, scores.source], {
      deviceId: scores.deviceId,
      kind: scores.kind,
      source: scores.source,
      sortKey: scores.sortKey,
      achievedAt: scores.achievedAt,
      nickname: devices.nickname,
    })
    .from(scores)
    .innerJoin(devices, eq(devices.id, scores.deviceId))
    .where(eq(scores.deviceId, deviceId))
    .orderBy(scores.kind, scores.source, scores.sortKey, scores.achievedAt);

  const removedRows = subtractRows(storedRows, currentRows);
  const addedRows = subtractRows(currentRows, storedRows);

  if (removedRows.length > 0) {
    const boards = removedRows.map((row) =>
      and(eq(bestScores.kind, row.kind), eq(bestScores.source, row.source)),
    );
    await transaction
      .delete(bestScores)
      .where(and(eq(bestScores.deviceId, deviceId), or(...boards)));
  }
  if (addedRows.length > 0) await transaction.insert(bestScores).values(addedRows);
  await updateRankBuckets(transaction, removedRows, addedRows);
}
