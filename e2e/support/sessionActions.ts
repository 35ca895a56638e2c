import { expect, type Page } from "@playwright/test";

import { STEADY_EFFORT, type AthleteEffort } from "@test/fakes/simulatedAthlete";

import type { AppDriver } from "./appDriver";

/** Opens the app with time stopped and a source ready. The athlete is at `STEADY_EFFORT`. */
export async function openAppWithSource(app: AppDriver, scenarioNames: string[]): Promise<void> {
  await app.openApp(scenarioNames, { speed: 0 });
  await expect(app.getButton("Start")).toBeEnabled();
  await setEffort(app, STEADY_EFFORT);
  await app.advanceTime(1_000);
}

export function openPairedApp(app: AppDriver, scenarioNames: string[] = []): Promise<void> {
  return openAppWithSource(app, ["paired", ...scenarioNames]);
}

export function setEffort(app: AppDriver, effort: Partial<AthleteEffort>): Promise<void> {
  return app.controlPhone((phone, changes) => phone.athlete.setEffort(changes), effort);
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

/** Holds the stop button until `expectedElement` is visible, by default on Summary. */
export async function stopSession(
  app: AppDriver,
  page: Page,
  expectedElement = app.getButton("Discard"),
): Promise<void> {
  await app.getButton("Hold to stop").hover();
  await page.mouse.down();
  await expect(expectedElement).toBeVisible();
  await page.mouse.up();
}

export async function skiAtPace(
  app: AppDriver,
  paceSeconds: number,
  seconds: number,
): Promise<void> {
  await setEffort(app, { paceSeconds });
  await skiFor(app, seconds);
}

/** Saves a session whose fastest 500 m is 2:05 after `openPairedApp`. */
export async function saveShortSession(app: AppDriver, page: Page): Promise<void> {
  await startSession(app);
  await skiFor(app, 140);
  await stopSession(app, page);
  await app.getButton("Save").click();
}
