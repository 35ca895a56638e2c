import type { ReactElement } from "react";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";

import { durationsMs } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";

interface ProgressRingProps {
  /** From 0 to 1. A larger value shows a closed ring. */
  progress: number;
  color: ColorToken;
  icon: IconName;
  diameter: number;
}

const STROKE_TO_DIAMETER_RATIO = 0.14;

export function ProgressRing({ progress, color, icon, diameter }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // Whole percents limit a live session to 100 animations per ring.
  const percent = Math.min(Math.floor(progress * 100), 100);
  return (
    <AnimatedCircularProgress
      size={diameter}
      width={diameter * STROKE_TO_DIAMETER_RATIO}
      fill={percent}
      duration={isMotionReduced ? 0 : durationsMs.long}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={colors.controlFill}
    >
      {() => <Icon name={icon} size="small" color={color} />}
    </AnimatedCircularProgress>
  );
}
