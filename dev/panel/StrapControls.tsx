import type { ReactElement } from "react";

import {
  PanelChoice,
  PanelSection,
  PanelSwitch,
  PanelText,
  type ControlsProps,
} from "./panelParts";

export function StrapControls({ phone: { strap } }: ControlsProps): ReactElement {
  return (
    <PanelSection title="Heart rate strap">
      <PanelText>
        {strap.name}: {strap.isConnected() ? "connected" : "not connected"}
      </PanelText>
      <PanelChoice
        label="Fault"
        options={["none", "outOfRange", "silent"] as const}
        value={strap.getFault()}
        onChange={strap.setFault}
      />
      <PanelSwitch label="Skin contact" value={strap.hasContact()} onChange={strap.setContact} />
    </PanelSection>
  );
}
