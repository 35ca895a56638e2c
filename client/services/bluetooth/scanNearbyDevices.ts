import type { Clock } from "@/services/clock/clock";
import type { Unsubscribe } from "@/utils/emitter";

import type { Advertisement, BluetoothTransport, ScanFailure } from "./bluetoothTransport";

export interface NearbyDevice {
  deviceId: string;
  name: string | null;
  /** Smoothed over several advertisements. */
  rssiDbm: number;
}

export interface ScanListener {
  /** The whole list, nearest first. */
  onDevices(devices: NearbyDevice[]): void;
  onError(failure: ScanFailure): void;
}

interface ScanOptions extends ScanListener {
  transport: BluetoothTransport;
  clock: Clock;
  isMatch(advertisement: Advertisement): boolean;
}

interface ScanEntry extends NearbyDevice {
  lastSeenMs: number;
}

const PUBLISH_INTERVAL_MS = 1_000;
const EXPIRY_MS = 10_000;
const RSSI_SMOOTHING_FACTOR = 0.25;
const MIN_RSSI_DBM = -100;
// Signal strength fluctuates by a few dB, and a row must not move while the athlete taps it.
const REORDER_THRESHOLD_DB = 4;

export function scanNearbyDevices(options: ScanOptions): Unsubscribe {
  const { transport, clock } = options;
  let entries: ScanEntry[] = [];

  function publishDevices(): void {
    const nowMs = clock.getMonotonicMs();
    entries = sortNearestFirst(entries.filter((entry) => nowMs - entry.lastSeenMs < EXPIRY_MS));
    options.onDevices(entries.map(({ deviceId, name, rssiDbm }) => ({ deviceId, name, rssiDbm })));
  }

  function handleAdvertisement(advertisement: Advertisement): void {
    const { deviceId, name, rssiDbm } = advertisement;
    const lastSeenMs = clock.getMonotonicMs();
    const entry = entries.find((candidate) => candidate.deviceId === deviceId);
    if (entry) {
      entry.lastSeenMs = lastSeenMs;
      entry.name = name ?? entry.name;
      if (rssiDbm !== null) entry.rssiDbm += (rssiDbm - entry.rssiDbm) * RSSI_SMOOTHING_FACTOR;
    } else if (options.isMatch(advertisement)) {
      entries.push({ deviceId, name, rssiDbm: rssiDbm ?? MIN_RSSI_DBM, lastSeenMs });
      publishDevices();
    }
  }

  const cancelPublishing = clock.scheduleInterval(publishDevices, PUBLISH_INTERVAL_MS);
  const stopScan = transport.scan(handleAdvertisement, (failure) => {
    cancelPublishing();
    options.onError(failure);
  });
  return () => {
    cancelPublishing();
    stopScan();
  };
}

/** Keeps the existing order between devices of nearly equal strength. */
function sortNearestFirst(entries: ScanEntry[]): ScanEntry[] {
  const sorted: ScanEntry[] = [];
  for (const entry of entries) {
    const index = sorted.findIndex(({ rssiDbm }) => entry.rssiDbm - rssiDbm > REORDER_THRESHOLD_DB);
    sorted.splice(index === -1 ? sorted.length : index, 0, entry);
  }
  return sorted;
}
