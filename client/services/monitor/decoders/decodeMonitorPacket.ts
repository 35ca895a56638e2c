import { decodeCrossTrainerData, decodeRowerData, FTMS_CHARACTERISTIC } from "./ftmsDecoder";
import { isWithinLimits, type DecodedPacket } from "./packetFields";
import { decodePm5Message, unwrapPm5Packet } from "./pm5Decoder";

/**
 * Decodes one notification. `characteristicId` is a short ID in either case, such as "0031" or
 * "2AD1". Returns null for a short or impossible packet and for an unused characteristic.
 */
export function decodeMonitorPacket(
  characteristicId: string,
  bytes: Uint8Array,
): DecodedPacket | null {
  const packet = decodeFields(characteristicId.toLowerCase(), bytes);
  return packet !== null && isWithinLimits(packet) ? packet : null;
}

function decodeFields(characteristicId: string, bytes: Uint8Array): DecodedPacket | null {
  if (characteristicId === FTMS_CHARACTERISTIC.rowerData) return decodeRowerData(bytes);
  if (characteristicId === FTMS_CHARACTERISTIC.crossTrainerData) {
    return decodeCrossTrainerData(bytes);
  }
  return decodePm5Message(unwrapPm5Packet(characteristicId, bytes));
}
