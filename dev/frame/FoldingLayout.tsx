import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { LayoutProps } from "./layoutProps";
import { PANEL_COLORS, PanelText } from "../panel/panelParts";

/** The app at full size, with a handle on the right edge that unfolds the panel over it. */
export function FoldingLayout({ app, panel }: LayoutProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.root}>
      {app}
      {isOpen && <View style={styles.panel}>{panel}</View>}
      <Pressable
        role="button"
        aria-label={isOpen ? "Close the control panel" : "Open the control panel"}
        hitSlop={{ left: 12 }}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <PanelText>{isOpen ? "›" : "‹"}</PanelText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  panel: {
    position: "absolute",
    inset: 0,
    paddingVertical: 40,
    backgroundColor: PANEL_COLORS.background,
  },
  handle: {
    position: "absolute",
    right: 0,
    top: "45%",
    width: 14,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PANEL_COLORS.control,
    opacity: 0.7,
  },
});
