import { expect, test } from "vitest";

import { createFakeClock } from "@test/fakes/fakeClock";

import { scanNearbyDevices } from "../scanNearbyDevices";

function startScan() {
  const clock = createFakeClock();
  let emitAdvertisement;
  let latestDevices = [];
  scanNearbyDevices({
    transport: {
      scan(listener) {
        emitAdvertisement = listener;
        return () => {};
      },
    },
    clock,
    isMatch: () => true,
    onDevices: (devices) => (latestDevices = devices),
    onError() {},
  });
  return {
    clock,
    advertise: (deviceId, rssiDbm, name = null) =>
      emitAdvertisement({ deviceId, name, rssiDbm, serviceUuids: [] }),
    getDevices: () => latestDevices,
    getDeviceIds: () => latestDevices.map(({ deviceId }) => deviceId),
  };
}

test("devices are listed nearest first", () => {
  const { advertise, getDeviceIds } = startScan();
  advertise("far", -85);
  advertise("near", -50);
  advertise("middle", -70);
  expect(getDeviceIds()).toEqual(["near", "middle", "far"]);
});

test("one strong advertisement does not reorder similar devices", async () => {
  const { clock, advertise, getDeviceIds } = startScan();
  advertise("first", -60);
  advertise("second", -62);
  advertise("second", -50);
  await clock.advanceTime(1_000);
  expect(getDeviceIds()).toEqual(["first", "second"]);
});

test("a device leaves the list 10 s after its last advertisement", async () => {
  const { clock, advertise, getDeviceIds } = startScan();
  advertise("device", -60);
  await clock.advanceTime(10_000);
  expect(getDeviceIds()).toEqual([]);
});

test("an advertisement without a name keeps the known name", async () => {
  const { clock, advertise, getDevices } = startScan();
  advertise("device", -60, "PM5 1");
  advertise("device", -60);
  await clock.advanceTime(1_000);
  expect(getDevices()).toEqual([{ deviceId: "device", name: "PM5 1", rssiDbm: -60 }]);
});
