import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { splitQuantity } from "@/format/quantities";
import { durationsMs, spacing } from "@/theme/metrics";

import { AppText } from "../AppText";
import type { IconName } from "../Icon";
import { IconTile } from "../IconTile";
import { ValueWithUnit } from "../ValueWithUnit";

interface AchievementRowProps {
  /** Staggers the animations of a card's rows. */
  rowIndex: number;
  icon: IconName;
  label: string;
  title: string;
  value?: string;
  caption?: string;
}

const STAGGER_MS = 80;
const OVERSHOOT_EASING = Easing.out(Easing.back(3));

/** Its icon scales in on mount. Reanimated skips that when Reduce Motion is on. */
export function AchievementRow({
  rowIndex,
  icon,
  label,
  title,
  value,
  caption,
}: AchievementRowProps): ReactElement {
  const scale = useSharedValue(0);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const scaleIn = withTiming(1, { duration: durationsMs.long, easing: OVERSHOOT_EASING });
    scale.set(withDelay(rowIndex * STAGGER_MS, scaleIn));
  }, [rowIndex, scale]);

  return (
    <View accessible style={styles.row}>
      <Animated.View style={iconStyle}>
        <IconTile icon={icon} color="textOnAccent" fill="goldFill" />
      </Animated.View>
      <View style={styles.text}>
        <AppText variant="label" color="personalBest">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
      </View>
      {value !== undefined && (
        <View style={styles.value}>
          <ValueWithUnit {...splitQuantity(value)} />
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { alignItems: "flex-end", gap: spacing.xxs },
});
