import type { ReactElement } from "react";

import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelSwitch,
  PanelText,
} from "./panelParts";
import { simulationStore, type Simulation } from "../simulation/simulationStore";

export function PhoneControls({ simulation }: { simulation: Simulation }): ReactElement {
  const { phone, clockDriver } = simulation;
  const { restartApp, terminateApp } = simulationStore.getState();
  return (
    <PanelSection title="Phone">
      <PanelChoice
        label="Time speed"
        options={[0, 1, 5, 20, 60]}
        value={clockDriver.getSpeed()}
        onChange={clockDriver.setSpeed}
      />
      <PanelChoice
        label="Text size"
        options={[1, 1.3, 2]}
        value={phone.device.getFontScale()}
        onChange={phone.device.setFontScale}
      />
      <PanelSwitch
        label="App in the foreground"
        value={phone.lifecycle.isForeground()}
        onChange={phone.lifecycle.setForeground}
      />
      <PanelRow>
        <PanelButton label="Restart the app" onPress={restartApp} />
        <PanelButton label="Terminate the app" onPress={terminateApp} />
      </PanelRow>
      <PanelText>Last opened link: {phone.links.openedPages.at(-1) ?? "none"}</PanelText>
    </PanelSection>
  );
}
