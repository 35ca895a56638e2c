import { useScrollToTop } from "@react-navigation/native";
import { useMemo, useRef, type ReactElement } from "react";
import { FlatList, StyleSheet, type ScrollViewProps } from "react-native";

import { listHistoryDays } from "@/domain/history/historyDays";
import type { Session } from "@/domain/session/session";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { useToday } from "@/hooks/useToday";
import { LIST_WINDOW_SIZE } from "@/screens/listWindowSize";
import { spacing } from "@/theme/metrics";

import { DaySection } from "./DaySection";
import { WeeklyChartCard } from "./WeeklyChartCard";

interface SessionListProps extends Pick<ScrollViewProps, "onScroll"> {
  sessions: readonly Session[];
  /** Must keep its identity between renders, or every visible day renders again. */
  onDelete: (session: Session) => void;
}

/** Fills the tallest phone beneath the chart. */
const INITIAL_DAY_COUNT = 5;

export function SessionList({ sessions, onDelete, onScroll }: SessionListProps): ReactElement {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const days = useMemo(() => listHistoryDays(sessions, firstWeekday), [sessions, firstWeekday]);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      onScroll={onScroll}
      data={days}
      keyExtractor={(day) => String(day.totals.startDay)}
      renderItem={({ item }) => <DaySection day={item} today={today} onDelete={onDelete} />}
      ListHeaderComponent={<WeeklyChartCard sessions={sessions} today={today} />}
      initialNumToRender={INITIAL_DAY_COUNT}
      maxToRenderPerBatch={INITIAL_DAY_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={styles.content}
      testID="session-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
