import type { MonitorSample } from "@/domain/recording/monitorSample";
import type {
  Advertisement,
  BluetoothState,
  BluetoothTransport,
} from "@/services/bluetooth/bluetoothTransport";
import { scanNearbyDevices, type ScanListener } from "@/services/bluetooth/scanNearbyDevices";
import type { Clock } from "@/services/clock/clock";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";

import type { ForceCurve } from "@/domain/technique/forceCurve";
import type { DecodedPacket, MachineKind } from "./decoders/packetFields";
import { openMonitorConnection, type CloseReason } from "./monitorConnection";
import {
  FTMS_SERVICE_UUID,
  PM5_DISCOVERY_SERVICE_UUID,
  PM5_INFORMATION_SERVICE_UUID,
} from "./monitorUuids";

/** "reconnecting" lasts up to 30 s after a lost link, and "disconnected" follows its timeout. */
export type LinkStatus = "disconnected" | "connecting" | "connected" | "reconnecting";

export interface MonitorLink {
  deviceId: string | null;
  status: LinkStatus;
}

/** "cancelled" means that `disconnect` or another `connect` ended the attempt. */
export type ConnectFailure = CloseReason | "cancelled";

/** Holds a link to at most one monitor. */
export interface MonitorService {
  /** Shows the system's permission dialog if the athlete has not answered it yet. */
  requestBluetoothAccess(): Promise<BluetoothState>;
  getBluetoothState(): Promise<BluetoothState>;
  onBluetoothStateChange(listener: () => void): Unsubscribe;
  scan(listener: ScanListener): Unsubscribe;
  /** Needs no scan. Resolves with null at the first valid packet, and never rejects. */
  connect(deviceId: string): Promise<ConnectFailure | null>;
  /** The kind of machine that the connected monitor reports. */
  identifyMachine(): Promise<MachineKind>;
  disconnect(): void;
  getLink(): MonitorLink;
  /** The status is "connected" before a connection's first sample is emitted. */
  onLinkChange(listener: (link: MonitorLink) => void): Unsubscribe;
  onSample(listener: (sample: MonitorSample) => void): Unsubscribe;
  onForceCurve(listener: (curve: ForceCurve) => void): Unsubscribe;
}

const RECONNECT_TIMEOUT_MS = 30_000;
// Android often fails a first attempt at once and accepts the next.
const CONNECT_RETRY_WINDOW_MS = 3_000;
const RETRY_DELAY_MS = 1_000;
// Long enough for the multiplexed fallback to deliver the machine type.
const IDENTIFY_TIMEOUT_MS = 5_000;

const ADVERTISED_SERVICE_UUIDS = [
  PM5_DISCOVERY_SERVICE_UUID,
  PM5_INFORMATION_SERVICE_UUID,
  FTMS_SERVICE_UUID,
];

// A PM5's name ends in "Row", "Ski" or nothing, and the services that it advertises vary.
function isMonitor({ name, serviceUuids }: Advertisement): boolean {
  return (
    name?.startsWith("PM5") || serviceUuids.some((uuid) => ADVERTISED_SERVICE_UUIDS.includes(uuid))
  );
}

export function createMonitorService(dependencies: {
  transport: BluetoothTransport;
  clock: Clock;
}): MonitorService {
  const { transport, clock } = dependencies;
  const linkEmitter = createEmitter<MonitorLink>();
  const packetEmitter = createEmitter<DecodedPacket>();
  const forceCurveEmitter = createEmitter<ForceCurve>();

  let link: MonitorLink = { deviceId: null, status: "disconnected" };
  let machineKind: MachineKind | undefined;
  let retryDeadlineMs = 0;
  /** Closes the current connection, or cancels the delay before the next attempt. */
  let cancelAttempt: Unsubscribe | undefined;
  let cancelReconnectTimeout: Unsubscribe | undefined;
  const pendingConnects: ((failure: ConnectFailure | null) => void)[] = [];

  function setLink(newLink: MonitorLink): void {
    link = newLink;
    linkEmitter.emit(link);
  }

  function finishConnecting(failure: ConnectFailure | null): void {
    cancelReconnectTimeout?.();
    pendingConnects.splice(0).forEach((resolve) => resolve(failure));
  }

  function endLink(failure: ConnectFailure): void {
    cancelAttempt?.();
    finishConnecting(failure);
    if (link.status !== "disconnected") setLink({ deviceId: null, status: "disconnected" });
  }

  function startAttempt(deviceId: string): void {
    cancelAttempt = openMonitorConnection({
      transport,
      clock,
      deviceId,
      onPacket(packet) {
        machineKind = packet.machineKind ?? machineKind;
        if (link.status !== "connected") {
          finishConnecting(null);
          setLink({ deviceId, status: "connected" });
        }
        packetEmitter.emit(packet);
      },
      onForceCurve: forceCurveEmitter.emit,
      onClose(reason) {
        if (link.status === "connected") startReconnecting(deviceId);
        else retryOrEndLink(deviceId, reason);
      },
    });
  }

  function startReconnecting(deviceId: string): void {
    retryDeadlineMs = clock.getMonotonicMs() + RECONNECT_TIMEOUT_MS;
    cancelReconnectTimeout = clock.scheduleTimeout(
      () => endLink("outOfReach"),
      RECONNECT_TIMEOUT_MS,
    );
    startAttempt(deviceId);
    setLink({ deviceId, status: "reconnecting" });
  }

  // The deadline is compared here as well, since iOS suspends timers between Bluetooth events.
  function retryOrEndLink(deviceId: string, reason: CloseReason): void {
    const isRetryable = link.status === "reconnecting" || reason === "outOfReach";
    if (isRetryable && clock.getMonotonicMs() < retryDeadlineMs) {
      cancelAttempt = clock.scheduleTimeout(() => startAttempt(deviceId), RETRY_DELAY_MS);
    } else {
      endLink(reason);
    }
  }

  function startConnecting(deviceId: string): void {
    cancelAttempt?.();
    finishConnecting("cancelled");
    machineKind = undefined;
    retryDeadlineMs = clock.getMonotonicMs() + CONNECT_RETRY_WINDOW_MS;
    startAttempt(deviceId);
    setLink({ deviceId, status: "connecting" });
  }

  async function connect(deviceId: string): Promise<ConnectFailure | null> {
    const status = link.deviceId === deviceId ? link.status : "disconnected";
    if (status === "connected") return null;
    if (status !== "connecting") startConnecting(deviceId);
    return new Promise((resolve) => pendingConnects.push(resolve));
  }

  async function identifyMachine(): Promise<MachineKind> {
    if (machineKind) return machineKind;
    return new Promise((resolve) => {
      const cancelTimeout = clock.scheduleTimeout(() => finish("unknown"), IDENTIFY_TIMEOUT_MS);
      const unsubscribe = packetEmitter.subscribe((packet) => {
        if (packet.machineKind) finish(packet.machineKind);
      });
      function finish(kind: MachineKind): void {
        cancelTimeout();
        unsubscribe();
        resolve(kind);
      }
    });
  }

  return {
    requestBluetoothAccess: transport.requestAccess,
    getBluetoothState: transport.getState,
    onBluetoothStateChange: transport.onStateChange,
    scan: (listener) => scanNearbyDevices({ transport, clock, isMatch: isMonitor, ...listener }),
    connect,
    identifyMachine,
    disconnect: () => endLink("cancelled"),
    getLink: () => link,
    onLinkChange: linkEmitter.subscribe,
    onSample: packetEmitter.subscribe,
    onForceCurve: forceCurveEmitter.subscribe,
  };
}
