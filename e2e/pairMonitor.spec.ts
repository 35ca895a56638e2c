import { expect, test } from "./support/fixtures";
import { setMonitorFault } from "./support/phoneActions";

const NEAR_MONITOR = "PM5 430000001 Ski, Strong signal";
const DISTANT_MONITOR = "PM5 430000002 Ski, Weak signal";

test("check 2: tapping a monitor shows a connected message, and Home shows the source", async ({
  app,
}) => {
  await app.openApp();
  await app.getButton("Pair Monitor").click();
  await app.getButton(NEAR_MONITOR).click();
  await expect(app.getText("Monitor connected")).toBeVisible();
  await app.getButton("Done").click();
  await expect(app.getText("Monitor")).toBeVisible();
  await expect(app.getButton("Start")).toBeEnabled();
});

test("Bluetooth that is off links to Settings, and turning it on starts the scan", async ({
  app,
}) => {
  await app.openApp(["bluetoothOff"]);
  await app.getButton("Pair Monitor").click();
  await app.getButton("Open Settings").click();
  expect(await app.controlPhone((phone) => phone.links.openedPages)).toEqual(["bluetoothSettings"]);
  await app.controlPhone((phone) => phone.bluetooth.setState("ready"));
  await expect(app.getButton(NEAR_MONITOR)).toBeVisible();
});

test("the scan continues while it shows help", async ({ app }) => {
  await app.openApp(["noMonitors"]);
  await app.getButton("Pair Monitor").click();
  await expect(app.getText("Looking for monitors")).toBeVisible();
  await app.advanceTime(10_000);
  await expect(app.getText("No monitors found yet")).toBeVisible();
  await setMonitorFault(app, "none");
  await expect(app.getButton(NEAR_MONITOR)).toBeVisible();
});

test("a failed connection can be tried again", async ({ app }) => {
  await app.openApp();
  await setMonitorFault(app, "silent");
  await app.getButton("Pair Monitor").click();
  await app.getButton(NEAR_MONITOR).click();
  await app.advanceTime(10_000);
  await expect(app.getText("No data from the monitor")).toBeVisible();
  await setMonitorFault(app, "none");
  await app.getButton("Try again").click();
  await expect(app.getText("Monitor connected")).toBeVisible();
});

test("a monitor that reports a rower is paired after a confirmation", async ({ app }) => {
  await app.openApp();
  await app.controlPhone((phone) => phone.monitor.setModel("pm5Rower"));
  await app.getButton("Pair Monitor").click();
  await app.getButton(/^PM5 430000001 Row/).click();
  await app.getButton("Yes, it’s a ski erg").click();
  await expect(app.getText("Monitor connected")).toBeVisible();
});

test("another monitor replaces the paired one, also after a restart", async ({ app }) => {
  await app.openApp(["paired"]);
  await app.getButton(/Choose a monitor$/).click();
  await app.getButton(DISTANT_MONITOR).click();
  await app.getButton("Done").click();
  await app.restartApp();
  await expect(app.getText(/PM5 430000002 Ski/)).toBeVisible();
});

test("forgetting the monitor disables Start", async ({ app }) => {
  await app.openApp(["paired"]);
  await app.getButton(/Choose a monitor$/).click();
  await app.getButton("Forget PM5 430000001 Ski").click();
  await app.getButton("Forget monitor").click();
  await expect(app.getButton("Forget monitor")).toBeHidden();
  await app.getButton("Close").click();
  await expect(app.getButton("Start")).toBeDisabled();
});
