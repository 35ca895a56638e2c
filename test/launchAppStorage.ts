import { createAppStorage, type AppStorage } from "@/services/storage/appStorage";

import type { FakePhone } from "./fakePhone";

/** Starts a process with storage and no stores. A second call is a crash followed by a launch. */
export function launchAppStorage(phone: FakePhone): AppStorage {
  return createAppStorage(phone.startProcess());
}
