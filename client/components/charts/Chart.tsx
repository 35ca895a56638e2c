import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import { spacing } from "@/theme/metrics";
import { getTypeStyle, NUMBER_GLYPH_WIDTH_EM } from "@/theme/typography";

import { ChartCanvas } from "./ChartCanvas";
import type { ChartCursor, ChartModel } from "./chartModel";
import { CursorOverlay } from "./CursorOverlay";

interface ChartProps {
  model: ChartModel;
  /** The height between the axes, without labels. */
  plotHeight: number;
  /** Without it the chart ignores touches. */
  cursor?: ChartCursor;
}

/** Room for "2:05" on each y axis, which aligns the plots of stacked charts. */
const MIN_Y_LABEL_LENGTH = 4;

/** Draws series against two labelled axes, at the width of its parent. */
export function Chart({ model, plotHeight, cursor }: ChartProps): ReactElement {
  const { xAxis, yAxis } = model;
  const [width, setWidth] = useState(0);
  const viewRef = useRef<View>(null);
  // `onLayout` arrives after the first frame, which would then show an empty chart.
  useLayoutEffect(() => {
    setWidth(viewRef.current?.getBoundingClientRect().width ?? 0);
  }, []);
  const { fontSize, lineHeight } = getTypeStyle("caption", useFontScale());
  const glyphWidth = fontSize * NUMBER_GLYPH_WIDTH_EM;
  const yLabelLength = Math.max(
    MIN_Y_LABEL_LENGTH,
    ...yAxis.ticks.map(({ label }) => label.length),
  );
  const plotLeft = yLabelLength * glyphWidth + spacing.sm;
  const plotTop = lineHeight / 2;
  const xLabelHeight = xAxis.ticks.length > 0 ? lineHeight : 0;
  const plot = useMemo(
    () => ({ width: width - plotLeft - spacing.xs, height: plotHeight, xAxis, yAxis }),
    [plotHeight, plotLeft, width, xAxis, yAxis],
  );
  const placement = { plot, plotLeft, plotTop };

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={model.summary}
      // A screen that is hidden behind another one measures 0, and keeps its drawing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={{ height: plotTop + plotHeight + spacing.sm + xLabelHeight }}
    >
      {width > 0 && <ChartCanvas model={model} glyphWidth={glyphWidth} {...placement} />}
      {width > 0 && cursor && (
        <CursorOverlay cursor={cursor} layers={model.layers} {...placement} />
      )}
    </View>
  );
}
