import type { Locator, Page } from "@playwright/test";

export function getForceCurve(page: Page): Locator {
  return page.getByRole("img", { name: /^Force curve/ });
}

export async function openTechniquePage(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Technique page" }).click();
}
