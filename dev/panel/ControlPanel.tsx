import { useEffect, useReducer, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AthleteControls } from "./AthleteControls";
import { BillingControls } from "./BillingControls";
import { FileControls } from "./FileControls";
import { HealthControls } from "./HealthControls";
import { LeaderboardControls } from "./LeaderboardControls";
import { MonitorControls } from "./MonitorControls";
import { PhoneControls } from "./PhoneControls";
import { ScenarioControls } from "./ScenarioControls";
import { SharingControls } from "./SharingControls";
import { StorageControls } from "./StorageControls";
import { StrapControls } from "./StrapControls";
import type { Simulation } from "../simulationStore";
import { VoiceControls } from "./VoiceControls";
import { WatchControls } from "./WatchControls";

const REFRESH_INTERVAL_MS = 250;

export function ControlPanel({ simulation }: { simulation: Simulation }): ReactElement {
  const { phone } = simulation;
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <ScrollView contentContainerStyle={styles.sections}>
      <AthleteControls phone={phone} />
      <PhoneControls simulation={simulation} />
      <MonitorControls phone={phone} />
      <WatchControls phone={phone} />
      <HealthControls phone={phone} />
      <SharingControls phone={phone} />
      <BillingControls phone={phone} />
      <LeaderboardControls phone={phone} />
      <StrapControls phone={phone} />
      <FileControls phone={phone} />
      <StorageControls phone={phone} />
      <VoiceControls phone={phone} />
      <ScenarioControls simulation={simulation} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { flexDirection: "row", flexWrap: "wrap", gap: 12, padding: 24 },
});
