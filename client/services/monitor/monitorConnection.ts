import type {
  BluetoothBlocker,
  BluetoothConnection,
  BluetoothTransport,
} from "@/services/bluetooth/bluetoothTransport";
import type { Clock } from "@/services/clock/clock";
import type { Unsubscribe } from "@/utils/emitter";

import { selectProtocol, type MonitorProtocol, type PacketListener } from "./monitorProtocol";

export type CloseReason =
  BluetoothBlocker | "outOfReach" | "noData" | "bike" | "unsupportedMachine";

interface MonitorConnectionOptions extends PacketListener {
  transport: BluetoothTransport;
  clock: Clock;
  deviceId: string;
  /** Called once if the connection fails or is lost, and not when the caller closes it. */
  onClose(reason: CloseReason): void;
}

const CONNECT_TIMEOUT_MS = 8_000;
const FIRST_PACKET_TIMEOUT_MS = 8_000;
const SILENCE_CHECK_INTERVAL_MS = 1_000;

/** Runs one connection, from the attempt to its end. Returns the function that closes it. */
export function openMonitorConnection(options: MonitorConnectionOptions): Unsubscribe {
  const { transport, clock, deviceId } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const cleanups: Unsubscribe[] = [];

  function close(): void {
    abortController.abort();
    cleanups.splice(0).forEach((cleanUp) => cleanUp());
  }

  function closeWithReason(reason: CloseReason): void {
    if (signal.aborted) return;
    close();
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
    cleanups.push(cancelTimeout);
    const connection = await transport.connect(deviceId, signal);
    cancelTimeout();
    if (signal.aborted) connection.disconnect();
    else startProtocol(connection);
  }

  function startProtocol(connection: BluetoothConnection): void {
    cleanups.push(connection.disconnect);
    cleanups.push(connection.onDisconnect(() => closeWithReason("outOfReach")));
    const protocol = selectProtocol(connection, clock);
    if (typeof protocol === "string") closeWithReason(protocol);
    else receivePackets(protocol);
  }

  function receivePackets(protocol: MonitorProtocol): void {
    let silenceDeadlineMs = clock.getMonotonicMs() + FIRST_PACKET_TIMEOUT_MS;
    let spm = 0;
    cleanups.push(
      clock.scheduleInterval(() => {
        if (clock.getMonotonicMs() >= silenceDeadlineMs) closeWithReason("noData");
      }, SILENCE_CHECK_INTERVAL_MS),
      protocol.start({
        onPacket(packet) {
          spm = packet.spm ?? spm;
          silenceDeadlineMs = clock.getMonotonicMs() + protocol.getSilenceTimeoutMs(spm);
          options.onPacket(packet);
        },
        onForceCurve: options.onForceCurve,
      }),
    );
  }

  connect().catch(() => closeWithReason("outOfReach"));
  return close;
}
