import { test } from "../support/fixtures";
import { selectOption } from "../support/formActions";
import { openSession } from "../support/historyActions";
import { setAirplaneMode, setStorageFault } from "../support/phoneActions";
import { dragCursor, openCompare, openProgress, pickSessions } from "../support/proActions";

test("Paywall", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks"]);
  await openSession(app, page, "2k test");
  await page.getByTestId("locked-charts").scrollIntoViewIfNeeded();
  await captureScreen("detail-locked");
  await app.getButton("Unlock").click();
  await captureScreen("paywall");
  await app.getButton("Terms").click();
  await captureScreen("paywall-terms");
});

test("Paywall after each outcome", async ({ app, captureScreen }) => {
  await app.openApp();
  await app.openTab("Settings");
  await app.getButton(/^Staka Pro/).click();
  await app.getButton("Restore purchases").click();
  await captureScreen("paywall-nothing-to-restore");
  for (const outcome of ["cancel", "expired", "pending", "error"] as const) {
    await app.controlPhone((phone, value) => phone.billing.setState({ outcome: value }), outcome);
    await app.getButton("Subscribe").click();
    await captureScreen(`paywall-${outcome}`);
  }
  await app.getButton("Restore purchases").click();
  await captureScreen("paywall-restore-failed");
});

test("Paywall without prices", async ({ app, captureScreen }) => {
  await app.openApp(["empty"], { speed: 0 });
  await app.controlPhone((phone) => phone.billing.setState({ fault: "unresponsive" }));
  await app.openTab("Settings");
  await app.getButton(/^Staka Pro/).click();
  await captureScreen("paywall-loading");
  await app.advanceTime(15_000);
  await captureScreen("paywall-unavailable");
  await setAirplaneMode(app, true);
  await captureScreen("paywall-offline");
});

test("Session Detail with charts", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks", "pro"]);
  await openSession(app, page, "2k test");
  await dragCursor(page, "chart-pace", 0.7);
  await captureScreen("charts", { height: 1500 });
  for (const [title, name] of [
    ["5 × 500 m", "charts-intervals"],
    ["Long ski", "charts-paused"],
    ["Evening ski", "charts-no-power"],
  ]) {
    await app.getButton("Back").click();
    await page
      .getByTestId("session-list")
      .evaluate((list, top) => list.scrollTo({ top }), name === "charts-intervals" ? 500 : 0);
    await openSession(app, page, title);
    await captureScreen(name, { height: 1500 });
  }
});

test("Charts of a large history", async ({ app, page, captureScreen }) => {
  await app.openApp(["largeHistory", "pro"]);
  await openSession(app, page, "Four hours");
  await captureScreen("charts-four-hours", { height: 1500 });
  await app.getButton("Back").click();
  await app.getButton("Compare").click();
  await selectOption(page, "Date range");
  await selectOption(page, "1 year");
  await captureScreen("compare-year", { height: 2000 });
  await app.getButton("Back").click();
  await app.openTab("Records");
  await app.getButton(/^First session/).click();
  await captureScreen("charts-imported");
});

test("Compare by session", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks", "pro"]);
  await openCompare(app);
  await dragCursor(page, "overlay", 0.7);
  await captureScreen("compare", { height: 1900 });
  await app.getButton("Add a session").click();
  await pickSessions(page, 4);
  await captureScreen("compare-picker");
  await app.getButton("Compare 6 sessions").click();
  await selectOption(page, "Power");
  await selectOption(page, "By time");
  await captureScreen("compare-six", { height: 1600 });

  await setStorageFault(app, "unreadable");
  const removeButton = app.getButton(/^Remove/).last();
  for (let count = 0; count < 4; count++) await removeButton.click();
  await captureScreen("compare-read-failed");
  await removeButton.click();
  await captureScreen("compare-one-session");
});

test("Compare by date range", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks", "pro"]);
  await openCompare(app);
  await selectOption(page, "Date range");
  await selectOption(page, "Steady");
  await dragCursor(page, "trend", 0.6);
  await captureScreen("compare-range", { height: 2000 });
  await selectOption(page, "Pick dates");
  await page.getByRole("checkbox", { name: "5 Jan 2027", exact: true }).click();
  await page.getByRole("checkbox", { name: "8 Jan 2027", exact: true }).click();
  await captureScreen("compare-dates");
  await app.getButton("Show this period").click();
  await captureScreen("compare-one-week");
  await selectOption(page, "Tests");
  await captureScreen("compare-range-empty");
});

test("Progress", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks", "pro"]);
  await openProgress(app);
  await captureScreen("progress");
  await page.getByRole("switch", { name: /Include longer sessions/ }).click();
  await dragCursor(page, "progression", 0.6);
  await captureScreen("progress-all");
});

test("Settings for a subscriber", async ({ app, captureScreen }) => {
  await app.openApp(["pro"]);
  await app.openTab("Settings");
  await app.getText("Manage subscription").scrollIntoViewIfNeeded();
  await captureScreen("settings-subscribed");
  await app.controlPhone((phone) => {
    phone.network.setAirplaneMode(true);
    phone.clock.skipTime(8 * 86_400_000);
  });
  await captureScreen("settings-unconfirmed");
});

test("Compare and Progress with one session", async ({ app, page, captureScreen }) => {
  await app.openApp(["longWatchSession", "pro"]);
  await openCompare(app);
  await captureScreen("compare-empty");
  await app.getButton("Back").click();
  await openProgress(app);
  await captureScreen("progress-watch");
  await selectOption(page, "Monitor");
  await captureScreen("progress-empty");
});
