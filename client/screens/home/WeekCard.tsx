import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TotalsChartCard } from "@/components/TotalsChartCard";
import { getDailySeries, getWeekTotals } from "@/domain/history/totals";
import { formatDay } from "@/format/dates";
import { joinQuantity } from "@/format/quantities";
import { useFormatters } from "@/format/useFormatters";
import { useAppStore } from "@/hooks/useAppStore";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { useToday } from "@/hooks/useToday";

export function WeekCard(): ReactElement {
  const { t } = useTranslation("home");
  const { getTotalQuantity } = useFormatters();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const sessions = useAppStore("history", (state) => state.sessions);

  const days = getDailySeries(sessions, today, firstWeekday);
  const dayDescriptions = days.map((totals) =>
    t("week.day", {
      weekday: formatDay(totals.startDay, "weekday"),
      distance: joinQuantity(getTotalQuantity(totals)),
    }),
  );

  return (
    <TotalsChartCard
      title={t("week.title")}
      total={getTotalQuantity(getWeekTotals(sessions, today, firstWeekday))}
      bars={days.map(({ startDay, distanceM }) => ({
        value: distanceM,
        label: formatDay(startDay, "weekday"),
        isCurrent: startDay === today,
      }))}
      summary={t("week.summary", { days: dayDescriptions.join(", ") })}
    />
  );
}
