import { eq, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";

import { lockDevice, refreshBestScores } from "./bestScores";
import { runTransaction, type Database } from "./connection";
import type { DeviceRepository } from "./repository";
import { bestScores, devices, scores } from "./schema";

export function createDeviceRepository(database: Database): DeviceRepository {
  // Prepared, since every submission runs it.
  const deviceInsertion = database
    .insert(devices)
    .values({ id: sql.placeholder("id"), nickname: sql.placeholder("nickname") })
    .onConflictDoNothing()
    .prepare("insert_device");

  return {
    async findNickname(deviceId) {
      const [device] = await database.select().from(devices).where(eq(devices.id, deviceId));
      return device?.nickname ?? null;
    },

    async insertDevice(id, nickname) {
      await deviceInsertion.execute({ id, nickname });
    },

    upsertDevice: (id, nickname) =>
      runTransaction(database, async (transaction) => {
        // The upsert takes the same row lock as `lockDevice`.
        await drizzle(transaction)
          .insert(devices)
          .values({ id, nickname })
          .onConflictDoUpdate({ target: devices.id, set: { nickname } });
        await drizzle(transaction)
          .update(bestScores)
          .set({ nickname })
          .where(eq(bestScores.deviceId, id));
      }),

    deleteDevice: (deviceId) =>
      runTransaction(database, async (transaction) => {
        if (!(await lockDevice(transaction, deviceId))) return;
        // The cascade alone would leave the device's entries counted in `rank_buckets`.
        await drizzle(transaction).delete(scores).where(eq(scores.deviceId, deviceId));
        await refreshBestScores(transaction, deviceId);
        await drizzle(transaction).delete(devices).where(eq(devices.id, deviceId));
      }),
  };
}
