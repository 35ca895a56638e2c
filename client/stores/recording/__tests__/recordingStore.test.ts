import { describe, expect, it } from "vitest";

import { launchStores } from "@test/stores/launchStores";
import {
  launchFinishedPhone,
  launchPairedPhone,
  launchSkiingPhone,
  skiSession,
} from "@test/stores/recordingActions";

/** Lets a connection attempt succeed or time out. */
async function waitForConnection(phone, result) {
  await phone.clock.advanceTime(10_000);
  return result;
}

async function loseMonitor(phone, seconds) {
  phone.monitor.setFault("outOfRange");
  await phone.clock.advanceTime(seconds * 1_000);
}

describe("starting a session", () => {
  it("shows the monitor's numbers", async () => {
    const { recording } = await launchSkiingPhone(60);
    expect(recording.getState().live).toMatchObject({
      state: "running",
      movingSeconds: expect.closeTo(60, -0.5),
      distanceM: expect.closeTo(240, -1),
      spm: 40,
    });
  });

  it("twice starts one session", async () => {
    const { start } = (await launchPairedPhone()).recording.getState();
    expect([...(await Promise.all([start(), start()])), await start()]).toEqual([
      true,
      false,
      false,
    ]);
  });

  it("reports an unreachable monitor and stays idle", async () => {
    const { phone, recording, toast } = await launchPairedPhone();
    await loseMonitor(phone, 40);
    expect(await waitForConnection(phone, recording.getState().start())).toBe(false);
    expect(recording.getState()).toMatchObject({ sessionState: "idle", isConnecting: false });
    expect(toast.getState().toast.message).toMatch("monitor");
  });

  it("is refused while another awaits review", async () => {
    const { recording, toast } = await launchFinishedPhone(70);
    expect(await recording.getState().start()).toBe(false);
    expect(toast.getState().toast.message).toMatch("Save or discard your last session");
  });

  it("prefers the health store's weight to the one in Settings", async () => {
    const { recording } = await launchPairedPhone();
    recording.getState().reportHealthWeight(91);
    await recording.getState().start();
    expect(recording.getState().options.weightKg).toBe(91);
  });
});

describe("a session in progress", () => {
  it("pauses automatically when the athlete stops", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    phone.athlete.stopSkiing();
    await phone.clock.advanceTime(7_000);
    expect(recording.getState().sessionState).toBe("autoPaused");
  });

  it("keeps running without strokes when auto-pause is off", async () => {
    const app = await launchPairedPhone();
    await app.settings.getState().updateSettings({ autoPause: false });
    await skiSession(app, 20);
    app.phone.athlete.stopSkiing();
    await app.phone.clock.advanceTime(7_000);
    expect(app.recording.getState().sessionState).toBe("running");
  });

  it("continues in the background", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    phone.lifecycle.setForeground(false);
    await phone.clock.advanceTime(40_000);
    expect(recording.getState().live.distanceM).toBeCloseTo(240, -1);
  });

  it("shows heart rate from another device", async () => {
    const { recording } = await launchSkiingPhone(5);
    recording.getState().reportHeartRate("strap", 171);
    expect(recording.getState().live.hr).toBe(171);
  });

  it("finishes at a race's target", async () => {
    const app = await launchPairedPhone();
    await skiSession(app, 135, { arcadeTarget: 500 });
    expect(app.recording.getState().finished.session).toMatchObject({
      mode: "arcade",
      distanceM: 500,
    });
  });
});

describe("a lost monitor", () => {
  it("is shown while the retries run", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    await loseMonitor(phone, 25);
    expect(recording.getState().live).toMatchObject({ state: "running", isLinkLost: true });
  });

  it("costs no distance when it returns in time", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    await loseMonitor(phone, 20);
    phone.monitor.setFault("none");
    await phone.clock.advanceTime(20_000);
    expect(recording.getState().live.distanceM).toBeCloseTo(240, -1);
  });

  it("pauses the session after 30 s", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    await loseMonitor(phone, 31);
    expect(recording.getState().live).toMatchObject({
      state: "paused",
      pauseReason: "linkTimeout",
    });
  });

  it("is connected again by Resume", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    await loseMonitor(phone, 31);
    phone.monitor.setFault("none");
    await waitForConnection(phone, recording.getState().resume());
    expect(recording.getState().live).toMatchObject({ state: "running", isLinkLost: false });
  });

  it("keeps the session paused when Resume cannot reach it", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    await loseMonitor(phone, 31);
    expect(await waitForConnection(phone, recording.getState().resume())).toBe(false);
    expect(recording.getState().sessionState).toBe("paused");
  });

  it("does not reopen a session that was stopped during Resume", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    await loseMonitor(phone, 31);
    const isResumed = recording.getState().resume();
    recording.getState().stop();
    phone.monitor.setFault("none");
    expect(await waitForConnection(phone, isResumed)).toBe(false);
    expect(recording.getState().sessionState).toBe("finished");
  });
});

describe("a finished session", () => {
  it("is saved once by a double tap", async () => {
    const { recording, history } = await launchFinishedPhone(70);
    await Promise.all([recording.getState().save(), recording.getState().save()]);
    expect(history.getState().sessions).toMatchObject([{ state: "saved", source: "monitor" }]);
    expect(recording.getState()).toMatchObject({ sessionState: "idle", finished: null });
  });

  it("has the monitor's own time for a programmed piece", async () => {
    const app = await launchPairedPhone();
    app.phone.monitor.programWorkout({ goal: { unit: "meters", amount: 500 } });
    await skiSession(app, 140);
    app.recording.getState().stop();
    const { fastestWindows } = app.recording.getState().finished.session;
    expect(fastestWindows[500].seconds).toBeCloseTo(
      app.phone.monitor.getReading().elapsedSeconds,
      0.4,
    );
  });

  it("cannot be saved below the minimum length", async () => {
    const { recording } = await launchFinishedPhone(30);
    expect(await recording.getState().save()).toBe(false);
  });

  it("can be saved again after a failed write", async () => {
    const { phone, recording } = await launchFinishedPhone(70);
    phone.storage.setFault("full");
    expect(await recording.getState().save()).toBe(false);
    phone.storage.setFault("none");
    expect(await recording.getState().save()).toBe(true);
  });

  it("leaves no stored data when it is discarded", async () => {
    const { phone, recording } = await launchFinishedPhone(130);
    await recording.getState().discard();
    await phone.clock.advanceTime(10_000);
    expect([...phone.storage.entries.keys()].join()).not.toMatch(/recording:|history:/);
    expect((await launchStores(phone)).recording.getState().sessionState).toBe("idle");
  });

  it("releases the monitor in the background", async () => {
    const { phone } = await launchFinishedPhone(70);
    phone.lifecycle.setForeground(false);
    await phone.clock.advanceTime(6_000);
    expect(phone.monitor.isConnected()).toBe(false);
  });
});
