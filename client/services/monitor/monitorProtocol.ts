import type { ForceCurve } from "@/domain/technique/forceCurve";
import {
  toStandardUuid,
  type BluetoothConnection,
  type CharacteristicAddress,
} from "@/services/bluetooth/bluetoothTransport";
import type { Clock } from "@/services/clock/clock";
import type { Unsubscribe } from "@/utils/emitter";

import { decodeMonitorPacket } from "./decoders/decodeMonitorPacket";
import { createForceCurveAssembler } from "./decoders/forceCurveAssembler";
import { FTMS_CHARACTERISTIC } from "./decoders/ftmsDecoder";
import type { DecodedPacket } from "./decoders/packetFields";
import { PM5_CHARACTERISTIC, unwrapPm5Packet } from "./decoders/pm5Decoder";
import { FTMS_SERVICE_UUID, PM5_ROWING_SERVICE_UUID, toPm5Uuid } from "./monitorUuids";

export interface PacketListener {
  onPacket(packet: DecodedPacket): void;
  onForceCurve(curve: ForceCurve): void;
}

export interface MonitorProtocol {
  /** The subscriptions end with the connection; the result cancels the protocol's timers. */
  start(listener: PacketListener): Unsubscribe;
  /** The silence that counts as a lost link, given the latest stroke rate. */
  getSilenceTimeoutMs(spm: number): number;
}

// A PM5 sends its status at least once a second, also while idle.
const PM5_SILENCE_TIMEOUT_MS = 3_000;
const MULTIPLEXED_FALLBACK_DELAY_MS = 2_500;
const FTMS_SILENCE_TIMEOUT_MS = 10_000;

const PM5_STATUS_IDS = [PM5_CHARACTERISTIC.generalStatus, PM5_CHARACTERISTIC.additionalStatus];
const PM5_STROKE_IDS = [PM5_CHARACTERISTIC.strokeData, PM5_CHARACTERISTIC.additionalStrokeData];
// In order of importance, since some Android phones limit the number of subscriptions.
const PM5_DIRECT_IDS = [
  ...PM5_STATUS_IDS,
  ...PM5_STROKE_IDS,
  PM5_CHARACTERISTIC.splitData,
  PM5_CHARACTERISTIC.workoutSummary,
  PM5_CHARACTERISTIC.forceCurve,
];

/** Selects by the discovered services, since a monitor's name does not identify its firmware. */
export function selectProtocol(
  connection: BluetoothConnection,
  clock: Clock,
): MonitorProtocol | "bike" | "unsupportedMachine" {
  if (
    connection.characteristics.some(({ serviceUuid }) => serviceUuid === PM5_ROWING_SERVICE_UUID)
  ) {
    return {
      start: (listener) => startPm5(connection, clock, listener),
      getSilenceTimeoutMs: () => PM5_SILENCE_TIMEOUT_MS,
    };
  }
  const ftmsId = [FTMS_CHARACTERISTIC.rowerData, FTMS_CHARACTERISTIC.crossTrainerData].find((id) =>
    hasCharacteristic(connection, toFtmsAddress(id)),
  );
  if (ftmsId !== undefined) {
    return {
      start: (listener) => startFtms(connection, ftmsId, listener),
      // An FTMS machine may stop reporting once it is idle.
      getSilenceTimeoutMs: (spm) => (spm > 0 ? FTMS_SILENCE_TIMEOUT_MS : Infinity),
    };
  }
  const isBike = hasCharacteristic(connection, toFtmsAddress(FTMS_CHARACTERISTIC.indoorBikeData));
  return isBike ? "bike" : "unsupportedMachine";
}

function startFtms(
  connection: BluetoothConnection,
  characteristicId: string,
  listener: PacketListener,
): Unsubscribe {
  return connection.subscribe(toFtmsAddress(characteristicId), (bytes) => {
    const packet = decodeMonitorPacket(characteristicId, bytes);
    if (packet) listener.onPacket(packet);
  });
}

function startPm5(
  connection: BluetoothConnection,
  clock: Clock,
  listener: PacketListener,
): Unsubscribe {
  const assembler = createForceCurveAssembler();
  const subscriptions = new Map<string, Unsubscribe>();
  const deliveredIds = new Set<string>();
  let cancelStrokeCheck: Unsubscribe | undefined;

  function subscribeIfOffered(characteristicId: string): void {
    const address = toPm5Address(characteristicId);
    if (!hasCharacteristic(connection, address)) return;
    subscriptions.set(
      characteristicId,
      connection.subscribe(address, (bytes) => handleNotification(characteristicId, bytes)),
    );
  }

  function handleNotification(characteristicId: string, bytes: Uint8Array): void {
    deliveredIds.add(characteristicId);
    const message = unwrapPm5Packet(characteristicId, bytes);
    if (message.characteristicId === PM5_CHARACTERISTIC.forceCurve) {
      const curve = assembler.addPacket(message.payload);
      if (curve) listener.onForceCurve(curve);
      return;
    }
    const packet = decodeMonitorPacket(characteristicId, bytes);
    if (packet === null) return;
    if (packet.isDriving) cancelStrokeCheck ??= scheduleDeliveryCheck(PM5_STROKE_IDS);
    listener.onPacket(packet);
  }

  function scheduleDeliveryCheck(expectedIds: string[]): Unsubscribe {
    return clock.scheduleTimeout(() => {
      if (!expectedIds.every((id) => deliveredIds.has(id))) fallBackToMultiplexed();
    }, MULTIPLEXED_FALLBACK_DELAY_MS);
  }

  // The multiplexed stream carries a characteristic only while its direct notification is off.
  function fallBackToMultiplexed(): void {
    const { multiplexed } = PM5_CHARACTERISTIC;
    if (subscriptions.has(multiplexed)) return;
    if (!hasCharacteristic(connection, toPm5Address(multiplexed))) return;
    subscriptions.forEach((unsubscribe, id) => {
      if (!deliveredIds.has(id)) unsubscribe();
    });
    subscribeIfOffered(multiplexed);
  }

  PM5_DIRECT_IDS.forEach(subscribeIfOffered);
  const cancelStatusCheck = scheduleDeliveryCheck(PM5_STATUS_IDS);
  return () => {
    cancelStatusCheck();
    cancelStrokeCheck?.();
  };
}

function toPm5Address(shortId: string): CharacteristicAddress {
  return { serviceUuid: PM5_ROWING_SERVICE_UUID, characteristicUuid: toPm5Uuid(shortId) };
}

function toFtmsAddress(shortId: string): CharacteristicAddress {
  return { serviceUuid: FTMS_SERVICE_UUID, characteristicUuid: toStandardUuid(shortId) };
}

function hasCharacteristic(
  connection: BluetoothConnection,
  address: CharacteristicAddress,
): boolean {
  return connection.characteristics.some(
    ({ characteristicUuid }) => characteristicUuid === address.characteristicUuid,
  );
}
