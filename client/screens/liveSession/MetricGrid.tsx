import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import type { LiveSelector } from "@/hooks/useLiveValue";
import { spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";

import { FillingNumber } from "./FillingNumber";

interface MetricCellProps {
  label: string;
  selectText: LiveSelector;
  unit?: string;
  labelColor?: ColorToken;
  color?: ColorToken;
  testID?: string;
}

/** Holds "9,999" and its unit, so all cells have one font size for most of a session. */
const RESERVED_LENGTH = 6;
const MAX_NUMBER_HEIGHT = 56;

export function MetricCell(props: MetricCellProps): ReactElement {
  const { label, labelColor = "textMuted", ...numberProps } = props;
  return (
    <View accessible style={styles.cell}>
      <AppText variant="label" color={labelColor} numberOfLines={1}>
        {label}
      </AppText>
      <FillingNumber
        variant="numberLarge"
        reservedLength={RESERVED_LENGTH}
        maxHeight={MAX_NUMBER_HEIGHT}
        {...numberProps}
      />
    </View>
  );
}

/** Two `MetricCell`s. The rows of a card share its free height equally. */
export function MetricRow({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {left}
      <Divider variant="vertical" />
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  cell: {
    flex: 1,
    justifyContent: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
