import { describe, expect, it } from "vitest";

import { createFakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";

describe("storage problems", () => {
  it("list many failed reads once", async () => {
    const phone = createFakePhone();
    phone.storage.setFault("unreadable");
    const { storageProblem } = await launchStores(phone);
    expect(storageProblem.getState().problems).toEqual(["readFailed"]);
  });

  it("list a failed write until a later write succeeds", async () => {
    const phone = createFakePhone();
    const { storageProblem, settings } = await launchStores(phone);
    phone.storage.setFault("full");
    await settings.getState().updateSettings({ voice: false });
    expect(storageProblem.getState().problems).toEqual(["writeFailed"]);
    phone.storage.setFault("none");
    await settings.getState().updateSettings({ voice: false });
    expect(storageProblem.getState().problems).toEqual([]);
  });

  it("can be dismissed", async () => {
    const phone = createFakePhone();
    phone.storage.entries.set("settings", "{corrupt");
    const { storageProblem } = await launchStores(phone);
    expect(storageProblem.getState().problems).toEqual(["invalid"]);
    storageProblem.getState().dismissProblem("invalid");
    expect(storageProblem.getState().problems).toEqual([]);
  });
});
