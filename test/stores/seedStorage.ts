import type { Session } from "@/domain/session/session";
import type { SessionRecord } from "@/services/storage/sessions/sessionRepository";

import type { FakePhone } from "../fakePhone";
import { launchStores } from "./launchStores";

export async function skipOnboarding(phone: FakePhone): Promise<void> {
  const { settings } = await launchStores(phone);
  await settings.getState().updateSettings({ onboarded: true });
  phone.terminateProcess();
}

/** Stores `phone.monitor` as the paired monitor, so that the next launch connects to it. */
export async function pairMonitor(phone: FakePhone): Promise<void> {
  const { monitor } = await launchStores(phone);
  const { deviceId, getName } = phone.monitor;
  await monitor.getState().pairDevice({ deviceId, name: getName() });
}

/** Stores `phone.strap` as the paired strap, so that the next launch connects to it. */
export async function pairStrap(phone: FakePhone): Promise<void> {
  const { strap } = await launchStores(phone);
  await strap.getState().pairDevice(phone.strap);
}

/** Puts saved sessions into the phone's storage. A bare `Session` has no timeline. */
export async function storeSessions(
  phone: FakePhone,
  sessions: (Session | SessionRecord)[],
): Promise<void> {
  const records = sessions.map((item) =>
    "session" in item ? item : { session: item, timeline: null },
  );
  const { history } = await launchStores(phone);
  await history.getState().addSessions(records);
}
