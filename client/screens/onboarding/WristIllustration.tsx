import { useId, type ReactElement } from "react";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import type { Settings } from "@/domain/settings/settings";
import { useTheme } from "@/theme/useTheme";

// The parts of a left arm, with the origin at the wrist.
const ARM_TRANSFORMS = {
  left: "translate(92 158) rotate(10)",
  right: "translate(208 158) scale(-1 1) rotate(10)",
};
const CORD_PATH = "M6 -92V-150";
const FOREARM_PATH = "M-18 -30H18C17 10 27 60 29 116H-31C-29 60 -17 10 -18 -30Z";
const HAND_PATH =
  "M-18 -20C-27 -32 -29 -44 -27 -60Q-25 -74 -11 -75L18 -77Q29 -77 29 -66V-42Q29 -30 18 -20Z";
const FINGER_GAPS_PATH = "M10 -64H30M10 -52H30M10 -40H30";
const WATCH_FACE_PATH = "M-9 6H-5L-2 -1L2 13L5 6H9";

/** The athlete's own view of their hands on the handles, with the watch on `wrist`. */
export function WristIllustration({ wrist }: { wrist: Settings["wrist"] }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 280">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.4" stopColor={colors.textMuted} />
          <Stop offset="1" stopColor={colors.textMuted} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G transform={ARM_TRANSFORMS[wrist]} fill={colors.accent}>
        <Circle cy={6} r={68} opacity={0.1} />
        <Circle cy={6} r={48} opacity={0.2} />
      </G>
      {Object.values(ARM_TRANSFORMS).map((transform) => (
        <G key={transform} transform={transform} strokeLinecap="round">
          <Path d={CORD_PATH} stroke={colors.ridge} strokeWidth={2.5} />
          <Rect x={-3} y={-98} width={18} height={60} rx={9} fill={colors.ridge} />
          <Path d={FOREARM_PATH} fill={`url(#${gradientId})`} />
          <Path d={HAND_PATH} fill={colors.textMuted} />
          <Path d={FINGER_GAPS_PATH} stroke={colors.backgroundTop} strokeWidth={2} />
        </G>
      ))}
      <G transform={ARM_TRANSFORMS[wrist]} strokeLinecap="round" strokeLinejoin="round">
        <Rect x={-24} y={-5} width={48} height={22} rx={5} fill={colors.accent} />
        <Circle cy={6} r={17} fill={colors.textOnAccent} stroke={colors.accent} strokeWidth={3} />
        <Path d={WATCH_FACE_PATH} fill="none" stroke={colors.accent} strokeWidth={2} />
      </G>
    </Svg>
  );
}
