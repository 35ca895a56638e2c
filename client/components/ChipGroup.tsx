import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/metrics";

import { Icon, type IconName } from "./Icon";
import { Pill } from "./Pill";
import { PressableOpacity } from "./PressableOpacity";

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among chips, which wrap onto further lines. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "textInverse" : "textPrimary";
        return (
          <PressableOpacity
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          >
            <Pill
              label={option.label}
              color={color}
              fill={isSelected ? "textPrimary" : "controlFill"}
              leading={option.icon && <Icon name={option.icon} size="small" color={color} />}
            />
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  chip: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
