import { createStores, loadStores, type Stores } from "@/stores/stores";

import type { FakePhone } from "./fakePhone";

/** Starts the app without its screens. A second call is a crash followed by a launch. */
export async function launchStores(phone: FakePhone): Promise<Stores> {
  const stores = createStores(phone.startProcess());
  await loadStores(stores);
  return stores;
}
