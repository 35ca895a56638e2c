import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/metrics";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  headerLeft?: ReactNode;
  /** Shown in place of `title`. */
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  headerLeft,
  headerCenter,
  headerRight,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  if (!(title || onBack || onClose || headerLeft || headerCenter || headerRight)) return null;

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-left" label={t("actions.back")} onPress={onBack} />}
        {headerLeft}
      </View>
      <View style={styles.center}>
        {headerCenter}
        {title !== undefined && !headerCenter && (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.right]}>
        {headerRight}
        {onClose && <IconButton icon="x" label={t("actions.close")} onPress={onClose} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  center: { flexShrink: 1 },
  right: { justifyContent: "flex-end" },
});
