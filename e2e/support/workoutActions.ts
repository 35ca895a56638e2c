import { expect, type Locator, type Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";

/** Goes from Home to the page of the workout whose name starts with `name`. */
export async function openWorkout(app: AppDriver, name: string): Promise<void> {
  await app.getButton(/^Workouts/).click();
  await app.getButton(new RegExp(`^${name}`)).click();
}

export async function openEditor(app: AppDriver): Promise<void> {
  await openWorkout(app, "Build a workout");
}

export async function startWorkout(app: AppDriver): Promise<void> {
  await app.getButton("Start workout").click();
  await expect(app.getButton("Hold to stop")).toBeVisible();
}

export function getIntervalRows(page: Page): Locator {
  return page.getByRole("group", { name: /^Interval \d/ });
}
