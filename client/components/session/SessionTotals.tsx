import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RidgeLine } from "@/components/art/RidgeLine";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { FittedNumber } from "@/components/FittedNumber";
import { StatRow, type StatProps } from "@/components/StatRow";
import { getAveragePaceSeconds } from "@/domain/session/pace";
import type { Session } from "@/domain/session/session";
import { formatDuration, formatPreciseDuration, formatPrecisePace } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";
import { spacing } from "@/theme/metrics";

/** Tenths matter in a race or a test piece, and would not fit beside hours. */
const MAX_PRECISE_SECONDS = 3_600;

function formatTotalTime({ movingSeconds, workSeconds }: Session): string {
  // Only the work time is stored with fractions, so it stands for the total when there is no rest.
  const hasRest = movingSeconds - workSeconds >= 1;
  return hasRest || workSeconds >= MAX_PRECISE_SECONDS
    ? formatDuration(movingSeconds)
    : formatPreciseDuration(workSeconds);
}

/** The distance, then time, pace and drag, then the averages in the colours of their charts. */
export function SessionTotals({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation(["summary", "common", "technique"]);
  const distance = getMetersQuantity(session.distanceM, session.distanceEstimated);
  const totals = [
    { value: formatTotalTime(session), label: t("common:captions.time") },
    {
      value: formatPrecisePace(getAveragePaceSeconds(session)),
      label: t(session.intervalCount > 1 ? "totals.workPace" : "common:captions.pace"),
    },
  ];
  const averages: StatProps[] = [
    {
      value: formatInteger(session.avgSpm || null),
      label: t("common:units.spm"),
      color: "strokeRate",
    },
    session.avgPowerW === null
      ? { value: formatInteger(session.strokes), label: t("common:captions.strokes") }
      : {
          value: formatInteger(session.avgPowerW),
          label: t("common:captions.watts"),
          color: "power",
        },
    { value: formatInteger(session.avgHr), label: t("common:units.bpm"), color: "heartRate" },
    { value: formatInteger(session.kcal), label: t("common:units.kcal") },
  ];
  if (session.dragFactor !== null) {
    totals.push({ value: formatInteger(session.dragFactor), label: t("technique:drag") });
  }

  return (
    <Card padded={false}>
      <View accessible style={styles.distance}>
        <RidgeLine fade="left" style={styles.ridge} />
        <AppText variant="label" color="textMuted">
          {t("totals.distance")}
        </AppText>
        <FittedNumber {...distance} variant="numberLarge" />
      </View>
      <Divider variant="inset" />
      <StatRow stats={totals} />
      <Divider variant="inset" />
      <StatRow stats={averages} />
    </Card>
  );
}

const styles = StyleSheet.create({
  distance: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  ridge: { position: "absolute", top: spacing.md, right: 0, bottom: 0, width: "56%", opacity: 0.6 },
});
