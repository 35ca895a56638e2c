import { expect, test } from "../support/fixtures";
import { selectOption } from "../support/formActions";
import { setMonitorFault } from "../support/phoneActions";
import { startRace } from "../support/raceActions";
import { openPairedApp, restFor, skiAtPace, skiFor, stopSession } from "../support/sessionActions";

test("a race against a best", async ({ app, page, captureScreen }) => {
  await openPairedApp(app, ["twelveWeeks"]);
  await app.controlPhone((phone) => phone.monitor.setHasHeartRate(true));
  await app.getButton("Arcade Race").click();
  await selectOption(page, "2,000 m");
  await captureScreen("race-setup");
  await app.getButton("Race").click();
  await captureScreen("race-ready");

  await skiAtPace(app, 126, 120);
  await captureScreen("race-far-behind");
  await skiAtPace(app, 110, 130);
  await captureScreen("race-ahead");
  await skiAtPace(app, 118, 217);
  await captureScreen("race-final-stretch");

  await skiFor(app, 15);
  await captureScreen("race-won");
  await app.getButton("Save").click();
  await app.getButton(/^2,000 m race/).click();
  await app.advanceTime(10_000);
  await captureScreen("race-detail");
});

test("an interrupted race", async ({ app, page, captureScreen }) => {
  await openPairedApp(app);
  await startRace(app, page, "500 m");
  await skiAtPace(app, 150, 40);
  await restFor(app, 20);
  await captureScreen("race-auto-paused");

  await skiAtPace(app, 170, 20);
  await setMonitorFault(app, "outOfRange");
  await skiFor(app, 8);
  await captureScreen("race-reconnecting");

  await setMonitorFault(app, "none");
  await skiFor(app, 120);
  await captureScreen("race-lost-with-pause");

  await restFor(app, 10);
  await app.getButton("Race again").click();
  await expect(app.getText("On your marks")).toBeVisible();
  await skiAtPace(app, 120, 40);
  await captureScreen("race-far-ahead");
  await stopSession(app, page);
  await captureScreen("race-stopped");
  await app.getButton("Race again").click();
  await captureScreen("race-again-discard");
});

test("a dead heat", async ({ app, page, captureScreen }) => {
  await openPairedApp(app);
  await startRace(app, page, "500 m");
  await skiFor(app, 130);
  await restFor(app, 30);
  await app.getButton("Race again").click();
  await expect(app.getText("On your marks")).toBeVisible();
  await skiFor(app, 130);
  await expect(app.getText("Dead heat")).toBeVisible();
  await captureScreen("race-dead-heat");
});

test("race setup without a source", async ({ app, captureScreen }) => {
  await app.openApp(["twelveWeeks"]);
  await app.openTab("Records");
  await app.getButton("Race 1,000 m").click();
  await captureScreen("race-setup-no-source");
});
