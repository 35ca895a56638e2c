import type { Advertisement } from "@/services/bluetooth/bluetoothTransport";
import type { Clock } from "@/services/clock/clock";
import {
  PM5_DISCOVERY_SERVICE_UUID,
  PM5_ROWING_SERVICE_UUID,
  toPm5Uuid,
} from "@/services/monitor/monitorUuids";
import type { Unsubscribe } from "@/utils/emitter";

import type { PeripheralLink, SimulatedPeripheral } from "../fakeBluetooth";
import {
  encodeAdditionalStatus,
  encodeAdditionalStrokeData,
  encodeForceCurve,
  encodeGeneralStatus,
  encodeSplitData,
  encodeStrokeData,
  encodeWorkoutSummary,
  type Pm5Packet,
} from "./pm5Packets";
import type { ErgometerEvent, ErgometerReading, SimulatedErgometer } from "./simulatedErgometer";

export interface Pm5Options {
  /** Null is old firmware, which sends neither a machine type nor force curves. */
  machineType: number | null;
  /** Characteristics that accept a subscription and then deliver nothing. */
  silentIds?: string[];
}

const STATUS_INTERVAL_MS = 500;
const MULTIPLEXED_ID = "0080";
const OLD_FIRMWARE_IDS = ["0031", "0032", "0035", "0036", "0037", "0039", MULTIPLEXED_ID];

export function createSimulatedPm5(
  clock: Clock,
  ergometer: SimulatedErgometer,
  advertisement: Omit<Advertisement, "serviceUuids">,
  { machineType, silentIds = [] }: Pm5Options,
): SimulatedPeripheral {
  const characteristicIds = machineType === null ? OLD_FIRMWARE_IDS : [...OLD_FIRMWARE_IDS, "003d"];

  function sendPacket(link: PeripheralLink, packet: Pm5Packet): void {
    const { characteristicId, direct, multiplexed = direct } = packet;
    if (!characteristicIds.includes(characteristicId)) return;
    const uuid = toPm5Uuid(characteristicId);
    if (!link.isSubscribed(uuid)) {
      const idByte = Number.parseInt(characteristicId, 16);
      link.notify(toPm5Uuid(MULTIPLEXED_ID), Uint8Array.of(idByte, ...multiplexed));
    } else if (!silentIds.includes(characteristicId)) {
      link.notify(uuid, direct);
    }
  }

  function acceptConnection(link: PeripheralLink): Unsubscribe {
    function sendStatus(): void {
      const reading = ergometer.getReading();
      sendPacket(link, encodeGeneralStatus(reading));
      sendPacket(link, encodeAdditionalStatus(reading, machineType));
    }
    const cleanups = [
      clock.scheduleTimeout(sendStatus, 0),
      clock.scheduleInterval(sendStatus, STATUS_INTERVAL_MS),
      ergometer.onEvent((event, reading) =>
        encodeEvent(event, reading).forEach((packet) => sendPacket(link, packet)),
      ),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }

  return {
    advertisement: { ...advertisement, serviceUuids: [PM5_DISCOVERY_SERVICE_UUID] },
    characteristics: characteristicIds.map((id) => ({
      serviceUuid: PM5_ROWING_SERVICE_UUID,
      characteristicUuid: toPm5Uuid(id),
    })),
    acceptConnection,
  };
}

// Stroke data is sent twice with the same count: after the drive and after the recovery.
function encodeEvent(event: ErgometerEvent, reading: ErgometerReading): Pm5Packet[] {
  if (event.type === "split") return [encodeSplitData(reading, event.total)];
  if (event.type === "workoutEnd") return [encodeWorkoutSummary(reading, event.total)];
  const { stroke } = reading;
  if (stroke === null) return [];
  if (event.type === "recoveryEnd") return [encodeStrokeData(reading, stroke)];
  return [
    encodeStrokeData(reading, stroke),
    encodeAdditionalStrokeData(reading, stroke),
    ...encodeForceCurve(stroke),
  ];
}
