import { expect, test } from "vitest";

import { createFakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";
import { pairMonitor } from "@test/stores/seedStorage";

async function openPairing(phone) {
  const { monitor, monitorPairing } = await launchStores(phone);
  await phone.clock.advanceTime(0);
  await monitorPairing.getState().startScan();
  return {
    ...monitorPairing.getState(),
    monitor,
    getStep: () => monitorPairing.getState().step,
    getNames: () => monitorPairing.getState().nearbyDevices.map(({ name }) => name),
    getPairedName: () => monitor.getState().pairedDevice?.name ?? null,
    async selectNearest() {
      const { selectDevice, nearbyDevices } = monitorPairing.getState();
      void selectDevice(nearbyDevices[0]);
      await phone.clock.advanceTime(10_000);
    },
  };
}

function createPhoneWithModel(model) {
  const phone = createFakePhone();
  phone.monitor.setModel(model);
  return phone;
}

test.each([
  ["pm5", "PM5 430000001 Ski"],
  ["pm5OldFirmware", "PM5 430000001"],
  ["pm5Multiplexed", "PM5 430000001 Ski"],
  ["ftmsCrossTrainer", "Ski Trainer"],
])("%s is paired without a question", async (model, expectedName) => {
  const pairing = await openPairing(createPhoneWithModel(model));
  await pairing.selectNearest();
  expect(pairing.getPairedName()).toBe(expectedName);
});

test("a monitor that sends no data is not paired", async () => {
  const phone = createFakePhone();
  phone.monitor.setFault("silent");
  const pairing = await openPairing(phone);
  await pairing.selectNearest();
  expect(pairing.getStep()).toMatchObject({ type: "failed", failure: "noData" });
  expect(pairing.getPairedName()).toBeNull();
});

test("a monitor that reports a rower is paired only after confirmation", async () => {
  const pairing = await openPairing(createPhoneWithModel("pm5Rower"));
  await pairing.selectNearest();
  expect(pairing.getPairedName()).toBeNull();
  await pairing.confirmDevice();
  expect(pairing.getPairedName()).toBe("PM5 430000001 Row");
});

test("the rower question is asked once per monitor", async () => {
  const phone = createPhoneWithModel("pm5Rower");
  const firstPairing = await openPairing(phone);
  await firstPairing.selectNearest();
  await firstPairing.confirmDevice();
  await firstPairing.monitor.getState().forgetDevice();
  const secondPairing = await openPairing(phone);
  await secondPairing.selectNearest();
  expect(secondPairing.getStep().type).toBe("paired");
});

test("a rower confirmed after a switch to another app takes over the link", async () => {
  const phone = createFakePhone();
  phone.distantMonitor.setModel("pm5Rower");
  await pairMonitor(phone);
  const pairing = await openPairing(phone);
  await pairing.selectNearest();
  phone.lifecycle.setForeground(false);
  phone.lifecycle.setForeground(true);
  await pairing.confirmDevice();
  await phone.clock.advanceTime(0);
  expect(phone.distantMonitor.isConnected()).toBe(true);
});

test("a bike is refused and released", async () => {
  const phone = createPhoneWithModel("pm5Bike");
  const pairing = await openPairing(phone);
  await pairing.selectNearest();
  expect(pairing.getStep()).toMatchObject({ type: "failed", failure: "bike" });
  expect(phone.monitor.isConnected()).toBe(false);
});

test("a failed change of monitor returns to the paired one", async () => {
  const phone = createFakePhone();
  phone.distantMonitor.setModel("pm5Bike");
  await pairMonitor(phone);
  const pairing = await openPairing(phone);
  await pairing.selectNearest();
  expect(pairing.monitor.getState()).toMatchObject({
    pairedDevice: { name: "PM5 430000001 Ski" },
    linkStatus: "connected",
  });
});

test("closing during the rower question releases the monitor", async () => {
  const phone = createPhoneWithModel("pm5Rower");
  const pairing = await openPairing(phone);
  await pairing.selectNearest();
  pairing.closePairing();
  expect(phone.monitor.isConnected()).toBe(false);
});

test("closing stops the scan", async () => {
  const phone = createFakePhone();
  (await openPairing(phone)).closePairing();
  expect(phone.bluetooth.isScanning()).toBe(false);
});

test("closing during the permission dialog starts no scan", async () => {
  const phone = createFakePhone();
  const pairing = await openPairing(phone);
  const scanStarted = pairing.startScan();
  pairing.closePairing();
  await scanStarted;
  expect(phone.bluetooth.isScanning()).toBe(false);
});

test("the scan runs only in the foreground", async () => {
  const phone = createFakePhone();
  await openPairing(phone);
  phone.lifecycle.setForeground(false);
  expect(phone.bluetooth.isScanning()).toBe(false);
  phone.lifecycle.setForeground(true);
  await phone.clock.advanceTime(0);
  expect(phone.bluetooth.isScanning()).toBe(true);
});

test.each(["poweredOff", "unauthorized", "unsupported", "locationOff"])(
  "the state %s blocks the scan until it changes",
  async (state) => {
    const phone = createFakePhone();
    phone.bluetooth.setState(state);
    const pairing = await openPairing(phone);
    expect(pairing.getStep()).toEqual({ type: "blocked", failure: state });
    phone.bluetooth.setState("ready");
    await phone.clock.advanceTime(0);
    expect(pairing.getNames()).toEqual(["PM5 430000001 Ski", "PM5 430000002 Ski"]);
  },
);

test("an active session prevents a change of monitor", async () => {
  const pairing = await openPairing(createFakePhone());
  pairing.monitor.getState().setSessionActive(true);
  await pairing.startScan();
  expect(pairing.getStep()).toEqual({ type: "sessionActive" });
});
