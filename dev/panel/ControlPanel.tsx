import { useEffect, useReducer, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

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
import { VoiceControls } from "./VoiceControls";
import { WatchControls } from "./WatchControls";
import type { Simulation } from "../simulation/simulationStore";

const REFRESH_INTERVAL_MS = 250;
const MIN_COLUMN_WIDTH = 320;
const SECTION_GAP = 12;

export function ControlPanel({ simulation }: { simulation: Simulation }): ReactElement {
  const { phone } = simulation;
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ScenarioControls simulation={simulation} />
      <View style={styles.columns}>
        <View style={styles.column}>
          <AthleteControls phone={phone} />
        </View>
        <View style={styles.column}>
          <PhoneControls simulation={simulation} />
        </View>
      </View>
      <View style={styles.columns}>
        <View style={styles.column}>
          <MonitorControls phone={phone} />
          <StrapControls phone={phone} />
          <HealthControls phone={phone} />
        </View>
        <View style={styles.column}>
          <WatchControls phone={phone} />
          <LeaderboardControls phone={phone} />
          <BillingControls phone={phone} />
          <StorageControls phone={phone} />
          <FileControls phone={phone} />
          <SharingControls phone={phone} />
          <VoiceControls phone={phone} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SECTION_GAP, padding: 24 },
  columns: { flexDirection: "row", flexWrap: "wrap", gap: SECTION_GAP },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH, gap: SECTION_GAP },
});
