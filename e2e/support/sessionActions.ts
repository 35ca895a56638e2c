import { expect, type Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";

/** Opens the app with a paired monitor and time stopped. The athlete skis exactly 4 m/s. */
export async function openPairedApp(app: AppDriver, scenarioNames: string[] = []): Promise<void> {
  await app.openApp(["paired", ...scenarioNames], { speed: 0 });
  await expect(app.getButton("Start")).toBeEnabled();
  await app.controlPhone((phone) =>
    phone.athlete.setEffort({ paceSeconds: 125, spm: 40, variation: 0 }),
  );
  await app.advanceTime(1_000);
}

export async function startSession(app: AppDriver): Promise<void> {
  await app.getButton("Start").click();
  await expect(app.getButton("Hold to stop")).toBeVisible();
}

export async function skiFor(app: AppDriver, seconds: number): Promise<void> {
  await app.controlPhone((phone) => phone.athlete.startSkiing());
  await app.advanceTime(seconds * 1_000);
}

export async function restFor(app: AppDriver, seconds: number): Promise<void> {
  await app.controlPhone((phone) => phone.athlete.stopSkiing());
  await app.advanceTime(seconds * 1_000);
}

/** Holds the stop button until Summary opens. */
export async function stopSession(app: AppDriver, page: Page): Promise<void> {
  await app.getButton("Hold to stop").hover();
  await page.mouse.down();
  await expect(app.getButton("Discard")).toBeVisible();
  await page.mouse.up();
}
