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

/** Relaunches the app, and leaves each read after Home's pending. */
export async function relaunchWithPendingReads(app: AppDriver): Promise<void> {
  // From the next launch, a read of unreadable storage never settles.
  await app.controlPhone(({ storage }) => {
    const { multiGet } = storage;
    storage.multiGet = (keys) =>
      storage.getFault() === "unreadable" ? new Promise(() => {}) : multiGet(keys);
  });
  await app.restartApp();
  await expect(app.getText("Last session")).toBeVisible();
  await app.controlPhone((phone) => phone.storage.setFault("unreadable"));
}

export async function damageTimelines(app: AppDriver): Promise<void> {
  await app.controlPhone(({ storage }) => {
    for (const key of storage.entries.keys()) {
      if (key.startsWith("history:timeline:")) storage.entries.set(key, "{");
    }
  });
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
