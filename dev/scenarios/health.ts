import type { ScenarioMap } from "./scenario";

export const healthScenarios: ScenarioMap = {
  healthConnected: {
    description: "Health access is granted, with a live heart rate",
    setUpPhone: (phone) => phone.health.setState({ access: "granted" }),
  },
};
