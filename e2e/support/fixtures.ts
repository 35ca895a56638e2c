import { test as baseTest, expect } from "@playwright/test";

import { createAppDriver, type AppDriver } from "./appDriver";
import { captureScreen, type CaptureOptions } from "./captureScreen";

interface Fixtures {
  app: AppDriver;
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  async app({ page }, provideFixture) {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errorMessages.push(message.text());
    });
    await provideFixture(createAppDriver(page));
    expect(errorMessages, "console errors").toEqual([]);
  },
  async captureScreen({ page, app }, provideFixture) {
    await provideFixture((name, options) => captureScreen(page, app, name, options));
  },
});

export { expect };
