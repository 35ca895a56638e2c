import { expect, test } from "vitest";

import { decodeHeartRate } from "../decodeHeartRate";

test.each([
  ["an 8-bit value with contact", [0x06, 0x4c], { bpm: 76, hasContact: true }],
  ["a 16-bit value", [0x07, 0x98, 0x00], { bpm: 152, hasContact: true }],
  ["a strap without contact detection", [0x00, 0x4c], { bpm: 76, hasContact: null }],
  ["a contact bit without the support bit", [0x02, 0x4c], { bpm: 76, hasContact: null }],
  ["a stale value without contact", [0x04, 0x4c], { bpm: null, hasContact: false }],
  ["no reading", [0x00, 0x00], { bpm: null, hasContact: null }],
  ["an implausible 16-bit value", [0x01, 0x4c, 0x01], { bpm: null, hasContact: null }],
  ["energy and an RR interval", [0x1e, 0x4c, 9, 0, 0x28, 3], { bpm: 76, hasContact: true }],
])("decodes %s", (_name, bytes, expected) => {
  expect(decodeHeartRate(Uint8Array.from(bytes))).toEqual(expected);
});

test.each([[[]], [[0x06]], [[0x01, 0x4c]]])("drops the short packet %j", (bytes) => {
  expect(decodeHeartRate(Uint8Array.from(bytes))).toBeNull();
});
