import { expect, test } from "./support/fixtures";
import { openPairedApp, skiFor, startSession } from "./support/sessionActions";
import { getForceCurve, openTechniquePage } from "./support/techniqueActions";
import { openWatchApp } from "./support/watchActions";

async function swipePage(page, startX, endX) {
  await page.mouse.move(startX, 300);
  await page.mouse.down();
  await page.mouse.move(endX, 300, { steps: 8 });
  await page.mouse.up();
}

async function skiWithMonitor(app) {
  await openPairedApp(app);
  await startSession(app);
  await skiFor(app, 30);
}

test("a swipe shows the force curve, and a swipe back unmounts it", async ({ app, page }) => {
  await skiWithMonitor(app);
  await swipePage(page, 340, 40);
  await expect(getForceCurve(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("live-hero")).toHaveCount(0);

  await swipePage(page, 40, 340);
  await expect(page.getByTestId("live-hero")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("technique-pace")).toHaveCount(0);
});

test("the technique page shows drive length and meters per stroke", async ({ app, page }) => {
  await skiWithMonitor(app);
  await openTechniquePage(page);
  await expect(app.getText("1.25")).toBeVisible();
  await expect(app.getText("6.0")).toBeVisible();
});

test("a watch session has no technique page", async ({ app, page }) => {
  await openWatchApp(app);
  await app.getButton("Start").click();
  await skiFor(app, 10);
  await expect(page.getByTestId("live-hero")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Technique page" })).toHaveCount(0);
});
