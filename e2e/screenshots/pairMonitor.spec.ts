import { expect, test } from "../support/fixtures";
import { setMonitorFault } from "../support/phoneActions";

test("scanning and pairing", async ({ app, captureScreen }) => {
  await app.openApp(["noMonitors"]);
  await app.getButton("Pair Monitor").click();
  await captureScreen("pair-scanning");
  await app.advanceTime(10_000);
  await captureScreen("pair-nothing-found");

  await app.controlPhone((phone) => {
    phone.monitor.setFault("silent");
    phone.distantMonitor.setFault("none");
  });
  await expect(app.getButton(/^PM5 430000001/)).toBeVisible();
  await captureScreen("pair-list");
  await app.getButton(/^PM5 430000001/).click();
  await captureScreen("pair-connecting");
  await app.advanceTime(10_000);
  await captureScreen("pair-failed");

  await setMonitorFault(app, "none");
  await app.getButton("Try again").click();
  await expect(app.getText("Monitor connected")).toBeVisible();
  await captureScreen("pair-connected");
});

test("other machines", async ({ app, captureScreen }) => {
  await app.openApp();
  await app.controlPhone((phone) => {
    phone.monitor.setModel("pm5Rower");
    phone.distantMonitor.setModel("pm5Bike");
  });
  await app.getButton("Pair Monitor").click();
  await app.getButton(/Row, /).click();
  await expect(app.getText("Is this a ski erg?")).toBeVisible();
  await captureScreen("pair-rower-question");
  await app.getButton("No, choose another").click();
  await app.getButton(/Bike, /).click();
  await expect(app.getText("That’s a bike")).toBeVisible();
  await captureScreen("pair-bike-refused");
});

test("Bluetooth unavailable", async ({ app, captureScreen }) => {
  await app.openApp();
  await app.getButton("Pair Monitor").click();
  for (const [state, name] of [
    ["poweredOff", "pair-bluetooth-off"],
    ["unauthorized", "pair-bluetooth-refused"],
    ["unsupported", "pair-bluetooth-unsupported"],
    ["locationOff", "pair-location-off"],
  ] as const) {
    await app.controlPhone((phone, newState) => phone.bluetooth.setState(newState), state);
    await captureScreen(name);
  }
});

test("a paired monitor", async ({ app, captureScreen }) => {
  await app.openApp(["paired"]);
  await app.getButton(/Choose a monitor$/).click();
  await captureScreen("pair-change-monitor");
  await app.getButton(/^Forget PM5/).click();
  await captureScreen("pair-forget");
});
