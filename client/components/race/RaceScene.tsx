import { useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type SharedValue,
} from "react-native-reanimated";

import { SCENE_LEVELS, Scenery } from "./Scenery";
import { Skier, SKIER_ASPECT_RATIO } from "./Skier";
import { TrackMarker } from "./TrackMarker";

/** The values that move a race on the UI thread. */
export interface RaceMotion {
  athleteM: SharedValue<number>;
  ghostM: SharedValue<number>;
  /** The athlete's strokes, with the progress of the current one as the fraction. */
  strokeCycles: SharedValue<number>;
}

interface RaceSceneProps {
  distanceM: number;
  motion: RaceMotion;
  /** The multiple of `MARKER_INTERVAL_M` nearest to the athlete. Its neighbours are drawn too. */
  nearestMarkerM: number;
}

/** The track that is visible on either side of the athlete. */
export const VISIBLE_RANGE_M = 25;
export const MARKER_INTERVAL_M = 50;

const GHOST_STROKE_LENGTH_M = 6;
const GHOST_SCALE = 0.8;
/** The point of a ski that meets a line, ahead of the boot, in skier heights. */
const SKI_TIP_OFFSET = 0.47;

function SizedScene(
  props: RaceSceneProps & Pick<LayoutRectangle, "width" | "height">,
): ReactElement {
  const { distanceM, motion, nearestMarkerM, width, height } = props;
  const { athleteM, ghostM, strokeCycles } = motion;
  // With Reduce Motion the track and the poses stand still, and only the gap changes.
  const isStill = useReducedMotion();
  const pointsPerM = width / (2 * VISIBLE_RANGE_M);
  const scrollX = useDerivedValue(() => (isStill ? 0 : athleteM.get() * pointsPerM));
  const athleteCycles = useDerivedValue(() => (isStill ? 0 : strokeCycles.get()));
  const ghostCycles = useDerivedValue(() => (isStill ? 0 : ghostM.get() / GHOST_STROKE_LENGTH_M));
  const gapStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (ghostM.get() - athleteM.get()) * pointsPerM }],
  }));

  const skierHeight = Math.min(0.56 * height, 0.32 * width);
  const tipX = width / 2 + (SKI_TIP_OFFSET * skierHeight) / 2;
  const markerPositionsM = [-1, 0, 1]
    .map((offset) => nearestMarkerM + offset * MARKER_INTERVAL_M)
    .filter((positionM) => !isStill && positionM >= 0 && positionM <= distanceM);

  function getLaneStyle(level: number, scale: number): { left: number; bottom: number } {
    const left = tipX - scale * skierHeight * (SKIER_ASPECT_RATIO / 2 + SKI_TIP_OFFSET);
    return { left, bottom: (1 - level) * height };
  }

  return (
    <>
      <Scenery scrollX={scrollX} width={width} height={height} />
      {markerPositionsM.map((positionM) => (
        <TrackMarker
          key={positionM}
          positionM={positionM}
          isFinish={positionM === distanceM}
          x={tipX + positionM * pointsPerM}
          scrollX={scrollX}
          sceneHeight={height}
        />
      ))}
      <Animated.View
        style={[styles.skier, getLaneStyle(SCENE_LEVELS.ghostLane, GHOST_SCALE), gapStyle]}
      >
        <Skier variant="ghost" strokeCycles={ghostCycles} height={GHOST_SCALE * skierHeight} />
      </Animated.View>
      <View style={[styles.skier, getLaneStyle(SCENE_LEVELS.athleteLane, 1)]}>
        <Skier variant="athlete" strokeCycles={athleteCycles} height={skierHeight} />
      </View>
    </>
  );
}

/** The athlete and the ghost on the track. It fills its parent, and is hidden from screen readers. */
export function RaceScene(props: RaceSceneProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      aria-hidden
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={styles.scene}
    >
      {layout !== null && layout.width > 0 && (
        <SizedScene {...props} width={layout.width} height={layout.height} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  skier: { position: "absolute" },
});
