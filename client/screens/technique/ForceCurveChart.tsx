import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path, type PathProps } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { getPeakForce, getPeakFraction, type ForceCurve } from "@/domain/technique/forceCurve";
import { formatInteger } from "@/format/numbers";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import {
  AVERAGE_LINE,
  ForceCurvePlot,
  GRID_FRACTIONS,
  LAST_LINE,
  PLOT_INSET,
} from "./ForceCurvePlot";
import { useForceUnit } from "./useForceUnit";

interface ForceCurveChartProps {
  lastCurve: ForceCurve;
  averageCurve: ForceCurve | undefined;
}

/** The axis ends this far above the average peak, so that ordinary strokes do not rescale it. */
const AXIS_HEADROOM = 1.15;
const FORCE_AXIS_WIDTH = 36;
const DRIVE_POSITIONS = ["start", "middle", "finish"] as const;

function LegendEntry({ label, ...lineProps }: { label: string } & PathProps): ReactElement {
  return (
    <View style={styles.legendEntry}>
      <Svg width={18} height={4}>
        <Path d="M2 2H16" {...lineProps} />
      </Svg>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

/** The plot with its legend, axes and text summary. */
export function ForceCurveChart({ lastCurve, averageCurve }: ForceCurveChartProps): ReactElement {
  const { t } = useTranslation("technique");
  const { colors } = useTheme();
  const { label: unit, unitsPerLbf, axisStep } = useForceUnit();
  const lastPeak = getPeakForce(lastCurve) * unitsPerLbf;
  const averagePeak = getPeakForce(averageCurve ?? lastCurve) * unitsPerLbf;
  const highestForce = Math.max(lastPeak, averagePeak * AXIS_HEADROOM, axisStep);
  const axisMax = Math.ceil(highestForce / axisStep) * axisStep;
  const summary = t("curve.summary", {
    unit,
    lastPeak: formatInteger(lastPeak),
    averagePeak: formatInteger(averagePeak),
    percent: Math.round(getPeakFraction(lastCurve) * 100),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.header}>
        <AppText variant="captionStrong" color="accentText" style={styles.title}>
          {t("curve.title", { unit })}
        </AppText>
        <LegendEntry label={t("curve.last")} stroke={colors.accent} {...LAST_LINE} />
        <LegendEntry label={t("curve.average")} stroke={colors.textMuted} {...AVERAGE_LINE} />
      </View>
      <View style={styles.plotRow}>
        <View style={styles.forceAxis}>
          {GRID_FRACTIONS.map((fraction) => (
            <AppText key={fraction} variant="caption" color="textSubtle" align="right">
              {formatInteger(fraction * axisMax)}
            </AppText>
          ))}
        </View>
        <ForceCurvePlot
          lastCurve={lastCurve}
          averageCurve={averageCurve}
          axisMaxLbf={axisMax / unitsPerLbf}
        />
      </View>
      <View style={styles.driveAxis}>
        {DRIVE_POSITIONS.map((position) => (
          <AppText key={position} variant="caption" color="textSubtle">
            {t(`curve.${position}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, padding: spacing.sm },
  header: { flexDirection: "row", gap: spacing.md, padding: spacing.sm, paddingTop: spacing.xs },
  title: { flex: 1 },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  plotRow: { flex: 1, flexDirection: "row" },
  forceAxis: { width: FORCE_AXIS_WIDTH, justifyContent: "space-between" },
  driveAxis: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginLeft: FORCE_AXIS_WIDTH,
    paddingHorizontal: PLOT_INSET,
  },
});
