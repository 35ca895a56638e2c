import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { decodeMonitorPacket } from "../decodeMonitorPacket";

function decodeHex(characteristicId, hex) {
  return decodeMonitorPacket(characteristicId, Buffer.from(hex.replaceAll(" ", ""), "hex"));
}

describe("PM5 direct packets", () => {
  test("general status gives the counters, the phase and the drag factor", () => {
    expect(decodeHex("0031", "be2200 f10b00 01 01 01 01 04 000000 000000 80 66")).toEqual({
      elapsedSeconds: 88.94,
      distanceM: 305.7,
      isDriving: false,
      workoutPhase: "work",
      isIntervalWorkout: false,
      dragFactor: 102,
    });
  });

  test("a distance piece gives its goal in meters", () => {
    expect(decodeHex("0031", "000000 000000 03 01 00 00 00 000000 d00700 80 00")).toMatchObject({
      workoutPhase: "waiting",
      workoutGoal: { unit: "meters", amount: 2000 },
    });
  });

  test("time intervals give their goal in seconds", () => {
    expect(decodeHex("0031", "000000 000000 06 00 03 01 02 000000 e02e00 00 66")).toMatchObject({
      workoutPhase: "rest",
      isDriving: true,
      isIntervalWorkout: true,
      workoutGoal: { unit: "seconds", amount: 120 },
    });
  });

  test("additional status gives speed, rate, heart rate and the machine kind", () => {
    expect(decodeHex("0032", "be2200 7f0d 1a 98 b638 e038 0000 000000 80")).toEqual({
      speedMps: 3.455,
      spm: 26,
      hr: 152,
      machineKind: "ski",
    });
  });

  test("additional status gives what remains of a rest", () => {
    const packet = decodeHex("0032", "be2200 7f0d 1a 98 b638 e038 0000 ea0b00 80");
    expect(packet.remainingRestSeconds).toBe(30.5);
  });

  test.each([
    ["00", "rower"],
    ["e1", "ski"],
    ["c0", "bike"],
    ["40", "other"],
    ["63", "unknown"],
  ])("machine type 0x%s is %s", (machineType, expectedKind) => {
    const packet = decodeHex("0032", `be2200 7f0d 1a ff b638 e038 0000 000000 ${machineType}`);
    expect(packet.machineKind).toBe(expectedKind);
  });

  test("old firmware's status without a machine type is accepted", () => {
    expect(decodeHex("0032", "be2200 7f0d 1a ff b638 e038 0000 000000")).toMatchObject({
      spm: 26,
      machineKind: "unknown",
    });
  });

  test.each(["00", "ff"])("heart rate 0x%s is null", (heartRate) => {
    expect(decodeHex("0032", `be2200 7f0d 1a ${heartRate} b638 e038 0000 000000`).hr).toBeNull();
  });

  test("stroke data gives the count, drive length and stroke distance", () => {
    expect(decodeHex("0035", "600100 810000 7c 46 b400 e303 f507 dd04 e70e 0200")).toEqual({
      strokeCount: 2,
      driveLengthM: 1.24,
      strokeDistanceM: 9.95,
    });
  });

  test("additional stroke data gives the power", () => {
    expect(decodeHex("0036", "600100 8e00 1403 0200 1b0000 000000")).toEqual({
      strokeCount: 2,
      powerW: 142,
    });
  });

  test("the empty stroke packet at a boundary gives no power", () => {
    expect(decodeHex("0036", "00".repeat(15))).toEqual({ strokeCount: 0 });
  });

  test("split data gives the work and rest totals", () => {
    expect(decodeHex("0037", "c40900 e80300 fa0000 640000 1e00 0c00 01 03")).toEqual({
      splitTotal: { number: 3, workSeconds: 25, workDistanceM: 100, restDistanceM: 12 },
    });
  });

  test("the summary gives the workout's totals", () => {
    expect(decodeHex("0039", "6320240b c40900 e80300 18 00000000 00 00 03 e204")).toEqual({
      workoutTotal: { workSeconds: 25, workDistanceM: 100 },
    });
  });

  test("trailing bytes are ignored", () => {
    expect(decodeHex("0036", "600100 8e00 1403 0200 1b0000 000000 ffff").powerW).toBe(142);
  });
});

