import { BleErrorCode, BleManager, ScanMode, State, type BleError } from "react-native-ble-plx";

import { createEmitter } from "@/utils/emitter";

import { hasScanPermissions, requestScanPermissions } from "./bluetoothPermissions";
import type {
  Advertisement,
  BluetoothState,
  BluetoothTransport,
  ScanFailure,
} from "./bluetoothTransport";
import { createNativeConnector } from "./nativeConnector";

interface Scan {
  onAdvertisement(advertisement: Advertisement): void;
  onError(failure: ScanFailure): void;
}

// Unknown and Resetting are transitional. iOS stays in Unknown while its permission dialog is open.
const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: "ready",
  [State.PoweredOff]: "poweredOff",
  [State.Unauthorized]: "unauthorized",
  [State.Unsupported]: "unsupported",
};

const SCAN_FAILURES: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.BluetoothPoweredOff]: "poweredOff",
  [BleErrorCode.BluetoothUnauthorized]: "unauthorized",
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

// iOS reports a device once unless duplicates are allowed, and Android defaults to a slow scan.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

export function createNativeBluetoothTransport(): BluetoothTransport {
  const stateChanges = createEmitter();
  const scans = new Set<Scan>();
  let manager: BleManager | undefined;

  // Creating the manager makes iOS ask for permission, so it waits for the first use.
  function getManager(): BleManager {
    if (!manager) {
      // Release builds on iOS have crashed on a null identifier (react-native-ble-plx #1277).
      manager = new BleManager({ restoreStateIdentifier: "app.staka.tracker.bluetooth" });
      manager.onStateChange(() => stateChanges.emit());
    }
    return manager;
  }

  async function getState(): Promise<BluetoothState> {
    if (!(await hasScanPermissions())) return "unauthorized";
    return new Promise((resolve) => {
      const subscription = getManager().onStateChange((state) => {
        const settledState = SETTLED_STATES[state];
        if (settledState === undefined) return;
        subscription.remove();
        resolve(settledState);
      }, true);
    });
  }

  // The library runs one scan at a time, so all callers share it. It is unfiltered because the
  // services that a PM5 advertises vary with its firmware.
  function startNativeScan(): void {
    getManager()
      .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
        if (error) return failScans(error);
        if (!device) return;
        const advertisement = {
          deviceId: device.id,
          // `name` can be an older value that the system cached.
          name: device.localName ?? device.name,
          rssiDbm: toRssiDbm(device.rssi),
          serviceUuids: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
        };
        scans.forEach((scan) => scan.onAdvertisement(advertisement));
      })
      .catch(failScans);
  }

  function removeScan(scan: Scan): void {
    if (!scans.delete(scan) || scans.size > 0) return;
    // Stopping fails only when Bluetooth is unavailable, which has ended the scan already.
    getManager()
      .stopDeviceScan()
      .catch(() => {});
  }

  function failScans(error: BleError): void {
    const failedScans = [...scans];
    failedScans.forEach(removeScan);
    failedScans.forEach((scan) => scan.onError(SCAN_FAILURES[error.errorCode] ?? "scanFailed"));
  }

  return {
    async requestAccess() {
      await requestScanPermissions();
      return getState();
    },
    getState,
    onStateChange: stateChanges.subscribe,
    scan(onAdvertisement, onError) {
      const scan = { onAdvertisement, onError };
      scans.add(scan);
      if (scans.size === 1) startNativeScan();
      return () => removeScan(scan);
    },
    connect: createNativeConnector(getManager),
  };
}

/** Core Bluetooth reports 127 when it has no measurement. */
function toRssiDbm(rssi: number | null): number | null {
  return rssi !== null && rssi < 0 ? rssi : null;
}
