import { createStore, type StoreApi } from "zustand/vanilla";

import { i18n } from "@/locales/i18n";
import type { BluetoothState, ScanFailure } from "@/services/bluetooth/bluetoothTransport";
import type { DeviceRefusal } from "@/services/bluetooth/deviceConnection";
import type { ConnectFailure, DeviceService } from "@/services/bluetooth/deviceService";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import { unsubscribeAll, type Unsubscribe } from "@/utils/emitter";

import type { DeviceKind, PairedDeviceStore } from "./pairedDeviceStore";

export interface Candidate {
  deviceId: string;
  name: string;
  rssiDbm: number;
}

export type PairingStep =
  | { type: "closed" }
  | { type: "sessionActive" }
  | { type: "scanning"; isOverdue: boolean }
  | { type: "blocked"; failure: ScanFailure }
  | { type: "connecting" | "confirming" | "paired"; device: Candidate }
  | { type: "failed"; device: Candidate; failure: ConnectFailure };

export interface PairingState {
  step: PairingStep;
  /** Nearest first. */
  nearbyDevices: Candidate[];
  /** Starts the scan, or returns to it from any step. It can show the permission dialog. */
  startScan(): Promise<void>;
  selectDevice(device: Candidate): Promise<void>;
  /** Pairs the device of the step "confirming", and remembers the answer. */
  confirmDevice(): Promise<void>;
  clearConfirmations(): Promise<void>;
  closePairing(): void;
}

export type PairingStore = StoreApi<PairingState>;

/** Decides whether a connected candidate may be paired. */
export interface CandidateVerifier {
  verifyCandidate(deviceId: string): Promise<"accepted" | "needsConfirmation" | DeviceRefusal>;
  /** Never rejects. */
  addConfirmation(deviceId: string): Promise<void>;
  clearConfirmations(): Promise<void>;
}

/** After this time with an empty list, the screen offers help while the scan continues. */
const SCAN_OVERDUE_MS = 10_000;

/** The steps of a pairing screen. */
export function createPairingStore(dependencies: {
  kind: DeviceKind;
  service: DeviceService;
  deviceStore: PairedDeviceStore;
  clock: Clock;
  lifecycle: AppLifecycle;
  /** Without one, every device that sends data is accepted. */
  verifier?: CandidateVerifier;
}): PairingStore {
  const { kind, service, deviceStore, clock, lifecycle, verifier } = dependencies;
  const scanSubscriptions: Unsubscribe[] = [];

  const store = createStore<PairingState>(() => ({
    step: { type: "closed" },
    nearbyDevices: [],
    startScan: () => scanWhenReady(service.requestBluetoothAccess),
    selectDevice,
    confirmDevice,
    clearConfirmations: async () => verifier?.clearConfirmations(),
    closePairing() {
      enterStep({ type: "closed" });
      releaseCandidate();
    },
  }));

  /** Returns a function that tells whether `step` is still current, for use after an await. */
  function enterStep(step: PairingStep): () => boolean {
    stopScan();
    store.setState({ step, nearbyDevices: [] });
    return () => store.getState().step === step;
  }

  function stopScan(): void {
    unsubscribeAll(scanSubscriptions.splice(0));
  }

  /** Restores the link to the paired device, if any. */
  function releaseCandidate(): void {
    const { pairedDevice, restoreLink } = deviceStore.getState();
    if (service.getLink().deviceId !== pairedDevice?.deviceId) service.disconnect();
    restoreLink();
  }

  async function scanWhenReady(getBluetoothState: () => Promise<BluetoothState>): Promise<void> {
    // A session's source is fixed at its start, but a strap can join it.
    const isLocked = kind === "monitor" && deviceStore.getState().isSessionActive;
    if (isLocked) return void enterStep({ type: "sessionActive" });
    const isCurrent = enterStep({ type: "scanning", isOverdue: false });
    releaseCandidate();
    const state = await getBluetoothState();
    if (!isCurrent()) return;
    if (state === "ready") scanDevices();
    else enterStep({ type: "blocked", failure: state });
  }

  function scanDevices(): void {
    scanSubscriptions.push(
      clock.scheduleTimeout(
        () => store.setState({ step: { type: "scanning", isOverdue: true } }),
        SCAN_OVERDUE_MS,
      ),
      service.scan({
        onDevices: (devices) =>
          store.setState({
            nearbyDevices: devices.map((device) => ({
              ...device,
              name: device.name ?? i18n.t(`${kind}:unnamed`),
            })),
          }),
        onError: (failure) => void enterStep({ type: "blocked", failure }),
      }),
    );
  }

  async function selectDevice(candidate: Candidate): Promise<void> {
    const isCurrent = enterStep({ type: "connecting", device: candidate });
    const failure = await service.connect(candidate.deviceId);
    if (!isCurrent()) return;
    if (failure !== null) return failPairing(candidate, failure);

    const verdict = (await verifier?.verifyCandidate(candidate.deviceId)) ?? "accepted";
    if (!isCurrent()) return;
    if (verdict === "accepted") await completePairing(candidate);
    else if (verdict === "needsConfirmation") enterStep({ type: "confirming", device: candidate });
    else failPairing(candidate, verdict);
  }

  async function confirmDevice(): Promise<void> {
    const { step } = store.getState();
    if (step.type !== "confirming") return;
    await completePairing(step.device);
    await verifier?.addConfirmation(step.device.deviceId);
  }

  function failPairing(candidate: Candidate, failure: ConnectFailure): void {
    enterStep({ type: "failed", device: candidate, failure });
    releaseCandidate();
  }

  async function completePairing(candidate: Candidate): Promise<void> {
    enterStep({ type: "paired", device: candidate });
    await deviceStore.getState().pairDevice(candidate);
  }

  // Android's permission dialog sends the app to the background, so a refresh must not show it.
  function refreshScan(): void {
    const { type } = store.getState().step;
    if (type !== "scanning" && type !== "blocked") return;
    if (lifecycle.isForeground()) void scanWhenReady(service.getBluetoothState);
    else stopScan();
  }

  service.onBluetoothStateChange(refreshScan);
  lifecycle.onForegroundChange(refreshScan);
  return store;
}
