import { expect, test } from "../support/fixtures";
import { setMonitorFault, setStorageFault } from "../support/phoneActions";
import {
  openPairedApp,
  restFor,
  setEffort,
  skiAtPace,
  skiFor,
  startSession,
  stopSession,
} from "../support/sessionActions";

test.beforeEach(async ({ app }) => {
  await openPairedApp(app);
  await app.controlPhone((phone) => {
    phone.monitor.setHasHeartRate(true);
    phone.athlete.setEffort({ spm: 38, variation: 0.02 });
  });
  await startSession(app);
});

test("live session", async ({ app, captureScreen }) => {
  await captureScreen("live-waiting");

  await skiFor(app, 720);
  await captureScreen("live-running");

  await setEffort(app, { spm: 25 });
  await skiFor(app, 15);
  await captureScreen("live-cue");

  await app.getButton("Minimize session").click();
  await captureScreen("live-minimized");
  await app.getButton("Open session").click();

  await restFor(app, 29);
  await captureScreen("live-auto-paused");

  await app.getButton("Pause").click();
  await restFor(app, 40);
  await captureScreen("live-paused");

  await skiFor(app, 8);
  await captureScreen("live-skiing-while-paused");
});

test("live session faults", async ({ app, captureScreen }) => {
  await setStorageFault(app, "full");
  await skiFor(app, 200);
  await captureScreen("live-checkpoint-failed");
  await setStorageFault(app, "none");

  await setMonitorFault(app, "outOfRange");
  await skiFor(app, 10);
  await captureScreen("live-reconnecting");

  await restFor(app, 30);
  await captureScreen("live-monitor-lost");

  await app.getButton("Resume").click();
  await captureScreen("live-connecting");
});

test("live session after a crash", async ({ app, captureScreen }) => {
  await skiFor(app, 200);
  await restFor(app, 2);
  await app.restartApp();
  await expect(app.getButton("Resume")).toBeVisible();
  await app.advanceTime(2_000);
  await captureScreen("live-recovered");
});

test("summary", async ({ app, page, captureScreen }) => {
  for (const paceSeconds of [117, 120, 122, 115]) {
    await skiAtPace(app, paceSeconds, paceSeconds + 10);
  }
  await stopSession(app, page);
  await captureScreen("summary");
  await captureScreen("summary-full", { height: 1300 });

  await app.getButton("Discard").click();
  await captureScreen("summary-discard");
  await app.getButton("Keep it").click();

  await setStorageFault(app, "full");
  await app.getButton("Save").click();
  await captureScreen("summary-save-failed");
});

test("summary of a short session", async ({ app, page, captureScreen }) => {
  await skiFor(app, 20);
  await stopSession(app, page);
  await captureScreen("summary-too-short");
});

test("marathon", async ({ app, page, captureScreen }) => {
  await setEffort(app, { paceSeconds: 170.6, spm: 32 });
  await skiFor(app, 14_400);
  await captureScreen("live-marathon");

  await stopSession(app, page);
  await captureScreen("summary-marathon", { height: 1600 });
});
