import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { i18n } from "@/locales/i18n";
import type { ConnectFailure, LinkStatus, DeviceService } from "@/services/bluetooth/deviceService";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";
import { didResolve } from "@/utils/didResolve";

import type { ToastStore } from "../toastStore";

export type DeviceKind = "monitor" | "strap";

const STORAGE_KEYS = { monitor: "pairedMonitor", strap: "pairedStrap" };

const pairedDeviceSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  lastConnected: z.iso.datetime(),
});

type PairedDevice = z.infer<typeof pairedDeviceSchema>;

export interface PairedDeviceState {
  pairedDevice: PairedDevice | null;
  /** The link to `pairedDevice`. */
  linkStatus: LinkStatus;
  isSessionActive: boolean;
  load(): Promise<void>;
  /** Resolves with null once the paired device is connected, and never rejects. */
  connectDevice(): Promise<ConnectFailure | null>;
  /** Connects in the foreground if there is no link and no attempt. */
  restoreLink(): void;
  /** An active session holds the link in the background. */
  setSessionActive(isSessionActive: boolean): void;
  pairDevice(device: Pick<PairedDevice, "deviceId" | "name">): Promise<void>;
  forgetDevice(): Promise<void>;
}

export type PairedDeviceStore = StoreApi<PairedDeviceState>;

/** Remembers one device, and decides when its link is held. */
export function createPairedDeviceStore(dependencies: {
  kind: DeviceKind;
  service: DeviceService;
  clock: Clock;
  lifecycle: AppLifecycle;
  storage: AppStorage;
  toast: ToastStore;
}): PairedDeviceStore {
  const { kind, service, clock, lifecycle, storage, toast } = dependencies;
  const storedDevice = createStoredValue(storage, {
    key: STORAGE_KEYS[kind],
    version: 1,
    schema: pairedDeviceSchema.nullable(),
    defaultValue: null,
  });

  const store = createStore<PairedDeviceState>((set, get) => ({
    pairedDevice: null,
    linkStatus: "disconnected",
    isSessionActive: false,
    async load() {
      set({ pairedDevice: await storedDevice.readOrDefault() });
      restoreLink();
    },
    async connectDevice() {
      const { pairedDevice } = get();
      return pairedDevice ? service.connect(pairedDevice.deviceId) : "outOfReach";
    },
    restoreLink,
    setSessionActive(isSessionActive) {
      set({ isSessionActive });
      releaseIdleLink();
    },
    async pairDevice({ deviceId, name }) {
      await setPairedDevice({ deviceId, name, lastConnected: getTimestamp() });
      if (lifecycle.isForeground()) void get().connectDevice();
    },
    async forgetDevice() {
      service.disconnect();
      await setPairedDevice(null);
    },
  }));

  function getTimestamp(): string {
    return new Date(clock.getEpochMs()).toISOString();
  }

  // While another device is being paired, the service's link belongs to that device.
  function getLinkStatus(pairedDevice: PairedDevice | null): LinkStatus {
    const { deviceId, status } = service.getLink();
    return deviceId === pairedDevice?.deviceId ? status : "disconnected";
  }

  async function setPairedDevice(pairedDevice: PairedDevice | null): Promise<void> {
    store.setState({ pairedDevice, linkStatus: getLinkStatus(pairedDevice) });
    const isStored = await didResolve(storedDevice.update(() => pairedDevice));
    if (!isStored) toast.getState().showToast("error", i18n.t(`${kind}:notSaved`));
  }

  function handleLinkChange(): void {
    const { pairedDevice } = store.getState();
    const linkStatus = getLinkStatus(pairedDevice);
    store.setState({ linkStatus });
    if (pairedDevice === null || linkStatus !== "connected") return;
    const connectedDevice = { ...pairedDevice, lastConnected: getTimestamp() };
    store.setState({ pairedDevice: connectedDevice });
    // A failed write loses only the timestamp, which does not justify interrupting a session.
    void didResolve(storedDevice.update(() => connectedDevice));
  }

  function restoreLink(): void {
    if (!lifecycle.isForeground() || service.getLink().status !== "disconnected") return;
    void store.getState().connectDevice();
  }

  // A connected device stops advertising, which hides it from every other app and phone.
  function releaseIdleLink(): void {
    if (!lifecycle.isForeground() && !store.getState().isSessionActive) service.disconnect();
  }

  service.onLinkChange(handleLinkChange);
  service.onBluetoothStateChange(restoreLink);
  lifecycle.onForegroundChange((isForeground) =>
    isForeground ? restoreLink() : releaseIdleLink(),
  );
  return store;
}
