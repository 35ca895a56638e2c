import type { Clock } from "@/services/clock/clock";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";

import type { Advertisement, BluetoothState, BluetoothTransport } from "./bluetoothTransport";
import { openDeviceConnection, type CloseReason, type StartProtocol } from "./deviceConnection";
import { scanNearbyDevices, type ScanListener } from "./scanNearbyDevices";

/** "reconnecting" lasts up to 30 s after a lost link, and "disconnected" follows its timeout. */
export type LinkStatus = "disconnected" | "connecting" | "connected" | "reconnecting";

interface DeviceLink {
  deviceId: string | null;
  status: LinkStatus;
}

/** "cancelled" means that `disconnect` or another `connect` ended the attempt. */
export type ConnectFailure = CloseReason | "cancelled";

/** Holds a link to at most one device of one kind. */
export interface DeviceService {
  /** Shows the system's permission dialog if the athlete has not answered it yet. */
  requestBluetoothAccess(): Promise<BluetoothState>;
  getBluetoothState(): Promise<BluetoothState>;
  onBluetoothStateChange(listener: () => void): Unsubscribe;
  scan(listener: ScanListener): Unsubscribe;
  /** Needs no scan. Resolves with null at the first valid packet, and never rejects. */
  connect(deviceId: string): Promise<ConnectFailure | null>;
  disconnect(): void;
  getLink(): DeviceLink;
  /** The status is "connected" before a connection's first packet is emitted. */
  onLinkChange(listener: (link: DeviceLink) => void): Unsubscribe;
}

const RECONNECT_TIMEOUT_MS = 30_000;
// Android often fails a first attempt at once and accepts the next.
const CONNECT_RETRY_WINDOW_MS = 3_000;
const RETRY_DELAY_MS = 1_000;

export function createDeviceService(dependencies: {
  transport: BluetoothTransport;
  clock: Clock;
  /** Selects the devices that a scan lists. */
  isMatch(advertisement: Advertisement): boolean;
  startProtocol: StartProtocol;
}): DeviceService {
  const { transport, clock, isMatch, startProtocol } = dependencies;
  const linkEmitter = createEmitter<DeviceLink>();

  let link: DeviceLink = { deviceId: null, status: "disconnected" };
  let retryDeadlineMs = 0;
  /** Closes the current connection, or cancels the delay before the next attempt. */
  let cancelAttempt: Unsubscribe | undefined;
  let cancelReconnectTimeout: Unsubscribe | undefined;
  const pendingConnects: ((failure: ConnectFailure | null) => void)[] = [];

  function setLink(newLink: DeviceLink): void {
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
    cancelAttempt = openDeviceConnection({
      transport,
      clock,
      deviceId,
      startProtocol,
      onPacket() {
        if (link.status === "connected") return;
        finishConnecting(null);
        setLink({ deviceId, status: "connected" });
      },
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

  return {
    requestBluetoothAccess: transport.requestAccess,
    getBluetoothState: transport.getState,
    onBluetoothStateChange: transport.onStateChange,
    scan: (listener) => scanNearbyDevices({ transport, clock, isMatch, ...listener }),
    connect,
    disconnect: () => endLink("cancelled"),
    getLink: () => link,
    onLinkChange: linkEmitter.subscribe,
  };
}
