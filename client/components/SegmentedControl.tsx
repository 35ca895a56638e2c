import type { ReactElement } from "react";
import { View } from "react-native";

import { useHaptics } from "@/hooks/useHaptics";
import { createStylesHook } from "@/theme/createStylesHook";
import { radii, sizes, spacing } from "@/theme/metrics";

import { AppText } from "./AppText";
import { PressableOpacity } from "./PressableOpacity";

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Narrower segments, for the trailing end of a row. */
  compact?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  compact = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const haptics = useHaptics();

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    haptics.playPattern("selection");
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableOpacity
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, compact && styles.compact, isSelected && styles.selected]}>
              <AppText
                variant="buttonSmall"
                color={isSelected ? "textInverse" : "textMuted"}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: "row", borderRadius: radii.capsule, backgroundColor: colors.controlFill },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.capsule,
  },
  compact: { paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.textPrimary },
}));
