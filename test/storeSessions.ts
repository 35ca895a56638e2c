import type { SessionRecord } from "@/services/storage/sessions/sessionRepository";

import type { FakePhone } from "./fakePhone";
import { launchStores } from "./launchStores";

/** Puts saved sessions into the phone's storage, for the next launch. */
export async function storeSessions(phone: FakePhone, records: SessionRecord[]): Promise<void> {
  const { history } = await launchStores(phone);
  await history.getState().addSessions(records);
}
