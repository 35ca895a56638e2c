import { expect, type Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";
import { skiFor } from "./sessionActions";

/** Goes from Home to the start line of a race, such as "500 m". */
export async function startRace(app: AppDriver, page: Page, distance: string): Promise<void> {
  await app.getButton("Arcade Race").click();
  await page.getByRole("radio", { name: distance, exact: true }).click();
  await app.getButton("Race").click();
  await expect(app.getText("On your marks")).toBeVisible();
}

export async function skiAtPace(
  app: AppDriver,
  paceSeconds: number,
  seconds: number,
): Promise<void> {
  await app.controlPhone(
    (phone, pace) => phone.athlete.setEffort({ paceSeconds: pace }),
    paceSeconds,
  );
  await skiFor(app, seconds);
}
