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

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

/** `text` is minutes and seconds, such as "1:30". */
export async function fillDuration(page: Page, label: string, text: string): Promise<void> {
  const [minutes = "", seconds = ""] = text.split(":");
  await getField(page, `${label}, minutes`).fill(minutes);
  await getField(page, `${label}, seconds`).fill(seconds);
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

export function getIntervalRows(page: Page): Locator {
  return page.getByRole("group", { name: /^Interval \d/ });
}
