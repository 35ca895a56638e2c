import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { DARK_PALETTE, type ColorToken } from "@/theme/palettes";
import { fontFamilies } from "@/theme/typography";
import type { SimulatedWatch } from "@test/fakes/simulatedWatch";
import type { LiveStats } from "@watch/messages";
import type { WatchScreen } from "@watch/watchScreen";

// The app's text components follow the simulated phone's text size, so the watch has its own.

export interface WatchPageProps {
  watch: SimulatedWatch;
  screen: WatchScreen;
}

export interface SessionPageProps extends WatchPageProps {
  stats: LiveStats;
}

interface WatchTextProps {
  font?: keyof typeof fontFamilies;
  size?: number;
  color?: ColorToken;
  children: ReactNode;
}

export function WatchText(props: WatchTextProps): ReactElement {
  const { font = "regular", size = 13, color = "textMuted", children } = props;
  const style = { fontFamily: fontFamilies[font], fontSize: size, color: DARK_PALETTE[color] };
  return <Text style={style}>{children}</Text>;
}

interface WatchMetricProps {
  value: string;
  unit: string;
  size: number;
  color?: ColorToken;
}

export function WatchMetric({ value, unit, size, color }: WatchMetricProps): ReactElement {
  return (
    <View style={styles.metric}>
      <WatchText font="number" size={size} color={color ?? "textPrimary"}>
        {value}
      </WatchText>
      <WatchText>{unit}</WatchText>
    </View>
  );
}

interface WatchButtonProps {
  label: string;
  icon: IconName;
  /** Absent for an outlined button. */
  fill?: ColorToken;
  onPress(): void;
}

export function WatchButton({ label, icon, fill, onPress }: WatchButtonProps): ReactElement {
  const color = fill ? "textOnAccent" : "textPrimary";
  return (
    <Pressable
      role="button"
      aria-label={`${label} on the watch`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        fill ? { backgroundColor: DARK_PALETTE[fill] } : styles.outlinedButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Icon name={icon} color={color} />
      <WatchText font="strong" size={16} color={color}>
        {label}
      </WatchText>
    </Pressable>
  );
}

export function WatchPage(props: { isCentered?: boolean; children: ReactNode }): ReactElement {
  return <View style={[styles.page, props.isCentered && styles.centered]}>{props.children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "space-between" },
  centered: { alignItems: "center" },
  metric: { flexDirection: "row", alignItems: "baseline", gap: 4 },
  button: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    height: 54,
    borderRadius: 27,
  },
  outlinedButton: { borderWidth: 1, borderColor: DARK_PALETTE.controlBorder },
  pressedButton: { opacity: 0.6 },
});
