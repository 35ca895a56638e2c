import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { getValueAt } from "@/domain/analysis/series";
import { createStylesHook } from "@/theme/createStylesHook";
import { radii, sizes, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import type { ChartCursor, ChartLayer } from "./chartModel";
import { scaleX, scaleY, unscaleX, type Plot } from "./geometry";

interface CursorOverlayProps {
  cursor: ChartCursor;
  layers: readonly ChartLayer[];
  plot: Plot;
  plotLeft: number;
  plotTop: number;
}

/** The first of these distances that a finger covers decides between cursor and scrolling. */
const DRAG_DISTANCE = 6;
const SCROLL_DISTANCE = 10;

/** A tap this close to the cursor hides it. */
const HIDE_DISTANCE = 12;
const DOT_DIAMETER = 12;

/** A sideways drag or a tap places the cursor, which then stays while the screen scrolls. */
export function CursorOverlay({
  cursor: { x, onChange },
  layers,
  plot,
  plotLeft,
  plotTop,
}: CursorOverlayProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const left = x === null ? null : scaleX(plot, x);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
      .onUpdate((event) => onChange(unscaleX(plot, event.x)));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SCROLL_DISTANCE)
      .onStart((event) => {
        const isOnCursor = left !== null && Math.abs(event.x - left) <= HIDE_DISTANCE;
        onChange(isOnCursor ? null : unscaleX(plot, event.x));
      });
    return Gesture.Race(drag, tap);
  }, [left, onChange, plot]);

  const dots = layers.flatMap(({ series, shape, color }, index) => {
    const value = x === null || shape === "bars" ? NaN : getValueAt(series, x);
    return Number.isNaN(value) ? [] : { index, top: scaleY(plot, value), color };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.overlay, { left: plotLeft, top: plotTop }]}>
        {left !== null && (
          <View style={[styles.line, { left, height: plot.height }]} testID="chart-cursor">
            {dots.map(({ index, top, color }) => (
              <View key={index} style={[styles.dot, { top, backgroundColor: colors[color] }]} />
            ))}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: "absolute", right: 0, bottom: 0 },
  line: {
    position: "absolute",
    width: sizes.border,
    backgroundColor: colors.textMuted,
    pointerEvents: "none",
  },
  dot: {
    position: "absolute",
    left: (sizes.border - DOT_DIAMETER) / 2,
    marginTop: -DOT_DIAMETER / 2,
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: radii.capsule,
    borderWidth: spacing.xxs,
    borderColor: colors.cardBottom,
  },
}));
