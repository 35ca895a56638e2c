import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";
import FitParser from "fit-file-parser";

import { buildLogbookCsv } from "@test/builders/logbook";

import { openYourData } from "./support/dataActions";
import { expect, test } from "./support/fixtures";

async function chooseFiles(page: Page, button: Locator, contents: (string | Buffer)[]) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles(
    contents.map((content, index) => ({
      name: `file-${index}`,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(content),
    })),
  );
}

async function downloadFile(page: Page, button: Locator) {
  const [download] = await Promise.all([page.waitForEvent("download"), button.click()]);
  return readFile(await download.path());
}

test("two seasons are imported once, and set a personal best", async ({ app, page }) => {
  const seasons = [
    buildLogbookCsv([{}, { Type: "RowErg" }]),
    buildLogbookCsv([{ "Log ID": "7", Date: "2025-11-21 08:30:00", "Work Time (Seconds)": "490" }]),
  ];
  await app.openApp();
  await openYourData(app);
  await chooseFiles(page, app.getButton(/^Import a Concept2 Logbook/), seasons);
  await app.getButton("Import 2 sessions").click();
  await app.getButton("Done").click();

  await chooseFiles(page, app.getButton(/^Import a Concept2 Logbook/), seasons);
  await expect(app.getText("Nothing new to import")).toBeVisible();

  await app.restartApp();
  await app.openTab("Records");
  await expect(app.getText("8:02.5")).toBeVisible();
});

test("a downloaded backup restores the history after Delete all data", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await openYourData(app);
  const history = await downloadFile(page, app.getButton(/^Export history/));
  await app.getButton(/^Back up everything/).click();
  const backup = await downloadFile(page, app.getButton("Save or send"));
  await app.getButton("Close").click();

  await app.getButton(/^Delete all data/).click();
  await app.getButton("Delete everything").click();
  await expect(app.getText("0 sessions")).toBeVisible();

  await chooseFiles(page, app.getButton(/^Restore a backup/), [backup]);
  await app.getButton("Restore").click();
  await app.getButton("Done").click();
  const restoredHistory = await downloadFile(page, app.getButton(/^Export history/));
  expect(restoredHistory.toString()).toBe(history.toString());
});

test("a session downloads as a FIT file that another parser reads", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await app.openTab("History");
  await page
    .getByTestId("session-list")
    .getByRole("button", { name: /500 m$/ })
    .first()
    .click();
  const fit = await new FitParser({ force: false }).parseAsync(
    await downloadFile(page, app.getButton(/^FIT file/)),
  );
  expect(fit.sessions).toMatchObject([{ sub_sport: "indoor_skiing", num_laps: fit.laps?.length }]);
});
