import { expect, test } from "./support/fixtures";
import { getSessionRow, openSession, swipeSessionRow } from "./support/historyActions";

test("a swipe and a confirmation delete a session and lower the totals", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await app.openTab("History");
  await expect(page.getByTestId("day-total").first()).toHaveText("3,250 m");

  await swipeSessionRow(page, "2k test");
  await app.getButton("Delete").click();
  await app.getButton("Delete session").click();

  await expect(page.getByTestId("day-total").first()).toHaveText("1,250 m");
  await expect(page.getByTestId("week-total").first()).toHaveText("≈12,450 m");
});

test("a cancelled deletion closes the row, which then opens its session", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await app.openTab("History");

  await swipeSessionRow(page, "2k test");
  await app.getButton("Delete").click();
  await app.getButton("Keep it").click();
  await expect(app.getButton("Delete")).toBeHidden();
  await getSessionRow(page, "2k test").click();

  await expect(app.getText("Went out too fast. Strong last 300.")).toBeVisible();
});

test("an edited title and note survive a restart", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await openSession(app, page, "Warm-up");

  await app.getButton("Edit title and note").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Easy start");
  await page.getByRole("textbox", { name: "Note" }).fill("Stiff shoulders");
  await app.getButton("Save").click();
  await expect(page.getByRole("heading", { name: "Easy start" })).toBeVisible();
  await app.restartApp();
  await openSession(app, page, "Easy start");

  await expect(app.getText("Stiff shoulders")).toBeVisible();
});

test("History renders only the rows near the viewport of 3,650 sessions", async ({ app, page }) => {
  await app.openApp(["largeHistory"]);
  await app.openTab("History");
  const list = page.getByTestId("session-list");

  await expect(getSessionRow(page, "Four hours")).toBeVisible();
  await list.hover();
  await page.mouse.wheel(0, 3000);

  await expect(app.getText("Last week")).toBeAttached();
  expect(await list.getByRole("button").count()).toBeLessThan(100);
});
