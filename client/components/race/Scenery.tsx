import { useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

/** Fractions of the scene's height, from its top. */
export const SCENE_LEVELS = { horizon: 0.64, ghostLane: 0.71, athleteLane: 0.95 } as const;

interface Layer {
  /** One tile of 100 by 100, which is stretched over the scene. */
  path: string;
  /** 1 moves with the track. */
  parallax: number;
  topOpacity: number;
  bottomOpacity: number;
}

function buildTreePath([x, height]: readonly [number, number]): string {
  const [wide, narrow, tier] = [height / 6, height / 12, height / 2];
  return `M${x - wide} 64l${wide - narrow / 2} ${-tier}h${-narrow}L${x} ${64 - height - 1}l${1.5 * narrow} ${tier + 1}h${-narrow}L${x + wide} 64Z`;
}

function buildLanePath(level: number): string {
  return `M0 ${100 * level - 0.6}h100v1.4H0Z`;
}

/** Each tree's x and height. */
const TREES = [
  [6, 11],
  [11, 16],
  [16, 9],
  [41, 13],
  [46, 8],
  [70, 10],
  [75, 15],
  [81, 12],
] as const;
const FAR_RIDGE_PATH = "M0 36 11 22 21 33 37 9 52 32 59 25 71 38 85 18 100 36V64H0Z";
const NEAR_RIDGE_PATH = "M0 51 15 40 29 49 46 37 65 52 80 43 100 51V64H0Z";
const SNOW_PATH = "M0 64H100V100H0Z";
const LANES_PATH = buildLanePath(SCENE_LEVELS.ghostLane) + buildLanePath(SCENE_LEVELS.athleteLane);
const DRIFTS_PATH =
  "M4 77h7v.7H4ZM23 86h10v.8H23ZM38 67h4v.7H38ZM55 81h6v.8H55ZM69 75h8v.7H69ZM82 88h11v.8H82Z";

const LAYERS: readonly Layer[] = [
  { path: FAR_RIDGE_PATH, parallax: 0.05, topOpacity: 0.36, bottomOpacity: 0.02 },
  { path: NEAR_RIDGE_PATH, parallax: 0.16, topOpacity: 0.34, bottomOpacity: 0.06 },
  { path: TREES.map(buildTreePath).join(""), parallax: 0.55, topOpacity: 0.5, bottomOpacity: 0.35 },
  { path: SNOW_PATH, parallax: 0, topOpacity: 0.26, bottomOpacity: 0.08 },
  { path: LANES_PATH + DRIFTS_PATH, parallax: 1, topOpacity: 0.4, bottomOpacity: 0.4 },
];

interface SceneryProps {
  /** How far the track has moved, in points. */
  scrollX: DerivedValue<number>;
  width: number;
  height: number;
}

/** Two copies of a tile, which wrap around after one width. */
function ScrollingLayer(props: SceneryProps & Layer): ReactElement {
  const { scrollX, width, height, path, parallax, topOpacity, bottomOpacity } = props;
  const { colors } = useTheme();
  const gradientId = useId();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -((scrollX.get() * parallax) % width) }],
  }));
  return (
    <Animated.View style={[styles.layer, scrollStyle]}>
      <Svg width={2 * width} height={height} viewBox="0 0 200 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.ridge} stopOpacity={topOpacity} />
            <Stop offset="1" stopColor={colors.ridge} stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Path d={path} fill={`url(#${gradientId})`} />
        <Path d={path} fill={`url(#${gradientId})`} transform="translate(100 0)" />
      </Svg>
    </Animated.View>
  );
}

/** Ridges, trees and the track, each scrolling at its own speed. */
export function Scenery(props: SceneryProps): ReactElement {
  return (
    <>
      {LAYERS.map((layer) => (
        <ScrollingLayer key={layer.path} {...props} {...layer} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0 },
});
