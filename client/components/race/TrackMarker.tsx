import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { formatMeters } from "@/format/quantities";
import { useTheme } from "@/theme/useTheme";

import { AppText } from "../AppText";
import { SCENE_LEVELS } from "./Scenery";

interface TrackMarkerProps {
  positionM: number;
  isFinish: boolean;
  /** The marker's x in the scene before any scrolling. */
  x: number;
  scrollX: DerivedValue<number>;
  sceneHeight: number;
}

const WIDTH = 80;
const SQUARE_SIZE = 6;
/** The post above the snow, as a fraction of the scene's height. */
const POST_HEIGHT = 0.34;

/** A sign with a line across the track: dashed for a distance, chequered for the finish. */
export function TrackMarker(props: TrackMarkerProps): ReactElement {
  const { positionM, isFinish, x, scrollX, sceneHeight } = props;
  const { t } = useTranslation("race");
  const { colors } = useTheme();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x - WIDTH / 2 - scrollX.get() }],
  }));
  const postHeight = POST_HEIGHT * sceneHeight;
  const height = postHeight + (1 - SCENE_LEVELS.horizon) * sceneHeight;
  const color = isFinish ? "textPrimary" : "textSubtle";
  const distanceLabel = positionM === 0 ? t("live.startLine") : formatMeters(positionM);
  // Three dashed columns, of which the middle one is offset by a square.
  const chequerPath = [-1, 0, 1]
    .map(
      (column) => `M${column * SQUARE_SIZE} ${postHeight + (column ? 0 : SQUARE_SIZE)}V${height}`,
    )
    .join("");

  return (
    <Animated.View style={[styles.marker, scrollStyle]}>
      <AppText variant="captionStrong" color={isFinish ? "personalBest" : "textMuted"}>
        {isFinish ? t("live.finishLine") : distanceLabel}
      </AppText>
      <Svg width={WIDTH} height={height} viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${height}`}>
        <Path d={`M0 0V${postHeight}`} stroke={colors[color]} strokeWidth={1.5} />
        <Path d="M0 0l14 5L0 10Z" fill={isFinish ? colors.personalBest : colors.textSubtle} />
        <Path
          d={isFinish ? chequerPath : `M0 ${postHeight}V${height}`}
          stroke={colors[color]}
          strokeWidth={isFinish ? SQUARE_SIZE : 1.5}
          strokeDasharray={[SQUARE_SIZE, SQUARE_SIZE]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", left: 0, bottom: 0, width: WIDTH, alignItems: "center" },
});
