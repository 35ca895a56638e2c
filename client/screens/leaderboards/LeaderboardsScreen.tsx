import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { ChallengeSheet } from "@/components/leaderboard/ChallengeSheet";
import { NonMemberScreen } from "@/components/leaderboard/NonMemberScreen";
import { SourceChips } from "@/components/leaderboard/SourceChips";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { isTimeKind, TIME_KIND_DISTANCES_M } from "@/domain/personalBests/personalBest";
import { formatMeters } from "@/format/quantities";
import { useBoard, useIsMember } from "@/hooks/useServerQueries";
import type { RootScreenProps } from "@/navigation/routes";
import { spacing } from "@/theme/metrics";
import { SCORE_KINDS, type ScoreKind } from "@shared/plausibility";

import { BoardList } from "./BoardList";
import { OwnEntryCard, UnrankedCard } from "./OwnEntryCard";

export function LeaderboardsScreen({
  navigation,
  route,
}: RootScreenProps<"Leaderboards">): ReactElement {
  const { t } = useTranslation(["leaderboards", "challenges"]);
  const [kind, setKind] = useState<ScoreKind>("t2000");
  const [source, setSource] = useState(route.params?.source ?? "monitor");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMember = useIsMember();
  const query = useBoard(kind, source);
  const header = { title: t("title"), onBack: () => navigation.goBack() };
  if (!isMember) return <NonMemberScreen {...header} />;

  const { ownEntry, entryCount = 0 } = query.data?.body ?? {};
  const footer = ownEntry ? (
    <OwnEntryCard entry={ownEntry} entryCount={entryCount} kind={kind} source={source} />
  ) : (
    <UnrankedCard kind={kind} source={source} />
  );
  const kindOptions = SCORE_KINDS.map((value) => ({
    value,
    label: isTimeKind(value) ? formatMeters(TIME_KIND_DISTANCES_M[value]) : t(value),
  }));

  return (
    <Screen
      {...header}
      layout="bare"
      headerRight={
        <IconButton
          icon="user-plus"
          label={t("challenges:challengeFriend")}
          onPress={() => setIsSheetOpen(true)}
        />
      }
      footer={entryCount > 0 ? footer : undefined}
    >
      <View style={styles.filters}>
        <SegmentedControl label={t("kind")} options={kindOptions} value={kind} onChange={setKind} />
        <SourceChips value={source} onChange={setSource} />
      </View>
      <BoardList key={`${kind}:${source}`} query={query} kind={kind} source={source} />
      <ChallengeSheet
        visible={isSheetOpen}
        hasLinks
        distanceM={isTimeKind(kind) ? TIME_KIND_DISTANCES_M[kind] : undefined}
        source={source}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
