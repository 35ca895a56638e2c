import type { Locator } from "@playwright/test";

import { buildLogbookCsv } from "@test/builders/logbook";

import { openYourData } from "./support/dataActions";
import { expect, test } from "./support/fixtures";
import { getField } from "./support/formActions";
import { openSession } from "./support/historyActions";
import { listRequests, openChallengeSheet } from "./support/leaderboardActions";
import { openPairedApp, skiFor, startSession, stopSession } from "./support/sessionActions";
import { openEditor } from "./support/workoutActions";

/** Both presses arrive before the next render, as they do while the JavaScript thread is busy. */
async function doubleTap(button: Locator): Promise<void> {
  await expect(button).toBeEnabled();
  await button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

test("double taps start and save one session", async ({ app, page }) => {
  await openPairedApp(app, ["healthConnected"]);
  await doubleTap(app.getButton("Start"));
  await skiFor(app, 70);
  await doubleTap(app.getButton("Pause"));
  await doubleTap(app.getButton("Resume"));
  await stopSession(app, page);
  await doubleTap(app.getButton("Save"));

  await app.openTab("History");
  await expect(page.getByTestId("session-list").getByText("Morning ski")).toHaveCount(1);
  expect(await app.controlPhone((phone) => phone.health.getState().saveCount)).toBe(1);
});

test("a second tap on Discard does not land on its confirmation", async ({ app, page }) => {
  await openPairedApp(app);
  await startSession(app);
  await skiFor(app, 70);
  await stopSession(app, page);

  await app.getButton("Discard").dblclick({ delay: 60 });

  await app.getButton("Keep it").click();
  await expect(app.getButton("Save")).toBeVisible();
});

test("double taps edit and delete one session, and leave one screen", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await openSession(app, page, "2k test");
  await doubleTap(app.getButton("Edit title and note"));
  await getField(page, "Title").fill("Fast one");
  await doubleTap(app.getButton("Save"));
  await expect(page.getByRole("heading", { name: "Fast one" })).toBeVisible();

  await doubleTap(app.getButton("Delete"));
  await doubleTap(app.getButton("Delete session"));

  await expect(page.getByTestId("day-total").first()).toHaveText("1,250 m");
});

test("double taps save and delete one workout", async ({ app, page }) => {
  await app.openApp();
  await openEditor(app);
  await getField(page, "Name").fill("Tuesday");
  await doubleTap(app.getButton("Save"));
  await expect(app.getButton("Start workout")).toBeVisible();
  await doubleTap(app.getButton("Back"));
  await expect(app.getButton(/^Tuesday/)).toHaveCount(1);

  await doubleTap(app.getButton(/^Tuesday/));
  await doubleTap(app.getButton("Delete"));
  await doubleTap(app.getButton("Delete workout"));

  await expect(app.getButton(/^Build a workout/)).toBeVisible();
  await expect(app.getButton(/^Tuesday/)).toHaveCount(0);
});

test("double taps start one race", async ({ app }) => {
  await openPairedApp(app);
  await doubleTap(app.getButton("Arcade Race"));
  await doubleTap(app.getButton("Race"));

  await expect(app.getText("On your marks")).toBeVisible();
});

test("a double tap buys once and returns to the session", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await openSession(app, page, "2k test");
  await doubleTap(app.getButton("Unlock"));
  await doubleTap(app.getButton("Subscribe"));

  await expect(page.getByTestId("chart-pace")).toBeVisible();
});

test("a double tap shares one image", async ({ app, page }) => {
  await app.openApp(["twelveWeeks"]);
  await openSession(app, page, "2k test");
  await doubleTap(app.getButton("Share session"));
  await doubleTap(app.getButton("Share"));

  await expect.poll(() => app.controlPhone(({ sharing }) => sharing.sharedItems.length)).toBe(1);
});

test("double taps create, share and cancel one challenge", async ({ app }) => {
  await app.openApp(["joined"], { speed: 0 });
  await openChallengeSheet(app);
  await doubleTap(app.getButton("Create challenge"));
  await doubleTap(app.getButton("Share invitation"));
  expect(await app.controlPhone((phone) => phone.sharing.sharedItems)).toHaveLength(1);

  await doubleTap(app.getButton("Cancel challenge"));
  await doubleTap(app.getButton("Yes, cancel it"));
  await expect(app.getButton("Share invitation")).toBeHidden();
  await openChallengeSheet(app);
  await app.getButton("Your challenges").click();
  await expect(app.getText("No challenges yet")).toBeVisible();
});

test("double taps join the leaderboards and accept one challenge", async ({ app, page }) => {
  await app.openApp();
  await expect(app.getButton("Start")).toBeVisible();
  await app.controlPhone((phone) => phone.links.receiveUrl("staka://challenge/SKATE7"));
  await doubleTap(app.getButton("Join leaderboards"));
  await doubleTap(app.getButton("Accept challenge"));

  await expect(page.getByTestId("challenge-scores")).toContainText("Polar Fox 7");
  expect(await listRequests(app)).toContain("PUT /device");
});

test("double taps import once and delete all data", async ({ app }) => {
  await app.openApp();
  await openYourData(app);
  const files = [{ name: "season.csv", content: buildLogbookCsv([{}]) }];
  await app.controlPhone((phone, pick) => phone.files.setNextPick(pick), files);
  await doubleTap(app.getButton(/^Import a Concept2 Logbook/));
  await doubleTap(app.getButton("Import 1 session"));
  await doubleTap(app.getButton("Done"));
  await expect(app.getText("1 session")).toBeVisible();

  await doubleTap(app.getButton(/^Delete all data/));
  await doubleTap(app.getButton("Delete everything"));

  await expect(app.getText("0 sessions")).toBeVisible();
});
