import { readUnsigned, toHeartRate } from "@/services/monitor/decoders/packetFields";

export interface StrapReading {
  /** Null without skin contact, and until the strap has found a pulse. */
  bpm: number | null;
  /** Null for a strap that does not detect contact. */
  hasContact: boolean | null;
}

const OFFSET = { flags: 0, value: 1 };
const FLAG = { wideValue: 0b001, contactDetected: 0b010, contactSupported: 0b100 };

/** Decodes Heart Rate Measurement (0x2A37), without its optional energy and RR intervals. */
export function decodeHeartRate(bytes: Uint8Array): StrapReading | null {
  const flags = readUnsigned(bytes, OFFSET.flags, 1);
  const valueByteCount = flags & FLAG.wideValue ? 2 : 1;
  if (bytes.length < OFFSET.value + valueByteCount) return null;

  const hasContact = flags & FLAG.contactSupported ? Boolean(flags & FLAG.contactDetected) : null;
  const bpm = toHeartRate(readUnsigned(bytes, OFFSET.value, valueByteCount));
  // A strap that has lost contact can repeat its last value.
  return { bpm: hasContact === false ? null : bpm, hasContact };
}
