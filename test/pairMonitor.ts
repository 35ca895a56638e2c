import type { FakePhone } from "./fakePhone";
import { launchStores } from "./launchStores";

/** Stores `phone.monitor` as the paired monitor, so that the next launch connects to it. */
export async function pairMonitor(phone: FakePhone): Promise<void> {
  const { monitor } = await launchStores(phone);
  const { deviceId, getName } = phone.monitor;
  await monitor.getState().pairDevice({ deviceId, name: getName() });
}
