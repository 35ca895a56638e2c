import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { formatDurationInWords } from "@/format/durations";
import { formatMeters } from "@/format/quantities";
import { formatSessionTitle, joinDetails } from "@/format/sessions";
import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";

/** A finished session that is neither saved nor discarded. */
export function PendingReviewCard(): ReactElement | null {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const session = useAppStore("recording", (state) => state.finished?.session);
  if (session === undefined) return null;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="label" color="personalBest">
          {t("review.label")}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {formatSessionTitle(session)}
        </AppText>
        <AppText variant="small" color="textMuted">
          {joinDetails(
            formatMeters(session.distanceM, session.distanceEstimated),
            formatDurationInWords(session.movingSeconds),
          )}
        </AppText>
      </View>
      <Button
        label={t("review.action")}
        size="small"
        style={styles.button}
        onPress={() => navigation.navigate("Summary")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  button: { paddingHorizontal: spacing.xl },
});
