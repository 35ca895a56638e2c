import { expect } from "@playwright/test";

import type { AppDriver } from "./appDriver";

/** Opens the app with a watch and time stopped. The athlete takes a stroke every 1.5 s. */
export async function openWatchApp(app: AppDriver, scenarioNames: string[] = []): Promise<void> {
  await app.openApp(["watch", ...scenarioNames], { speed: 0 });
  await expect(app.getButton("Start")).toBeEnabled();
  await app.controlPhone((phone) =>
    phone.athlete.setEffort({ paceSeconds: 125, spm: 40, variation: 0 }),
  );
  await app.advanceTime(1_000);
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

/** The dev entry with its control panel, which draws the watch. */
export const WATCH_PANEL_URL = "/?scenario=watch&speed=0";
