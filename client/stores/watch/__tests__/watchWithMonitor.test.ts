import { describe, expect, test } from "vitest";

import { skiFor } from "@test/stores/recordingActions";
import { pairMonitor } from "@test/stores/seedStorage";
import {
  createWatchPhone,
  launchWatchPhone,
  recordOnWatch,
  startFromWatch,
  stopFromWatch,
} from "@test/stores/watchActions";

async function launchWithMonitor() {
  const phone = createWatchPhone();
  phone.monitor.setHasHeartRate(false);
  await pairMonitor(phone);
  return launchWatchPhone(phone);
}

describe("a monitor session", () => {
  async function launchMonitorSession() {
    const app = await launchWithMonitor();
    await startFromWatch(app.phone);
    await skiFor(app.phone, 70);
    return app;
  }

  test("starts from the watch's Start button while the monitor is connected", async () => {
    const { recording } = await launchMonitorSession();

    expect(recording.getState().options.source).toBe("monitor");
  });

  test("starts from the watch while another session awaits review", async () => {
    const { phone, recording } = await launchMonitorSession();
    await stopFromWatch(phone);
    await startFromWatch(phone);

    expect(recording.getState()).toMatchObject({
      sessionState: "running",
      options: { source: "monitor" },
    });
  });

  test("shows the monitor's numbers on the watch", async () => {
    const { phone } = await launchMonitorSession();

    expect(phone.watch.getScreen()).toMatchObject({ isEstimated: false, stats: { spm: 40 } });
    expect(phone.watch.getScreen().stats.paceSeconds).toBeCloseTo(125, 0);
  });

  test("takes the watch's heart rate", async () => {
    const { recording } = await launchMonitorSession();

    expect(recording.getState().live.hr).toBeGreaterThan(140);
  });

  test.each([
    ["pause", "paused"],
    ["stop", "finished"],
  ])("obeys %s from the watch", async (command, state) => {
    const { phone, recording } = await launchMonitorSession();
    phone.watch.pressCommand(command);
    await phone.clock.advanceTime(500);

    expect(recording.getState().sessionState).toBe(state);
    expect(phone.watch.getScreen().stats.state).toBe(state);
  });

  test("ends on a watch that was out of range at Stop", async () => {
    const { phone, recording } = await launchMonitorSession();
    phone.watch.setInRange(false);
    recording.getState().stop();
    phone.watch.setInRange(true);
    await phone.clock.advanceTime(2_000);

    expect(phone.watch.getScreen().kind).toBe("done");
  });
});

describe("a watch recording that overlaps a monitor session", () => {
  async function launchOverlap({ watchOnlySeconds = 0 } = {}) {
    const app = await launchWithMonitor();
    app.phone.watch.setInRange(false);
    await startFromWatch(app.phone);
    if (watchOnlySeconds > 0) await skiFor(app.phone, watchOnlySeconds);
    await app.recording.getState().start();
    await skiFor(app.phone, 90);
    return app;
  }

  async function finishBoth({ phone, recording }, action) {
    recording.getState().stop();
    await stopFromWatch(phone);
    phone.watch.setInRange(true);
    await phone.clock.advanceTime(1_000);
    await recording.getState()[action]();
    await phone.clock.advanceTime(1_000);
  }

  test("stops when the watch returns, which then mirrors the monitor", async () => {
    const { phone } = await launchOverlap();
    phone.watch.setInRange(true);
    await skiFor(phone, 3);

    expect(phone.watch.getScreen()).toMatchObject({ kind: "live", isEstimated: false });
  });

  test("contributes its heart rate and no distance", async () => {
    const app = await launchOverlap();
    await finishBoth(app, "save");

    expect(app.history.getState().sessions).toMatchObject([{ source: "monitor", maxHr: 150 }]);
    expect(app.phone.watch.getScreen().pendingCount).toBe(0);
  });

  test("marks the session as measured by a watch, for the health store", async () => {
    const app = await launchOverlap();
    await finishBoth(app, "save");

    expect(app.history.getState().sessions[0].hasWatchHeartRate).toBe(true);
  });

  test("keeps the part from before the monitor session", async () => {
    const app = await launchOverlap({ watchOnlySeconds: 120 });
    await finishBoth(app, "save");

    expect(app.history.getState().sessions).toMatchObject([
      { source: "monitor" },
      { source: "watch", strokes: 80 },
    ]);
  });

  test("is saved whole when the monitor session is discarded", async () => {
    const app = await launchOverlap();
    await finishBoth(app, "discard");

    expect(app.history.getState().sessions).toMatchObject([{ source: "watch", strokes: 60 }]);
  });
});

describe("a watch recording during a monitor session that was left paused", () => {
  async function recordDuringPause() {
    const app = await launchWithMonitor();
    const { phone, recording } = app;
    phone.watch.setInRange(false);
    await recording.getState().start();
    await skiFor(phone, 70);
    phone.athlete.stopSkiing();
    recording.getState().pause();
    await phone.clock.advanceTime(11 * 60_000);
    await recordOnWatch(phone, 90);
    return app;
  }

  async function saveAndSync({ phone, recording, history }) {
    recording.getState().stop();
    await recording.getState().save();
    phone.watch.setInRange(true);
    await phone.clock.advanceTime(1_000);
    return history.getState().sessions;
  }

  const EXPECTED_SESSIONS = [{ source: "watch", strokes: 60 }, { source: "monitor" }];

  test("is saved whole when that session is stopped", async () => {
    expect(await saveAndSync(await recordDuringPause())).toMatchObject(EXPECTED_SESSIONS);
  });

  test("is saved whole when that session is resumed", async () => {
    const app = await recordDuringPause();
    await app.phone.clock.advanceTime(10_000);
    await app.recording.getState().resume();
    await skiFor(app.phone, 10);

    expect(await saveAndSync(app)).toMatchObject(EXPECTED_SESSIONS);
  });
});
