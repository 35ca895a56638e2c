import { describe, expect, it } from "vitest";

import { createFakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

async function launchEntitlement(phone) {
  const { entitlement } = await launchStores(phone);
  await phone.clock.advanceTime(0);
  return entitlement;
}

async function launchSubscriber() {
  const phone = createFakePhone();
  phone.billing.setState({ activePlan: "yearly" });
  return { phone, entitlement: await launchEntitlement(phone) };
}

async function launchOfflineSubscriber() {
  const subscriber = await launchSubscriber();
  subscriber.phone.network.setAirplaneMode(true);
  return subscriber;
}

async function relaunchAfter(phone, closedMs) {
  phone.terminateProcess();
  phone.clock.skipTime(closedMs);
  return launchEntitlement(phone);
}

describe("checks", () => {
  it("is locked without a subscription", async () => {
    expect((await launchEntitlement(createFakePhone())).getState().hasSubscription).toBe(false);
  });

  it("finds a subscription at launch", async () => {
    const { entitlement } = await launchSubscriber();

    expect(entitlement.getState()).toMatchObject({
      hasSubscription: true,
      entitlement: {
        productId: "app.staka.tracker.pro.yearly",
        lastChecked: "2027-01-14T07:00:00.000Z",
      },
    });
  });

  it("finds an expiry on returning to the app", async () => {
    const { phone, entitlement } = await launchSubscriber();
    phone.lifecycle.setForeground(false);
    phone.billing.setState({ activePlan: null });
    phone.lifecycle.setForeground(true);
    await phone.clock.advanceTime(0);

    expect(entitlement.getState().hasSubscription).toBe(false);
  });

  it("follows a refund that the store reports while the app is open", async () => {
    const { phone, entitlement } = await launchSubscriber();
    phone.billing.changeSubscription(null);
    await phone.clock.advanceTime(0);

    expect(entitlement.getState().hasSubscription).toBe(false);
  });

  it("stays locked after an expiry and an offline launch", async () => {
    const { phone } = await launchSubscriber();
    phone.billing.changeSubscription(null);
    await phone.clock.advanceTime(0);
    phone.network.setAirplaneMode(true);

    expect((await relaunchAfter(phone, 0)).getState().hasSubscription).toBe(false);
  });

  it("ignores a slow check that a later one has overtaken", async () => {
    const phone = createFakePhone();
    const { getEntitlement } = phone.billing;
    const delaysMs = [5000];
    phone.billing.getEntitlement = async () => {
      const delayMs = delaysMs.pop() ?? 0;
      const result = await getEntitlement();
      return new Promise((resolve) => phone.clock.scheduleTimeout(() => resolve(result), delayMs));
    };
    const entitlement = await launchEntitlement(phone);
    phone.billing.changeSubscription("monthly");
    await phone.clock.advanceTime(5000);

    expect(entitlement.getState().hasSubscription).toBe(true);
  });

  it("unlocks although the cache cannot be written", async () => {
    const phone = createFakePhone();
    const entitlement = await launchEntitlement(phone);
    phone.storage.setFault("full");
    phone.billing.changeSubscription("monthly");
    await phone.clock.advanceTime(0);

    expect(entitlement.getState().hasSubscription).toBe(true);
  });
});

describe("cache", () => {
  it("unlocks offline 1 ms before 7 days have passed", async () => {
    const { phone } = await launchOfflineSubscriber();

    expect((await relaunchAfter(phone, 7 * DAY_MS - 1)).getState().hasSubscription).toBe(true);
  });

  it("locks offline once 7 days have passed", async () => {
    const { phone } = await launchOfflineSubscriber();

    expect((await relaunchAfter(phone, 7 * DAY_MS)).getState().hasSubscription).toBe(false);
  });

  it("is not renewed by an offline launch", async () => {
    const { phone } = await launchOfflineSubscriber();
    await relaunchAfter(phone, 6 * DAY_MS);

    expect((await relaunchAfter(phone, DAY_MS)).getState().hasSubscription).toBe(false);
  });

  it("locks at the limit while the app stays open", async () => {
    const { phone } = await launchOfflineSubscriber();
    const entitlement = await relaunchAfter(phone, 7 * DAY_MS - MINUTE_MS);
    await phone.clock.advanceTime(MINUTE_MS);

    expect(entitlement.getState().hasSubscription).toBe(false);
  });

  it("unlocks again when the connection returns", async () => {
    const { phone } = await launchOfflineSubscriber();
    const entitlement = await relaunchAfter(phone, 8 * DAY_MS);
    phone.network.setAirplaneMode(false);
    await phone.clock.advanceTime(0);

    expect(entitlement.getState().hasSubscription).toBe(true);
  });

  it.each(["unavailable", "unresponsive"])("is kept when the store is %s", async (fault) => {
    const { phone } = await launchSubscriber();
    phone.billing.setState({ fault, activePlan: null });

    expect((await relaunchAfter(phone, DAY_MS)).getState()).toMatchObject({
      hasSubscription: true,
      entitlement: { lastChecked: "2027-01-14T07:00:00.000Z" },
    });
  });
});

describe("a clock that is set back", () => {
  it("does not revive an expired cache", async () => {
    const { phone } = await launchOfflineSubscriber();
    await relaunchAfter(phone, 8 * DAY_MS);
    phone.clock.setEpochMs(Date.parse("2027-01-15T07:00:00Z"));

    expect((await relaunchAfter(phone, 0)).getState().hasSubscription).toBe(false);
  });

  it("suspends the cache", async () => {
    const { phone } = await launchOfflineSubscriber();
    await relaunchAfter(phone, 6 * DAY_MS);
    phone.clock.setEpochMs(Date.parse("2027-01-15T07:00:00Z"));

    expect((await relaunchAfter(phone, 0)).getState().hasSubscription).toBe(false);
  });

  it("is tolerated for a correction of one minute", async () => {
    const { phone } = await launchOfflineSubscriber();
    phone.clock.setEpochMs(Date.parse("2027-01-14T06:59:00Z"));

    expect((await relaunchAfter(phone, 0)).getState().hasSubscription).toBe(true);
  });

  it("does not hide the time for which the app was in the background", async () => {
    const { phone, entitlement } = await launchOfflineSubscriber();
    phone.lifecycle.setForeground(false);
    phone.clock.skipTime(8 * DAY_MS);
    phone.clock.setEpochMs(Date.parse("2027-01-14T08:00:00Z"));
    phone.lifecycle.setForeground(true);

    expect(entitlement.getState().hasSubscription).toBe(false);
  });

  it("locks no subscriber who is online", async () => {
    const { phone } = await launchSubscriber();
    phone.clock.setEpochMs(Date.parse("2026-01-01T00:00:00Z"));

    expect((await relaunchAfter(phone, 0)).getState().hasSubscription).toBe(true);
  });
});
