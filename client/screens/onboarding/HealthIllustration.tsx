import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

const CENTER = { cx: 150, cy: 140 };
const RINGS = [
  { radius: 104, fraction: 0.8, color: "accent" },
  { radius: 86, fraction: 0.62, color: "heartRate" },
  { radius: 68, fraction: 0.42, color: "strokeRate" },
] as const;
const HEART_PATH =
  "M150 174C128 158 114 145 114 129C114 117 123 109 133 109C140 109 146 113 150 119" +
  "C154 113 160 109 167 109C177 109 186 117 186 129C186 145 172 158 150 174Z";
const PULSE_PATH = "M124 139H137L143 127L153 151L160 135L164 139H176";

/** A heart with a pulse, inside the three daily rings. */
export function HealthIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 280">
      <Circle {...CENTER} r={122} fill={colors.cardBottom} stroke={colors.divider} />
      {RINGS.map(({ radius, fraction, color }) => {
        const circumference = 2 * Math.PI * radius;
        return (
          <G key={color} fill="none" strokeWidth={12} strokeLinecap="round">
            <Circle {...CENTER} r={radius} stroke={colors.controlFill} />
            <Circle
              {...CENTER}
              r={radius}
              stroke={colors[color]}
              strokeDasharray={[circumference * fraction, circumference]}
              transform={`rotate(-90 ${CENTER.cx} ${CENTER.cy})`}
            />
          </G>
        );
      })}
      <Path d={HEART_PATH} fill={colors.textPrimary} />
      <Path
        d={PULSE_PATH}
        fill="none"
        stroke={colors.cardBottom}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
