import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

import { spacing } from "@/theme/metrics";
import { fontFamilies } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { MARKER_DASH_PATTERN, type ChartModel } from "./chartModel";
import { placeXLabels, scaleX, scaleY, type Plot } from "./geometry";
import { LayerShape } from "./LayerShape";
import { AppText } from "../AppText";

interface ChartCanvasProps {
  model: ChartModel;
  plot: Plot;
  /** The distance from the chart's top left corner to the plot's. */
  plotLeft: number;
  plotTop: number;
  glyphWidth: number;
}

/** Everything but the cursor, so that a moving finger draws none of it again. */
export const ChartCanvas = memo(function ChartCanvas({
  model: { layers, bands = [], markers = [], yAxis },
  plot,
  plotLeft,
  plotTop,
  glyphWidth,
}: ChartCanvasProps): ReactElement {
  const { colors } = useTheme();
  const gridPath = yAxis.ticks
    .map(({ value }) => `M0 ${scaleY(plot, value)}H${plot.width}`)
    .join("");
  const markerPath = markers.map((x) => `M${scaleX(plot, x)} 0V${plot.height}`).join("");

  return (
    <>
      <Svg aria-hidden width="100%" height="100%">
        <G transform={`translate(${plotLeft} ${plotTop})`}>
          {bands.map(({ min, max }) => (
            <Rect
              key={min}
              x={scaleX(plot, min)}
              width={scaleX(plot, max) - scaleX(plot, min)}
              height={plot.height}
              fill={colors.controlFill}
            />
          ))}
          <Path d={gridPath} stroke={colors.divider} />
          <Path d={markerPath} stroke={colors.textMuted} strokeDasharray={MARKER_DASH_PATTERN} />
          {layers.map((layer, index) => (
            <LayerShape key={index} layer={layer} plot={plot} />
          ))}
        </G>
      </Svg>
      {yAxis.ticks.map(({ value, label }) => (
        // `plotTop` is half a line, which centres the label on its grid line.
        <AxisLabel key={value} label={label} left={0} top={scaleY(plot, value)} />
      ))}
      {placeXLabels(plot, glyphWidth).map(({ label, left }) => (
        <AxisLabel
          key={left}
          label={label}
          left={plotLeft + left}
          top={plotTop + plot.height + spacing.sm}
        />
      ))}
    </>
  );
});

function AxisLabel({
  label,
  left,
  top,
}: {
  label: string;
  left: number;
  top: number;
}): ReactElement {
  return (
    <AppText variant="caption" color="textSubtle" style={[styles.label, { left, top }]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", fontFamily: fontFamilies.number, userSelect: "none" },
});
