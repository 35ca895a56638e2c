import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

const HEART_PATH =
  "M0 58C-37 31 -61 9 -61 -18C-61 -38 -46 -52 -29 -52C-17 -52 -7 -45 0 -35" +
  "C7 -45 17 -52 29 -52C46 -52 61 -38 61 -18C61 9 37 31 0 58Z";
const INNER_PULSE_PATH = "M-56 0H-24L-13 -20L5 22L17 -8L24 0H56";
const OUTER_PULSE_PATH = "M-140 0H-116L-108 -12L-97 14L-89 0H-56M56 0H89L97 -12L108 14L116 0H140";

/** A heart with a pulse line that runs through it. */
export function HealthIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-150 -135 300 270">
      <G fill={colors.accent}>
        <Circle r={118} opacity={0.08} />
        <Circle r={88} opacity={0.16} />
        <Path d={HEART_PATH} />
      </G>
      <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d={INNER_PULSE_PATH} stroke={colors.textOnAccent} />
        <Path d={OUTER_PULSE_PATH} stroke={colors.accent} />
      </G>
    </Svg>
  );
}
