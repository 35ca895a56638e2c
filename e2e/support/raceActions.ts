import { expect, type Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";
import { selectOption } from "./formActions";

/** Goes from Home to the start line of a race, such as "500 m". */
export async function startRace(app: AppDriver, page: Page, distance: string): Promise<void> {
  await app.getButton("Arcade Race").click();
  await selectOption(page, distance);
  await app.getButton("Race").click();
  await expect(app.getText("On your marks")).toBeVisible();
}
