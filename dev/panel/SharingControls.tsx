import type { ReactElement } from "react";

import { PanelSection, PanelSwitch, PanelText, type ControlsProps } from "./panelParts";

export function SharingControls({ phone: { sharing } }: ControlsProps): ReactElement {
  const item = sharing.sharedItems.at(-1);
  return (
    <PanelSection title="Share sheet">
      <PanelText>
        {item === undefined && "Nothing shared"}
        {item?.kind === "image" && `Image: ${item.title}`}
        {item?.kind === "text" && `Text: ${item.text}`}
        {item?.kind === "file" && `File: ${item.name}`}
      </PanelText>
      <PanelSwitch
        label="Sharing fails"
        value={sharing.isFailing()}
        onChange={sharing.setFailing}
      />
    </PanelSection>
  );
}
