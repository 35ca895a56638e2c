import { expect, test } from "./support/fixtures";
import { openPairedApp, skiFor, startSession } from "./support/sessionActions";

test("check 1: a fresh install disables Start and shows the hint and empty states", async ({
  app,
}) => {
  await app.openApp();

  await expect(app.getButton("Start")).toBeDisabled();
  await expect(app.getText("Pair a monitor or open the watch app to start.")).toBeVisible();

  await app.openTab("History");
  await expect(app.getText(/^Save a session and it shows up here/)).toBeVisible();

  await app.openTab("Records");
  await expect(app.getText("No records yet")).toBeVisible();
});

test("Home counts a minimized session toward today", async ({ app, page }) => {
  await openPairedApp(app);
  await startSession(app);
  await skiFor(app, 31);
  await app.getButton("Minimize session").click();
  await expect(page.getByTestId("today-distance")).toHaveText("120 m");
  await expect(page.getByRole("img", { name: /^120 of 5,000/ })).toBeVisible();
});
