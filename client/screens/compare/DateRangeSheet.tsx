import { monthsInYear } from "date-fns/constants";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { getMonthStart } from "@/domain/analysis/calendarMonth";
import type { DayRange } from "@/domain/analysis/weeklyTrend";
import type { CalendarDay } from "@/domain/history/calendarDay";
import { formatDayRange } from "@/format/analysis";
import { formatDay } from "@/format/dates";
import { spacing } from "@/theme/metrics";

import { MonthGrid } from "./MonthGrid";

interface DateRangeSheetProps {
  visible: boolean;
  today: CalendarDay;
  onApply: (range: DayRange) => void;
  onClose: () => void;
}

/** Two taps set the ends of the range, in either order. A third starts again. */
export function DateRangeSheet({
  visible,
  today,
  onApply,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation(["analysis", "common"]);
  const currentMonthStart = getMonthStart(today);
  const [monthStart, setMonthStart] = useState(currentMonthStart);
  const [pickedDays, setPickedDays] = useState<CalendarDay[]>([]);
  const range =
    pickedDays.length > 0
      ? { startDay: Math.min(...pickedDays), endDay: Math.max(...pickedDays) }
      : null;
  const isComplete = range !== null && pickedDays.length === 2;

  function applyRange(): void {
    if (range) onApply(range);
    onClose();
  }

  function renderArrow(icon: IconName, label: string, monthOffset: number): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={monthOffset > 0 && monthStart === currentMonthStart}
        onPress={() =>
          setMonthStart(Math.min(getMonthStart(monthStart, monthOffset), currentMonthStart))
        }
      />
    );
  }

  return (
    <BottomSheet visible={visible} title={t("compare.range.custom")} onClose={onClose}>
      <AppText role="status" aria-live="polite" color="textMuted">
        {isComplete
          ? formatDayRange(range)
          : t(range ? "compare.range.pickEnd" : "compare.range.pickStart")}
      </AppText>
      <View>
        <View style={styles.months}>
          {renderArrow("chevrons-left", t("compare.range.previousYear"), -monthsInYear)}
          {renderArrow("chevron-left", t("compare.range.previousMonth"), -1)}
          <AppText variant="bodyStrong" align="center" style={styles.month}>
            {formatDay(monthStart, "monthYear")}
          </AppText>
          {renderArrow("chevron-right", t("compare.range.nextMonth"), 1)}
          {renderArrow("chevrons-right", t("compare.range.nextYear"), monthsInYear)}
        </View>
        <MonthGrid
          monthStart={monthStart}
          today={today}
          range={range}
          onPickDay={(day) => setPickedDays(isComplete ? [day] : [...pickedDays, day])}
        />
      </View>
      <View style={styles.actions}>
        <Button label={t("common:actions.cancel")} variant="text" onPress={onClose} />
        <Button
          label={t("compare.range.apply")}
          disabled={!isComplete}
          onPress={applyRange}
          style={styles.apply}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: "row", alignItems: "center", marginBottom: spacing.xs },
  month: { flex: 1 },
  actions: { flexDirection: "row", gap: spacing.sm },
  apply: { flex: 1 },
});
