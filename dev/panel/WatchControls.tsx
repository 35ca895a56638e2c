import type { ReactElement } from "react";

import { encodeMessage } from "@watch/messages";
import { WRISTS } from "@watch/strokeDetector";
import { PROTOCOL_VERSION } from "@watch/wireFormat";

import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelSwitch,
  PanelText,
  type ControlsProps,
} from "./panelParts";
import { WatchDisplay } from "./watch/WatchDisplay";

const TRUNCATED_MESSAGE = encodeMessage({ type: "contextRequest" }, 1).slice(0, -1);
const NEWER_MESSAGE = JSON.stringify({ version: PROTOCOL_VERSION + 1 });

export function WatchControls({ phone: { watch } }: ControlsProps): ReactElement {
  return (
    <PanelSection title="Watch">
      <PanelSwitch label="Paired" value={watch.isPaired()} onChange={watch.setPaired} />
      {watch.isPaired() && (
        <>
          <WatchDisplay watch={watch} screen={watch.getScreen()} />
          <PanelText>Last haptic: {watch.getHaptics().at(-1) ?? "none"}</PanelText>
          <PanelSwitch label="In range" value={watch.isInRange()} onChange={watch.setInRange} />
          <PanelChoice
            label="Worn on"
            options={WRISTS}
            value={watch.getWrist()}
            onChange={watch.setWrist}
          />
          <PanelRow>
            <PanelButton
              label="Send a malformed message"
              onPress={() => watch.transport.receiveText(TRUNCATED_MESSAGE)}
            />
            <PanelButton
              label="Send a newer version"
              onPress={() => watch.transport.receiveText(NEWER_MESSAGE)}
            />
          </PanelRow>
        </>
      )}
    </PanelSection>
  );
}
