import type { Locator, Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";
import { openAppWithSource } from "./sessionActions";

export function openWatchApp(app: AppDriver, scenarioNames: string[] = []): Promise<void> {
  return openAppWithSource(app, ["watch", ...scenarioNames]);
}

export async function startOnWatch(app: AppDriver): Promise<void> {
  await app.controlPhone((phone) => phone.watch.pressStart());
  await app.advanceTime(500);
}

export async function stopOnWatch(app: AppDriver): Promise<void> {
  await app.controlPhone((phone) => phone.watch.pressCommand("stop"));
  await app.advanceTime(1_000);
}

export async function setWatchInRange(app: AppDriver, isInRange: boolean): Promise<void> {
  await app.controlPhone((phone, value) => phone.watch.setInRange(value), isInRange);
  await app.advanceTime(0);
}

/** Opens the dev entry with its control panel, and returns the watch that the panel draws. */
export async function openWatchPanel(page: Page): Promise<Locator> {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto("/?scenario=watch&speed=0");
  return page.getByRole("group", { name: "Watch display" });
}
