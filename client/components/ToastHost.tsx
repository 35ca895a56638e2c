import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { useAppContext } from "@/hooks/useAppContext";
import { useAppStore } from "@/hooks/useAppStore";
import type { Toast } from "@/stores/toastStore";
import { createStylesHook } from "@/theme/createStylesHook";
import { durationsMs, radii, sizes, spacing } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { NOTICE_TONES } from "./noticeTones";

const TIMEOUTS_MS: Record<Toast["tone"], number> = { success: 3_000, info: 4_000, error: 7_000 };

/** Shows the toast store's toast. It is rendered once, after the navigator. */
export function ToastHost(): ReactElement | null {
  const toast = useAppStore("toast", (state) => state.toast);
  if (toast === null) return null;

  const toastView = <ToastView key={toast.id} toast={toast} />;
  // iOS presents modal screens above the root view.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toastView}
    </FullWindowOverlay>
  ) : (
    toastView
  );
}

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { clock } = useAppContext().services;
  const dismissToast = useAppStore("toast", (state) => state.dismissToast);
  const offsetY = useSharedValue<number>(-spacing.xxl);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const { icon, color } = NOTICE_TONES[toast.tone];

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: durationsMs.short }));
    AccessibilityInfo.announceForAccessibility(toast.message);
    return clock.scheduleTimeout(dismissToast, TIMEOUTS_MS[toast.tone]);
  }, [clock, dismissToast, offsetY, toast]);

  return (
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      <Animated.View accessible role="alert" style={[styles.toast, slideStyle]}>
        <Icon name={icon} color={color} />
        <AppText variant="smallStrong" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Touches pass through to the header's buttons beneath the toast.
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: sizes.maxOverlayWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.cardTop,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
