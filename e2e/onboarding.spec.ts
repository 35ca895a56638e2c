import { expect, test } from "./support/fixtures";
import { selectOption } from "./support/formActions";

test.beforeEach(async ({ app }) => {
  await app.openApp(["firstLaunch"]);
  await app.getButton("Get started").click();
});

test("finished onboarding does not return after a restart", async ({ app, page }) => {
  await app.getButton("Connect Apple Health").click();
  await expect(app.getButton("Join leaderboards")).toBeVisible();
  await app.getButton("Skip").click();
  await selectOption(page, "Right");
  await app.getButton("Continue").click();
  await expect(page.getByTestId("home-screen")).toBeVisible();

  await app.restartApp();

  await expect(page.getByTestId("home-screen")).toBeVisible();
});

test("Back returns to the previous step", async ({ app }) => {
  await app.getButton("Back").click();

  await expect(app.getButton("Get started")).toBeVisible();
});

test("the privacy page opens from the health step and returns to it", async ({ app }) => {
  await app.getButton("How Staka handles your data").click();
  await expect(app.getText("Your training is yours")).toBeVisible();

  await app.getButton("Back").click();

  await expect(app.getButton("Connect Apple Health")).toBeVisible();
});
