import type { FakePhone } from "@test/fakePhone";
import { skipOnboarding } from "@test/stores/seedStorage";

import { healthScenarios } from "./health";
import { historyScenarios } from "./history";
import { homeScenarios } from "./home";
import { leaderboardScenarios } from "./leaderboards";
import { monitorScenarios } from "./monitor";
import { proScenarios } from "./pro";
import type { ScenarioMap } from "./scenario";
import { watchScenarios } from "./watch";

export const SCENARIOS: ScenarioMap = {
  empty: { description: "No sessions and no source", setUpPhone() {} },
  firstLaunch: { description: "Starts at onboarding, which other scenarios skip", setUpPhone() {} },
  ...monitorScenarios,
  ...healthScenarios,
  ...historyScenarios,
  ...homeScenarios,
  ...watchScenarios,
  ...proScenarios,
  ...leaderboardScenarios,
};

export async function applyScenarios(phone: FakePhone, scenarioNames: string[]): Promise<void> {
  if (scenarioNames.length > 0 && !scenarioNames.includes("firstLaunch")) {
    await skipOnboarding(phone);
  }
  for (const name of scenarioNames) {
    const scenario = SCENARIOS[name];
    if (!scenario) {
      throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(", ")}`);
    }
    await scenario.setUpPhone(phone);
  }
}
