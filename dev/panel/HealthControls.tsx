import type { ReactElement } from "react";

import { HEALTH_ACCESS_LEVELS } from "@/domain/health/healthAccess";
import { HEALTH_FAULTS } from "@test/fakes/fakeHealthService";

import {
  PanelChoice,
  PanelSection,
  PanelSwitch,
  PanelText,
  type ControlsProps,
} from "./panelParts";

const RINGS = { moveKcal: 310, moveGoalKcal: 600, exerciseMinutes: 12, exerciseGoalMinutes: 45 };

const READINGS = [
  { label: "Heart rate of 142 bpm", field: "heartRateBpm", value: 142 },
  { label: "Weight of 82 kg", field: "weightKg", value: 82 },
  { label: "A watch measures 12 kcal a minute", field: "watchKcalPerMinute", value: 12 },
  { label: "Activity rings", field: "rings", value: RINGS },
] as const;

export function HealthControls({ phone: { health } }: ControlsProps): ReactElement {
  const state = health.getState();
  const workouts = health.listWorkouts();
  return (
    <PanelSection title="Health store">
      <PanelChoice
        label="Access"
        options={HEALTH_ACCESS_LEVELS}
        value={state.access}
        onChange={(access) => health.setState({ access })}
      />
      <PanelChoice
        label="Next request"
        options={["granted", "partial", "denied"] as const}
        value={state.requestResult}
        onChange={(requestResult) => health.setState({ requestResult })}
      />
      <PanelChoice
        label="Fault"
        options={HEALTH_FAULTS}
        value={state.fault}
        onChange={(fault) => health.setState({ fault })}
      />
      {READINGS.map(({ label, field, value }) => (
        <PanelSwitch
          key={field}
          label={label}
          value={state[field] !== null}
          onChange={(isOn) => health.setState({ [field]: isOn ? value : null })}
        />
      ))}
      <PanelText>The app reads access, weight and rings on returning to the foreground.</PanelText>
      <PanelText>Workouts: {workouts.length}</PanelText>
      {workouts.map(({ sessionId, startMs, distanceM, kcal, heartRatesBpm }) => (
        <PanelText key={sessionId}>
          {new Date(startMs).toLocaleString()}: {Math.round(distanceM)} m, {Math.round(kcal)} kcal,{" "}
          {heartRatesBpm.length} heart rates
        </PanelText>
      ))}
    </PanelSection>
  );
}
