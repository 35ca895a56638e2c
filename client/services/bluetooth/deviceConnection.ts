import type { Clock } from "@/services/clock/clock";
import { unsubscribeAll, type Unsubscribe } from "@/utils/emitter";

import type {
  BluetoothBlocker,
  BluetoothConnection,
  BluetoothTransport,
} from "./bluetoothTransport";

/** Why a reachable device is of no use. */
export type DeviceRefusal = "bike" | "unsupportedMachine";

export type CloseReason = BluetoothBlocker | DeviceRefusal | "outOfReach" | "noData";

/**
 * Subscribes to a device's data, and returns the function that stops. It calls `reportPacket`
 * before it emits a valid packet, with the silence from then on that counts as a lost link.
 */
export type StartProtocol = (
  connection: BluetoothConnection,
  reportPacket: (silenceTimeoutMs: number) => void,
) => Unsubscribe | DeviceRefusal;

interface DeviceConnectionOptions {
  transport: BluetoothTransport;
  clock: Clock;
  deviceId: string;
  startProtocol: StartProtocol;
  onPacket(): void;
  /** Called once if the connection fails or is lost, and not when the caller closes it. */
  onClose(reason: CloseReason): void;
}

const CONNECT_TIMEOUT_MS = 8_000;
const FIRST_PACKET_TIMEOUT_MS = 8_000;
const SILENCE_CHECK_INTERVAL_MS = 1_000;

/** Runs one connection, from the attempt to its end. Returns the function that closes it. */
export function openDeviceConnection(options: DeviceConnectionOptions): Unsubscribe {
  const { transport, clock, deviceId } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const subscriptions: Unsubscribe[] = [];

  function closeConnection(): void {
    abortController.abort();
    unsubscribeAll(subscriptions.splice(0));
  }

  function closeWithReason(reason: CloseReason): void {
    if (signal.aborted) return;
    closeConnection();
    options.onClose(reason);
  }

  async function connect(): Promise<void> {
    const state = await transport.getState();
    if (signal.aborted) return;
    if (state !== "ready") return closeWithReason(state);

    const cancelTimeout = clock.scheduleTimeout(
      () => closeWithReason("outOfReach"),
      CONNECT_TIMEOUT_MS,
    );
    subscriptions.push(cancelTimeout);
    const connection = await transport.connect(deviceId, signal);
    cancelTimeout();
    if (signal.aborted) connection.disconnect();
    else receivePackets(connection);
  }

  function receivePackets(connection: BluetoothConnection): void {
    let silenceDeadlineMs = clock.getMonotonicMs() + FIRST_PACKET_TIMEOUT_MS;
    subscriptions.push(
      connection.disconnect,
      connection.onDisconnect(() => closeWithReason("outOfReach")),
      clock.scheduleInterval(() => {
        if (clock.getMonotonicMs() >= silenceDeadlineMs) closeWithReason("noData");
      }, SILENCE_CHECK_INTERVAL_MS),
    );
    const result = options.startProtocol(connection, (silenceTimeoutMs) => {
      silenceDeadlineMs = clock.getMonotonicMs() + silenceTimeoutMs;
      options.onPacket();
    });
    if (typeof result === "string") closeWithReason(result);
    else subscriptions.push(result);
  }

  connect().catch(() => closeWithReason("outOfReach"));
  return closeConnection;
}
