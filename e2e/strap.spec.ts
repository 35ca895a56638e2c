import { expect, test } from "./support/fixtures";
import { openPairedApp, skiFor, startSession, stopSession } from "./support/sessionActions";

test("a strap paired after the monitor gives the live zone", async ({ app }) => {
  await app.openApp();
  await app.controlPhone((phone) => phone.strap.setFixedBpm(175));
  await app.getButton("Pair Monitor").click();
  await app.getButton(/^PM5 430000001/).click();
  await app.getButton(/^Pair a heart rate strap/).click();
  await app.getButton(/^HR Strap/).click();
  await expect(app.getText("175 bpm")).toBeVisible();
  await app.getButton("Done").click();

  await startSession(app);
  await skiFor(app, 5);
  await expect(app.getText("Zone 5 · Max")).toBeVisible();
});

test("a saved session's zones follow the maximum heart rate", async ({ app, page }) => {
  await openPairedApp(app, ["strapPaired"]);
  await app.controlPhone((phone) => phone.strap.setFixedBpm(160));
  await startSession(app);
  await app.advanceTime(2_000);
  await skiFor(app, 70);
  await stopSession(app, page);
  await expect(page.getByRole("group", { name: /^Zone 4, .*100 percent$/ })).toBeVisible();
  await app.getButton("Save").click();

  await app.openTab("Settings");
  await app.getButton(/^Maximum heart rate/).click();
  await page.getByLabel("Your maximum").fill("170");
  await app.getButton("Save").click();
  await expect(app.getText("153+")).toBeVisible();

  await app.openTab("History");
  await app
    .getButton(/Morning ski/)
    .first()
    .click();
  await expect(page.getByRole("group", { name: /^Zone 5, .*100 percent$/ })).toBeVisible();
});
