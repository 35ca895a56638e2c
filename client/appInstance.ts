import type { Services } from "@/services/services";
import { createStores, loadStores, type Stores } from "@/stores/stores";

export interface AppInstance {
  services: Services;
  stores: Stores;
  /** Resolves when the stores hold what the first screen needs. */
  storesLoaded: Promise<void>;
}

const instances = new WeakMap<Services, AppInstance>();

/**
 * Returns the one instance for `services`. Stores live outside React because Android can destroy
 * the activity, and with it every component, while the foreground service goes on recording.
 */
export function getAppInstance(services: Services): AppInstance {
  const existingInstance = instances.get(services);
  if (existingInstance) return existingInstance;
  const stores = createStores(services);
  const instance = { services, stores, storesLoaded: loadStores(stores) };
  instances.set(services, instance);
  return instance;
}
