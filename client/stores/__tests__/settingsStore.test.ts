import { describe, expect, it } from "vitest";

import { createFakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";

async function updateSettings(stores, changes) {
  await stores.settings.getState().updateSettings(changes);
}

async function readSettingsAfterRestart(phone) {
  return (await launchStores(phone)).settings.getState().settings;
}

describe("settings", () => {
  it("survive a restart", async () => {
    const phone = createFakePhone();
    await updateSettings(await launchStores(phone), { weightKg: 82.5, wrist: "right" });
    expect(await readSettingsAfterRestart(phone)).toMatchObject({ weightKg: 82.5, wrist: "right" });
  });

  it.each([
    [{ weightKg: 29 }, "weightKg"],
    [{ weightKg: NaN }, "weightKg"],
    [{ minSpm: 50 }, "maxSpm must be greater than minSpm"],
  ])("refuse %o", async (changes, expectedMessage) => {
    const stores = await launchStores(createFakePhone());
    await expect(updateSettings(stores, changes)).rejects.toThrow(expectedMessage);
  });

  it("show a failed write", async () => {
    const phone = createFakePhone();
    const stores = await launchStores(phone);
    phone.storage.setFault("full");
    await updateSettings(stores, { voice: false });
    expect(stores.toast.getState().toast.message).toMatch("Couldn’t save this setting");
  });

  it("store a change that failed with the next one", async () => {
    const phone = createFakePhone();
    const stores = await launchStores(phone);
    phone.storage.setFault("full");
    await updateSettings(stores, { voice: false });
    phone.storage.setFault("none");
    await updateSettings(stores, { theme: "dark" });
    expect(await readSettingsAfterRestart(phone)).toMatchObject({ voice: false, theme: "dark" });
  });

  it("do not return to onboarding at the second launch after damage", async () => {
    const phone = createFakePhone();
    phone.storage.entries.set("settings", "{corrupt");
    await launchStores(phone);
    expect(await readSettingsAfterRestart(phone)).toMatchObject({ onboarded: true });
  });

  it("are not replaced by the defaults after a failed read", async () => {
    const phone = createFakePhone();
    await updateSettings(await launchStores(phone), { weightKg: 90 });
    phone.storage.setFault("unreadable");
    const stores = await launchStores(phone);
    phone.storage.setFault("none");
    await updateSettings(stores, { theme: "dark" });
    expect(await readSettingsAfterRestart(phone)).toMatchObject({ weightKg: 90, theme: "dark" });
  });
});
