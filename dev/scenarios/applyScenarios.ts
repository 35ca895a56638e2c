import type { FakePhone } from "@test/fakePhone";

import { HISTORY_SCENARIOS } from "./history";
import { homeScenarios } from "./home";
import { monitorScenarios } from "./monitor";
import type { ScenarioMap } from "./scenario";

export const SCENARIOS: ScenarioMap = {
  empty: { description: "No sessions and no source", setUpPhone() {} },
  ...monitorScenarios,
  ...HISTORY_SCENARIOS,
  ...homeScenarios,
};

export async function applyScenarios(phone: FakePhone, scenarioNames: string[]): Promise<void> {
  for (const name of scenarioNames) {
    const scenario = SCENARIOS[name];
    if (!scenario) {
      throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(", ")}`);
    }
    await scenario.setUpPhone(phone);
  }
}
