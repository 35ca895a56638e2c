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
  /** The animation runs on the JavaScript thread, where it would delay live numbers. */
  isAnimated?: boolean;
}

const STROKE_TO_DIAMETER_RATIO = 0.14;

export function ProgressRing({
  progress,
  color,
  icon,
  diameter,
  isAnimated = true,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const percent = Math.min(Math.floor(progress * 100), 100);
  return (
    <AnimatedCircularProgress
      size={diameter}
      width={diameter * STROKE_TO_DIAMETER_RATIO}
      fill={percent}
      duration={isAnimated && !isMotionReduced ? durationsMs.long : 0}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={colors.controlFill}
    >
      {() => <Icon name={icon} size="small" color={color} />}
    </AnimatedCircularProgress>
  );
}
