import { millisecondsInDay } from "date-fns/constants";

import { expect, test } from "./support/fixtures";
import { openSession } from "./support/historyActions";
import { setAirplaneMode } from "./support/phoneActions";
import { dragCursor, openCompare, pickSessions } from "./support/proActions";

test("check 8: charts are locked until the subscription is bought", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await openSession(app, page, "2k test");
  await expect(page.getByTestId("locked-charts")).toBeVisible();
  await expect(page.getByTestId("chart-pace")).toHaveCount(0);

  await app.getButton("Unlock").click();
  await app.getButton("Subscribe").click();

  for (const metric of ["Stroke rate", "Power", "Split"]) {
    await expect(page.getByRole("img", { name: `${metric} over 8 min` })).toBeVisible();
  }
  await expect(page.getByTestId("locked-charts")).toHaveCount(0);
});

for (const [outcome, notice] of [
  ["cancel", "Purchase canceled"],
  ["error", "The purchase didn’t go through"],
  ["expired", "No active subscription yet"],
  ["pending", "Waiting for approval"],
] as const) {
  test(`the outcome "${outcome}" leaves Pro locked`, async ({ app }) => {
    await app.openApp();
    await app.controlPhone((phone, value) => phone.billing.setState({ outcome: value }), outcome);
    await app.openTab("Settings");
    await app.getButton(/^Staka Pro/).click();
    await app.getButton("Subscribe").click();
    await expect(app.getText(notice)).toBeVisible();

    await app.getButton("Close").click();
    await expect(app.getText("Charts, comparisons and progress")).toBeVisible();
  });
}

test("offline, Pro lasts 7 days past the last check", async ({ app }) => {
  await app.openApp(["pro"], { speed: 0 });
  await app.openTab("Settings");
  await setAirplaneMode(app, true);

  for (const [skippedMs, status] of [
    [7 * millisecondsInDay - 1, /^Yearly plan/],
    [1, "Go online to confirm your subscription"],
  ] as const) {
    await app.terminateApp();
    await app.controlPhone((phone, durationMs) => phone.clock.skipTime(durationMs), skippedMs);
    await app.restartApp();
    await app.openTab("Settings");
    await expect(app.getText(status)).toBeVisible();
  }
});

test("no link opens a Pro screen", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await expect(app.getText("Last session")).toBeVisible();
  for (const url of ["staka://compare", "staka://Compare", "staka://progress"]) {
    await app.controlPhone((phone, value) => phone.links.receiveUrl(value), url);
  }

  await expect(app.getText("Last session")).toBeVisible();
  await expect(page.getByTestId(/^(compare|progress)$/)).toHaveCount(0);
});

test("one cursor crosses all four charts", async ({ app, page }) => {
  await app.openApp(["twelveWeeks", "pro"]);
  await openSession(app, page, "2k test");
  await dragCursor(page, "chart-pace", 1);

  await expect(page.getByText("At 7:52")).toHaveCount(4);
});

test("a vertical drag places no cursor", async ({ app, page }) => {
  await app.openApp(["twelveWeeks", "pro"]);
  await openSession(app, page, "2k test");
  const chart = page.getByTestId("chart-pace").getByRole("img");
  await chart.hover();
  const { x, y, width } = (await chart.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 20, y - 80, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByTestId("chart-cursor")).toHaveCount(0);
});

test("Compare overlays six picked sessions", async ({ app, page }) => {
  await app.openApp(["twelveWeeks", "pro"]);
  await openCompare(app);
  await app.getButton("Add a session").click();
  await pickSessions(page, 4);
  await app.getButton("Compare 6 sessions").click();

  await expect(page.getByRole("img", { name: /^Split of each session\. A: .* F: / })).toBeVisible();
});
