import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, Switch, Text, View } from "react-native";

import type { FakePhone } from "@test/fakePhone";

export const PANEL_COLORS = {
  background: "#08090B",
  section: "#15181D",
  control: "#2B3139",
  text: "#E6E9ED",
  mutedText: "#A3ACB7",
};

/** The panel renders a few times a second, so a section reads the fakes' getters directly. */
export interface ControlsProps {
  phone: FakePhone;
}

export function PanelSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={props.title} style={styles.section}>
      <Text style={styles.title}>{props.title}</Text>
      {props.children}
    </View>
  );
}

export function PanelText({ children }: { children: ReactNode }): ReactElement {
  return <Text style={styles.mutedText}>{children}</Text>;
}

/** Lays out buttons in a line that wraps. */
export function PanelRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({ label, isSelected, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selectedButton,
        pressed && styles.pressedButton,
      ]}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{label}</Text>
    </Pressable>
  );
}

interface ValueProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function PanelSwitch({ label, value, onChange }: ValueProps<boolean>): ReactElement {
  return (
    <PanelRow>
      <Text style={[styles.text, styles.label]}>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </PanelRow>
  );
}

export function PanelChoice<Value extends string | number>(
  props: ValueProps<Value> & { options: readonly Value[] },
): ReactElement {
  return (
    <View style={styles.choice}>
      <Text style={[styles.text, styles.choiceLabel]}>{props.label}</Text>
      <View style={[styles.row, styles.options]}>
        {props.options.map((option) => (
          <PanelButton
            key={option}
            label={String(option)}
            isSelected={option === props.value}
            onPress={() => props.onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

interface PanelStepperProps extends ValueProps<number> {
  step: number;
  min: number;
  max: number;
  formatValue?(value: number): string;
}

export function PanelStepper(props: PanelStepperProps): ReactElement {
  const { label, value, step, min, max, onChange, formatValue = String } = props;
  return (
    <PanelRow>
      <Text style={[styles.text, styles.label]}>{label}</Text>
      <PanelButton label="−" onPress={() => onChange(Math.max(min, value - step))} />
      <Text style={[styles.text, styles.stepperValue]}>{formatValue(value)}</Text>
      <PanelButton label="+" onPress={() => onChange(Math.min(max, value + step))} />
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  section: {
    flexGrow: 1,

    gap: 8,
    padding: 12,
    borderRadius: 12,
    backgroundColor: PANEL_COLORS.section,
  },
  title: { color: PANEL_COLORS.text, fontSize: 14, fontWeight: "700" },
  text: { color: PANEL_COLORS.text, fontSize: 13 },
  mutedText: { color: PANEL_COLORS.mutedText, fontSize: 12 },
  label: { flex: 1 },
  choice: { flexDirection: "row", gap: 6 },
  choiceLabel: { width: 84, paddingTop: 7 },
  options: { flex: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.control,
  },
  selectedButton: { backgroundColor: PANEL_COLORS.text },
  pressedButton: { opacity: 0.6 },
  selectedText: { color: PANEL_COLORS.background },
  stepperValue: { minWidth: 56, textAlign: "center" },
});
