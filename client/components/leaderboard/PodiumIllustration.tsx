import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

const SIDE_STEPS_PATH =
  "M24 230V180Q24 168 36 168H92Q104 168 104 180V230ZM196 230V198Q196 186 208 186H264Q276 186 276 198V230Z";
const TOP_STEP_PATH = "M110 230V150Q110 138 122 138H178Q190 138 190 150V230Z";
const NUMERAL_PATH = "M143 168 152 160V196";
const SKIER_PATH = "M139 131 150 98 161 131M150 98V70M121 44 135 68H165L179 44";
const POLES_PATH = "M126 56 105 8M174 56 195 8";

/** A skier with raised poles on the top step of a podium. */
export function PodiumIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 -24 300 264">
      <G fill={colors.accent}>
        <Circle cx={150} cy={76} r={96} opacity={0.08} />
        <Circle cx={150} cy={76} r={68} opacity={0.14} />
        <Path d={TOP_STEP_PATH} />
      </G>
      <Path d={SIDE_STEPS_PATH} fill={colors.ridge} opacity={0.55} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={NUMERAL_PATH} stroke={colors.textOnAccent} strokeWidth={7} />
        <Path d={POLES_PATH} stroke={colors.ridge} strokeWidth={3} />
        <Path d={SKIER_PATH} stroke={colors.textPrimary} strokeWidth={12} />
      </G>
      <Circle cx={150} cy={45} r={13} fill={colors.textPrimary} />
    </Svg>
  );
}
