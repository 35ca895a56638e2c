import { defineConfig } from "@playwright/test";

import { STAND_IN_PORT } from "./dev/server/controls";
import { findChromiumPath } from "./e2e/support/chromium";

const APP_PORT = 8091;

// E2E_BASE_URL points the tests at a running `npm run dev` and skips the export.
const externalUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: externalUrl ?? `http://127.0.0.1:${APP_PORT}`,
    // Phones do not hint fonts.
    launchOptions: { executablePath: findChromiumPath(), args: ["--font-render-hinting=none"] },
    viewport: { width: 390, height: 844 },
    colorScheme: "dark",
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: ["**/screenshots/**", "**/database/**"] },
    { name: "database", testDir: "e2e/database" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 1.5 } },
    { name: "bench", testDir: "bench/browser", workers: 1 },
  ],
  webServer: externalUrl
    ? []
    : [
        {
          command: `npx expo export --platform web && npx expo serve --port ${APP_PORT}`,
          cwd: "dev",
          port: APP_PORT,
          env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
          timeout: 600_000,
        },
        { command: "npx tsx dev/server/index.ts", port: STAND_IN_PORT, reuseExistingServer: true },
      ],
});
