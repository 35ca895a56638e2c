import { expect, test } from "./support/fixtures";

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
