import type { ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import type { LayoutProps } from "./layoutProps";
import { PANEL_COLORS } from "../panel/panelParts";

const PHONE_WIDTH = 390;
const PHONE_MAX_HEIGHT = 844;
const PHONE_RADIUS = 28;
const PANEL_MAX_WIDTH = 760;
const MARGIN = 24;

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The app in a phone-sized frame, with the panel beside it. */
export function SideBySideLayout({ app, panel }: LayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const phoneHeight = Math.min(PHONE_MAX_HEIGHT, height - 2 * MARGIN);
  const phoneFrame: Rectangle = {
    left: Math.max(MARGIN, (width - PHONE_WIDTH - PANEL_MAX_WIDTH) / 2),
    top: (height - phoneHeight) / 2,
    width: PHONE_WIDTH,
    height: phoneHeight,
  };
  return (
    <View style={styles.root}>
      <View style={[styles.phone, phoneFrame]}>{app}</View>
      <View style={[styles.panel, { marginLeft: phoneFrame.left + PHONE_WIDTH + MARGIN }]}>
        {panel}
      </View>
      {Platform.OS === "web" && <style>{createModalCss(phoneFrame)}</style>}
    </View>
  );
}

// react-native-web appends each Modal to the body. This confines it to the phone frame.
function createModalCss({ left, top, width, height }: Rectangle): string {
  return `
    body > div:has([aria-modal]) {
      position: fixed; left: ${left}px; top: ${top}px; width: ${width}px; height: ${height}px;
      border-radius: ${PHONE_RADIUS}px; contain: paint;
    }`;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PANEL_COLORS.background },
  phone: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: PHONE_RADIUS,
    boxShadow: `0 0 0 6px ${PANEL_COLORS.control}`,
  },
  panel: { flex: 1, maxWidth: PANEL_MAX_WIDTH },
});
