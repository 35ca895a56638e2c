import {
  toStandardUuid,
  type Advertisement,
  type BluetoothTransport,
  type CharacteristicAddress,
} from "@/services/bluetooth/bluetoothTransport";
import type { StartProtocol } from "@/services/bluetooth/deviceConnection";
import { createDeviceService, type DeviceService } from "@/services/bluetooth/deviceService";
import type { Clock } from "@/services/clock/clock";
import { isMonitor } from "@/services/monitor/monitorService";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";

import { decodeHeartRate, type StrapReading } from "./decodeHeartRate";

export interface StrapService extends DeviceService {
  onReading(listener: (reading: StrapReading) => void): Unsubscribe;
}

export const HEART_RATE_ADDRESS: CharacteristicAddress = {
  serviceUuid: toStandardUuid("180d"),
  characteristicUuid: toStandardUuid("2a37"),
};

// A strap reports about once a second.
const SILENCE_TIMEOUT_MS = 10_000;

// Some machines also offer the heart rate service, and a second link would end the monitor's.
function isStrap(advertisement: Advertisement): boolean {
  const { serviceUuids } = advertisement;
  return serviceUuids.includes(HEART_RATE_ADDRESS.serviceUuid) && !isMonitor(advertisement);
}

export function createStrapService(dependencies: {
  transport: BluetoothTransport;
  clock: Clock;
}): StrapService {
  const readingEmitter = createEmitter<StrapReading>();

  const startProtocol: StartProtocol = (connection, reportPacket) =>
    connection.subscribe(HEART_RATE_ADDRESS, (bytes) => {
      const reading = decodeHeartRate(bytes);
      if (reading === null) return;
      reportPacket(SILENCE_TIMEOUT_MS);
      readingEmitter.emit(reading);
    });

  return {
    ...createDeviceService({ ...dependencies, isMatch: isStrap, startProtocol }),
    onReading: readingEmitter.subscribe,
  };
}
