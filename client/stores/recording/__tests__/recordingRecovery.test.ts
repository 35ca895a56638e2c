import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { launchStores } from "@test/stores/launchStores";
import { launchFinishedPhone, launchSkiingPhone } from "@test/stores/recordingActions";
import { recordOnWatch } from "@test/stores/watchActions";

/** Without the monitor, a recovered session holds only what the checkpoint held. */
async function restartWithoutMonitor(phone) {
  phone.terminateProcess();
  phone.monitor.setFault("outOfRange");
  return (await launchStores(phone)).recording.getState();
}

async function measureWrittenBytes(phone, durationMs) {
  phone.storage.takeUsage();
  await phone.clock.advanceTime(durationMs);
  return phone.storage.takeUsage().writtenBytes;
}

const ACTIONS = {
  startSkiing: ({ phone }) => phone.athlete.startSkiing(),
  stopSkiing: ({ phone }) => phone.athlete.stopSkiing(),
  dropLink: ({ phone }) => phone.monitor.dropLink(),
  pause: ({ recording }) => recording.getState().pause(),
  resume: ({ recording }) => void recording.getState().resume(),
  setClockBack: ({ phone }) => phone.clock.setEpochMs(phone.clock.getEpochMs() - 3_600_000),
};

describe("a restart during a session", () => {
  it("reopens it paused", async () => {
    const { phone } = await launchSkiingPhone(20);
    const { live } = await restartWithoutMonitor(phone);
    expect(live).toMatchObject({ state: "paused", pauseReason: "recovery" });
  });

  it("loses at most the last 5 s, at any moment", async () => {
    const step = fc.record({
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      durationMs: fc.integer({ min: 0, max: 30_000 }),
    });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const app = await launchSkiingPhone(100);
      const { clock } = app.phone;
      const liveByTime = [];
      app.recording.subscribe(({ live }) => liveByTime.push([clock.getMonotonicMs(), live]));
      await clock.advanceTime(6_000);
      for (const { action, durationMs } of steps) {
        ACTIONS[action](app);
        await clock.advanceTime(durationMs);
      }
      const [, expected] = liveByTime.findLast(([atMs]) => atMs <= clock.getMonotonicMs() - 5_000);
      const { live } = await restartWithoutMonitor(app.phone);
      expect(live.distanceM).toBeGreaterThanOrEqual(expected.distanceM);
      expect(live.movingSeconds).toBeGreaterThanOrEqual(expected.movingSeconds);
    });
    await fc.assert(property, { seed: 2027, numRuns: 20 });
  });

  it("loses no distance after the app entered the background", async () => {
    const { phone, recording } = await launchSkiingPhone(22.7);
    phone.lifecycle.setForeground(false);
    await phone.clock.advanceTime(0);
    const { live } = await restartWithoutMonitor(phone);
    expect(live.distanceM).toBe(recording.getState().live.distanceM);
  });

  it("keeps the meters from before and after an earlier restart", async () => {
    const { phone } = await launchSkiingPhone(250);
    const { recording } = await launchStores(phone);
    void recording.getState().resume();
    await phone.clock.advanceTime(130_000);
    const restarted = await restartWithoutMonitor(phone);
    expect(restarted.live.distanceM).toBeCloseTo(1_510, -1.5);
  });

  it("does not let a new session replace one that could not be read", async () => {
    const { phone } = await launchSkiingPhone(20);
    phone.storage.setFault("unreadable");
    const { recording } = await launchStores(phone);
    phone.storage.setFault("none");
    expect(await recording.getState().start()).toBe(false);
    expect(recording.getState().sessionState).toBe("paused");
  });

  it("does not let one that is read late replace a watch session in review", async () => {
    const { phone } = await launchSkiingPhone(70);
    phone.storage.setFault("unreadable");
    phone.watch.setPaired(true);
    const { recording, settings } = await launchStores(phone);
    phone.storage.setFault("none");
    await settings.getState().updateSettings({ onboarded: true });
    await recordOnWatch(phone, 90);
    await recording.getState().start();
    expect(recording.getState().finished?.session.source).toBe("watch");
  });

  it("quarantines a corrupt chunk", async () => {
    const { phone, recording } = await launchSkiingPhone(130);
    phone.storage.entries.set(`recording:chunk:${recording.getState().options.id}:0`, "{corrupt");
    const stores = await launchStores(phone);
    expect(stores.storageProblem.getState().problems).toEqual(["invalid"]);
    expect([...phone.storage.entries.keys()].join()).toMatch("quarantine:recording:chunk");
  });

  it("keeps the session despite a corrupt chunk", async () => {
    const { phone, recording } = await launchSkiingPhone(130);
    phone.storage.entries.set(`recording:chunk:${recording.getState().options.id}:0`, "{corrupt");
    const stores = await launchStores(phone);
    expect(stores.recording.getState().live?.state).toBe("paused");
  });
});

describe("a restart after a session", () => {
  it("reopens it for review", async () => {
    const { phone, recording } = await launchFinishedPhone(130);
    const { finished } = await restartWithoutMonitor(phone);
    expect(finished).toEqual(recording.getState().finished);
  });

  it.each([0, 1, 2, 3, 4, 5, 6])("keeps it once when Save crashed at key %i", async (keyCount) => {
    const { phone, recording } = await launchFinishedPhone(130);
    phone.storage.scheduleCrash(keyCount, phone.terminateProcess);
    void recording.getState().save();
    await phone.clock.advanceTime(0);
    phone.storage.cancelCrash();
    const restarted = await launchStores(phone);
    expect([
      restarted.recording.getState().sessionState,
      restarted.history.getState().sessions.length,
    ]).toEqual(keyCount < 3 ? ["finished", 0] : ["idle", 1]);
  });
});

describe("checkpoints", () => {
  it("write no more as the session grows", async () => {
    const { phone } = await launchSkiingPhone(120);
    const earlyBytes = await measureWrittenBytes(phone, 120_000);
    await phone.clock.advanceTime(600_000);
    expect(await measureWrittenBytes(phone, 120_000)).toBeLessThan(1.1 * earlyBytes);
  });

  it("that fail are shown while recording continues", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    phone.storage.setFault("full");
    await phone.clock.advanceTime(5_000);
    expect(recording.getState()).toMatchObject({
      sessionState: "running",
      hasCheckpointFailed: true,
    });
  });

  it("catch up once storage has space again", async () => {
    const { phone } = await launchSkiingPhone(20);
    phone.storage.setFault("full");
    await phone.clock.advanceTime(250_000);
    phone.storage.setFault("none");
    await phone.clock.advanceTime(5_000);
    expect((await restartWithoutMonitor(phone)).live.movingSeconds).toBeGreaterThan(269);
  });

  it("catch up after a session that was stopped with full storage", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    phone.storage.setFault("full");
    await phone.clock.advanceTime(100_000);
    recording.getState().stop();
    await phone.clock.advanceTime(10_000);
    phone.storage.setFault("none");
    await phone.clock.advanceTime(5_000);
    expect((await restartWithoutMonitor(phone)).finished?.session.movingSeconds).toBe(120);
  });

  it("are not retried after Discard", async () => {
    const { phone, recording } = await launchSkiingPhone(20);
    phone.storage.setFault("full");
    recording.getState().stop();
    await recording.getState().discard();
    phone.storage.setFault("none");
    await phone.clock.advanceTime(5_000);
    expect((await restartWithoutMonitor(phone)).sessionState).toBe("idle");
  });
});
