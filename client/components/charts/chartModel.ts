import type { Range, Series } from "@/domain/analysis/series";
import type { ColorToken } from "@/theme/palettes";

import type { Axis } from "./axes";

export interface ChartLayer {
  series: Series;
  /** "dottedLine" is a line with a dot at each point. "bars" needs an index axis. */
  shape: "line" | "area" | "steps" | "dots" | "dottedLine" | "bars";
  color: ColorToken;
  /** An SVG dash array. */
  dashPattern?: readonly number[];
  /** The bar that is drawn in the accent colour. */
  currentIndex?: number;
}

/** What a `Chart` draws. It must keep its identity between renders, or every path is rebuilt. */
export interface ChartModel {
  xAxis: Axis;
  yAxis: Axis;
  /** Later layers are drawn on top. */
  layers: readonly ChartLayer[];
  /** Shaded stretches of the x axis. */
  bands?: readonly Range[];
  /** The x values of dashed vertical lines. */
  markers?: readonly number[];
  /** The content in words, for screen readers. */
  summary: string;
}

/** Charts that receive the same cursor show the same position. */
export interface ChartCursor {
  /** A value on the x axis, or null while the cursor is hidden. */
  x: number | null;
  onChange(x: number | null): void;
}

export const LINE_WIDTH = 2;
export const MARKER_DASH_PATTERN = [2, 3];
