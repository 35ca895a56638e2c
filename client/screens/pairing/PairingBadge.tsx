import { useEffect, type ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Icon, type IconName } from "@/components/Icon";
import { radii } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

const TONES = {
  searching: { fill: "accent", icon: "textOnAccent" },
  success: { fill: "success", icon: "textInverse" },
  question: { fill: "strokeRate", icon: "textInverse" },
  blocked: { fill: "textMuted", icon: "textInverse" },
  error: { fill: "danger", icon: "textInverse" },
} satisfies Record<string, { fill: ColorToken; icon: ColorToken }>;

export interface PairingBadgeProps {
  icon: IconName;
  /** "searching" pulses. */
  tone: keyof typeof TONES;
  /** Leaves more of a short screen to the content below. */
  isCompact: boolean;
}

const DIAMETER = 200;
const COMPACT_SCALE = 0.7;
const CORE_SCALE = 0.44;
const PULSE_DURATION_MS = 2_200;
const PULSE_OPACITY = 0.4;

export function PairingBadge({ icon, tone, isCompact }: PairingBadgeProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const disc: ViewStyle = { ...styles.disc, backgroundColor: colors[TONES[tone].fill] };

  return (
    <View aria-hidden style={[styles.badge, isCompact && styles.compactBadge]}>
      <View style={[disc, styles.outerRing]} />
      <View style={[disc, styles.innerRing]} />
      {tone === "searching" && !isMotionReduced && <Pulse style={disc} />}
      <View style={[disc, styles.core]} />
      <View>
        <Icon name={icon} size="hero" color={TONES[tone].icon} />
      </View>
    </View>
  );
}

function Pulse({ style }: { style: ViewStyle }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) };
    progress.set(withRepeat(withTiming(1, timing), -1));
    return () => cancelAnimation(progress);
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: PULSE_OPACITY * (1 - progress.get()),
    transform: [{ scale: CORE_SCALE + (1 - CORE_SCALE) * progress.get() }],
  }));
  return <Animated.View style={[style, animatedStyle]} testID="looping-animation" />;
}

const styles = StyleSheet.create({
  badge: { width: DIAMETER, height: DIAMETER, alignItems: "center", justifyContent: "center" },
  compactBadge: {
    transform: [{ scale: COMPACT_SCALE }],
    marginVertical: (DIAMETER * (COMPACT_SCALE - 1)) / 2,
  },
  disc: { position: "absolute", width: "100%", height: "100%", borderRadius: radii.capsule },
  outerRing: { opacity: 0.07 },
  innerRing: { opacity: 0.14, transform: [{ scale: 0.72 }] },
  core: { transform: [{ scale: CORE_SCALE }] },
});
