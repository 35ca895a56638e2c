import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { createStylesHook } from "@/theme/createStylesHook";
import { radii, sizes, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

interface CardProps extends ViewProps {
  /** Tints the top left corner. For the one card of a screen that shows what is current. */
  highlighted?: boolean;
  padded?: boolean;
}

/** Clips its children to its rounded corners. */
export function Card({
  highlighted = false,
  padded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.card, padded && styles.padded, style]} {...viewProps}>
      {highlighted ? (
        <LinearGradient
          colors={[colors.cardAccentTint, colors.cardTop, colors.cardBottom]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      ) : (
        <LinearGradient colors={[colors.cardTop, colors.cardBottom]} style={styles.gradient} />
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.cardBottom,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  padded: { padding: spacing.lg },
  gradient: { ...StyleSheet.absoluteFill, zIndex: -1 },
}));
