import { expect, test } from "./support/fixtures";
import {
  openPairedApp,
  setEffort,
  skiFor,
  startSession,
  stopSession,
} from "./support/sessionActions";

test("check 5: a faster 2,000 m is flagged on Summary and shown in Records", async ({
  app,
  page,
}) => {
  await openPairedApp(app, ["twelveWeeks"]);
  await setEffort(app, { paceSeconds: 115 });
  await startSession(app);
  await skiFor(app, 475);
  await stopSession(app, page);

  await expect(page.getByTestId("new-records")).toContainText(
    /New record\s*Fastest 2,000 m\s*7:40\.\d\s*was 7:52\.4/,
  );
  await app.getButton("Save").click();
  await app.openTab("Records");

  await expect(page.getByTestId("newest-record")).toContainText(/Fastest 2,000 m\s*7:40\.\d/);
});

test("deleting the session of a record restores the previous best", async ({ app }) => {
  await app.openApp(["twelveWeeks"]);
  await app.openTab("Records");

  await app.getButton(/^Fastest 2,000 m\s*7:52\.4/).click();
  await app.getButton("Delete").click();
  await app.getButton("Delete session").click();

  await expect(app.getButton(/^Fastest 2,000 m.*7:58\.9/)).toBeVisible();
});
