import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { App } from "@/App";

import { FoldingLayout } from "./FoldingLayout";
import { SideBySideLayout } from "./SideBySideLayout";
import { ControlPanel } from "../panel/ControlPanel";
import { PANEL_COLORS, PanelText } from "../panel/panelParts";
import { simulationStore } from "../simulation/simulationStore";

const SIDE_BY_SIDE_MIN_WIDTH = 860;

export function DevRoot(): ReactElement {
  const simulation = useStore(simulationStore, (state) => state.simulation);
  const errorMessage = useStore(simulationStore, (state) => state.errorMessage);
  const { width } = useWindowDimensions();

  if (!simulation) return <StatusMessage text={errorMessage ?? "Setting up the simulation…"} />;

  const app = simulation.services ? (
    <App key={simulation.processId} services={simulation.services} />
  ) : (
    <StatusMessage text="The app is closed." />
  );
  if (!simulation.options.hasPanel) return app;

  const Layout = width >= SIDE_BY_SIDE_MIN_WIDTH ? SideBySideLayout : FoldingLayout;
  return <Layout app={app} panel={<ControlPanel simulation={simulation} />} />;
}

function StatusMessage({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.statusMessage}>
      <PanelText>{text}</PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  statusMessage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 24,
    backgroundColor: PANEL_COLORS.background,
  },
});
