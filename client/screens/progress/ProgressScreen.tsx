import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/ChipGroup";
import { EmptyState } from "@/components/EmptyState";
import { HistoryLoadingState } from "@/components/history/HistoryLoadingState";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { listAttempts, omitLongerSessions } from "@/domain/analysis/attempts";
import { RACE_DISTANCES_M, SESSION_SOURCES, type RaceDistanceM } from "@/domain/session/session";
import { formatMeters } from "@/format/quantities";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useToday } from "@/hooks/useToday";
import type { RootScreenProps } from "@/navigation/routes";
import { LIST_WINDOW_SIZE } from "@/screens/listWindowSize";
import { spacing } from "@/theme/metrics";

import { AttemptRow } from "./AttemptRow";
import { ProgressionCard } from "./ProgressionCard";

export function ProgressScreen({ navigation, route }: RootScreenProps<"Progress">): ReactElement {
  const { t } = useTranslation(["analysis", "common"]);
  const sessions = useAllSessions();
  const today = useToday();
  const [source, setSource] = useState(route.params.source);
  const [distanceM, setDistanceM] = useState<RaceDistanceM>(2000);
  const [includesLonger, setIncludesLonger] = useState(false);
  const attempts = useMemo(() => {
    const allAttempts = listAttempts(sessions ?? [], distanceM, source);
    return includesLonger ? allAttempts : omitLongerSessions(allAttempts);
  }, [distanceM, includesLonger, sessions, source]);
  const distance = formatMeters(distanceM);

  const header = (
    <View style={styles.header}>
      <View style={styles.choices}>
        <SegmentedControl
          label={t("progress.distanceLabel")}
          options={RACE_DISTANCES_M.map((value) => ({ value, label: formatMeters(value) }))}
          value={distanceM}
          onChange={setDistanceM}
        />
        <ChipGroup
          label={t("trend.sourceLabel")}
          options={SESSION_SOURCES.map((value) => ({
            value,
            label: t(`common:sources.${value}`),
            icon: value,
          }))}
          value={source}
          onChange={setSource}
        />
      </View>
      {attempts.length > 0 && (
        <>
          {/* The key hides the cursor when the attempts change. */}
          <ProgressionCard
            key={`${source}:${distanceM}:${includesLonger}`}
            attempts={attempts}
            distanceM={distanceM}
            today={today}
          />
          <Card padded={false}>
            <SwitchRow
              title={t("progress.includeLonger")}
              subtitle={t("progress.includeLongerHint", { distance })}
              value={includesLonger}
              onValueChange={setIncludesLonger}
            />
          </Card>
          <SectionLabel label={t("progress.attempts", { count: attempts.length })} />
        </>
      )}
    </View>
  );

  return (
    <Screen title={t("progress.title")} onBack={navigation.goBack} layout="bare" testID="progress">
      <FlatList
        data={[...attempts].reverse()}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item }) => <AttemptRow attempt={item} today={today} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          sessions === null ? (
            <HistoryLoadingState />
          ) : (
            <EmptyState
              title={t("progress.empty.title")}
              message={t(`progress.empty.${source}`, { distance })}
            />
          )
        }
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  choices: { gap: spacing.xs, marginBottom: -spacing.sm },
});
