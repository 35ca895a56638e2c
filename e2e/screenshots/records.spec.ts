import { test } from "../support/fixtures";
import { selectOption } from "../support/formActions";
import {
  openPairedApp,
  setEffort,
  skiFor,
  startSession,
  stopSession,
} from "../support/sessionActions";

test("Records with twelve weeks", async ({ app, page, captureScreen }) => {
  await app.openApp(["twelveWeeks"]);
  await app.openTab("Records");
  await captureScreen("records");
  await captureScreen("records-whole", { height: 1400 });
  await selectOption(page, "Watch");
  await captureScreen("records-watch");
});

test("the records of a first session", async ({ app, page, captureScreen }) => {
  await openPairedApp(app);
  await startSession(app);
  await skiFor(app, 510);
  await stopSession(app, page);
  await captureScreen("summary-first-records");

  await app.getButton("Save").click();
  await app.openTab("Records");
  await app.advanceTime(10_000);
  await captureScreen("records-first-session");
});

test("a new record on Summary", async ({ app, page, captureScreen }) => {
  await openPairedApp(app, ["twelveWeeks"]);
  await setEffort(app, { paceSeconds: 115 });
  await startSession(app);
  await skiFor(app, 475);
  await stopSession(app, page);
  await captureScreen("summary-new-record");
});
