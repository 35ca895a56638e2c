import { addMilliseconds } from "date-fns/addMilliseconds";
import { lte, sql } from "drizzle-orm";

import { createChallengeRepository } from "./challengeRepository";
import type { Database } from "./connection";
import { createDeviceRepository } from "./deviceRepository";
import type { Repository } from "./repository";
import { devices, rateLimitCounters } from "./schema";
import { createScoreRepository } from "./scoreRepository";

export function createPostgresRepository(database: Database): Repository {
  return {
    ...createDeviceRepository(database),
    ...createScoreRepository(database),
    ...createChallengeRepository(database),

    async checkConnection() {
      await database.execute(sql`select from ${devices} limit 0`);
    },

    async incrementCounter(key, now, windowMs) {
      await database.delete(rateLimitCounters).where(lte(rateLimitCounters.expiresAt, now));
      const [counter] = await database
        .insert(rateLimitCounters)
        .values({ key, hitCount: 1, expiresAt: addMilliseconds(now, windowMs) })
        .onConflictDoUpdate({
          target: rateLimitCounters.key,
          set: { hitCount: sql`${rateLimitCounters.hitCount} + 1` },
        })
        .returning();
      if (!counter) throw new Error("The upsert into rate_limit_counters returned no row.");
      return counter;
    },
  };
}
