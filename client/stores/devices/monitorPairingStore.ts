import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { MonitorService } from "@/services/monitor/monitorService";
import type { AppStorage } from "@/services/storage/appStorage";

import type { MonitorStore } from "./monitorStore";
import { createPairingStore, type PairingStore } from "./pairingStore";
import { createSkiErgVerifier } from "./skiErgVerifier";

export type MonitorPairingStore = PairingStore;

export function createMonitorPairingStore(dependencies: {
  monitor: MonitorService;
  monitorStore: MonitorStore;
  clock: Clock;
  lifecycle: AppLifecycle;
  storage: AppStorage;
}): MonitorPairingStore {
  const { monitor, monitorStore, clock, lifecycle, storage } = dependencies;
  return createPairingStore({
    kind: "monitor",
    service: monitor,
    deviceStore: monitorStore,
    verifier: createSkiErgVerifier(monitor, storage),
    clock,
    lifecycle,
  });
}
