import type { DeviceFault } from "@test/fakes/fakeBluetooth";
import type { StorageFault } from "@test/fakes/fakeStorage";

import type { AppDriver } from "./appDriver";

export async function setAirplaneMode(app: AppDriver, isOn: boolean): Promise<void> {
  await app.controlPhone((phone, value) => phone.network.setAirplaneMode(value), isOn);
}

export function setStorageFault(app: AppDriver, fault: StorageFault): Promise<void> {
  return app.controlPhone((phone, value) => phone.storage.setFault(value), fault);
}

export function setMonitorFault(app: AppDriver, fault: DeviceFault): Promise<void> {
  return app.controlPhone((phone, value) => phone.monitor.setFault(value), fault);
}
