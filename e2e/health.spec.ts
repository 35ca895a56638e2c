import { expect, test } from "./support/fixtures";
import { getSessionRow, swipeSessionRow } from "./support/historyActions";
import { openPairedApp, skiFor, startSession, stopSession } from "./support/sessionActions";

async function finishSession(app, page, scenarioNames) {
  await openPairedApp(app, scenarioNames);
  await startSession(app);
  await app.advanceTime(1_000);
  await skiFor(app, 125);
  await stopSession(app, page);
}

function listWorkouts(app) {
  return app.controlPhone((phone) => phone.health.listWorkouts());
}

test("check 6: a saved session appears in the health store with distance and calories", async ({
  app,
  page,
}) => {
  await finishSession(app, page, ["healthConnected"]);

  await app.getButton(/^Save/).click();

  await expect
    .poll(() => listWorkouts(app))
    .toMatchObject([{ distanceM: expect.closeTo(498, -1), kcal: expect.closeTo(31, -1) }]);
});

test("check 7: a swipe deletes the session, its meters and its workout", async ({ app, page }) => {
  await finishSession(app, page, ["firstWeek", "healthConnected"]);
  await app.getButton(/^Save/).click();
  await expect.poll(() => listWorkouts(app)).toHaveLength(1);
  await app.openTab("History");
  await expect(page.getByTestId("day-total").first()).toHaveText(/^3,7\d\d m$/);

  await swipeSessionRow(page, "Morning ski");
  await app.getButton("Delete").click();
  await app.getButton("Delete session").click();

  await expect(getSessionRow(page, "Morning ski")).toBeHidden();
  await expect(page.getByTestId("day-total").first()).toHaveText("3,250 m");
  await expect.poll(() => listWorkouts(app)).toEqual([]);
});

test("connecting from Summary writes the session under review", async ({ app, page }) => {
  await finishSession(app, page, []);

  await app.getButton("Connect Apple Health").click();
  await app.getButton(/^Save/).click();

  await expect.poll(() => listWorkouts(app)).toHaveLength(1);
});

test("Live Session shows the health store's heart rate", async ({ app }) => {
  await openPairedApp(app, ["healthConnected"]);
  await app.controlPhone((phone) => phone.monitor.setHasHeartRate(false));
  await startSession(app);

  await skiFor(app, 5);

  await expect(app.getText(/^142/)).toBeVisible();
});
