import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Chart } from "@/components/charts/Chart";
import { ChartHeader } from "@/components/charts/ChartHeader";
import type { ChartCursor } from "@/components/charts/chartModel";
import { getOverallPaceSeconds, type TrendWeek } from "@/domain/analysis/weeklyTrend";
import { sumSessions } from "@/domain/history/totals";
import { clamp } from "@/domain/session/arithmetic";
import type { Session } from "@/domain/session/session";
import { getMetricQuantity } from "@/format/analysis";
import { formatDay } from "@/format/dates";
import { useFormatters } from "@/format/useFormatters";
import { useAppStore } from "@/hooks/useAppStore";
import { useToday } from "@/hooks/useToday";

import { createTrendModels } from "./trendModels";

interface TrendChartsProps {
  weeks: readonly TrendWeek[];
  /** The sessions that `weeks` sums. */
  sessions: readonly Session[];
}

const PLOT_HEIGHT = 84;

/** Pace above distance. The headers show the whole period, or the week under the cursor. */
export function TrendCharts({ weeks, sessions }: TrendChartsProps): ReactElement {
  const { t } = useTranslation("analysis");
  const { getTotalQuantity } = useFormatters();
  const units = useAppStore("settings", (state) => state.settings.units);
  const today = useToday();
  const [weekIndex, setWeekIndex] = useState<number | null>(null);
  const models = useMemo(() => createTrendModels(weeks, units, today), [today, units, weeks]);
  if (models === null) return <AppText color="textMuted">{t("trend.empty")}</AppText>;

  const week = weekIndex === null ? undefined : weeks[weekIndex];
  const weekCaption = week && t("trend.week", { date: formatDay(week.startDay, "dayMonth") });
  const cursor: ChartCursor = {
    x: week ? weekIndex : null,
    onChange: (x) => setWeekIndex(x === null ? null : clamp(Math.round(x), 0, weeks.length - 1)),
  };

  return (
    <>
      <ChartHeader
        title={t("metrics.pace")}
        caption={weekCaption ?? t("average")}
        quantity={getMetricQuantity(
          "pace",
          week ? week.paceSeconds : getOverallPaceSeconds(sessions),
        )}
        color="strokeRate"
      />
      <Chart model={models.pace} plotHeight={PLOT_HEIGHT} cursor={cursor} />
      <ChartHeader
        title={t("trend.distance")}
        caption={weekCaption ?? t("trend.total")}
        quantity={getTotalQuantity(week ?? sumSessions(sessions))}
      />
      <Chart model={models.distance} plotHeight={PLOT_HEIGHT} cursor={cursor} />
    </>
  );
}
