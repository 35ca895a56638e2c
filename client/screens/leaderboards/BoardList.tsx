import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { QueryPlaceholder } from "@/components/leaderboard/QueryPlaceholder";
import { ServerNotices } from "@/components/leaderboard/ServerNotices";
import { formatInteger } from "@/format/numbers";
import type { StoredQueryResult } from "@/hooks/useServerQueries";
import { spacing } from "@/theme/metrics";
import type { LeaderboardResponse } from "@shared/scores";

import { EntryRow } from "./EntryRow";
import { Podium, PODIUM_ENTRY_COUNT } from "./Podium";
import type { EntryProps } from "./useEntryText";

type BoardListProps = Omit<EntryProps, "entry"> & { query: StoredQueryResult<LeaderboardResponse> };

export function BoardList({ query, ...board }: BoardListProps): ReactElement {
  const { t } = useTranslation("leaderboards");
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { entries = [], entryCount = 0 } = query.data?.body ?? {};
  const rows = entries.slice(PODIUM_ENTRY_COUNT);

  async function refreshBoard(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      data={rows}
      // Neither ranks nor nicknames are unique.
      keyExtractor={(_entry, index) => String(index)}
      renderItem={({ item, index }) => (
        <EntryRow
          entry={item}
          {...board}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      refreshing={isRefreshing}
      onRefresh={() => void refreshBoard()}
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={entries.length === 0 && styles.fill}
      ListHeaderComponent={
        <View style={[styles.header, styles.fill]}>
          <ServerNotices query={query} />
          {!query.data && <QueryPlaceholder query={query} />}
          {query.data && entries.length === 0 && (
            <EmptyState title={t("empty.title")} message={t("empty.message")} />
          )}
          {entries.length > 0 && <Podium entries={entries} {...board} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {entryCount > entries.length && (
            <AppText variant="small" color="textMuted" align="center">
              {t("shownCount", { shown: entries.length, total: formatInteger(entryCount) })}
            </AppText>
          )}
          {board.source === "watch" && (
            <AppText variant="small" color="textMuted" align="center">
              {t("watchNotice")}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingVertical: spacing.md },
});
