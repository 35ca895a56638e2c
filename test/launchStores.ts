import { createStores, loadStores, type Stores } from "@/stores/stores";

import type { FakePhone } from "./fakePhone";

/** Starts the app without its screens. A second call is a crash followed by a launch. */
export async function launchStores(phone: FakePhone): Promise<Stores> {
  const stores = createStores(phone.startProcess());
  await loadStores(stores);
  return stores;
}

export async function skipOnboarding(phone: FakePhone): Promise<void> {
  const { settings } = await launchStores(phone);
  await settings.getState().updateSettings({ onboarded: true });
  phone.terminateProcess();
}
