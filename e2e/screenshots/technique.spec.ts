import { expect, test } from "../support/fixtures";
import {
  openPairedApp,
  setEffort,
  skiFor,
  startSession,
  stopSession,
} from "../support/sessionActions";
import { getForceCurve, openTechniquePage } from "../support/techniqueActions";

test("the technique page and heart rate zones", async ({ app, page, captureScreen }) => {
  await openPairedApp(app, ["strapPaired"]);
  await startSession(app);
  await openTechniquePage(page);
  await captureScreen("technique-waiting");

  await setEffort(app, { heartRate: 140, variation: 0.02 });
  await skiFor(app, 200);
  await setEffort(app, { heartRate: 176, paceSeconds: 115 });
  await skiFor(app, 70);
  await expect(getForceCurve(page)).toBeVisible();
  await captureScreen("technique-curve");

  await app.controlPhone((phone) => phone.monitor.setModel("pm5OldFirmware"));
  await skiFor(app, 12);
  await captureScreen("technique-no-curve");

  await page.getByRole("tab", { name: "Numbers page" }).click();
  await captureScreen("live-zone");

  await stopSession(app, page);
  await captureScreen("summary-zones", { height: 1_800 });
});
