import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useHaptics } from "@/hooks/useHaptics";
import { createStylesHook } from "@/theme/createStylesHook";
import { durationsMs, radii, spacing } from "@/theme/metrics";

import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "testID"> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const haptics = useHaptics();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));

  function toggleValue(): void {
    haptics.playPattern("selection");
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { backgroundColor: colors.success },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.capsule,
    backgroundColor: colors.switchThumb,
  },
}));
