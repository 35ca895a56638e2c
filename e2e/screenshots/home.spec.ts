import { expect, test } from "../support/fixtures";
import { setMonitorFault, setStorageFault } from "../support/phoneActions";
import { openPairedApp, skiFor, startSession, stopSession } from "../support/sessionActions";

test("Home without a source", async ({ app, captureScreen }) => {
  await app.openApp();
  await expect(app.getText("No sessions yet")).toBeVisible();
  await captureScreen("home-empty");
});

test("Home with a monitor and a week of training", async ({ app, captureScreen }) => {
  await app.openApp(["paired", "firstWeek"]);
  await expect(app.getText(/· Connected$/)).toBeVisible();
  await captureScreen("home");

  await app.setSpeed(0);
  await setMonitorFault(app, "outOfRange");
  await app.restartApp();
  await app.getButton("Start").click();
  await expect(app.getButton("Connecting…")).toBeVisible();
  await captureScreen("home-connecting");

  await app.advanceTime(9000);
  await expect(app.getText(/^The monitor is out of reach/)).toBeVisible();
  await captureScreen("home-out-of-reach");
});

test("Home with large numbers and a long title", async ({ app, captureScreen }) => {
  await app.openApp(["paired", "longWatchSession"]);
  await expect(app.getText("≈42,195 m")).toBeVisible();
  await captureScreen("home-large-values", { height: 960 });
});

test("Home in imperial units", async ({ app, captureScreen }) => {
  await app.openApp(["paired", "firstWeek", "imperial"]);
  await expect(app.getText("2.0 mi")).toBeVisible();
  await captureScreen("home-imperial");
});

test("Home with storage problems", async ({ app, captureScreen }) => {
  await app.openApp(["firstWeek", "imperial"]);
  await expect(app.getText("Last session")).toBeVisible();
  await app.controlPhone((phone) => void phone.storage.entries.set("settings", "{"));
  await app.restartApp();
  await expect(app.getText("Some saved data is damaged")).toBeVisible();
  await captureScreen("home-damaged-data");

  await setStorageFault(app, "unreadable");
  await app.restartApp();
  await expect(app.getButton("Try again")).toBeVisible();
  await captureScreen("home-load-failed");
});

test("Home during a session and before its review", async ({ app, page, captureScreen }) => {
  await openPairedApp(app, ["firstWeek"]);
  await startSession(app);
  await skiFor(app, 180);
  await app.getButton("Minimize session").click();
  await expect(app.getButton("Back to session")).toBeVisible();
  await captureScreen("home-session-in-progress");

  await app.getButton("Back to session").click();
  await stopSession(app, page);
  await app.getButton("Review later").click();
  await expect(app.getButton("Review")).toBeVisible();
  await captureScreen("home-pending-review");
});

test("Home after a failed write", async ({ app, captureScreen }) => {
  await openPairedApp(app);
  await startSession(app);
  await setStorageFault(app, "full");
  await skiFor(app, 20);
  await app.getButton("Minimize session").click();
  await expect(app.getText(/^Staka can.t save right now$/)).toBeVisible();
  await captureScreen("home-write-failed");
});
