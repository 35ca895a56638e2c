import { expect, test } from "vitest";

import { createForceCurveAssembler } from "../forceCurveAssembler";

const FIRST = "3200 0a00 5000";
const SECOND = "3201 8e00 4600";
const THIRD = "3102 0500";

function assembleCurves(...hexPackets) {
  const assembler = createForceCurveAssembler();
  return hexPackets
    .map((hex) => assembler.addPacket(Buffer.from(hex.replaceAll(" ", ""), "hex")))
    .filter((curve) => curve !== null);
}

test("the packets of a stroke are joined into one curve", () => {
  expect(assembleCurves(FIRST, SECOND, THIRD)).toEqual([[10, 80, 142, 70, 5]]);
});

test("a curve with a missing middle packet is dropped", () => {
  expect(assembleCurves(FIRST, THIRD)).toEqual([]);
});

test("a curve with a missing first packet is not joined to the previous curve", () => {
  expect(assembleCurves(FIRST, SECOND, THIRD, SECOND, THIRD)).toHaveLength(1);
});

test("a curve with a short packet is dropped", () => {
  expect(assembleCurves(FIRST, "3201 8e00", THIRD)).toEqual([]);
});

test("a curve with an impossible force is dropped", () => {
  expect(assembleCurves(FIRST, "3201 ffff 4600", THIRD)).toEqual([]);
});

test("the curve after an incomplete one is kept", () => {
  expect(assembleCurves(FIRST, FIRST, SECOND, THIRD)).toEqual([[10, 80, 142, 70, 5]]);
});
