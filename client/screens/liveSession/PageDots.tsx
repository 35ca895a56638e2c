import type { ReactElement } from "react";
import { View } from "react-native";

import { PressableOpacity } from "@/components/PressableOpacity";
import { createStylesHook } from "@/theme/createStylesHook";
import { radii, sizes, spacing } from "@/theme/metrics";

interface PageDotsProps {
  labels: string[];
  currentIndex: number;
  onSelect(index: number): void;
}

const DOT_SIZE = 6;

export function PageDots({ labels, currentIndex, onSelect }: PageDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.row}>
      {labels.map((label, index) => (
        <PressableOpacity
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={index === currentIndex}
          onPress={() => onSelect(index)}
          style={[styles.button, index === 0 && styles.firstButton]}
        >
          <View style={[styles.dot, index === currentIndex && styles.currentDot]} />
        </PressableOpacity>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The touch targets overlap the cards above and below, so the row takes only a dot's height.
  row: {
    zIndex: 1,
    flexDirection: "row",
    alignSelf: "center",
    marginVertical: (DOT_SIZE - sizes.touchTarget) / 2 - spacing.xxs,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  },
  firstButton: { alignItems: "flex-end" },
  dot: {
    width: spacing.lg,
    height: DOT_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.controlBorder,
  },
  currentDot: { width: spacing.xl, backgroundColor: colors.accent },
}));
