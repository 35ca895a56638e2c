import type { ReactElement } from "react";

import { PanelButton, PanelRow, PanelSection, PanelText } from "./panelParts";
import { SCENARIOS } from "../scenarios/applyScenarios";
import { erasePersistentStorage } from "../simulation/persistentStorage";
import { simulationStore, type Simulation } from "../simulation/simulationStore";

export function ScenarioControls({ simulation }: { simulation: Simulation }): ReactElement {
  const selectedNames = simulation.options.scenarioNames;

  function loadScenarios(scenarioNames: string[]): void {
    void simulationStore.getState().startSimulation({ ...simulation.options, scenarioNames });
  }

  function toggleScenario(name: string): void {
    const otherNames = selectedNames.filter((selectedName) => selectedName !== name);
    loadScenarios(selectedNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  async function erasePhone(): Promise<void> {
    await erasePersistentStorage();
    loadScenarios([]);
  }

  return (
    <PanelSection title="Scenarios">
      <PanelText>
        Start with paired and twelveWeeks. Scenarios combine and run in memory; without one, data
        survives a reload.
      </PanelText>
      <PanelRow>
        {Object.keys(SCENARIOS).map((name) => (
          <PanelButton
            key={name}
            label={name}
            isSelected={selectedNames.includes(name)}
            onPress={() => toggleScenario(name)}
          />
        ))}
        <PanelButton label="Erase the phone" onPress={erasePhone} />
      </PanelRow>
      {selectedNames.map((name) => (
        <PanelText key={name}>
          {name}: {SCENARIOS[name]?.description}
        </PanelText>
      ))}
    </PanelSection>
  );
}
