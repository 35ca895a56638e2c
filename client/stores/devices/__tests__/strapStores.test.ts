import { expect, test } from "vitest";

import { createFakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";
import { launchSkiingPhone, skiSession } from "@test/stores/recordingActions";
import { pairMonitor, pairStrap } from "@test/stores/seedStorage";

const STRAP_BPM = 201;

async function launchWithStrap() {
  const phone = createFakePhone();
  phone.monitor.setHasHeartRate(false);
  phone.strap.setFixedBpm(STRAP_BPM);
  await pairMonitor(phone);
  await pairStrap(phone);
  const stores = await launchStores(phone);
  await phone.clock.advanceTime(2_000);
  return { ...stores, phone, getLive: () => stores.recording.getState().live };
}

async function skiWithStrap() {
  const app = await launchWithStrap();
  await skiSession(app, 10);
  return app;
}

test("a paired strap connects at launch", async () => {
  const { strap } = await launchWithStrap();
  expect(strap.getState().linkStatus).toBe("connected");
});

test("the strap has priority over the monitor's heart rate", async () => {
  const { phone, getLive } = await skiWithStrap();
  phone.monitor.setHasHeartRate(true);
  await phone.clock.advanceTime(5_000);
  expect(getLive().hr).toBe(STRAP_BPM);
});

test("the heart rate expires without skin contact", async () => {
  const { phone, getLive } = await skiWithStrap();
  phone.strap.setContact(false);
  await phone.clock.advanceTime(16_000);
  expect(getLive().hr).toBeNull();
});

test("a lost strap does not pause the session", async () => {
  const { phone, getLive } = await skiWithStrap();
  phone.strap.setFault("outOfRange");
  await phone.clock.advanceTime(120_000);
  expect(getLive()).toMatchObject({ state: "running", isLinkLost: false, hr: null });
});

test.each(["outOfRange", "silent"])(
  "a strap that was %s for 5 minutes reconnects in the background",
  async (fault) => {
    const { phone, getLive } = await skiWithStrap();
    phone.lifecycle.setForeground(false);
    phone.strap.setFault(fault);
    await phone.clock.advanceTime(300_000);
    phone.strap.setFault("none");
    await phone.clock.advanceTime(5_000);
    expect(getLive().hr).toBe(STRAP_BPM);
  },
);

test("retries end with the session", async () => {
  const { phone, recording } = await skiWithStrap();
  phone.strap.setFault("outOfRange");
  recording.getState().stop();
  await phone.clock.advanceTime(40_000);
  phone.strap.setFault("none");
  await phone.clock.advanceTime(10_000);
  expect(phone.strap.isConnected()).toBe(false);
});

test("outside a session the link is released in the background", async () => {
  const { phone } = await launchWithStrap();
  phone.lifecycle.setForeground(false);
  expect(phone.strap.isConnected()).toBe(false);
});

test("a strap that is forgotten during a session stays disconnected", async () => {
  const { phone, strap } = await skiWithStrap();
  await strap.getState().forgetDevice();
  await phone.clock.advanceTime(10_000);
  expect(phone.strap.isConnected()).toBe(false);
});

test("the scan lists straps and no monitors", async () => {
  const { strapPairing } = await launchStores(createFakePhone());
  await strapPairing.getState().startScan();
  expect(strapPairing.getState().nearbyDevices.map(({ name }) => name)).toEqual(["HR Strap 7A21"]);
});

test("a strap can be paired during a session", async () => {
  const { phone, strapPairing, recording } = await launchSkiingPhone(10);
  phone.strap.setFixedBpm(STRAP_BPM);
  await strapPairing.getState().startScan();
  void strapPairing.getState().selectDevice(strapPairing.getState().nearbyDevices[0]);
  await phone.clock.advanceTime(3_000);
  expect(recording.getState().live.hr).toBe(STRAP_BPM);
});
