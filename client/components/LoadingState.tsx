import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { AppText } from "./AppText";

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="status" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
      <AppText variant="small" color="textMuted" align="center">
        {label ?? t("loading")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
