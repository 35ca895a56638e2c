import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { StatRow } from "@/components/StatRow";
import { WatchProblemBanner } from "@/components/watch/WatchProblemBanner";
import type { Session } from "@/domain/session/session";
import { formatDuration } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";
import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

/** Replaces Summary until the watch's recording arrives. `session` is the phone's live copy. */
export function WatchTransfer({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation(["watch", "common"]);
  const { colors } = useTheme();
  const isReachable = useAppStore("watch", (state) => state.isReachable);
  const closeMirror = useAppStore("recording", (state) => state.closeMirror);
  const status = isReachable ? "receiving" : "disconnected";
  const stats = [
    { value: getMetersQuantity(session.distanceM, true).value, label: t("common:captions.meters") },
    { value: formatDuration(session.movingSeconds), label: t("common:captions.time") },
    { value: formatInteger(session.strokes), label: t("common:captions.strokes") },
  ];

  return (
    <Screen
      title={t("transfer.title")}
      testID="watch-transfer"
      footer={
        <>
          <AppText variant="small" color="textMuted" align="center">
            {t("transfer.closeHint")}
          </AppText>
          <Button
            label={t("common:actions.close")}
            variant="outline"
            size="large"
            onPress={() => closeMirror(session.id)}
          />
        </>
      }
    >
      <WatchProblemBanner />
      <EmptyState title={t(`transfer.${status}.title`)} message={t(`transfer.${status}.message`)}>
        <View aria-hidden style={styles.devices}>
          <IconTile icon="watch" />
          {isReachable ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon name="x" size="large" color="personalBest" />
          )}
          <IconTile icon="smartphone" />
        </View>
      </EmptyState>
      <SectionLabel label={t("transfer.soFar")} />
      <Card padded={false}>
        <StatRow stats={stats} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  devices: { flexDirection: "row", alignItems: "center", gap: spacing.lg, marginTop: spacing.sm },
});
