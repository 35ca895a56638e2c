import { launchStores } from "@test/stores/launchStores";

import type { ScenarioMap } from "./scenario";

export const proScenarios: ScenarioMap = {
  pro: {
    description: "A yearly Staka Pro subscription is active",
    async setUpPhone(phone) {
      phone.billing.setState({ activePlan: "yearly" });
      const { entitlement } = await launchStores(phone);
      await entitlement.getState().refresh();
    },
  },
};
