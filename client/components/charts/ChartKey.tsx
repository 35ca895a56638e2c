import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { LINE_WIDTH, MARKER_DASH_PATTERN, type ChartLayer } from "./chartModel";
import { AppText } from "../AppText";

interface ChartKeyProps extends Pick<ChartLayer, "color" | "dashPattern"> {
  symbol: keyof typeof SYMBOLS;
  label: string;
}

const HEIGHT = 12;

const SYMBOLS = {
  line: { width: 26, d: "M1 6H25", strokeWidth: LINE_WIDTH, strokeLinecap: "round" },
  dot: { width: 8, d: "M4 6h0", strokeWidth: 8, strokeLinecap: "round" },
  band: { width: 12, d: "M0 6H12", strokeWidth: HEIGHT },
  marker: { width: 4, d: "M2 0V12", strokeDasharray: MARKER_DASH_PATTERN },
} as const;

/** One entry of a legend: a sample of what the chart draws, and its meaning. */
export function ChartKey({ symbol, color, dashPattern, label }: ChartKeyProps): ReactElement {
  const { colors } = useTheme();
  const { width, ...pathProps } = SYMBOLS[symbol];
  return (
    <View style={styles.key}>
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Path stroke={colors[color]} strokeDasharray={dashPattern} {...pathProps} />
      </Svg>
      <AppText variant="captionStrong" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function ChartLegend({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.legend}>{children}</View>;
}

const styles = StyleSheet.create({
  key: { flexDirection: "row", alignItems: "center", gap: spacing.sm - spacing.xxs },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
});
