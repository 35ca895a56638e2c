import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { ConnectFailure, LinkStatus, MonitorService } from "@/services/monitor/monitorService";
import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";

import type { ToastStore } from "./toastStore";

const pairedMonitorSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  lastConnected: z.iso.datetime(),
});

export type PairedMonitor = z.infer<typeof pairedMonitorSchema>;

export interface MonitorState {
  pairedMonitor: PairedMonitor | null;
  /** The link to `pairedMonitor`. */
  linkStatus: LinkStatus;
  isSessionActive: boolean;
  load(): Promise<void>;
  /** Resolves with null once the paired monitor is connected, and never rejects. */
  connectMonitor(): Promise<ConnectFailure | null>;
  /** Connects in the foreground if there is no link and no attempt. */
  restoreLink(): void;
  /** An active session holds the link in the background. */
  setSessionActive(isSessionActive: boolean): void;
  pairMonitor(monitor: Pick<PairedMonitor, "deviceId" | "name">): Promise<void>;
  forgetMonitor(): Promise<void>;
}

export type MonitorStore = StoreApi<MonitorState>;

export function createMonitorStore(dependencies: {
  monitor: MonitorService;
  clock: Clock;
  lifecycle: AppLifecycle;
  storage: AppStorage;
  toast: ToastStore;
}): MonitorStore {
  const { monitor, clock, lifecycle, storage, toast } = dependencies;
  const storedMonitor = createStoredValue(storage, {
    key: "pairedMonitor",
    version: 1,
    schema: pairedMonitorSchema.nullable(),
    defaultValue: null,
  });

  const store = createStore<MonitorState>((set, get) => ({
    pairedMonitor: null,
    linkStatus: "disconnected",
    isSessionActive: false,
    async load() {
      set({ pairedMonitor: await storedMonitor.readOrDefault() });
      restoreLink();
    },
    async connectMonitor() {
      const { pairedMonitor } = get();
      return pairedMonitor ? monitor.connect(pairedMonitor.deviceId) : "outOfReach";
    },
    restoreLink,
    setSessionActive(isSessionActive) {
      set({ isSessionActive });
      releaseIdleLink();
    },
    async pairMonitor({ deviceId, name }) {
      await setPairedMonitor({ deviceId, name, lastConnected: getTimestamp() });
      if (lifecycle.isForeground()) void get().connectMonitor();
    },
    async forgetMonitor() {
      monitor.disconnect();
      await setPairedMonitor(null);
    },
  }));

  function getTimestamp(): string {
    return new Date(clock.getEpochMs()).toISOString();
  }

  // While another monitor is being paired, the service's link belongs to that monitor.
  function getLinkStatus(pairedMonitor: PairedMonitor | null): LinkStatus {
    const { deviceId, status } = monitor.getLink();
    return deviceId === pairedMonitor?.deviceId ? status : "disconnected";
  }

  async function setPairedMonitor(pairedMonitor: PairedMonitor | null): Promise<void> {
    store.setState({ pairedMonitor, linkStatus: getLinkStatus(pairedMonitor) });
    try {
      await storedMonitor.update(() => pairedMonitor);
    } catch {
      toast.getState().showToast("error", i18n.t("monitor:notSaved"));
    }
  }

  function handleLinkChange(): void {
    const { pairedMonitor } = store.getState();
    const linkStatus = getLinkStatus(pairedMonitor);
    store.setState({ linkStatus });
    if (pairedMonitor === null || linkStatus !== "connected") return;
    const connectedMonitor = { ...pairedMonitor, lastConnected: getTimestamp() };
    store.setState({ pairedMonitor: connectedMonitor });
    // A failed write loses only the timestamp, which does not justify interrupting a session.
    storedMonitor.update(() => connectedMonitor).catch(() => {});
  }

  function restoreLink(): void {
    if (!lifecycle.isForeground() || monitor.getLink().status !== "disconnected") return;
    void store.getState().connectMonitor();
  }

  // A connected monitor stops advertising, which hides it from everyone else in the gym.
  function releaseIdleLink(): void {
    if (!lifecycle.isForeground() && !store.getState().isSessionActive) monitor.disconnect();
  }

  monitor.onLinkChange(handleLinkChange);
  monitor.onBluetoothStateChange(restoreLink);
  lifecycle.onForegroundChange((isForeground) =>
    isForeground ? restoreLink() : releaseIdleLink(),
  );
  return store;
}
