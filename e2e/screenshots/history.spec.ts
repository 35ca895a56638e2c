import { expect, test } from "../support/fixtures";
import {
  damageTimelines,
  openSession,
  relaunchWithPendingReads,
  swipeSessionRow,
} from "../support/historyActions";
import { setStorageFault } from "../support/phoneActions";

const LONG_TITLE = "Long Sunday session with the club before the Vasaloppet week";

test("History and Records without sessions", async ({ app, captureScreen }) => {
  await app.openApp();
  await app.openTab("History");
  await captureScreen("history-empty");
  await app.openTab("Records");
  await captureScreen("records-empty");
});

test("History with twelve weeks", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks"]);
  await app.openTab("History");
  await captureScreen("history");
  await captureScreen("history-scrolled", { height: 1700 });
  await swipeSessionRow(page, "2k test");
  await captureScreen("history-swiped");
  await app.getButton("Delete").click();
  await captureScreen("history-delete");
});

test("History and Records with 3,650 sessions", async ({ app, page, captureScreen }) => {
  await app.openApp(["largeHistory"], { speed: 0 });
  await expect(app.getText("Last session")).toBeVisible();
  await setStorageFault(app, "unreadable");
  await app.openTab("History");
  await captureScreen("history-load-failed");

  await setStorageFault(app, "none");
  await app.getButton("Try again").click();
  await openSession(app, page, "Four hours");
  await captureScreen("detail-four-hours", { height: 1600 });

  await app.getButton("Back").click();
  await app.openTab("Records");
  await captureScreen("records-large", { height: 1700 });

  await app.getButton(/^First session/).click();
  await captureScreen("detail-imported");
});

test("History and Session Detail while loading", async ({ app, captureScreen }) => {
  await app.openApp(["twelveWeeks"], { speed: 0 });
  await relaunchWithPendingReads(app);

  await app.getButton(/^2k test/).click();
  await captureScreen("detail-loading");
  await app.getButton("Back").click();
  await app.openTab("History");
  await captureScreen("history-loading");
});

test("Session Detail", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks"]);
  await openSession(app, page, "2k test");
  await captureScreen("detail");
  await captureScreen("detail-whole", { height: 1400 });

  await app.getButton("Back").click();
  await openSession(app, page, "Evening ski");
  await captureScreen("detail-estimated", { height: 1600 });

  await app.getButton("Back").click();
  await setStorageFault(app, "unreadable");
  await openSession(app, page, "Warm-up");
  await captureScreen("detail-read-failed");

  await setStorageFault(app, "none");
  await damageTimelines(app);
  await app.getButton("Try again").click();
  await captureScreen("detail-damaged");
});

test("Edit Session", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks"]);
  await openSession(app, page, "2k test");
  await app.getButton("Edit title and note").click();
  await captureScreen("edit-session");

  const titleField = page.getByRole("textbox", { name: "Title" });
  await titleField.fill(`${LONG_TITLE} in March`);
  await captureScreen("edit-session-too-long");
  await app.getButton("Close").click();
  await captureScreen("edit-session-discard");

  await app.getButton("Keep editing").click();
  await titleField.fill(LONG_TITLE);
  await app.getButton("Save").click();
  await expect(page.getByRole("heading", { name: LONG_TITLE })).toBeVisible();
  await captureScreen("detail-long-title");
  await app.getButton("Back").click();
  await captureScreen("history-long-title");
});
