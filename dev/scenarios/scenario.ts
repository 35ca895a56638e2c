import type { FakePhone } from "@test/fakePhone";

/** A starting state. It is set up before the app launches, and can be combined with others. */
export interface Scenario {
  description: string;
  setUpPhone(phone: FakePhone): void | Promise<void>;
}

/** Keyed by the name used in the `scenario` URL parameter. */
export type ScenarioMap = Record<string, Scenario>;
