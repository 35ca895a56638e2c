import { useId, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { getPeakForce, getPeakFraction, type ForceCurve } from "@/domain/technique/forceCurve";
import { useTheme } from "@/theme/useTheme";

interface ForceCurvePlotProps {
  lastCurve: ForceCurve;
  averageCurve: ForceCurve | undefined;
  /** The force at the top grid line. */
  axisMaxLbf: number;
}

/** Keeps the lines and the peak marker inside the drawing. */
export const PLOT_INSET = 8;
export const GRID_FRACTIONS = [1, 0.5, 0];
export const AVERAGE_LINE = { strokeWidth: 2, strokeDasharray: "5 4" };
export const LAST_LINE = { strokeWidth: 4, strokeLinecap: "round" } as const;
const PEAK_RADIUS = 6;

export function ForceCurvePlot(props: ForceCurvePlotProps): ReactElement {
  const { lastCurve, averageCurve, axisMaxLbf } = props;
  const { colors } = useTheme();
  const gradientId = useId();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const getX = (driveFraction: number): number =>
    PLOT_INSET + driveFraction * (width - 2 * PLOT_INSET);
  const getY = (forceLbf: number): number =>
    PLOT_INSET + (1 - forceLbf / axisMaxLbf) * (height - 2 * PLOT_INSET);

  function buildLinePath(curve: ForceCurve): string {
    const lastIndex = Math.max(1, curve.length - 1);
    const points = curve.map((forceLbf, index) => `${getX(index / lastIndex)} ${getY(forceLbf)}`);
    return `M${points.join("L")}`;
  }

  const lastPath = buildLinePath(lastCurve);
  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.plot}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.42} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0.03} />
            </LinearGradient>
          </Defs>
          {GRID_FRACTIONS.map((fraction) => {
            const y = getY(fraction * axisMaxLbf);
            const x = getX(fraction);
            return (
              <Path
                key={fraction}
                d={`M${getX(0)} ${y}H${getX(1)}M${x} ${getY(0)}V${getY(axisMaxLbf)}`}
                stroke={colors.divider}
              />
            );
          })}
          <Path d={`${lastPath}V${getY(0)}H${getX(0)}Z`} fill={`url(#${gradientId})`} />
          {averageCurve && (
            <Path
              d={buildLinePath(averageCurve)}
              fill="none"
              stroke={colors.textMuted}
              {...AVERAGE_LINE}
            />
          )}
          <Path
            d={lastPath}
            fill="none"
            stroke={colors.accent}
            strokeLinejoin="round"
            {...LAST_LINE}
          />
          <Circle
            cx={getX(getPeakFraction(lastCurve))}
            cy={getY(getPeakForce(lastCurve))}
            r={PEAK_RADIUS}
            fill={colors.textPrimary}
            stroke={colors.accent}
            strokeWidth={3}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
});
