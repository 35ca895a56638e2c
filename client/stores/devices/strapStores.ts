import { createStore, type StoreApi } from "zustand/vanilla";

import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { AppStorage } from "@/services/storage/appStorage";
import type { StrapReading } from "@/services/strap/decodeHeartRate";
import type { StrapService } from "@/services/strap/strapService";
import type { Unsubscribe } from "@/utils/emitter";

import { createPairedDeviceStore, type PairedDeviceStore } from "./pairedDeviceStore";
import { createPairingStore, type PairingStore } from "./pairingStore";
import type { RecordingStore } from "../recording/recordingStore";
import { subscribeSessionActivity } from "../recording/sessionActivity";
import type { ToastStore } from "../toastStore";

export interface StrapStores {
  strap: PairedDeviceStore;
  strapPairing: PairingStore;
  /** The latest packet. It is current while the link of `strap` is connected. */
  strapReading: StoreApi<StrapReading>;
}

const RETRY_INTERVAL_MS = 2_000;

/** The strap only adds heart rate, so its link never affects the state of a session. */
export function createStrapStores(dependencies: {
  service: StrapService;
  clock: Clock;
  lifecycle: AppLifecycle;
  storage: AppStorage;
  toast: ToastStore;
  recording: RecordingStore;
}): StrapStores {
  const { service, clock, recording } = dependencies;
  const strap = createPairedDeviceStore({ ...dependencies, kind: "strap" });
  const strapPairing = createPairingStore({ ...dependencies, kind: "strap", deviceStore: strap });
  const strapReading = createStore<StrapReading>(() => ({ bpm: null, hasContact: null }));
  let cancelRetries: Unsubscribe | undefined;

  // Unlike `restoreLink`, this also connects in the background.
  function connectIfDisconnected(): void {
    if (service.getLink().status === "disconnected") void strap.getState().connectDevice();
  }

  service.onReading((reading) => {
    strapReading.setState(reading);
    const isPaired = strap.getState().linkStatus === "connected";
    if (isPaired && reading.bpm !== null) {
      recording.getState().reportHeartRate("strap", reading.bpm);
    }
  });

  subscribeSessionActivity(recording, (isSessionActive) => {
    strap.getState().setSessionActive(isSessionActive);
    cancelRetries?.();
    if (!isSessionActive) return;
    connectIfDisconnected();
    cancelRetries = clock.scheduleInterval(connectIfDisconnected, RETRY_INTERVAL_MS);
  });

  return { strap, strapPairing, strapReading };
}
