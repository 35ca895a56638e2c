import { expect, type Locator, type Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";

/** The newest session in History with this title. */
export function getSessionRow(page: Page, title: string): Locator {
  return page
    .getByTestId("session-list")
    .getByRole("button", { name: `${title} ·` })
    .first();
}

export async function openSession(app: AppDriver, page: Page, title: string): Promise<void> {
  await app.openTab("History");
  await getSessionRow(page, title).click();
  await expect(page.getByTestId("session-detail")).toBeVisible();
}

/** Reveals the row's Delete button. */
export async function swipeSessionRow(page: Page, title: string): Promise<void> {
  const row = getSessionRow(page, title);
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 140, y + height / 2, { steps: 8 });
  await page.mouse.up();
}
