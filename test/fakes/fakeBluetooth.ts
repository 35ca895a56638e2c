import type {
  Advertisement,
  BluetoothConnection,
  BluetoothState,
  BluetoothTransport,
  CharacteristicAddress,
} from "@/services/bluetooth/bluetoothTransport";
import type { Clock } from "@/services/clock/clock";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";

/** A peripheral's side of one connection. */
export interface PeripheralLink {
  isSubscribed(characteristicUuid: string): boolean;
  /** Does nothing without a subscription. */
  notify(characteristicUuid: string, bytes: Uint8Array): void;
}

export interface SimulatedPeripheral {
  advertisement: Advertisement;
  characteristics: CharacteristicAddress[];
  /** Starts to serve a connection, and returns the function that stops. */
  acceptConnection(link: PeripheralLink): Unsubscribe;
}

/** "silent" stays connected and sends nothing. */
export type DeviceFault = "none" | "outOfRange" | "silent";

export interface FakeBluetooth extends BluetoothTransport {
  /** Replaces, and disconnects, a peripheral with the same device ID. */
  addPeripheral(peripheral: SimulatedPeripheral): void;
  /** "locationOff" fails only scans, as on Android 11 and older. */
  setState(state: BluetoothState): void;
  getCurrentState(): BluetoothState;
  setFault(deviceId: string, fault: DeviceFault): void;
  getFault(deviceId: string): DeviceFault;
  /** Drops the link once; the device accepts a new connection. */
  dropLink(deviceId: string): void;
  isConnected(deviceId: string): boolean;
  isScanning(): boolean;
  /** Counts the calls that make iOS show its permission dialog. */
  getUseCount(): number;
  /** Closes every connection and attempt without an event, as the end of the process does. */
  releaseConnections(): void;
}

const ADVERTISING_INTERVAL_MS = 1_000;

export function createFakeBluetooth(clock: Clock): FakeBluetooth {
  const peripherals = new Map<string, SimulatedPeripheral>();
  const faults = new Map<string, DeviceFault>();
  const connections = new Map<string, { close(): void; drop(): void }>();
  const pendingAttempts = new Set<() => void>();
  const stateChanges = createEmitter();
  let state: BluetoothState = "ready";
  let scanCount = 0;
  let useCount = 0;

  function getFault(deviceId: string): DeviceFault {
    return faults.get(deviceId) ?? "none";
  }

  function dropLink(deviceId: string): void {
    connections.get(deviceId)?.drop();
  }

  function isPoweredOn(): boolean {
    return state === "ready" || state === "locationOff";
  }

  function isReachable(deviceId: string): boolean {
    return isPoweredOn() && getFault(deviceId) !== "outOfRange" && !connections.has(deviceId);
  }

  function resumeAttempts(): void {
    pendingAttempts.forEach((tryToConnect) => tryToConnect());
  }

  async function getState(): Promise<BluetoothState> {
    useCount++;
    return isPoweredOn() ? "ready" : state;
  }

  function openConnection(peripheral: SimulatedPeripheral): BluetoothConnection {
    const { deviceId } = peripheral.advertisement;
    const listeners = new Map<string, (bytes: Uint8Array) => void>();
    const disconnections = createEmitter();
    let isOpen = true;

    const stopPeripheral = peripheral.acceptConnection({
      isSubscribed: (uuid) => listeners.has(uuid),
      notify(uuid, bytes) {
        if (isOpen && getFault(deviceId) !== "silent") listeners.get(uuid)?.(bytes);
      },
    });

    function closeConnection(): void {
      if (!isOpen) return;
      isOpen = false;
      stopPeripheral();
      connections.delete(deviceId);
    }

    connections.set(deviceId, {
      close: closeConnection,
      drop() {
        closeConnection();
        disconnections.emit();
      },
    });
    return {
      characteristics: peripheral.characteristics,
      subscribe({ characteristicUuid }, listener) {
        listeners.set(characteristicUuid, listener);
        return () => void listeners.delete(characteristicUuid);
      },
      onDisconnect: disconnections.subscribe,
      disconnect: closeConnection,
    };
  }

  return {
    requestAccess: getState,
    getState,
    onStateChange: stateChanges.subscribe,
    scan(onAdvertisement, onError) {
      useCount++;
      if (state !== "ready") {
        onError(state);
        return () => {};
      }
      function sendAdvertisements(): void {
        peripherals.forEach(({ advertisement }) => {
          if (isReachable(advertisement.deviceId)) onAdvertisement(advertisement);
        });
      }
      scanCount++;
      sendAdvertisements();
      const cancelAdvertising = clock.scheduleInterval(sendAdvertisements, ADVERTISING_INTERVAL_MS);
      return () => {
        scanCount--;
        cancelAdvertising();
      };
    },
    // As on iOS, an attempt waits until the device is reachable.
    connect: (deviceId, signal) =>
      new Promise((resolve, reject) => {
        function tryToConnect(): void {
          const peripheral = peripherals.get(deviceId);
          if (!peripheral || !isReachable(deviceId)) return;
          pendingAttempts.delete(tryToConnect);
          resolve(openConnection(peripheral));
        }
        signal.addEventListener("abort", () => {
          pendingAttempts.delete(tryToConnect);
          reject(new Error(`Connection to ${deviceId} was aborted`));
        });
        pendingAttempts.add(tryToConnect);
        tryToConnect();
      }),

    addPeripheral(peripheral) {
      peripherals.set(peripheral.advertisement.deviceId, peripheral);
      dropLink(peripheral.advertisement.deviceId);
    },
    setState(newState) {
      state = newState;
      if (!isPoweredOn()) [...connections.keys()].forEach(dropLink);
      stateChanges.emit();
      resumeAttempts();
    },
    getCurrentState: () => state,
    setFault(deviceId, fault) {
      faults.set(deviceId, fault);
      if (fault === "outOfRange") dropLink(deviceId);
      resumeAttempts();
    },
    getFault,
    dropLink,
    isConnected: (deviceId) => connections.has(deviceId),
    isScanning: () => scanCount > 0,
    getUseCount: () => useCount,
    releaseConnections() {
      pendingAttempts.clear();
      connections.forEach(({ close }) => close());
    },
  };
}
