import type { ForceCurve } from "@/domain/technique/forceCurve";

import { readUnsigned } from "./packetFields";

const OFFSET = { counts: 0, sequenceNumber: 1, points: 2 };
const BYTES_PER_POINT = 2;
const MAX_FORCE_LBF = 1_000;

export interface ForceCurveAssembler {
  /** Returns the curve with its last packet. A curve with a missing or bad packet is dropped. */
  addPacket(bytes: Uint8Array): ForceCurve | null;
}

/** Joins the packets of the PM5's characteristic 003D. */
export function createForceCurveAssembler(): ForceCurveAssembler {
  let pending: { packetCount: number; packets: number[][] } | null = null;

  return {
    addPacket(bytes) {
      const packetCount = readUnsigned(bytes, OFFSET.counts, 1) >> 4;
      const sequenceNumber = bytes[OFFSET.sequenceNumber];
      if (sequenceNumber === 0) pending = { packetCount, packets: [] };

      const points = readPoints(bytes);
      if (
        points === null ||
        pending?.packetCount !== packetCount ||
        pending.packets.length !== sequenceNumber
      ) {
        pending = null;
        return null;
      }
      pending.packets.push(points);
      return pending.packets.length === packetCount ? pending.packets.flat() : null;
    },
  };
}

function readPoints(bytes: Uint8Array): number[] | null {
  const pointCount = readUnsigned(bytes, OFFSET.counts, 1) & 0x0f;
  if (pointCount === 0 || bytes.length < OFFSET.points + pointCount * BYTES_PER_POINT) return null;
  const points = Array.from({ length: pointCount }, (_, index) =>
    readUnsigned(bytes, OFFSET.points + index * BYTES_PER_POINT, BYTES_PER_POINT),
  );
  return points.every((forceLbf) => forceLbf <= MAX_FORCE_LBF) ? points : null;
}
