import type { ReactElement } from "react";

import { PanelSection, PanelText, type ControlsProps } from "./panelParts";

const SHOWN_UTTERANCE_COUNT = 3;

export function VoiceControls({ phone }: ControlsProps): ReactElement {
  const { background, speech } = phone;
  const recentTexts = speech.spokenTexts.slice(-SHOWN_UTTERANCE_COUNT);
  return (
    <PanelSection title="Voice and background">
      <PanelText>
        Background service {background.isSessionActive() ? "running" : "stopped"} · Screen{" "}
        {background.isKeepingAwake() ? "kept awake" : "may lock"} · Music{" "}
        {speech.isDucking() ? "lowered" : "at full volume"}
      </PanelText>
      <PanelText>{recentTexts.map((text) => `“${text}”`).join("\n") || "Nothing spoken"}</PanelText>
    </PanelSection>
  );
}
