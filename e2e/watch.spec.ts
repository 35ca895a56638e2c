import { expect, test } from "./support/fixtures";
import { selectOption } from "./support/formActions";
import { restFor, skiFor, stopSession } from "./support/sessionActions";
import {
  openWatchApp,
  openWatchPanel,
  setWatchInRange,
  startOnWatch,
  stopOnWatch,
} from "./support/watchActions";

test("check 4: Pause on the phone shows on the watch within 2 s", async ({ app, page }) => {
  const watch = await openWatchPanel(page);
  await app.getButton("Start on the watch").click();
  await app.advanceTime(20_000);
  await expect(app.getText("Running")).toBeVisible();

  await app.getButton("Pause").click();
  await app.advanceTime(2_000);

  await expect(watch.getByText("Paused", { exact: true })).toBeVisible();
});

test("check 10: 100 strokes with the watch on the right wrist count within 5%", async ({
  app,
  page,
}) => {
  await openWatchApp(app);
  await app.openTab("Settings");
  await selectOption(page, "Right");
  await app.controlPhone((phone) => {
    phone.watch.setWrist("right");
    phone.athlete.setEffort({ variation: 0.08 });
    let strokeCount = 0;
    phone.athlete.onStroke(() => ++strokeCount === 100 && phone.athlete.stopSkiing());
  });
  await app.openTab("Home");
  await app.getButton("Start").click();
  await app.advanceTime(180_000);
  await stopOnWatch(app);

  const summary = await app.getText(/with \d+ strokes/).innerText();
  const strokeCount = Number(summary.match(/(\d+) strokes/)[1]);
  expect(strokeCount).toBeGreaterThanOrEqual(95);
  expect(strokeCount).toBeLessThanOrEqual(105);
});

test("the simulated watch's buttons pause, resume and stop a session", async ({ app, page }) => {
  await openWatchPanel(page);
  await app.getButton("Start on the watch").click();
  await app.advanceTime(70_000);
  await app.getButton("Swipe on the watch").click();

  for (const [button, phoneText] of [
    ["Pause", "Paused for"],
    ["Resume", "Running"],
    ["Stop", "Enter the distance from the machine"],
  ]) {
    await app.getButton(`${button} on the watch`).click();
    await app.advanceTime(1_000);
    await expect(app.getText(phoneText)).toBeVisible();
  }
  await expect(app.getText("Sent to phone")).toBeVisible();
});

test("a session stopped while disconnected reaches Summary complete", async ({ app, page }) => {
  await openWatchApp(app);
  await startOnWatch(app);
  await skiFor(app, 30);
  await setWatchInRange(app, false);
  await skiFor(app, 59);
  await restFor(app, 3);
  await expect(app.getText("Watch disconnected")).toBeVisible();

  await stopSession(app, page, app.getText("Received so far"));
  await setWatchInRange(app, true);
  await app.advanceTime(2_000);

  await expect(app.getText(/with 60 strokes/)).toBeVisible();
});

test("a session skied with the app closed is on Home at the next launch", async ({ app }) => {
  await openWatchApp(app);
  await app.terminateApp();
  await startOnWatch(app);
  await skiFor(app, 120);
  await stopOnWatch(app);
  await app.restartApp();

  await expect(app.getText(/^Saved ≈4\d\d m from your watch/)).toBeVisible();
  await expect(app.getText("Last session")).toBeVisible();
});

test("Session Detail corrects a saved session to the machine's distance", async ({ app, page }) => {
  await openWatchApp(app);
  await startOnWatch(app);
  await skiFor(app, 120);
  await stopOnWatch(app);
  await app.getButton("Save").click();
  await app.getButton(/≈4\d\d m/).click();

  await app.getButton(/^Enter the distance from the machine/).click();
  await page.getByRole("textbox", { name: /^Distance/ }).fill("600");
  await app.getButton("Correct distance").click();

  await expect(app.getText("≈600 m")).toBeVisible();
  await expect(app.getText("Distance corrected to 600 m")).toBeVisible();
});

test("a race with the watch ends at its target", async ({ app }) => {
  await openWatchApp(app);
  await app.getButton("Arcade Race").click();
  await app.getButton("Race").click();
  await app.advanceTime(160_000);

  await expect(app.getButton("Save")).toBeVisible();
  await expect(app.getText("≈500 m")).toBeVisible();
});

test("with a monitor the watch supplies the heart rate", async ({ app, page }) => {
  await openWatchApp(app, ["paired"]);
  await app.controlPhone((phone) => phone.monitor.setHasHeartRate(false));
  await startOnWatch(app);
  await skiFor(app, 180);

  await expect(page.getByTestId("live-heart-rate")).toContainText("152");
  await stopSession(app, page);
  await expect(app.getText(/^7\d\d m in 3 min/)).toBeVisible();
});
