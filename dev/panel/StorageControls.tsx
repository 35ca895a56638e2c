import type { ReactElement } from "react";

import { STORAGE_FAULTS } from "@test/fakes/fakeStorage";

import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelText,
  type ControlsProps,
} from "./panelParts";

export function StorageControls({ phone: { storage } }: ControlsProps): ReactElement {
  function corruptLastKey(prefix: string): void {
    const key = [...storage.entries.keys()].filter((name) => name.startsWith(prefix)).at(-1);
    if (key) storage.entries.set(key, "{corrupt");
  }

  return (
    <PanelSection title="Storage">
      <PanelChoice
        label="Fault"
        options={STORAGE_FAULTS}
        value={storage.getFault()}
        onChange={storage.setFault}
      />
      <PanelRow>
        <PanelButton label="Corrupt a week" onPress={() => corruptLastKey("history:page:")} />
        <PanelButton label="Corrupt samples" onPress={() => corruptLastKey("history:timeline:")} />
      </PanelRow>
      <PanelText>{storage.entries.size} keys. Restart the app to read a corrupt value.</PanelText>
    </PanelSection>
  );
}
