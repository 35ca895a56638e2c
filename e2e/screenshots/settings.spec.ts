import { test } from "../support/fixtures";

test("settings and its editors", async ({ app, page, captureScreen }) => {
  await app.openApp(["paired", "healthConnected"]);
  await app.openTab("Settings");
  await captureScreen("settings", { height: 2000 });
  await app.getButton(/^Forget PM5/).click();
  await captureScreen("settings-forget-monitor");
  await app.getButton("Cancel").click();

  await app.getButton(/^Body weight/).click();
  await captureScreen("settings-weight");
  await app.getButton("Cancel").click();
  await app.getButton(/^Stroke rate/).click();
  await page.getByRole("textbox", { name: "Highest" }).fill("120");
  await page.getByRole("dialog", { name: "Stroke rate" }).getByText("Save").click();
  await captureScreen("settings-stroke-rate-refused");
});

test("values from the health store, and privacy", async ({ app, captureScreen }) => {
  await app.openApp(["imperial", "healthConnected"]);
  await app.controlPhone((phone) => {
    const rings = {
      moveKcal: 310,
      moveGoalKcal: 600,
      exerciseMinutes: 12,
      exerciseGoalMinutes: 45,
    };
    phone.health.setState({ weightKg: 82, rings });
  });
  await app.restartApp();
  await app.openTab("Settings");
  await captureScreen("settings-health-values", { height: 2050 });
  await app.getButton(/^Privacy/).click();
  await captureScreen("privacy", { height: 1900 });
});
