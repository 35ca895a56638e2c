import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "@/theme/createStylesHook";
import { radii, spacing } from "@/theme/metrics";

import { AppText } from "./AppText";

export interface Bar {
  value: number;
  /** Beneath the bar. It can be wider than the bar when the adjacent labels are empty. */
  label: string;
  /** An extra line between the bar and its label. */
  valueLabel?: string;
  isCurrent?: boolean;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The chart's content in words, for screen readers. */
  summary: string;
}

const TRACK_HEIGHT = 52;
const MAX_BAR_WIDTH = 30;
const MIN_BAR_HEIGHT = 6;
const LABEL_WIDTH = 64;

function getBarHeight(value: number, maxValue: number): number {
  return value > 0 ? Math.max((value / maxValue) * TRACK_HEIGHT, MIN_BAR_HEIGHT) : 0;
}

/** One bar per day or week, scaled to the largest. */
export function BarChart({ bars, summary }: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...bars.map((bar) => bar.value));

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map(({ value, label, valueLabel, isCurrent }, index) => (
        <View key={index} style={styles.column}>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                isCurrent && styles.currentBar,
                { height: getBarHeight(value, maxValue) },
              ]}
            />
          </View>
          <View style={styles.labels}>
            {valueLabel !== undefined && <AppText variant="caption">{valueLabel}</AppText>}
            <AppText
              variant={isCurrent ? "captionStrong" : "caption"}
              color={isCurrent ? "textPrimary" : "textMuted"}
            >
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: "row", justifyContent: "space-between", gap: spacing.xs },
  column: { flex: 1, maxWidth: MAX_BAR_WIDTH, alignItems: "center", gap: spacing.xs },
  track: {
    alignSelf: "stretch",
    height: TRACK_HEIGHT,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: radii.bar,
    backgroundColor: colors.controlFill,
  },
  bar: { borderRadius: radii.bar, backgroundColor: colors.textPrimary },
  currentBar: { backgroundColor: colors.accent },
  labels: { width: LABEL_WIDTH, alignItems: "center" },
}));
