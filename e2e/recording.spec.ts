import { expect, test } from "./support/fixtures";
import { setMonitorFault, setStorageFault } from "./support/phoneActions";
import {
  openPairedApp,
  restFor,
  skiFor,
  startSession,
  stopSession,
} from "./support/sessionActions";

async function readDistanceM(page): Promise<number> {
  return Number((await page.getByTestId("live-distance").innerText()).replace(/\D/g, ""));
}

test("a new athlete pairs, skis and saves, and Home has the meters after a restart", async ({
  app,
  page,
}) => {
  await app.openApp(["empty"]);
  await app.getButton("Pair Monitor").click();
  await app.getButton(/^PM5/).first().click();
  await app.getButton("Done").click();
  await startSession(app);
  await app.advanceTime(140_000);
  await stopSession(app, page);
  const meters = (await app.getText(/^5\d\d m in 2 min/).innerText()).slice(0, 3);

  await app.getButton("Save").click();
  await expect(app.getText("Session saved")).toBeVisible();
  await app.restartApp();

  await expect(app.getText("Last session")).toBeVisible();
  await expect(app.getText(`${meters} m`)).toBeVisible();
});

test.describe("a running monitor session", () => {
  test.beforeEach(async ({ app }) => {
    await openPairedApp(app);
    await startSession(app);
    await skiFor(app, 90);
    await expect(app.getText("Running")).toBeVisible();
  });

  test("check 3: auto-pauses after 6 s without a stroke, and runs again", async ({ app, page }) => {
    await restFor(app, 6);
    await expect(app.getText("Auto-paused")).toBeVisible();
    const pausedTime = await page.getByTestId("live-time").innerText();

    await app.advanceTime(20_000);
    await expect(page.getByTestId("live-hero")).toHaveText(/^0:2\d$/);
    await expect(page.getByTestId("live-time")).toHaveText(pausedTime);

    await skiFor(app, 3);
    await expect(app.getText("Running")).toBeVisible();
    await expect(page.getByTestId("live-time")).not.toHaveText(pausedTime);
  });

  test("warns about strokes in a manual pause, and does not count them", async ({ app, page }) => {
    await app.getButton("Pause").click();
    const pausedDistanceM = await readDistanceM(page);

    await skiFor(app, 10);

    await expect(app.getText("You’re paused. Tap Resume to record.")).toBeVisible();
    expect(await readDistanceM(page)).toBe(pausedDistanceM);
  });

  test("adds the meters of a lost link when the monitor reconnects", async ({ app, page }) => {
    const initialDistanceM = await readDistanceM(page);
    await setMonitorFault(app, "outOfRange");
    await skiFor(app, 10);
    await expect(app.getText("Reconnecting")).toBeVisible();

    await setMonitorFault(app, "none");
    await skiFor(app, 15);

    await expect(app.getText("Running")).toBeVisible();
    expect(await readDistanceM(page)).toBeCloseTo(initialDistanceM + 100, -1);
  });

  test("pauses 30 s after a lost link, and Resume connects again", async ({ app }) => {
    await setMonitorFault(app, "outOfRange");
    await skiFor(app, 40);
    await expect(app.getText("Monitor lost")).toBeVisible();

    await setMonitorFault(app, "none");
    await app.getButton("Resume").click();
    await skiFor(app, 5);

    await expect(app.getText("Running")).toBeVisible();
  });

  test("reopens paused after a crash, with at most 5 s lost", async ({ app, page }) => {
    const initialDistanceM = await readDistanceM(page);
    await app.controlPhone((phone) => phone.athlete.stopSkiing());

    await app.restartApp();

    await expect(app.getText("Session restored. Tap Resume to carry on.")).toBeVisible();
    expect(await readDistanceM(page)).toBeGreaterThanOrEqual(initialDistanceM - 20);
  });

  test("keeps recording in the background", async ({ app, page }) => {
    await app.controlPhone((phone) => phone.lifecycle.setForeground(false));
    await skiFor(app, 120);
    await app.controlPhone((phone) => phone.lifecycle.setForeground(true));

    await expect(page.getByTestId("live-time")).toHaveText(/^3:(29|30)$/);
  });

  test("minimizes to a bar that follows the session on every tab", async ({ app }) => {
    await app.getButton("Minimize session").click();
    await app.openTab("History");
    await skiFor(app, 30);
    await expect(app.getButton("Open session")).toContainText(/1:59|2:00/);

    await app.getButton("Open session").click();

    await expect(app.getButton("Hold to stop")).toBeVisible();
  });

  test("explains a short press on the stop button", async ({ app }) => {
    await app.getButton("Hold to stop").click();

    await expect(app.getText("Hold the button for one second to stop.")).toBeVisible();
    await expect(app.getText("Running")).toBeVisible();
  });

  test("can be saved after a failed save", async ({ app, page }) => {
    await stopSession(app, page);
    await setStorageFault(app, "full");
    await app.getButton("Save").click();
    await expect(app.getText("Not saved yet. Free up some space and try again.")).toBeVisible();

    await setStorageFault(app, "none");
    await app.getButton("Try again").click();

    await expect(app.getText("Last session")).toBeVisible();
  });

  test("is discarded after a confirmation", async ({ app, page }) => {
    await stopSession(app, page);
    await app.getButton("Discard").click();
    await app.getButton("Discard session").click();
    await expect(app.getText("Session discarded")).toBeVisible();

    await app.restartApp();

    await expect(app.getText("No sessions yet")).toBeVisible();
  });

  test("is kept for review when Summary is left, also after a restart", async ({ app, page }) => {
    await stopSession(app, page);
    await app.getButton("Review later").click();
    await app.restartApp();

    await app.getButton(/Review|Not saved yet/).click();

    await expect(app.getButton("Save")).toBeVisible();
  });
});

test("Stop needs the full hold when motion is reduced", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openPairedApp(app);
  await startSession(app);

  await app.getButton("Hold to stop").click({ delay: 300 });

  await expect(app.getText("Hold the button for one second to stop.")).toBeVisible();
});
