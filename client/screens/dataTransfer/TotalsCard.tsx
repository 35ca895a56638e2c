import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RidgeLine } from "@/components/art/RidgeLine";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { StatRow } from "@/components/StatRow";
import type { Totals } from "@/domain/history/totals";
import { formatDuration } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";
import { spacing } from "@/theme/metrics";

interface TotalsCardProps {
  label: string;
  caption?: string;
  totals: Totals;
}

export function TotalsCard({ label, caption, totals }: TotalsCardProps): ReactElement {
  const { t } = useTranslation(["data", "common"]);
  const { sessionCount, distanceM, distanceEstimated, movingSeconds } = totals;
  const stats = [
    {
      value: getMetersQuantity(distanceM, distanceEstimated).value,
      label: t("common:captions.meters"),
    },
    { value: formatDuration(movingSeconds), label: t("common:captions.time") },
  ];
  return (
    <Card highlighted padded={false}>
      <View accessible role="status" aria-live="polite" style={styles.heading}>
        <RidgeLine fade="left" style={styles.ridge} />
        <AppText variant="label" color="accentText">
          {label}
        </AppText>
        <AppText variant="title">
          {t("sessions", { count: sessionCount, formattedCount: formatInteger(sessionCount) })}
        </AppText>
        {caption !== undefined && (
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </View>
      {sessionCount > 0 && (
        <>
          <Divider />
          <StatRow stats={stats} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, padding: spacing.lg },
  ridge: { position: "absolute", top: spacing.md, right: 0, bottom: 0, width: "50%" },
});
