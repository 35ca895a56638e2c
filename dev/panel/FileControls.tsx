import type { ReactElement } from "react";

import { buildSampleLogbook } from "@test/builders/logbook";
import { FILE_FAULTS } from "@test/fakes/fakeFiles";

import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelSwitch,
  PanelText,
  type ControlsProps,
} from "./panelParts";

const SLOW_DELAY_MS = 200;

export function FileControls({ phone: { files, clock } }: ControlsProps): ReactElement {
  const nextName = files.getNextPick()?.[0]?.name;

  function offerSampleLogbook(): void {
    const content = buildSampleLogbook(clock.getEpochMs());
    files.setNextPick([{ name: "concept2-season-sample.csv", content }]);
  }

  return (
    <PanelSection title="Files">
      <PanelText>
        {nextName ? `The picker will return ${nextName}` : "The picker is the browser's chooser"}
      </PanelText>
      <PanelRow>
        <PanelButton label="Pick a sample logbook next" onPress={offerSampleLogbook} />
      </PanelRow>
      <PanelChoice
        label="Fault"
        options={FILE_FAULTS}
        value={files.getFault()}
        onChange={files.setFault}
      />
      <PanelSwitch
        label="Slow files"
        value={files.getDelayMs() > 0}
        onChange={(isSlow) => files.setDelayMs(isSlow ? SLOW_DELAY_MS : 0)}
      />
    </PanelSection>
  );
}
