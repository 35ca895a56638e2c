import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableOpacity } from "@/components/PressableOpacity";
import { getMonthStart, listGridWeeks } from "@/domain/analysis/calendarMonth";
import type { DayRange } from "@/domain/analysis/weeklyTrend";
import type { CalendarDay } from "@/domain/history/calendarDay";
import { formatDay } from "@/format/dates";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { createStylesHook } from "@/theme/createStylesHook";
import { radii, sizes } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";

interface MonthGridProps {
  monthStart: CalendarDay;
  /** Later days cannot be picked. */
  today: CalendarDay;
  range: DayRange | null;
  onPickDay: (day: CalendarDay) => void;
}

export function MonthGrid({ monthStart, today, range, onPickDay }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const weeks = listGridWeeks(monthStart, useFirstWeekday());
  const nextMonthStart = getMonthStart(monthStart, 1);

  function renderDay(day: CalendarDay): ReactElement {
    if (day < monthStart || day >= nextMonthStart) return <View key={day} style={styles.day} />;
    const isEnd = day === range?.startDay || day === range?.endDay;
    const isInside = range !== null && day >= range.startDay && day <= range.endDay;
    const idleColor: ColorToken = day > today ? "controlBorder" : "textPrimary";
    return (
      <PressableOpacity
        key={day}
        role="checkbox"
        aria-checked={isInside}
        aria-label={formatDay(day, "dayMonthYear")}
        disabled={day > today}
        onPress={() => onPickDay(day)}
        style={[styles.day, isInside && styles.inside, isEnd && styles.end]}
      >
        <AppText variant="numberTiny" color={isEnd ? "textInverse" : idleColor}>
          {day - monthStart + 1}
        </AppText>
      </PressableOpacity>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <AppText
            key={day}
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {formatDay(day, "weekday")}
          </AppText>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={styles.week}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  week: { flexDirection: "row" },
  weekday: { flex: 1 },
  day: { flex: 1, height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  inside: { backgroundColor: colors.controlFill },
  end: { borderRadius: radii.tile, backgroundColor: colors.textPrimary },
}));
