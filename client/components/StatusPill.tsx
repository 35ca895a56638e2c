import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Pill } from "./Pill";

const TONE_COLORS = {
  neutral: "textSubtle",
  success: "success",
  warning: "personalBest",
  danger: "danger",
} satisfies Record<string, ColorToken>;

export type StatusTone = keyof typeof TONE_COLORS;

interface StatusPillProps {
  label: string;
  tone: StatusTone;
  /** Replaces the dot, and fills the whole pill with the tone's colour. */
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const toneColor = TONE_COLORS[tone];

  if (icon) {
    const color = tone === "warning" ? "textOnAccent" : "textInverse";
    const fill = tone === "warning" ? "goldFill" : toneColor;
    const leading = <Icon name={icon} size="small" color={color} />;
    return <Pill label={label} color={color} fill={fill} leading={leading} />;
  }
  const dot = <View style={[styles.dot, { backgroundColor: colors[toneColor] }]} />;
  return <Pill label={label} leading={dot} />;
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.capsule },
});
