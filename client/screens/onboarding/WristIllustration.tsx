import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import type { Settings } from "@/domain/settings/settings";
import { useTheme } from "@/theme/useTheme";

const MIRROR_TRANSFORM = "matrix(-1 0 0 1 300 0)";
const MACHINE_PATH = "M150 22V120M88 26 150 44 212 26";
const CORD_PATH = "M88 26V62";
const HANDLE_PATH = "M88 60V96";
const ARM_PATH = "M124 166 92 134 88 84";
const TORSO_PATH =
  "M112 166Q112 152 128 152H172Q188 152 188 166L176 244Q175 254 165 254H135Q125 254 124 244Z";

/** A skier seen from behind, so that the athlete's left is on the left, reaching for the handles. */
export function WristIllustration({ wrist }: { wrist: Settings["wrist"] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 280">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={MACHINE_PATH} stroke={colors.ridge} strokeWidth={9} />
        {[undefined, MIRROR_TRANSFORM].map((transform, index) => (
          <G key={index} transform={transform}>
            <Path d={CORD_PATH} stroke={colors.ridge} strokeWidth={2} />
            <Path d={HANDLE_PATH} stroke={colors.ridge} strokeWidth={7} />
            <Path d={ARM_PATH} stroke={colors.textPrimary} strokeWidth={17} />
            <Circle cx={88} cy={78} r={11} fill={colors.textPrimary} />
          </G>
        ))}
      </G>
      <Path d={TORSO_PATH} fill={colors.textPrimary} />
      <Circle cx={150} cy={124} r={21} fill={colors.textPrimary} />
      <G transform={wrist === "right" ? MIRROR_TRANSFORM : undefined} fill={colors.accent}>
        <Circle cx={89} cy={103} r={40} opacity={0.12} />
        <Circle cx={89} cy={103} r={27} opacity={0.22} />
        <Rect x={77} y={97} width={25} height={12} rx={3} />
        <Rect
          x={81}
          y={93}
          width={17}
          height={20}
          rx={5}
          fill={colors.textOnAccent}
          stroke={colors.accent}
          strokeWidth={3}
        />
      </G>
    </Svg>
  );
}
