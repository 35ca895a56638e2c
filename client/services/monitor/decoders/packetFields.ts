import { isPlausibleHeartRate } from "@/domain/heartRate/readings";
import type { MonitorSample } from "@/domain/recording/monitorSample";

/** "unknown" is a monitor that does not say, such as a PM5 with old firmware. */
export type MachineKind = "ski" | "rower" | "bike" | "other" | "unknown";

export interface DecodedPacket extends MonitorSample {
  machineKind?: MachineKind;
}

/** Reads a little-endian unsigned integer. The caller has checked the packet's length. */
export function readUnsigned(bytes: Uint8Array, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index--) {
    value = value * 256 + (bytes[offset + index] ?? 0);
  }
  return value;
}

export function toHeartRate(value: number): number | null {
  return isPlausibleHeartRate(value) ? value : null;
}

// Each limit is well above what an athlete can reach, so only a corrupt packet exceeds one.
const FIELD_LIMITS = [
  ["distanceM", 1_000_000],
  ["spm", 125],
  ["speedMps", 15],
  ["powerW", 3_000],
] as const;

export function isWithinLimits(packet: DecodedPacket): boolean {
  return FIELD_LIMITS.every(([field, limit]) => (packet[field] ?? 0) <= limit);
}
