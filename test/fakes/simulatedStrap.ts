import type { Clock } from "@/services/clock/clock";
import { HEART_RATE_ADDRESS } from "@/services/strap/strapService";

import type { DeviceFault, FakeBluetooth } from "./fakeBluetooth";
import type { SimulatedAthlete } from "./simulatedAthlete";

/** A chest strap on the simulated athlete. */
export interface SimulatedStrap {
  readonly deviceId: string;
  readonly name: string;
  setContact(hasContact: boolean): void;
  hasContact(): boolean;
  /** Replaces the athlete's heart rate, which distinguishes this source from the others. */
  setFixedBpm(bpm: number | null): void;
  setFault(fault: DeviceFault): void;
  getFault(): DeviceFault;
  isConnected(): boolean;
}

const NOTIFICATION_INTERVAL_MS = 1_000;
const FLAGS = { contact: 0b110, noContact: 0b100 };

export function createSimulatedStrap(dependencies: {
  clock: Clock;
  bluetooth: FakeBluetooth;
  athlete: SimulatedAthlete;
}): SimulatedStrap {
  const { clock, bluetooth, athlete } = dependencies;
  const deviceId = "strap-7a21";
  const name = "HR Strap 7A21";
  let hasContact = true;
  let fixedBpm: number | null = null;

  bluetooth.addPeripheral({
    advertisement: { deviceId, name, rssiDbm: -48, serviceUuids: [HEART_RATE_ADDRESS.serviceUuid] },
    characteristics: [HEART_RATE_ADDRESS],
    acceptConnection: (link) =>
      clock.scheduleInterval(() => {
        const flags = hasContact ? FLAGS.contact : FLAGS.noContact;
        const bytes = Uint8Array.of(flags, fixedBpm ?? athlete.getHeartRate());
        link.notify(HEART_RATE_ADDRESS.characteristicUuid, bytes);
      }, NOTIFICATION_INTERVAL_MS),
  });

  return {
    deviceId,
    name,
    setContact(newHasContact) {
      hasContact = newHasContact;
    },
    hasContact: () => hasContact,
    setFixedBpm(bpm) {
      fixedBpm = bpm;
    },
    setFault: (fault) => bluetooth.setFault(deviceId, fault),
    getFault: () => bluetooth.getFault(deviceId),
    isConnected: () => bluetooth.isConnected(deviceId),
  };
}
