import { useEffect, type ReactElement, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/theme/createStylesHook";
import { durationsMs, radii, sizes, spacing } from "@/theme/metrics";

import { AppText } from "./AppText";

interface BottomSheetProps {
  visible: boolean;
  title?: string;
  /** Names a sheet without a title for screen readers. */
  label?: string;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Includes a button that closes the sheet, since screen readers skip the backdrop. */
  children: ReactNode;
}

const SLIDE_DISTANCE = 80;
const DOUBLE_TAP_TIMING = { duration: 350, reduceMotion: ReduceMotion.Never };

/** Absorbs the second tap of a double tap, which would land on a button of the sheet that the first opened. */
function DoubleTapOverlay(): ReactElement {
  const progress = useSharedValue(0);
  const displayStyle = useAnimatedStyle(() => ({ display: progress.get() < 1 ? "flex" : "none" }));

  useEffect(() => progress.set(withTiming(1, DOUBLE_TAP_TIMING)), [progress]);

  return <Animated.View aria-hidden style={[StyleSheet.absoluteFill, displayStyle]} />;
}

/** Stays above the keyboard, and scrolls when its content is taller than the screen. */
export function BottomSheet({
  visible,
  title,
  label = title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(visible ? 0 : SLIDE_DISTANCE, { duration: durationsMs.medium }));
  }, [offsetY, visible]);

  return (
    <Modal
      visible={visible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { marginTop: insets.top + spacing.lg }, slideStyle]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {title !== undefined && (
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapOverlay />
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxOverlayWidth,
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
}));
