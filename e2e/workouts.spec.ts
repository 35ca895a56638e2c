import { expect, test } from "./support/fixtures";
import { fillDuration, getField, selectOption } from "./support/formActions";
import {
  openPairedApp,
  restFor,
  skiFor,
  startSession,
  stopSession,
} from "./support/sessionActions";
import { getIntervalRows, openEditor, openWorkout, startWorkout } from "./support/workoutActions";

test("an interval preset runs to its end and shows each interval", async ({ app, page }) => {
  await openPairedApp(app);
  await openWorkout(app, "8 × 500 m");
  await startWorkout(app);

  await skiFor(app, 8 * 125 + 7 * 90 + 5);

  await expect(getIntervalRows(page)).toHaveCount(8);
  await expect(getIntervalRows(page).nth(7)).toHaveAccessibleName(/2:05.0, 500 m, pace 2:05.0/);
  await expect(page.getByRole("group", { name: /^All intervals/ })).toHaveAccessibleName(
    /4,000 m.*Rest 10:30, 2,520 m/,
  );
});

test("a custom interval workout is built, skied and repeated", async ({ app, page }) => {
  await openPairedApp(app);
  await openEditor(app);
  await getField(page, "Name").fill("Tuesday");
  await selectOption(page, "Time");
  await fillDuration(page, "Time", "0:45");
  await getField(page, "Repeats").fill("2");
  await fillDuration(page, "Rest after each", "0:20");
  await app.getButton("Add a step").click();
  await selectOption(page, "Distance");
  await getField(page, "Distance").fill("200");
  await getField(page, "Repeats").fill("1");
  await app.getButton("Move step up").click();
  await app.getButton("Save").click();
  await startWorkout(app);

  await skiFor(app, 190);
  await expect(getIntervalRows(page)).toHaveText([/^1.*200/, /^20:45.0180/, /^30:45.0180/]);

  await app.getButton("Save").click();
  await app.getButton(/^Tuesday/).click();
  await app.getButton("Repeat workout").click();
  await expect(app.getText("2 × 45 s")).toBeVisible();
});

test("intervals that are stopped early keep what was skied", async ({ app, page }) => {
  await openPairedApp(app);
  await openWorkout(app, "8 × 500 m");
  await startWorkout(app);
  await skiFor(app, 125 + 90 + 60);

  await stopSession(app, page);

  await expect(app.getText("Stopped early · 1 of 8 done")).toBeVisible();
  await expect(getIntervalRows(page)).toHaveText([/Rest 1:30/, /Unfinished/]);
});

test("an interval workout continues its rest after a restart", async ({ app, page }) => {
  await openPairedApp(app);
  await openWorkout(app, "8 × 500 m");
  await startWorkout(app);
  await skiFor(app, 127);
  await restFor(app, 30);

  await app.restartApp();
  await app.advanceTime(2_000);
  await app.getButton("Resume").click();
  await app.advanceTime(2_000);

  await expect(app.getText("Rest · 1 of 8 done")).toBeVisible();
  await expect(page.getByTestId("live-last-time")).toHaveText(/2:05/);
  await skiFor(app, 70);
  await expect(app.getText("Interval 2 of 8")).toBeVisible();
});

test("intervals programmed on the PM5 get the same table", async ({ app, page }) => {
  await openPairedApp(app);
  await app.controlPhone((phone) =>
    phone.monitor.programWorkout({
      goal: { unit: "meters", amount: 250 },
      intervals: { count: 3, restSeconds: 30 },
    }),
  );
  await startSession(app);
  await skiFor(app, 250);
  await restFor(app, 10);

  await stopSession(app, page);

  // The simulated athlete pulls at the instant of Start, 2 m before the first reading.
  await expect(getIntervalRows(page)).toHaveText([/248.*Rest 0:30/, /250.*Rest 0:30/, /250/]);
});

test("a watch guides an interval workout", async ({ app, page }) => {
  await app.openApp(["watch"], { speed: 0 });
  await app.advanceTime(2_000);
  await openWorkout(app, "30/30");
  await app.getButton("Start workout").click();
  await app.advanceTime(2_000);

  await skiFor(app, 45);
  await expect(app.getText("Rest · 1 of 12 done")).toBeVisible();

  await skiFor(app, 660);
  await app.getButton("Show all 12 intervals").click();
  await expect(getIntervalRows(page).nth(11)).toHaveAccessibleName(/0:30.0, ≈/);
});
