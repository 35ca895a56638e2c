import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { z } from "zod";

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;

/** Network time synchronisation moves a clock back by far less than this. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5 * millisecondsInMinute;

const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string().nullable(),
  /** The end of the paid period. Google Play does not report it to the app. */
  expiresAt: z.iso.datetime().nullable(),
  lastChecked: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementCacheSchema = z.object({
  entitlement: entitlementSchema,
  /** The latest time that the app has observed since `lastChecked`. It never decreases. */
  latestEpochMs: z.number(),
});

export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export function createEntitlementCache(entitlement: Entitlement): EntitlementCache {
  return { entitlement, latestEpochMs: Date.parse(entitlement.lastChecked) };
}

/** `elapsedMs` is monotonic time since the previous call, which counts whatever the clock shows. */
export function advanceCacheTime(
  cache: EntitlementCache,
  epochMs: number,
  elapsedMs: number,
): EntitlementCache {
  return { ...cache, latestEpochMs: Math.max(epochMs, cache.latestEpochMs + elapsedMs) };
}

/**
 * The time for which `cache` still unlocks Pro, or 0. `expiresAt` has no effect, because a
 * subscription renews while the phone is offline. A clock that was set back gives 0, because the
 * time since the last check is then unknown.
 */
export function getRemainingAccessMs(cache: EntitlementCache, epochMs: number): number {
  const { entitlement, latestEpochMs } = cache;
  const isClockSetBack = epochMs < latestEpochMs - CLOCK_ROLLBACK_TOLERANCE_MS;
  if (!entitlement.active || isClockSetBack) return 0;
  return Math.max(0, Date.parse(entitlement.lastChecked) + CACHE_LIFETIME_MS - latestEpochMs);
}
