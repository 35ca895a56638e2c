import type { ReactElement } from "react";

import type { MonitorProgram } from "@test/fakes/monitor/workoutCounters";

import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelSwitch,
  PanelText,
  type ControlsProps,
} from "./panelParts";

const PROGRAMS: Record<string, MonitorProgram | null> = {
  "Menu (reset)": null,
  "2,000 m": { goal: { unit: "meters", amount: 2000 } },
  "4 × 250 m, 30 s rest": {
    goal: { unit: "meters", amount: 250 },
    intervals: { count: 4, restSeconds: 30 },
  },
};

/** Controls the connected monitor, or the nearer one while neither is connected. */
export function MonitorControls({ phone }: ControlsProps): ReactElement {
  const { bluetooth, distantMonitor } = phone;
  const monitor = distantMonitor.isConnected() ? distantMonitor : phone.monitor;
  const reading = monitor.getReading();
  return (
    <PanelSection title="Monitor">
      <PanelText>
        {monitor.getName()}: {monitor.isConnected() ? "connected" : "not connected"},{" "}
        {reading.phase}, {Math.floor(reading.distanceM)} m
      </PanelText>
      <PanelChoice
        label="Bluetooth"
        options={["ready", "poweredOff", "unauthorized", "unsupported", "locationOff"] as const}
        value={bluetooth.getCurrentState()}
        onChange={bluetooth.setState}
      />
      <PanelChoice
        label="Fault"
        options={["none", "outOfRange", "silent"] as const}
        value={monitor.getFault()}
        onChange={(fault) =>
          [phone.monitor, distantMonitor].forEach((machine) => machine.setFault(fault))
        }
      />
      <PanelChoice
        label="Model"
        options={
          [
            "pm5",
            "pm5OldFirmware",
            "pm5Multiplexed",
            "pm5Rower",
            "pm5Bike",
            "ftmsRower",
            "ftmsCrossTrainer",
          ] as const
        }
        value={monitor.getModel()}
        onChange={monitor.setModel}
      />
      <PanelSwitch
        label="Sends heart rate"
        value={reading.heartRate !== null}
        onChange={monitor.setHasHeartRate}
      />
      <PanelRow>
        <PanelButton label="Drop the link" onPress={monitor.dropLink} />
        {Object.entries(PROGRAMS).map(([label, program]) => (
          <PanelButton key={label} label={label} onPress={() => monitor.programWorkout(program)} />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
