import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ThemeProvider } from "@/theme/ThemeProvider";

import { PANEL_COLORS } from "../panelParts";
import { DonePage } from "./DonePage";
import { LivePages } from "./LivePages";
import { StartPage } from "./StartPage";
import type { WatchPageProps } from "./watchParts";

function CurrentPage(props: WatchPageProps): ReactElement {
  const { kind, stats } = props.screen;
  if (!stats) return <StartPage {...props} />;
  return kind === "done" ? (
    <DonePage {...props} stats={stats} />
  ) : (
    <LivePages {...props} stats={stats} />
  );
}

/** Draws the reference controller's screen as the watch apps lay it out. */
export function WatchDisplay(props: WatchPageProps): ReactElement {
  return (
    <ThemeProvider preference="dark">
      <View role="group" aria-label="Watch display" style={styles.display}>
        <CurrentPage {...props} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  display: {
    alignSelf: "center",
    width: 226,
    height: 276,
    padding: 16,
    borderRadius: 52,
    borderWidth: 5,
    borderColor: PANEL_COLORS.control,
    backgroundColor: "#000000",
  },
});
