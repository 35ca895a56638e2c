import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TotalsChartCard } from "@/components/TotalsChartCard";
import { DAYS_PER_WEEK, getWeekStart, type CalendarDay } from "@/domain/history/calendarDay";
import { getPeriodTotals, getWeeklySeries } from "@/domain/history/totals";
import type { Session } from "@/domain/session/session";
import { formatDay } from "@/format/dates";
import { joinQuantity } from "@/format/quantities";
import { useFormatters } from "@/format/useFormatters";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";

interface WeeklyChartCardProps {
  sessions: readonly Session[];
  today: CalendarDay;
}

const WEEK_COUNT = 8;

export function WeeklyChartCard({ sessions, today }: WeeklyChartCardProps): ReactElement {
  const { t } = useTranslation("history");
  const { getTotalQuantity } = useFormatters();
  const firstWeekday = useFirstWeekday();
  const weeks = getWeeklySeries(sessions, today, firstWeekday, WEEK_COUNT);
  const startDay = getWeekStart(today, firstWeekday) - (WEEK_COUNT - 1) * DAYS_PER_WEEK;

  const bars = weeks.map((week, index) => ({
    value: week.distanceM,
    // A date is wider than its bar, so every second bar has one.
    label: index % 2 === 0 ? formatDay(week.startDay, "dayMonth") : "",
    isCurrent: index === WEEK_COUNT - 1,
  }));
  const weekSummaries = weeks.map((week) =>
    t("chart.week", {
      date: formatDay(week.startDay, "dayMonth"),
      distance: joinQuantity(getTotalQuantity(week)),
    }),
  );

  return (
    <TotalsChartCard
      title={t("chart.title", { weekCount: WEEK_COUNT })}
      total={getTotalQuantity(getPeriodTotals(sessions, startDay, WEEK_COUNT * DAYS_PER_WEEK))}
      bars={bars}
      summary={weekSummaries.join(". ")}
    />
  );
}
