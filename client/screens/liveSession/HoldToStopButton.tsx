import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { useAppStore } from "@/hooks/useAppStore";
import { useHaptics } from "@/hooks/useHaptics";
import { createStylesHook } from "@/theme/createStylesHook";
import { controlHeights, durationsMs, radii, sizes, spacing } from "@/theme/metrics";

// The fill is the timer of the hold, so Reduce Motion must not skip it.
const HOLD_TIMING = { duration: 1_000, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export function HoldToStopButton(): ReactElement {
  const { t } = useTranslation("live");
  const styles = useStyles();
  const haptics = useHaptics();
  const stop = useAppStore("recording", (state) => state.stop);
  const showToast = useAppStore("toast", (state) => state.showToast);
  const progress = useSharedValue(0);
  const hasCompleted = useSharedValue(false);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  function stopSession(): void {
    haptics.playPattern("success");
    stop();
  }

  function startHold(): void {
    haptics.playPattern("selection");
    hasCompleted.set(false);
    progress.set(
      withTiming(1, HOLD_TIMING, (isFinished) => {
        if (!isFinished) return;
        hasCompleted.set(true);
        scheduleOnRN(stopSession);
      }),
    );
  }

  function explainShortPress(): void {
    if (!hasCompleted.get()) showToast("info", t("controls.holdExplanation"));
  }

  return (
    <Pressable
      role="button"
      aria-label={t("controls.holdToStop")}
      accessibilityActions={[{ name: "stop", label: t("controls.stop") }]}
      onAccessibilityAction={stopSession}
      onPressIn={startHold}
      onPressOut={() => progress.set(withTiming(0, { duration: durationsMs.short }))}
      onPress={explainShortPress}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon name="square" />
      <AppText variant="button" align="center" selectable={false} style={styles.label}>
        {t("controls.holdToStop")}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    // Half of the row, or more when enlarged text needs it.
    minWidth: "48%",
    maxWidth: "55%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: controlHeights.large,
    paddingHorizontal: spacing.md,
    overflow: "hidden",
    borderRadius: radii.capsule,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
  },
  fill: {
    ...StyleSheet.absoluteFill,
    transformOrigin: "left",
    backgroundColor: colors.danger,
    opacity: 0.45,
  },
  label: { flexShrink: 1 },
}));
