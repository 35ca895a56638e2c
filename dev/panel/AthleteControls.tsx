import type { ReactElement } from "react";

import { formatDuration } from "@/format/durations";

import { PanelSection, PanelStepper, PanelSwitch, type ControlsProps } from "./panelParts";

export function AthleteControls({ phone: { athlete } }: ControlsProps): ReactElement {
  const effort = athlete.getEffort();
  return (
    <PanelSection title="Athlete">
      <PanelSwitch
        label="Skiing"
        value={athlete.isSkiing()}
        onChange={(isSkiing) => (isSkiing ? athlete.startSkiing() : athlete.stopSkiing())}
      />
      <PanelStepper
        label="Pace per 500 m"
        value={effort.paceSeconds}
        step={5}
        min={80}
        max={240}
        formatValue={formatDuration}
        onChange={(paceSeconds) => athlete.setEffort({ paceSeconds })}
      />
      <PanelStepper
        label="Strokes per minute"
        value={effort.spm}
        step={2}
        min={16}
        max={70}
        onChange={(spm) => athlete.setEffort({ spm })}
      />
      <PanelStepper
        label="Heart rate"
        value={effort.heartRate}
        step={4}
        min={80}
        max={200}
        onChange={(heartRate) => athlete.setEffort({ heartRate })}
      />
    </PanelSection>
  );
}
