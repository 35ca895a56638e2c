import { describe, expect, it } from "vitest";

import { launchStores } from "@test/stores/launchStores";
import { launchPairedPhone, launchSkiingPhone } from "@test/stores/recordingActions";

function getBackgroundState({ background }) {
  return { isActive: background.isSessionActive(), isKeepingAwake: background.isKeepingAwake() };
}

describe("background session", () => {
  it("is inactive without a session", async () => {
    const { phone } = await launchPairedPhone();

    expect(getBackgroundState(phone)).toEqual({ isActive: false, isKeepingAwake: false });
  });

  it("stays active through a pause", async () => {
    const { phone, recording } = await launchSkiingPhone(10);

    recording.getState().pause();

    expect(getBackgroundState(phone)).toEqual({ isActive: true, isKeepingAwake: true });
  });

  it("ends at Stop", async () => {
    const { phone, recording } = await launchSkiingPhone(10);

    recording.getState().stop();

    expect(getBackgroundState(phone)).toEqual({ isActive: false, isKeepingAwake: false });
  });

  it("stays active while the app is in the background", async () => {
    const { phone } = await launchSkiingPhone(10);

    phone.lifecycle.setForeground(false);

    expect(phone.background.isSessionActive()).toBe(true);
  });

  it("begins on return to the foreground after a refused start", async () => {
    const { phone } = await launchSkiingPhone(10);
    phone.background.endSession();
    phone.lifecycle.setForeground(false);
    await launchStores(phone);
    await phone.clock.advanceTime(0);
    expect(phone.background.isSessionActive()).toBe(false);

    phone.lifecycle.setForeground(true);

    expect(getBackgroundState(phone)).toEqual({ isActive: true, isKeepingAwake: true });
  });
});
