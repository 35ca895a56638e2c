import { expect, test } from "./support/fixtures";
import { startRace } from "./support/raceActions";
import { openPairedApp, restFor, skiAtPace, skiFor } from "./support/sessionActions";

test("check 11: a 500 m race ends at 500 m, and Summary shows the result against the ghost", async ({
  app,
  page,
}) => {
  await openPairedApp(app);
  await startRace(app, page, "500 m");

  await skiFor(app, 130);

  await expect(app.getText("You beat your ghost")).toBeVisible();
  await expect(app.getText(/^2[45]\.\d s and 8\d\sm ahead over 500\sm\.$/)).toBeVisible();
  await expect(page.getByTestId("race-result")).toContainText(/Ghost\s*2:30\.0/);
});

test("Race again makes the race that was just won the ghost", async ({ app, page }) => {
  await openPairedApp(app);
  await startRace(app, page, "500 m");
  await skiFor(app, 130);
  await restFor(app, 10);

  await app.getButton("Race again").click();

  await expect(app.getText(/^2:0[45]\.\d to beat$/)).toBeVisible();
});

test("a race continues after a crash", async ({ app, page }) => {
  await openPairedApp(app);
  await startRace(app, page, "500 m");
  await skiFor(app, 60);
  await restFor(app, 2);

  await app.restartApp();
  await expect(app.getButton("Resume")).toBeVisible();
  await app.advanceTime(2_000);
  await app.getButton("Resume").click();
  await skiFor(app, 80);

  await expect(app.getText("You beat your ghost")).toBeVisible();
});

test("Session Detail shows the result of a lost race", async ({ app, page }) => {
  await openPairedApp(app);
  await startRace(app, page, "500 m");
  await skiAtPace(app, 160, 165);
  await app.getButton("Save").click();

  await app.getButton(/^500 m race/).click();

  await expect(page.getByTestId("session-detail")).toContainText(
    /The ghost won\s*(9|10)\.\d s and 3\d\sm behind over 500\sm\./,
  );
});

test("the track stands still with Reduce Motion, and the gap still shows", async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openPairedApp(app);
  await startRace(app, page, "500 m");

  await skiFor(app, 25);

  await expect(page.getByTestId("live-hero")).toHaveText(/^\+1[67] m$/);
  await expect(page.getByTestId("race-track").getByText("150 m")).toHaveCount(0);
});
