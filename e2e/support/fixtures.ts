import { test as baseTest, expect } from "@playwright/test";

import { createAppDriver, type AppDriver } from "./appDriver";
import { captureScreen, type CaptureOptions } from "./captureScreen";

const HTTP_ERROR_PATTERN = /^Failed to load resource: the server responded with a status of (\d+)/;

interface Fixtures {
  /** HTTP error statuses that a test provokes. Chromium logs each as a console error. */
  expectedHttpStatuses: number[];
  app: AppDriver;
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  expectedHttpStatuses: [[], { option: true }],
  async app({ page, expectedHttpStatuses }, provideFixture) {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.stack ?? error.message));
    page.on("console", (message) => {
      const httpStatus = Number(HTTP_ERROR_PATTERN.exec(message.text())?.[1]);
      if (message.type() !== "error" || expectedHttpStatuses.includes(httpStatus)) return;
      errorMessages.push(message.text());
    });
    await provideFixture(createAppDriver(page));
    expect(errorMessages, "console errors").toEqual([]);
  },
  async captureScreen({ page, app }, provideFixture) {
    await provideFixture((name, options) => captureScreen(page, app, name, options));
  },
});

export { expect };
