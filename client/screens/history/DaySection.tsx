import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/RowGroup";
import type { CalendarDay } from "@/domain/history/calendarDay";
import type { HistoryDay } from "@/domain/history/historyDays";
import type { Session } from "@/domain/session/session";
import { formatRelativeDay } from "@/format/dates";
import { joinQuantity } from "@/format/quantities";
import { useFormatters } from "@/format/useFormatters";
import { useRecordSessionIds } from "@/hooks/useRecordSessionIds";
import { spacing } from "@/theme/metrics";

import { SwipeableSessionRow } from "./SwipeableSessionRow";
import { WeekHeading } from "./WeekHeading";

interface DaySectionProps {
  day: HistoryDay;
  today: CalendarDay;
  onDelete: (session: Session) => void;
}

/** One item of the virtualised list. Memoised, since the list renders again as it scrolls. */
export const DaySection = memo(function DaySection({
  day: { totals, sessions, weekTotals },
  today,
  onDelete,
}: DaySectionProps): ReactElement {
  const { getTotalQuantity } = useFormatters();
  const recordSessionIds = useRecordSessionIds();

  return (
    <View style={styles.section}>
      {weekTotals && <WeekHeading totals={weekTotals} today={today} />}
      <View style={styles.heading}>
        <AppText role="heading" variant="label" color="textMuted" style={styles.date}>
          {formatRelativeDay(totals.startDay, today)}
        </AppText>
        <AppText variant="small" color="textMuted" testID="day-total">
          {joinQuantity(getTotalQuantity(totals))}
        </AppText>
      </View>
      <RowGroup>
        {sessions.map((session) => (
          <SwipeableSessionRow
            key={session.id}
            session={session}
            isRecord={recordSessionIds.has(session.id)}
            onDelete={onDelete}
          />
        ))}
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.lg },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  date: { flex: 1 },
});
