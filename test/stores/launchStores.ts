import { createAppStorage, type AppStorage } from "@/services/storage/appStorage";
import { createStores, loadStores, type Stores } from "@/stores/stores";

import { createFakePhone, type FakePhone } from "../fakePhone";

export interface LaunchedPhone extends Stores {
  phone: FakePhone;
}

/** Starts the app without its screens. A second call is a crash followed by a launch. */
export async function launchStores(phone: FakePhone): Promise<Stores> {
  const stores = createStores(phone.startProcess());
  await loadStores(stores);
  return stores;
}

export async function launchPhone(phone = createFakePhone()): Promise<LaunchedPhone> {
  return { ...(await launchStores(phone)), phone };
}

/** Starts a process with storage and no stores. A second call is a crash followed by a launch. */
export function launchAppStorage(phone: FakePhone): AppStorage {
  return createAppStorage(phone.startProcess());
}
