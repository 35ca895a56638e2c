import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsScrolled } from "@/hooks/useIsScrolled";
import { sizes, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

interface ScreenProps extends ScreenHeaderProps {
  /**
   * "scroll" and "fixed" pad the content and put a gap between its children. "bare" does neither,
   * for a virtualised list that scrolls by itself.
   */
  layout?: "scroll" | "fixed" | "bare";
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Draws the line beneath the header, when the list of a "bare" layout has left its top. */
  isListScrolled?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  testID?: string;
}

export function Screen({
  layout = "scroll",
  footer,
  isListScrolled = false,
  contentStyle,
  children,
  testID,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, trackScroll] = useIsScrolled();
  // The tab bar covers the bottom inset of the screens above it.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const canScroll = layout !== "fixed";
  const contentInset = footer ? 0 : bottomInset;

  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.backgroundBottom]}
      locations={[0, 0.7]}
      style={[styles.fill, { paddingTop: insets.top }]}
      testID={testID}
    >
      <ScreenHeader {...headerProps} />
      <View
        style={[
          styles.headerLine,
          (isScrolled || isListScrolled) && { backgroundColor: colors.divider },
        ]}
      />
      {layout === "scroll" ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          onScroll={trackScroll}
          // A hardware keyboard can then scroll content that has no control.
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: contentInset + spacing.xl },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[
            styles.fill,
            layout === "fixed" && styles.content,
            { paddingBottom: contentInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          {canScroll && (
            <LinearGradient
              colors={[`${colors.backgroundBottom}00`, colors.backgroundBottom]}
              style={styles.footerFade}
            />
          )}
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { paddingBottom: bottomInset + spacing.md },
              canScroll && { backgroundColor: colors.backgroundBottom },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  headerLine: { height: sizes.border, marginTop: -sizes.border },
  // Content that continues beneath the footer fades out.
  footerFade: { height: spacing.md, marginTop: -spacing.md, pointerEvents: "none" },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
