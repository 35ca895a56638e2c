import { HEALTH_ACCESS_LEVELS } from "@/domain/health/healthAccess";

import { test } from "../support/fixtures";
import { openPairedApp, skiFor, startSession, stopSession } from "../support/sessionActions";

function setHealthState(app, healthState) {
  return app.controlPhone((phone, changes) => {
    phone.health.setState(changes);
    phone.lifecycle.setForeground(false);
    phone.lifecycle.setForeground(true);
  }, healthState);
}

test("the health sheet", async ({ app, captureScreen }) => {
  await app.openApp();
  await app.openTab("Settings");
  await app.getButton(/^Apple Health/).click();
  for (const access of HEALTH_ACCESS_LEVELS) {
    await setHealthState(app, { access });
    await captureScreen(`health-${access}`);
  }
});

test("the health banners", async ({ app, page, captureScreen }) => {
  await openPairedApp(app);
  await startSession(app);
  await skiFor(app, 70);
  await stopSession(app, page);
  await setHealthState(app, { access: "denied" });
  await captureScreen("health-summary-denied", { height: 1100 });

  await setHealthState(app, { access: "granted", fault: "write" });
  await app.getButton(/^Save/).click();
  await captureScreen("health-home-write-failed");
  await setHealthState(app, { access: "partial", fault: "none" });
  await captureScreen("health-home-partial");
});
