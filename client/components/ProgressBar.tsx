import type { ReactElement } from "react";
import { View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";

import { createStylesHook } from "@/theme/createStylesHook";
import { radii, spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  /** Without a label the bar is decorative and hidden from screen readers. */
  label?: string;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = "accent",
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  const accessibilityProps: ViewProps =
    label === undefined
      ? { "aria-hidden": true }
      : {
          accessible: true,
          role: "progressbar",
          "aria-label": label,
          "aria-valuemin": 0,
          "aria-valuemax": 100,
          "aria-valuenow": Math.round(percent),
        };
  return (
    <View {...accessibilityProps} style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.capsule,
    backgroundColor: colors.controlFill,
  },
  fill: { height: "100%", borderRadius: radii.capsule },
}));
