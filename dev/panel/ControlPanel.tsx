import { useEffect, useReducer, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { Simulation } from "../simulationStore";
import { PhoneControls } from "./PhoneControls";
import { ScenarioControls } from "./ScenarioControls";

const REFRESH_INTERVAL_MS = 250;

export function ControlPanel({ simulation }: { simulation: Simulation }): ReactElement {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <ScrollView contentContainerStyle={styles.sections}>
      <PhoneControls simulation={simulation} />
      <ScenarioControls simulation={simulation} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { flexDirection: "row", flexWrap: "wrap", gap: 12, padding: 24 },
});
