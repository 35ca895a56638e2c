import type { FakePhone } from "./fakePhone";
import { launchStores } from "./launchStores";

/** Stores `phone.strap` as the paired strap, so that the next launch connects to it. */
export async function pairStrap(phone: FakePhone): Promise<void> {
  const { strap } = await launchStores(phone);
  await strap.getState().pairDevice(phone.strap);
}
