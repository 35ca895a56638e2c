import { expect, type Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";

export async function openCompare(app: AppDriver): Promise<void> {
  await app.openTab("History");
  await app.getButton("Compare").click();
}

export async function openProgress(app: AppDriver): Promise<void> {
  await app.openTab("Records");
  await app.getButton(/^Progress/).click();
}

/** Ticks the newest `count` sessions that are not yet ticked, in the open picker. */
export async function pickSessions(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await page.getByRole("checkbox", { checked: false }).first().click();
  }
}

/** Drags across the first chart inside `testId`, up to `fraction` of its width. */
export async function dragCursor(page: Page, testId: string, fraction: number): Promise<void> {
  const chart = page.getByTestId(testId).getByRole("img").first();
  await chart.hover();
  const { x, y, width, height } = (await chart.boundingBox())!;
  await page.mouse.move(x + width * 0.25, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 6 });
  await page.mouse.up();
  await expect(chart.getByTestId("chart-cursor")).toBeVisible();
}
