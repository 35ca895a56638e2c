import type { MonitorSample } from "@/domain/recording/monitorSample";
import type { ForceCurve } from "@/domain/technique/forceCurve";
import type { Advertisement, BluetoothTransport } from "@/services/bluetooth/bluetoothTransport";
import type { StartProtocol } from "@/services/bluetooth/deviceConnection";
import { createDeviceService, type DeviceService } from "@/services/bluetooth/deviceService";
import type { Clock } from "@/services/clock/clock";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";

import type { DecodedPacket, MachineKind } from "./decoders/packetFields";
import { selectProtocol } from "./monitorProtocol";
import {
  FTMS_SERVICE_UUID,
  PM5_DISCOVERY_SERVICE_UUID,
  PM5_INFORMATION_SERVICE_UUID,
} from "./monitorUuids";

export interface MonitorService extends DeviceService {
  /** The kind of machine that the connected monitor reports. */
  identifyMachine(): Promise<MachineKind>;
  onSample(listener: (sample: MonitorSample) => void): Unsubscribe;
  onForceCurve(listener: (curve: ForceCurve) => void): Unsubscribe;
}

// Long enough for the multiplexed fallback to deliver the machine type.
const IDENTIFY_TIMEOUT_MS = 5_000;

const ADVERTISED_SERVICE_UUIDS = [
  PM5_DISCOVERY_SERVICE_UUID,
  PM5_INFORMATION_SERVICE_UUID,
  FTMS_SERVICE_UUID,
];

// A PM5's name ends in "Row", "Ski" or nothing, and the services that it advertises vary.
export function isMonitor({ name, serviceUuids }: Advertisement): boolean {
  return (
    name?.startsWith("PM5") || serviceUuids.some((uuid) => ADVERTISED_SERVICE_UUIDS.includes(uuid))
  );
}

export function createMonitorService(dependencies: {
  transport: BluetoothTransport;
  clock: Clock;
}): MonitorService {
  const { clock } = dependencies;
  const packetEmitter = createEmitter<DecodedPacket>();
  const forceCurveEmitter = createEmitter<ForceCurve>();
  let machineKind: MachineKind | undefined;

  const startProtocol: StartProtocol = (connection, reportPacket) => {
    const protocol = selectProtocol(connection, clock);
    if (typeof protocol === "string") return protocol;
    let spm = 0;
    machineKind = undefined;
    return protocol.start({
      onPacket(packet) {
        spm = packet.spm ?? spm;
        machineKind = packet.machineKind ?? machineKind;
        reportPacket(protocol.getSilenceTimeoutMs(spm));
        packetEmitter.emit(packet);
      },
      onForceCurve: forceCurveEmitter.emit,
    });
  };

  async function identifyMachine(): Promise<MachineKind> {
    if (machineKind) return machineKind;
    return new Promise((resolve) => {
      const cancelTimeout = clock.scheduleTimeout(() => settleKind("unknown"), IDENTIFY_TIMEOUT_MS);
      const unsubscribe = packetEmitter.subscribe((packet) => {
        if (packet.machineKind) settleKind(packet.machineKind);
      });
      function settleKind(kind: MachineKind): void {
        cancelTimeout();
        unsubscribe();
        resolve(kind);
      }
    });
  }

  return {
    ...createDeviceService({ ...dependencies, isMatch: isMonitor, startProtocol }),
    identifyMachine,
    onSample: packetEmitter.subscribe,
    onForceCurve: forceCurveEmitter.subscribe,
  };
}
