import { expect, test } from "../support/fixtures";
import { skiFor, stopSession } from "../support/sessionActions";
import {
  openWatchApp,
  openWatchPanel,
  setWatchInRange,
  startOnWatch,
  stopOnWatch,
} from "../support/watchActions";

test("a watch session", async ({ app, page, captureScreen }) => {
  await openWatchApp(app);
  await captureScreen("watch-home");
  await startOnWatch(app);
  await skiFor(app, 15);
  await expect(app.getText(/^Learning your stroke/)).toBeVisible();
  await captureScreen("watch-live-calibrating");
  await skiFor(app, 300);
  await captureScreen("watch-live");
  await setWatchInRange(app, false);
  await captureScreen("watch-live-disconnected");

  await stopSession(app, page, app.getText("Received so far"));
  await captureScreen("watch-transfer-disconnected");
  await setWatchInRange(app, true);
  await captureScreen("watch-transfer");
});

test("correcting the distance", async ({ app, page, captureScreen }) => {
  await openWatchApp(app);
  await startOnWatch(app);
  await skiFor(app, 300);
  await stopOnWatch(app);
  await captureScreen("watch-summary");
  await app.getButton(/^Enter the distance from the machine/).click();
  await captureScreen("watch-correction");
  await page.getByRole("textbox", { name: /^Distance/ }).fill("12000");
  await app.getButton("Correct distance").click();
  await captureScreen("watch-correction-refused");
  await app.getButton("Cancel").click();

  await app.getButton("Save").click();
  await app.openTab("Settings");
  await captureScreen("watch-settings", { height: 1500 });
  await app.getButton("Reset stroke calibration").click();
  await captureScreen("watch-settings-reset");
});

test("problems", async ({ app, captureScreen }) => {
  await openWatchApp(app, ["paired"]);
  await app.controlPhone((phone) => phone.watch.transport.receiveText('{"version":2}'));
  await captureScreen("watch-home-version");
  await app.controlPhone((phone) => phone.watch.transport.receiveText("{"));
  await captureScreen("watch-home-malformed");
  await app.controlPhone((phone) => phone.bluetooth.setState("poweredOff"));
  await app.getButton("Start").click();
  await app.advanceTime(1_000);
  await captureScreen("watch-offer");
});

test("the simulated watch", async ({ app, page }) => {
  const display = await openWatchPanel(page);

  async function captureWatch(name, expectedText) {
    await expect(display.getByText(expectedText)).toBeVisible();
    await display.screenshot({ path: `screenshots/watch/${name}.png` });
  }

  await captureWatch("start", "TODAY");
  await app.getButton("Start on the watch").click();
  await app.advanceTime(15_000);
  await captureWatch("calibrating", "Ski at your usual effort");
  await app.advanceTime(730_000);
  await captureWatch("live", /^≈2,\d\d\d$/);
  await page.screenshot({ path: "screenshots/watch/panel.png" });
  await app.getButton("Swipe on the watch").click();
  await captureWatch("controls", "Stop");
  await setWatchInRange(app, false);
  await app.getButton("Stop on the watch").click();
  await captureWatch("done-pending", "Waiting for phone");
  await setWatchInRange(app, true);
  await app.advanceTime(1_000);
  await captureWatch("done", "Sent to phone");
});
