import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { RidgeLine } from "./RidgeLine";

const TRACK_PATH =
  "M96 306C136 268 246 258 246 228C246 204 196 194 196 177C196 169 206 165 214 159" +
  "M140 306C176 270 267 264 267 232C267 204 201 194 201 177C201 169 211 165 218 159";

/** The ridge line with a ski track that winds towards it. `style` sets the size. */
export function SkiTrackScene({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <RidgeLine style={styles.ridge} />
      <Svg width="100%" height="100%" viewBox="0 0 390 310" preserveAspectRatio="xMidYMax meet">
        <Path
          d={TRACK_PATH}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ridge: { ...StyleSheet.absoluteFill, bottom: "6%", zIndex: -1 },
});
