import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { i18n } from "@/locales/i18n";
import type { BluetoothState, ScanFailure } from "@/services/bluetooth/bluetoothTransport";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { ConnectFailure, MonitorService } from "@/services/monitor/monitorService";
import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";
import type { Unsubscribe } from "@/utils/emitter";

import type { MonitorStore } from "./monitorStore";

export interface NearbyMonitor {
  deviceId: string;
  name: string;
  rssiDbm: number;
}

export type PairingStep =
  | { type: "closed" }
  | { type: "sessionActive" }
  | { type: "scanning"; isOverdue: boolean }
  | { type: "blocked"; failure: ScanFailure }
  | { type: "connecting" | "confirmingRower" | "paired"; monitor: NearbyMonitor }
  | { type: "failed"; monitor: NearbyMonitor; failure: ConnectFailure };

export interface MonitorPairingState {
  step: PairingStep;
  /** Nearest first. */
  nearbyMonitors: NearbyMonitor[];
  /** Starts the scan, or returns to it from any step. It can show the permission dialog. */
  startScan(): Promise<void>;
  selectMonitor(monitor: NearbyMonitor): Promise<void>;
  /** Pairs the monitor that reported a rower, and remembers the answer. */
  confirmSkiErg(): Promise<void>;
  closePairing(): void;
}

export type MonitorPairingStore = StoreApi<MonitorPairingState>;

/** After this time with an empty list, the screen offers help while the scan continues. */
const SCAN_OVERDUE_MS = 10_000;

export function createMonitorPairingStore(dependencies: {
  monitor: MonitorService;
  monitorStore: MonitorStore;
  clock: Clock;
  lifecycle: AppLifecycle;
  storage: AppStorage;
}): MonitorPairingStore {
  const { monitor, monitorStore, clock, lifecycle, storage } = dependencies;
  const confirmedSkiErgIds = createStoredValue<string[]>(storage, {
    key: "confirmedSkiErgIds",
    version: 1,
    schema: z.array(z.string()),
    defaultValue: [],
  });
  const scanCleanups: Unsubscribe[] = [];

  const store = createStore<MonitorPairingState>(() => ({
    step: { type: "closed" },
    nearbyMonitors: [],
    startScan: () => scanWhenReady(monitor.requestBluetoothAccess),
    selectMonitor,
    confirmSkiErg,
    closePairing() {
      enterStep({ type: "closed" });
      releaseCandidate();
    },
  }));

  /** Returns a function that tells whether `step` is still current, for use after an await. */
  function enterStep(step: PairingStep): () => boolean {
    stopScan();
    store.setState({ step, nearbyMonitors: [] });
    return () => store.getState().step === step;
  }

  function stopScan(): void {
    scanCleanups.splice(0).forEach((cleanUp) => cleanUp());
  }

  /** Gives the link back to the paired monitor, if any. */
  function releaseCandidate(): void {
    const { pairedMonitor, restoreLink } = monitorStore.getState();
    if (monitor.getLink().deviceId !== pairedMonitor?.deviceId) monitor.disconnect();
    restoreLink();
  }

  async function scanWhenReady(getState: () => Promise<BluetoothState>): Promise<void> {
    // A session's source is fixed at its start.
    if (monitorStore.getState().isSessionActive) return void enterStep({ type: "sessionActive" });
    const isCurrent = enterStep({ type: "scanning", isOverdue: false });
    releaseCandidate();
    const state = await getState();
    if (!isCurrent()) return;
    if (state === "ready") scanMonitors();
    else enterStep({ type: "blocked", failure: state });
  }

  function scanMonitors(): void {
    scanCleanups.push(
      clock.scheduleTimeout(
        () => store.setState({ step: { type: "scanning", isOverdue: true } }),
        SCAN_OVERDUE_MS,
      ),
    );
    scanCleanups.push(
      monitor.scan({
        onDevices: (devices) =>
          store.setState({
            nearbyMonitors: devices.map((device) => ({
              ...device,
              name: device.name ?? i18n.t("monitor:unnamed"),
            })),
          }),
        onError: (failure) => void enterStep({ type: "blocked", failure }),
      }),
    );
  }

  async function selectMonitor(candidate: NearbyMonitor): Promise<void> {
    const isCurrent = enterStep({ type: "connecting", monitor: candidate });
    const failure = await monitor.connect(candidate.deviceId);
    if (!isCurrent()) return;
    if (failure !== null) return failPairing(candidate, failure);

    const machineKind = await monitor.identifyMachine();
    const isConfirmed = (await confirmedSkiErgIds.readOrDefault()).includes(candidate.deviceId);
    if (!isCurrent()) return;
    if (machineKind === "bike") return failPairing(candidate, "bike");
    if (machineKind === "other") return failPairing(candidate, "unsupportedMachine");
    // Some ski ergs report a rower after a firmware update.
    if (machineKind === "rower" && !isConfirmed) {
      return void enterStep({ type: "confirmingRower", monitor: candidate });
    }
    await completePairing(candidate);
  }

  async function confirmSkiErg(): Promise<void> {
    const { step } = store.getState();
    if (step.type !== "confirmingRower") return;
    await completePairing(step.monitor);
    // After a failed write the question is only asked again.
    await confirmedSkiErgIds.update((ids) => [...ids, step.monitor.deviceId]).catch(() => {});
  }

  function failPairing(candidate: NearbyMonitor, failure: ConnectFailure): void {
    enterStep({ type: "failed", monitor: candidate, failure });
    releaseCandidate();
  }

  async function completePairing(candidate: NearbyMonitor): Promise<void> {
    enterStep({ type: "paired", monitor: candidate });
    await monitorStore.getState().pairMonitor(candidate);
  }

  // Android's permission dialog sends the app to the background, so a refresh must not show it.
  function refreshScan(): void {
    const { type } = store.getState().step;
    if (type !== "scanning" && type !== "blocked") return;
    if (lifecycle.isForeground()) void scanWhenReady(monitor.getBluetoothState);
    else stopScan();
  }

  monitor.onBluetoothStateChange(refreshScan);
  lifecycle.onForegroundChange(refreshScan);
  return store;
}
