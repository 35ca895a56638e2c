import type { ReactElement } from "react";
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { useTheme } from "@/theme/useTheme";

import { getSkierPose, type SkierPose } from "./skierPose";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Width over height. The boot is at the middle of the bottom edge. */
export const SKIER_ASPECT_RATIO = 1.5;

const SKI_PATH = "M-36 -1.5H36Q44 -1.5 47 -7";
const BOOT_PATH = "M-1 -5.5H6";

interface PosePathProps {
  pose: DerivedValue<SkierPose>;
  part: keyof SkierPose;
  color: string;
  width: number;
}

function PosePath({ pose, part, color, width }: PosePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: pose.get()[part] }));
  return <AnimatedPath animatedProps={animatedProps} stroke={color} strokeWidth={width} />;
}

interface SkierProps {
  variant: "athlete" | "ghost";
  /** Advances by 1 with each stroke. */
  strokeCycles: DerivedValue<number>;
  height: number;
}

export function Skier({ variant, strokeCycles, height }: SkierProps): ReactElement {
  const { colors } = useTheme();
  const pose = useDerivedValue(() => getSkierPose(strokeCycles.get()));
  const isGhost = variant === "ghost";
  const suitColor = isGhost ? colors.strokeRate : colors.accent;
  const sleeveColor = isGhost ? colors.strokeRate : colors.accentText;
  const gearColor = isGhost ? colors.strokeRate : colors.textPrimary;

  return (
    <Svg width={height * SKIER_ASPECT_RATIO} height={height} viewBox="-75 -100 150 100">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" opacity={isGhost ? 0.65 : 1}>
        <Path d={SKI_PATH} stroke={gearColor} strokeWidth={2.6} />
        <PosePath pose={pose} part="legs" color={suitColor} width={8.5} />
        <Path d={BOOT_PATH} stroke={gearColor} strokeWidth={6} />
        <PosePath pose={pose} part="torso" color={suitColor} width={12} />
        <PosePath pose={pose} part="head" color={sleeveColor} width={12} />
        <PosePath pose={pose} part="hat" color={gearColor} width={3.6} />
        <PosePath pose={pose} part="pole" color={gearColor} width={1.5} />
        <PosePath pose={pose} part="arm" color={sleeveColor} width={5.5} />
      </G>
    </Svg>
  );
}
