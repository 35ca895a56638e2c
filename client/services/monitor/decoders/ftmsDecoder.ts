// Layouts: Bluetooth SIG Fitness Machine Service.
import { readUnsigned, toHeartRate, type DecodedPacket } from "./packetFields";

export const FTMS_CHARACTERISTIC = {
  rowerData: "2ad1",
  crossTrainerData: "2ace",
  indoorBikeData: "2ad2",
} as const;

/** The fields that one flag bit announces. A group without `decode` is skipped. */
interface FieldGroup {
  byteCount: number | "resistance";
  decode?(bytes: Uint8Array, offset: number): DecodedPacket;
}

interface FtmsLayout {
  flagByteCount: number;
  /** Indexed by flag bit. Higher bits are reserved and ignored. */
  groups: readonly FieldGroup[];
}

// The markers for "data not available".
const UINT16_UNAVAILABLE = 0xffff;
const SINT16_UNAVAILABLE = 0x7fff;

function decodeUint16(
  toFields: (value: number) => DecodedPacket,
): (bytes: Uint8Array, offset: number) => DecodedPacket {
  return (bytes, offset) => {
    const value = readUnsigned(bytes, offset, 2);
    return value === UINT16_UNAVAILABLE ? {} : toFields(value);
  };
}

const DISTANCE: FieldGroup = {
  byteCount: 3,
  decode: (bytes, offset) => ({ distanceM: readUnsigned(bytes, offset, 3) }),
};
const POWER: FieldGroup = {
  byteCount: 2,
  // Power is signed, and a negative value is no more usable than a missing one.
  decode: decodeUint16((powerW) => (powerW >= SINT16_UNAVAILABLE ? {} : { powerW })),
};
const HEART_RATE: FieldGroup = {
  byteCount: 1,
  decode: (bytes, offset) => ({ hr: toHeartRate(readUnsigned(bytes, offset, 1)) }),
};
const ELAPSED_TIME: FieldGroup = {
  byteCount: 2,
  decode: decodeUint16((elapsedSeconds) => ({ elapsedSeconds })),
};

const ROWER_LAYOUT: FtmsLayout = {
  flagByteCount: 2,
  groups: [
    {
      byteCount: 3,
      decode: (bytes, offset) => ({
        spm: readUnsigned(bytes, offset, 1) / 2,
        strokeCount: readUnsigned(bytes, offset + 1, 2),
      }),
    },
    { byteCount: 1 }, // average stroke rate
    DISTANCE,
    {
      byteCount: 2,
      decode: decodeUint16((paceSeconds) => ({
        speedMps: paceSeconds > 0 ? 500 / paceSeconds : 0,
      })),
    },
    { byteCount: 2 }, // average pace
    POWER,
    { byteCount: 2 }, // average power
    { byteCount: "resistance" },
    { byteCount: 5 }, // energy
    HEART_RATE,
    { byteCount: 1 }, // metabolic equivalent
    ELAPSED_TIME,
    { byteCount: 2 }, // remaining time
  ],
};

const CROSS_TRAINER_LAYOUT: FtmsLayout = {
  flagByteCount: 3,
  groups: [
    // Speed is in 0.01 km/h.
    { byteCount: 2, decode: decodeUint16((speed) => ({ speedMps: speed / 360 })) },
    { byteCount: 2 }, // average speed
    DISTANCE,
    { byteCount: 4, decode: decodeUint16((spm) => ({ spm })) }, // step rate and its average
    // The stride count is in tenths.
    { byteCount: 2, decode: decodeUint16((tenths) => ({ strokeCount: Math.floor(tenths / 10) })) },
    { byteCount: 4 }, // elevation gain and loss
    { byteCount: 4 }, // inclination and ramp angle
    { byteCount: "resistance" },
    POWER,
    { byteCount: 2 }, // average power
    { byteCount: 5 }, // energy
    HEART_RATE,
    { byteCount: 1 }, // metabolic equivalent
    ELAPSED_TIME,
    { byteCount: 2 }, // remaining time
  ],
};

export function decodeRowerData(bytes: Uint8Array): DecodedPacket | null {
  const packet = decodeLayout(ROWER_LAYOUT, bytes);
  return packet && { ...packet, machineKind: "rower" };
}

export function decodeCrossTrainerData(bytes: Uint8Array): DecodedPacket | null {
  const packet = decodeLayout(CROSS_TRAINER_LAYOUT, bytes);
  return packet && { ...packet, machineKind: "unknown" };
}

/** Resistance has 2 bytes in the older definition and 1 in the newer; only the length tells which. */
function decodeLayout(layout: FtmsLayout, bytes: Uint8Array): DecodedPacket | null {
  if (bytes.length < layout.flagByteCount) return null;
  return decodeGroups(layout, bytes, 2) ?? decodeGroups(layout, bytes, 1);
}

function decodeGroups(
  layout: FtmsLayout,
  bytes: Uint8Array,
  resistanceByteCount: number,
): DecodedPacket | null {
  // Bit 0 is inverted: its fields are present when it is clear.
  const presenceFlags = readUnsigned(bytes, 0, layout.flagByteCount) ^ 1;
  const packet: DecodedPacket = {};
  let offset = layout.flagByteCount;
  for (const [bit, group] of layout.groups.entries()) {
    if ((presenceFlags & (1 << bit)) === 0) continue;
    const byteCount = group.byteCount === "resistance" ? resistanceByteCount : group.byteCount;
    if (offset + byteCount > bytes.length) return null;
    Object.assign(packet, group.decode?.(bytes, offset));
    offset += byteCount;
  }
  return packet;
}
