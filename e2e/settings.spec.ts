import { expect, test } from "./support/fixtures";
import { selectOption } from "./support/formActions";

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openTab("Settings");
});

test("a weight with a decimal comma survives a restart", async ({ app, page }) => {
  await app.getButton(/^Body weight/).click();
  await page.getByRole("textbox", { name: "Weight" }).fill("72,5");
  await app.getButton("Save").click();
  await expect(app.getText("72.5 kg")).toBeVisible();

  await app.restartApp();
  await app.openTab("Settings");

  await expect(app.getText("72.5 kg")).toBeVisible();
});

test("a refused weight names the range in the athlete's units", async ({ app, page }) => {
  await selectOption(page, "Imperial");
  await app.getButton(/^Body weight/).click();
  await page.getByRole("textbox", { name: "Weight" }).fill("20");
  await app.getButton("Save").click();

  await expect(app.getText("Enter a number from 66.1 to 551.2 lb.")).toBeVisible();
});

test("typed text is kept when the editor closes without Cancel", async ({ app, page }) => {
  const weightField = page.getByRole("textbox", { name: "Weight" });
  await app.getButton(/^Body weight/).click();
  await weightField.fill("81");
  // Waits until the sheet accepts taps.
  await weightField.click();
  await page.mouse.click(20, 20);
  await expect(weightField).toBeHidden();

  await app.getButton(/^Body weight/).click();

  await expect(weightField).toHaveValue("81");
});

test("a new distance goal applies to Home's ring", async ({ app, page }) => {
  await app.getButton(/^Distance/).click();
  await page.getByRole("textbox", { name: "Daily goal" }).fill("8,000");
  await app.getButton("Save").click();
  await app.openTab("Home");

  await expect(page.getByLabel("0 of 8,000 meters today")).toBeVisible();
});
