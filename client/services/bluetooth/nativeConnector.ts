import { toByteArray } from "base64-js";
import type { BleManager, Subscription } from "react-native-ble-plx";

import { createEmitter } from "@/utils/emitter";

import type {
  BluetoothConnection,
  BluetoothTransport,
  CharacteristicAddress,
} from "./bluetoothTransport";

// Android's default of 23 leaves 20 bytes of payload, which truncates FTMS packets.
const REQUESTED_MTU = 185;

export function createNativeConnector(getManager: () => BleManager): BluetoothTransport["connect"] {
  // A new attempt waits for these, since a late cancellation would end its link.
  const cancellations = new Map<string, Promise<unknown>>();

  function cancelConnection(deviceId: string): void {
    // It rejects if the link has ended already, which is the intended result.
    const cancellation = getManager()
      .cancelDeviceConnection(deviceId)
      .catch(() => {});
    cancellations.set(deviceId, cancellation);
  }

  return async (deviceId, signal) => {
    await cancellations.get(deviceId);
    if (signal.aborted) throw new Error(`Connection to ${deviceId} was aborted`);
    const manager = getManager();
    const cancel = (): void => cancelConnection(deviceId);
    signal.addEventListener("abort", cancel);
    try {
      await manager.connectToDevice(deviceId, { requestMTU: REQUESTED_MTU });
      const characteristics = await discoverCharacteristics(manager, deviceId);
      if (signal.aborted) throw new Error(`Connection to ${deviceId} was aborted`);
      return createConnection(manager, deviceId, characteristics, cancel);
    } catch (error) {
      if (!signal.aborted) cancel();
      throw error;
    } finally {
      signal.removeEventListener("abort", cancel);
    }
  };
}

async function discoverCharacteristics(
  manager: BleManager,
  deviceId: string,
): Promise<CharacteristicAddress[]> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await manager.servicesForDevice(deviceId);
  const characteristics = await Promise.all(
    services.map((service) => manager.characteristicsForDevice(deviceId, service.uuid)),
  );
  return characteristics.flat().map(({ serviceUUID, uuid }) => ({
    serviceUuid: serviceUUID.toLowerCase(),
    characteristicUuid: uuid.toLowerCase(),
  }));
}

function createConnection(
  manager: BleManager,
  deviceId: string,
  characteristics: CharacteristicAddress[],
  cancelConnection: () => void,
): BluetoothConnection {
  const disconnections = createEmitter();
  const subscriptions = new Set<Subscription>();

  function removeSubscription(subscription: Subscription): void {
    if (subscriptions.delete(subscription)) subscription.remove();
  }

  // Android's event does not say who ended the link, so `disconnect` removes this listener first.
  subscriptions.add(
    manager.onDeviceDisconnected(deviceId, () => {
      subscriptions.forEach(removeSubscription);
      disconnections.emit();
    }),
  );

  return {
    characteristics,
    subscribe({ serviceUuid, characteristicUuid }, listener) {
      const subscription = manager.monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        characteristicUuid,
        // The library can deliver a value after `remove`, which only starts a native cancellation.
        (_error, characteristic) => {
          if (!characteristic?.value || !subscriptions.has(subscription)) return;
          listener(toByteArray(characteristic.value));
        },
      );
      subscriptions.add(subscription);
      return () => removeSubscription(subscription);
    },
    onDisconnect: disconnections.subscribe,
    disconnect() {
      if (subscriptions.size === 0) return;
      subscriptions.forEach(removeSubscription);
      cancelConnection();
    },
  };
}
