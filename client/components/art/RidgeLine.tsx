import { useId, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Defs, G, LinearGradient, Mask, Path, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

interface RidgeLineProps {
  /** The sides that fade out. The foot always does. */
  fade?: "none" | "left" | "both";
  /** Sets the size. The drawing stretches to fill it. */
  style: StyleProp<ViewStyle>;
}

const FAR_RIDGE_PATH = "M0 44 12 21 21 35 37 0 52 35 59 24 71 46 85 15 100 43V100H0Z";
const NEAR_RIDGE_PATH = "M0 65 16 46 29 62 46 42 65 66 79 51 100 69V100H0Z";

export function RidgeLine({ fade = "none", style }: RidgeLineProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`${id}slope`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.ridge} stopOpacity={0.38} />
            <Stop offset="1" stopColor={colors.ridge} stopOpacity={0} />
          </LinearGradient>
          <LinearGradient id={`${id}sides`} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor="white" stopOpacity={fade === "none" ? 1 : 0} />
            <Stop offset="0.3" stopColor="white" />
            <Stop offset="0.7" stopColor="white" />
            <Stop offset="1" stopColor="white" stopOpacity={fade === "both" ? 0 : 1} />
          </LinearGradient>
          <Mask id={`${id}mask`}>
            <Rect width="100" height="100" fill={`url(#${id}sides)`} />
          </Mask>
        </Defs>
        <G mask={`url(#${id}mask)`} fill={`url(#${id}slope)`}>
          <Path d={FAR_RIDGE_PATH} />
          <Path d={NEAR_RIDGE_PATH} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
});
