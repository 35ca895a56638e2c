import { expect, test } from "../support/fixtures";
import { selectOption } from "../support/formActions";
import { controlStandIn, getServerUrl, openLeaderboards } from "../support/leaderboardActions";
import { setAirplaneMode } from "../support/phoneActions";
import { openPairedApp, saveShortSession } from "../support/sessionActions";

test("a ranked athlete", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks", "challenges"]);
  await app.openTab("Records");
  await expect(app.getText(/^You’re #/)).toBeVisible();
  await captureScreen("records-ranked");
  await openLeaderboards(app);
  await expect(page.getByTestId("own-entry")).toBeVisible();
  await captureScreen("leaderboards");
  await selectOption(page, "14 days");
  await selectOption(page, "Watch");
  await expect(app.getText("You’re not on this leaderboard yet")).toBeVisible();
  await captureScreen("leaderboards-unranked");

  await app.getButton("Back").click();
  await app.openTab("Settings");
  await app.getButton(/^Nickname/).scrollIntoViewIfNeeded();
  await captureScreen("settings-leaderboards");
  await app.getButton(/^Nickname/).click();
  await page.getByLabel("Nickname", { exact: true }).fill("X");
  await app.getButton("Save").click();
  await captureScreen("settings-nickname-error");
  await app.getButton("Cancel").click();
  await app.getButton("Leave leaderboards").click();
  await captureScreen("settings-leave-leaderboards");
});

test("an athlete who has not joined", async ({ app, page, captureScreen }) => {
  await app.openApp();
  await page.request.post(`${await getServerUrl(app)}/reset`, { data: { isSeeded: false } });
  await openLeaderboards(app);
  await captureScreen("leaderboards-not-joined");
  await app.getButton("Join leaderboards").click();
  await expect(app.getText("No scores yet")).toBeVisible();
  await captureScreen("leaderboards-empty");

  await app.controlPhone((phone) => phone.server.setBaseUrl(undefined));
  await app.restartApp();
  await openLeaderboards(app);
  await captureScreen("leaderboards-unavailable");
});

test.describe("with a failing server", () => {
  test.use({ expectedHttpStatuses: [400] });

  test("offline, loading and error states", async ({ app, page, captureScreen }) => {
    await openPairedApp(app, ["challenges"]);
    await app.openTab("Records");
    await expect(app.getText(/^You’re #/)).toBeVisible();
    await app.openTab("Home");
    await setAirplaneMode(app, true);
    await saveShortSession(app, page);
    await expect(app.getText("Session saved")).toBeVisible();
    await app.advanceTime(10_000);
    await openLeaderboards(app);
    await captureScreen("leaderboards-offline-pending");
    await selectOption(page, "500 m");
    await captureScreen("leaderboards-offline");

    await controlStandIn(app, page, { failureMode: "refused" });
    await setAirplaneMode(app, false);
    await expect(app.getText("Couldn’t reach the server")).toBeVisible();
    await app.advanceTime(10_000);
    await captureScreen("leaderboards-error-refused");
    await app.getButton("Dismiss").last().click();
    await selectOption(page, "2,000 m");
    await captureScreen("leaderboards-error-last-result");

    await controlStandIn(app, page, { failureMode: "none", latencyMs: 60_000 });
    await selectOption(page, "1,000 m");
    await captureScreen("leaderboards-loading");
  });
});
