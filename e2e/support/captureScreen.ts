import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import type { AppDriver } from "./appDriver";
import { waitUntilStable } from "./waitUntilStable";

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };

const VARIANTS = {
  dark: { ...LARGE_PHONE, colorScheme: "dark", fontScale: 1 },
  light: { ...LARGE_PHONE, colorScheme: "light", fontScale: 1 },
  "dark-small": { ...SMALL_PHONE, colorScheme: "dark", fontScale: 1 },
  "light-small": { ...SMALL_PHONE, colorScheme: "light", fontScale: 1 },
  "dark-large-text": { ...LARGE_PHONE, colorScheme: "dark", fontScale: 1.3 },
  "light-small-large-text": { ...SMALL_PHONE, colorScheme: "light", fontScale: 1.3 },
} as const;

type VariantName = keyof typeof VARIANTS;

// SCREENSHOT_VARIANTS=dark,light-small limits a run to those variants.
const VARIANT_NAMES = (process.env.SCREENSHOT_VARIANTS?.split(",") ??
  Object.keys(VARIANTS)) as VariantName[];

export interface CaptureOptions {
  /** Replaces the phone's height, to show all of a screen that scrolls. */
  height?: number;
}

async function applyVariant(page: Page, app: AppDriver, name: VariantName, height?: number) {
  const variant = VARIANTS[name];
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: variant.insets });
  await page.setViewportSize({ width: variant.width, height: height ?? variant.height });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await app.controlPhone((phone, scale) => phone.device.setFontScale(scale), variant.fontScale);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

/** Saves the current state as `screenshots/<variant>/<name>.png`, and checks it with axe. */
export async function captureScreen(
  page: Page,
  app: AppDriver,
  name: string,
  { height }: CaptureOptions = {},
): Promise<void> {
  const speed = await app.setSpeed(0);
  await waitUntilStable(page);
  for (const variantName of VARIANT_NAMES) {
    await applyVariant(page, app, variantName, height);
    await waitUntilStable(page);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
  }
  await applyVariant(page, app, "dark");
  expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
  await app.setSpeed(speed);
}
