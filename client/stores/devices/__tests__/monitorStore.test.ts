import { expect, test } from "vitest";

import { createFakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";
import { pairMonitor } from "@test/stores/seedStorage";

async function launchPaired() {
  const phone = createFakePhone();
  await pairMonitor(phone);
  const stores = await launchStores(phone);
  await phone.clock.advanceTime(0);
  return { phone, store: stores.monitor, toast: stores.toast };
}

test("a launch without a paired monitor does not use Bluetooth", async () => {
  const phone = createFakePhone();
  await launchStores(phone);
  phone.lifecycle.setForeground(false);
  phone.lifecycle.setForeground(true);
  await phone.clock.advanceTime(10_000);
  expect(phone.bluetooth.getUseCount()).toBe(0);
});

test("a launch connects to the stored monitor without a scan", async () => {
  const { phone, store } = await launchPaired();
  expect(store.getState().linkStatus).toBe("connected");
  expect(phone.bluetooth.isScanning()).toBe(false);
});

test("each connection updates lastConnected", async () => {
  const { phone, store } = await launchPaired();
  await phone.clock.advanceTime(60_000);
  phone.monitor.dropLink();
  await phone.clock.advanceTime(0);
  expect(store.getState().pairedDevice.lastConnected).toBe("2027-01-14T07:01:00.000Z");
});

test("the background releases the link outside a session", async () => {
  const { phone } = await launchPaired();
  phone.lifecycle.setForeground(false);
  expect(phone.monitor.isConnected()).toBe(false);
});

test("the foreground restores the link", async () => {
  const { phone, store } = await launchPaired();
  phone.lifecycle.setForeground(false);
  phone.lifecycle.setForeground(true);
  await phone.clock.advanceTime(0);
  expect(store.getState().linkStatus).toBe("connected");
});

test("a session holds the link in the background until it ends", async () => {
  const { phone, store } = await launchPaired();
  store.getState().setSessionActive(true);
  phone.lifecycle.setForeground(false);
  expect(phone.monitor.isConnected()).toBe(true);
  store.getState().setSessionActive(false);
  expect(phone.monitor.isConnected()).toBe(false);
});

test("turning Bluetooth on restores a link that has timed out", async () => {
  const { phone, store } = await launchPaired();
  phone.bluetooth.setState("poweredOff");
  await phone.clock.advanceTime(60_000);
  phone.bluetooth.setState("ready");
  await phone.clock.advanceTime(0);
  expect(store.getState().linkStatus).toBe("connected");
});

test("forgetting releases the link", async () => {
  const { phone, store } = await launchPaired();
  await store.getState().forgetDevice();
  expect(phone.monitor.isConnected()).toBe(false);
});

test("a forgotten monitor stays forgotten after a restart", async () => {
  const { phone, store } = await launchPaired();
  await store.getState().forgetDevice();
  expect((await launchStores(phone)).monitor.getState().pairedDevice).toBeNull();
});

test("a pairing that cannot be stored stays in effect and shows an error", async () => {
  const { phone, store, toast } = await launchPaired();
  phone.storage.setFault("full");
  await store.getState().pairDevice({ deviceId: phone.distantMonitor.deviceId, name: "Other" });
  expect(store.getState().pairedDevice.name).toBe("Other");
  expect(toast.getState().toast.tone).toBe("error");
});
