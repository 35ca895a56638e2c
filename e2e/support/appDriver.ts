import type { JSHandle, Locator, Page } from "@playwright/test";

import type { FakePhone } from "@test/fakePhone";

import type { Simulation, simulationStore as store } from "../../dev/simulation/simulationStore";

declare const simulationStore: typeof store;

/** Thursday morning, so that a week has days on both sides. */
const START_TIME = "2027-01-14T07:00:00Z";

/** Controls the simulated phone in the dev entry. */
export interface AppDriver {
  /** Opens the app with the named scenarios. Time runs at `speed` times real time. */
  openApp(scenarioNames?: string[], options?: { speed?: number; path?: string }): Promise<void>;
  /** Runs `callback` in the page, so it can use only its own two parameters. */
  controlPhone<Result, Argument = undefined>(
    callback: (phone: FakePhone, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result>;
  /** Runs simulated time at once. */
  advanceTime(durationMs: number): Promise<void>;
  /** Returns the previous speed. */
  setSpeed(speed: number): Promise<number>;
  terminateApp(): Promise<void>;
  /** A crash followed by a launch; storage and the simulated devices keep their state. */
  restartApp(): Promise<void>;
  /** The visible button with exactly this name, or one that matches the pattern. */
  getButton(name: string | RegExp): Locator;
  /** The first visible element with exactly this text, or text that matches the pattern. */
  getText(text: string | RegExp): Locator;
  openTab(name: "Home" | "History" | "Records" | "Settings"): Promise<void>;
}

export function createAppDriver(page: Page): AppDriver {
  async function getSimulation(): Promise<JSHandle<Simulation>> {
    const handle = await page.waitForFunction(
      () => {
        const { simulation, errorMessage } = simulationStore.getState();
        if (errorMessage !== null) throw new Error(errorMessage);
        return simulation;
      },
      undefined,
      { timeout: 120_000 },
    );
    return handle as JSHandle<Simulation>;
  }

  return {
    async openApp(scenarioNames = ["empty"], { speed = 1, path = "/" } = {}) {
      const query = new URLSearchParams({
        scenario: scenarioNames.join(","),
        speed: String(speed),
        now: START_TIME,
        panel: "off",
      });
      await page.goto(`${path}?${query}`);
      await getSimulation();
    },
    async controlPhone(callback, argument) {
      const phone = await (await getSimulation()).getProperty("phone");
      return phone.evaluate(callback as never, argument);
    },
    async advanceTime(durationMs) {
      const simulation = await getSimulation();
      await simulation.evaluate(({ clockDriver }, ms) => clockDriver.advanceTime(ms), durationMs);
    },
    async setSpeed(speed) {
      const simulation = await getSimulation();
      return simulation.evaluate(({ clockDriver }, newSpeed) => {
        const previousSpeed = clockDriver.getSpeed();
        clockDriver.setSpeed(newSpeed);
        return previousSpeed;
      }, speed);
    },
    terminateApp: () => page.evaluate(() => simulationStore.getState().terminateApp()),
    restartApp: () => page.evaluate(() => simulationStore.getState().restartApp()),
    getButton: (name) => page.getByRole("button", { name, exact: true }),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    openTab: (name) => page.getByRole("tab", { name }).click(),
  };
}
