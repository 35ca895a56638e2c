import type { Unsubscribe } from "@/utils/emitter";

/** A condition of the phone that prevents all Bluetooth use until the athlete changes it. */
export type BluetoothBlocker = "poweredOff" | "unauthorized" | "unsupported" | "locationOff";

export type BluetoothState = "ready" | BluetoothBlocker;

export type ScanFailure = BluetoothBlocker | "scanFailed";

export interface Advertisement {
  deviceId: string;
  name: string | null;
  rssiDbm: number | null;
  serviceUuids: string[];
}

/** All UUIDs in this interface are lower case and 128 bits long. */
export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface BluetoothConnection {
  /** Every characteristic that the device offers. */
  readonly characteristics: readonly CharacteristicAddress[];
  /** A subscription that fails delivers nothing, so the caller must apply a data timeout. */
  subscribe(address: CharacteristicAddress, listener: (bytes: Uint8Array) => void): Unsubscribe;
  /** Reports a lost link. It is not called after `disconnect`. */
  onDisconnect(listener: () => void): Unsubscribe;
  /** Ends the link and its subscriptions. */
  disconnect(): void;
}

/** Bluetooth Low Energy in the central role. Several scans and connections can run at once. */
export interface BluetoothTransport {
  /** Shows the system's permission dialog if the athlete has not answered it yet. */
  requestAccess(): Promise<BluetoothState>;
  /** Shows no dialog on Android. On iOS the first use of Bluetooth shows it. */
  getState(): Promise<BluetoothState>;
  /** Signals that `getState` may have a new result. Subscribing shows no dialog. */
  onStateChange(listener: () => void): Unsubscribe;
  /** Reports each device repeatedly. An error ends the scan. */
  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /** Connects and discovers services. It can wait without limit, until `signal` aborts it. */
  connect(deviceId: string, signal: AbortSignal): Promise<BluetoothConnection>;
}

/** Expands a 16-bit ID that the Bluetooth SIG assigned, such as "1826". */
export function toStandardUuid(shortId: string): string {
  return `0000${shortId.toLowerCase()}-0000-1000-8000-00805f9b34fb`;
}
