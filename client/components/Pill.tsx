import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

import { AppText } from "./AppText";

interface PillProps {
  label: string;
  color?: ColorToken;
  fill?: ColorToken;
  leading?: ReactNode;
}

/** A short label in a capsule. */
export function Pill({ label, color, fill = "controlFill", leading }: PillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {leading}
      <AppText variant="smallStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm - spacing.xxs,
    minHeight: sizes.pill,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
});
