import { createStore, type StoreApi } from "zustand/vanilla";

import {
  advanceCacheTime,
  createEntitlementCache,
  entitlementCacheSchema,
  getRemainingAccessMs,
  type Entitlement,
  type EntitlementCache,
} from "@/domain/entitlement/entitlement";
import type { BillingService } from "@/services/billing/billingService";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { Network } from "@/services/network/network";
import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";
import { didResolve } from "@/utils/didResolve";
import type { Unsubscribe } from "@/utils/emitter";

export interface EntitlementState {
  /** The only value that unlocks a Pro feature. */
  hasSubscription: boolean;
  /** The result of the last successful check. It can be active and too old to count. */
  entitlement: Entitlement | null;
  /** Reads the cache, and starts a check without waiting for it. */
  load(): Promise<void>;
  /** Asks the app store. Resolves to false, with the cache unchanged, when it gives no answer. */
  refresh(): Promise<boolean>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(dependencies: {
  billing: BillingService;
  network: Network;
  storage: AppStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
}): EntitlementStore {
  const { billing, network, storage, clock, lifecycle } = dependencies;
  const storedCache = createStoredValue<EntitlementCache | null>(storage, {
    key: "entitlement",
    version: 1,
    schema: entitlementCacheSchema.nullable(),
    defaultValue: null,
  });
  let cache: EntitlementCache | null = null;
  let cacheMonotonicMs = 0;
  let cancelExpiry: Unsubscribe | undefined;
  let lastStartedCheckId = 0;
  let lastAppliedCheckId = 0;

  const store = createStore<EntitlementState>(() => ({
    hasSubscription: false,
    entitlement: null,
    async load() {
      const loadedCache = await storedCache.readOrDefault();
      if (loadedCache && !cache) applyCache(loadedCache);
      void refresh();
    },
    refresh,
  }));

  function applyCache(nextCache: EntitlementCache, elapsedMs = 0): void {
    const wasActive = cache?.entitlement.active;
    cache = advanceCacheTime(nextCache, clock.getEpochMs(), elapsedMs);
    cacheMonotonicMs = clock.getMonotonicMs();
    const remainingMs = getRemainingAccessMs(cache, clock.getEpochMs());
    store.setState({ hasSubscription: remainingMs > 0, entitlement: cache.entitlement });

    cancelExpiry?.();
    if (remainingMs > 0) cancelExpiry = clock.scheduleTimeout(() => void refresh(), remainingMs);
    // After a failed write the value holds in memory, and the next call writes it again.
    if (wasActive || cache.entitlement.active) void didResolve(storedCache.update(() => cache));
  }

  function updateCacheTime(): void {
    if (cache) applyCache(cache, clock.getMonotonicMs() - cacheMonotonicMs);
  }

  async function refresh(): Promise<boolean> {
    updateCacheTime();
    const checkId = ++lastStartedCheckId;
    const entitlement = await billing.getEntitlement().catch(() => null);
    // Offline, both app stores answer from a copy of their own, which confirms nothing.
    if (entitlement === null || !network.isOnline()) return false;
    // A slow check must not undo the purchase that a later one found.
    if (checkId > lastAppliedCheckId) {
      lastAppliedCheckId = checkId;
      applyCache(createEntitlementCache(entitlement));
    }
    return true;
  }

  billing.onPurchasesChange(() => void refresh());
  network.onOnlineChange((isOnline) => isOnline && void refresh());
  lifecycle.onForegroundChange((isForeground) =>
    isForeground ? void refresh() : updateCacheTime(),
  );
  return store;
}
