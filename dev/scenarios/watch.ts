import type { ScenarioMap } from "./scenario";

export const watchScenarios: ScenarioMap = {
  watch: {
    description: "A watch with Staka installed, in range",
    setUpPhone: (phone) => phone.watch.setPaired(true),
  },
};
