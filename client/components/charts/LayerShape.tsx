import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { radii } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { LINE_WIDTH, type ChartLayer } from "./chartModel";
import {
  buildAreaPath,
  buildLinePath,
  convertToSteps,
  projectSeries,
  scaleX,
  scaleY,
  type Plot,
} from "./geometry";

interface LayerShapeProps {
  layer: ChartLayer;
  plot: Plot;
}

const AREA_OPACITY = 0.14;
const MIN_DOT_DIAMETER = 3;
const MAX_DOT_DIAMETER = 8;
const MAX_BAR_WIDTH = 26;
const BAR_SLOT_FRACTION = 0.72;

export function LayerShape({ layer, plot }: LayerShapeProps): ReactElement {
  const { colors } = useTheme();
  const { series, shape, dashPattern } = layer;
  if (shape === "bars") return <Bars layer={layer} plot={plot} />;

  const color = colors[layer.color];
  const runs = projectSeries(plot, series);
  const slotWidth = plot.width / series.x.length;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {shape === "area" && (
        <Path d={buildAreaPath(runs, plot.height)} fill={color} fillOpacity={AREA_OPACITY} />
      )}
      {shape !== "dots" && (
        <Path
          d={buildLinePath(shape === "steps" ? runs.map(convertToSteps) : runs)}
          stroke={color}
          strokeWidth={LINE_WIDTH}
          strokeDasharray={dashPattern}
        />
      )}
      {(shape === "dots" || shape === "dottedLine") && (
        <Path
          d={buildLinePath(runs.flat().map((point) => [point]))}
          stroke={color}
          strokeWidth={Math.max(MIN_DOT_DIAMETER, Math.min(MAX_DOT_DIAMETER, slotWidth))}
        />
      )}
    </G>
  );
}

/** Each bar stands in a track of full height, so that a value of 0 is visible. */
function Bars({ layer: { series, color, currentIndex }, plot }: LayerShapeProps): ReactElement {
  const { colors } = useTheme();
  const width = Math.min(MAX_BAR_WIDTH, (plot.width / series.x.length) * BAR_SLOT_FRACTION);
  const radius = Math.min(radii.bar, width / 3);
  return (
    <>
      {Array.from(series.y, (value, index) => {
        const column = { x: scaleX(plot, index) - width / 2, width, rx: radius };
        const top = scaleY(plot, value);
        const fill = colors[index === currentIndex ? "accent" : color];
        return (
          <G key={index}>
            <Rect {...column} height={plot.height} fill={colors.controlFill} />
            <Rect {...column} y={top} height={plot.height - top} fill={fill} />
          </G>
        );
      })}
    </>
  );
}
