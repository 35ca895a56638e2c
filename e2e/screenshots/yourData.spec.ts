import { buildLogbookCsv, buildSampleLogbook } from "@test/builders/logbook";
import { DEFAULT_EPOCH_MS } from "@test/fakes/fakeClock";

import { openYourData, pickFiles } from "../support/dataActions";
import { expect, test } from "../support/fixtures";
import { damageTimelines, relaunchWithPendingReads } from "../support/historyActions";
import { setStorageFault } from "../support/phoneActions";
import { openPairedApp, startSession } from "../support/sessionActions";

const IMPORT_BUTTON = /^Import a Concept2 Logbook/;
const SEASON = { name: "concept2-season-2027.csv", content: buildSampleLogbook(DEFAULT_EPOCH_MS) };
const AMBIGUOUS_SEASON = {
  name: "concept2-season-2026 (edited in a spreadsheet).csv",
  content: buildLogbookCsv([{ Date: "03/11/2025 08:30" }]),
};

test("import", async ({ app, captureScreen }) => {
  await app.openApp();
  await openYourData(app);
  await captureScreen("data-empty");
  await pickFiles(app, IMPORT_BUTTON, [
    AMBIGUOUS_SEASON,
    { name: "holiday.mov", content: "", sizeBytes: 480_000_000 },
  ]);
  await captureScreen("data-import-refused");
  await pickFiles(app, "Choose another file", [SEASON]);
  await captureScreen("data-import-review");
  await setStorageFault(app, "full");
  await app.getButton("Import 120 sessions").click();
  await captureScreen("data-import-failed");
  await setStorageFault(app, "none");

  const longComment = buildLogbookCsv([{ "Log ID": "1", Comments: "Tr\ufffdning ".repeat(200) }]);
  await pickFiles(app, "Try again", [
    SEASON,
    AMBIGUOUS_SEASON,
    { name: "b.csv", content: longComment },
  ]);
  await captureScreen("data-import-review-problems", { height: 1700 });
  await app.getButton("Import 121 sessions").click();
  await captureScreen("data-import-finished");
  await app.getButton("Done").click();
  await pickFiles(app, IMPORT_BUTTON, [SEASON]);
  await captureScreen("data-import-nothing-new");
});

test("backup, deletion and restore", async ({ app, captureScreen }) => {
  await app.openApp(["twelveWeeks"]);
  await openYourData(app);
  await captureScreen("data");

  await app.setSpeed(0);
  await app.controlPhone((phone) => phone.files.setDelayMs(100));
  await app.getButton(/^Back up everything/).click();
  for (let step = 0; step < 25; step++) await app.advanceTime(100);
  await captureScreen("data-working");
  await app.controlPhone((phone) => phone.files.setDelayMs(0));
  await app.setSpeed(1);
  await expect(app.getButton("Save or send")).toBeVisible();
  await captureScreen("data-backup-ready");
  const content = await app.controlPhone(({ files }) =>
    new TextDecoder().decode(files.getContent(files.listUris()[0] ?? "")),
  );
  await app.getButton("Close").click();

  await pickFiles(app, /^Restore a backup/, [{ name: "backup.jsonl", content }]);
  await captureScreen("data-restore-nothing-new");
  await app.getButton("Cancel").click();
  await app.getButton(/^Delete all data/).click();
  await captureScreen("data-delete");
  await app.getButton("Delete everything").click();
  await expect(app.getText("All data deleted")).toBeVisible();
  await expect(app.getText("All data deleted")).toBeHidden();

  const name = "staka-backup-2027-01-14.jsonl";
  await pickFiles(app, /^Restore a backup/, [{ name, content: content.slice(0, -99) }]);
  await captureScreen("data-restore-refused");
  await pickFiles(app, "Choose another file", [{ name, content }]);
  await captureScreen("data-restore-review");
});

test("while the history loads", async ({ app, captureScreen }) => {
  await app.openApp(["twelveWeeks"], { speed: 0 });
  await relaunchWithPendingReads(app);
  await openYourData(app);
  await captureScreen("data-loading");
});

test("with unreadable and damaged storage", async ({ app, captureScreen }) => {
  await app.openApp(["twelveWeeks"], { speed: 0 });
  await expect(app.getText("Last session")).toBeVisible();
  await setStorageFault(app, "unreadable");
  await openYourData(app);
  await captureScreen("data-load-failed");

  await setStorageFault(app, "none");
  await app.getButton("Try again").click();
  await damageTimelines(app);
  await app.getButton(/^Back up everything/).click();
  await expect(app.getButton("Save or send")).toBeVisible();
  await captureScreen("data-backup-damaged-samples");
});

test("during a session", async ({ app, captureScreen }) => {
  await openPairedApp(app);
  await startSession(app);
  await app.getButton("Minimize session").click();
  await openYourData(app);
  await captureScreen("data-during-session");
});
