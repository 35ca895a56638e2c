import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { MonitorService } from "@/services/monitor/monitorService";
import type { AppStorage } from "@/services/storage/appStorage";

import { createPairedDeviceStore, type PairedDeviceStore } from "./pairedDeviceStore";
import type { ToastStore } from "../toastStore";

export type MonitorStore = PairedDeviceStore;

export function createMonitorStore(dependencies: {
  monitor: MonitorService;
  clock: Clock;
  lifecycle: AppLifecycle;
  storage: AppStorage;
  toast: ToastStore;
}): MonitorStore {
  const { monitor, ...shared } = dependencies;
  return createPairedDeviceStore({ ...shared, kind: "monitor", service: monitor });
}
