import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ValueWithUnit } from "@/components/ValueWithUnit";
import { DAYS_PER_WEEK, isSameYear, type CalendarDay } from "@/domain/history/calendarDay";
import type { PeriodTotals } from "@/domain/history/totals";
import { formatDay } from "@/format/dates";
import { useFormatters } from "@/format/useFormatters";
import { spacing } from "@/theme/metrics";

interface WeekHeadingProps {
  totals: PeriodTotals;
  today: CalendarDay;
}

export function WeekHeading({ totals, today }: WeekHeadingProps): ReactElement {
  const { t } = useTranslation("history");
  const { getTotalQuantity } = useFormatters();

  function formatWeek(): string {
    const weeksAgo = Math.floor((today - totals.startDay) / DAYS_PER_WEEK);
    if (weeksAgo === 0) return t("weeks.current");
    if (weeksAgo === 1) return t("weeks.previous");
    const endDay = totals.startDay + DAYS_PER_WEEK - 1;
    return t("weeks.range", {
      start: formatDay(totals.startDay, "dayMonth"),
      end: formatDay(endDay, isSameYear(endDay, today) ? "dayMonth" : "dayMonthYear"),
    });
  }

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {formatWeek()}
      </AppText>
      <ValueWithUnit {...getTotalQuantity(totals)} testID="week-total" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginTop: spacing.sm },
  title: { flex: 1 },
});
