import { useMemo, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { listHistoryDays } from "@/domain/history/historyDays";
import type { Session } from "@/domain/session/session";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { useToday } from "@/hooks/useToday";
import { spacing } from "@/theme/metrics";

import { DaySection } from "./DaySection";
import { WeeklyChartCard } from "./WeeklyChartCard";

interface SessionListProps {
  sessions: readonly Session[];
  /** Must keep its identity between renders, or every visible day renders again. */
  onDelete: (session: Session) => void;
}

/** Fills the tallest phone beneath the chart. */
const INITIAL_DAY_COUNT = 5;
/** In screen heights. */
const WINDOW_SIZE = 5;

export function SessionList({ sessions, onDelete }: SessionListProps): ReactElement {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const days = useMemo(() => listHistoryDays(sessions, firstWeekday), [sessions, firstWeekday]);

  return (
    <FlatList
      data={days}
      keyExtractor={(day) => String(day.totals.startDay)}
      renderItem={({ item }) => <DaySection day={item} today={today} onDelete={onDelete} />}
      ListHeaderComponent={<WeeklyChartCard sessions={sessions} today={today} />}
      initialNumToRender={INITIAL_DAY_COUNT}
      maxToRenderPerBatch={INITIAL_DAY_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
      testID="session-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