describe("PM5 multiplexed packets", () => {
  test("the machine type follows the average power", () => {
    const packet = decodeHex("0080", "32 be2200 7f0d 1a ff b638 e038 0000 000000 c000 80");
    expect(packet.machineKind).toBe("ski");
  });

  test("the stroke count takes the offset of the work per stroke", () => {
    const packet = decodeHex("0080", "35 600100 810000 7c 46 b400 e303 f507 dd04 0200");
    expect(packet.strokeCount).toBe(2);
  });

  test("the summary has no average pace", () => {
    const packet = decodeHex("0080", "39 6320240b c40900 e80300 18 00000000 00 00 03");
    expect(packet.workoutTotal).toEqual({ workSeconds: 25, workDistanceM: 100 });
  });
});

describe("FTMS packets", () => {
  test("rower data with a 2-byte resistance is decoded", () => {
    expect(decodeHex("2AD1", "ae0b 3c0100 2e 260000 7d00 5f00 0100 0000be0107 8c 1100")).toEqual({
      spm: 30,
      strokeCount: 1,
      distanceM: 38,
      speedMps: 4,
      powerW: 95,
      hr: 140,
      elapsedSeconds: 17,
      machineKind: "rower",
    });
  });

  test("rower data with a 1-byte resistance is decoded", () => {
    const packet = decodeHex("2AD1", "ae0b 3c0100 2e 260000 7d00 5f00 01 0000be0107 8c 1100");
    expect(packet).toMatchObject({ hr: 140, elapsedSeconds: 17 });
  });

  test("a field that a split packet lacks is absent rather than zero", () => {
    expect(decodeHex("2AD1", "0500 260000")).toEqual({ distanceM: 38, machineKind: "rower" });
  });

  test("a reserved flag with appended bytes does not drop the packet", () => {
    expect(decodeHex("2AD1", "0020 3c0100 01020304")).toMatchObject({ spm: 30, strokeCount: 1 });
  });

  test("a pace of zero gives a speed of zero rather than infinity", () => {
    expect(decodeHex("2AD1", "0900 0000").speedMps).toBe(0);
  });

  test("fields marked as unavailable are absent", () => {
    expect(decodeHex("2AD1", "2900 ffff ff7f")).toEqual({ machineKind: "rower" });
  });

  test("cross trainer data is decoded", () => {
    expect(decodeHex("2ACE", "1c2900 a005 e80300 2600 2500 b004 b400 96 fa00")).toEqual({
      speedMps: 4,
      distanceM: 1000,
      spm: 38,
      strokeCount: 120,
      powerW: 180,
      hr: 150,
      elapsedSeconds: 250,
      machineKind: "unknown",
    });
  });
});

describe("bad packets", () => {
  test.each([
    ["short general status", "0031", "be2200 f10b00 01 01 01 01 04 000000 000000 80"],
    ["short stroke data", "0035", "600100 810000 7c 46 b400 e303 f507 dd04 e70e 02"],
    ["FTMS data shorter than its flags announce", "2AD1", "0400 3c0100 2600"],
    ["an empty multiplexed packet", "0080", ""],
    ["an unknown workout state", "0031", "be2200 f10b00 01 01 63 01 04 000000 000000 80 66"],
    ["a distance of 1,677 km", "0031", "be2200 ffffff 01 01 01 01 04 000000 000000 80 66"],
    ["a speed of 65 m/s", "0032", "be2200 ffff 1a ff b638 e038 0000 000000"],
    ["a power of 30,000 W", "2AD1", "2100 3075"],
    ["a split of 10,000 m in 25 s", "0037", "c40900 e80300 fa0000 102700 0000 0000 01 01"],
    ["an unused characteristic", "0033", "00".repeat(20)],
  ])("drops %s", (_description, characteristicId, hex) => {
    expect(decodeHex(characteristicId, hex)).toBeNull();
  });

  test("arbitrary bytes give no exception and no negative or infinite number", () => {
    const ids = fc.constantFrom(
      "0031",
      "0032",
      "0035",
      "0036",
      "0037",
      "0039",
      "0080",
      "2AD1",
      "2ACE",
    );
    const packets = fc.uint8Array({ maxLength: 40, size: "max" });
    fc.assert(
      fc.property(ids, packets, (characteristicId, bytes) => {
        const values = Object.values(decodeMonitorPacket(characteristicId, bytes) ?? {});
        const numbers = values.filter((value) => typeof value === "number");
        expect(numbers.filter((value) => !(Number.isFinite(value) && value >= 0))).toEqual([]);
      }),
      { numRuns: 2000 },
    );
  });
});
