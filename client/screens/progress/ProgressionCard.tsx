import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chart } from "@/components/charts/Chart";
import { ChartKey, ChartLegend } from "@/components/charts/ChartKey";
import type { ChartCursor } from "@/components/charts/chartModel";
import type { Attempt } from "@/domain/analysis/attempts";
import { subtractRounded } from "@/domain/analysis/metrics";
import { findNearestIndex } from "@/domain/analysis/series";
import { getSessionDay, type CalendarDay } from "@/domain/history/calendarDay";
import type { RaceDistanceM } from "@/domain/session/session";
import { formatAttemptTime, formatPaceChange } from "@/format/analysis";
import { formatDay } from "@/format/dates";
import { formatSessionTitle } from "@/format/sessions";
import { spacing } from "@/theme/metrics";

import { createProgressionModel, getAttemptX } from "./progressionModel";

interface ProgressionCardProps {
  /** Oldest first. */
  attempts: readonly Attempt[];
  distanceM: RaceDistanceM;
  today: CalendarDay;
}

const PLOT_HEIGHT = 140;

function formatAttemptDate({ session }: Attempt): string {
  return formatDay(getSessionDay(session), "dayMonthYear");
}

/** The headline is the personal best, or the attempt under the cursor. */
export function ProgressionCard({
  attempts,
  distanceM,
  today,
}: ProgressionCardProps): ReactElement | null {
  const { t } = useTranslation("analysis");
  const [selected, setSelected] = useState<Attempt>();
  const model = useMemo(
    () => createProgressionModel(attempts, distanceM, today),
    [attempts, distanceM, today],
  );
  const first = attempts[0];
  const best = attempts.filter(({ isBest }) => isBest).at(-1);
  if (!model || !first || !best) return null;

  const cursor: ChartCursor = {
    x: selected ? getAttemptX(selected) : null,
    onChange: (x) =>
      setSelected(
        x === null ? undefined : attempts[findNearestIndex(attempts.map(getAttemptX), x)],
      ),
  };
  const improvement =
    best === first
      ? t("progress.first", { date: formatAttemptDate(first) })
      : t("progress.improvement", {
          change: formatPaceChange(subtractRounded(best.seconds, first.seconds, 1)),
          date: formatAttemptDate(first),
        });

  return (
    <Card highlighted style={styles.card} testID="progression">
      <View>
        <AppText variant="label" color={selected ? "textMuted" : "personalBest"}>
          {selected ? formatAttemptDate(selected) : t("progress.best")}
        </AppText>
        <AppText variant="numberLarge">{formatAttemptTime(selected ?? best)}</AppText>
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {selected ? formatSessionTitle(selected.session) : improvement}
        </AppText>
      </View>
      <Chart model={model} plotHeight={PLOT_HEIGHT} cursor={cursor} />
      <ChartLegend>
        <ChartKey symbol="line" color="personalBest" label={t("progress.legend.best")} />
        <ChartKey symbol="dot" color="textPrimary" label={t("progress.legend.attempt")} />
      </ChartLegend>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
