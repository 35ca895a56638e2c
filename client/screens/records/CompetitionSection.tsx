import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChallengeSheet } from "@/components/leaderboard/ChallengeSheet";
import { useRunningChallengesText } from "@/components/leaderboard/useRunningChallengesText";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import type { SessionSource } from "@/domain/session/session";
import { formatInteger } from "@/format/numbers";
import { formatMeters } from "@/format/quantities";
import { useAppStore } from "@/hooks/useAppStore";
import { useBoard, useIsMember } from "@/hooks/useServerQueries";

interface CompetitionSectionProps {
  source: SessionSource;
  /** Another link that shares the card. */
  leadingRow?: ReactElement;
}

export function CompetitionSection({ source, leadingRow }: CompetitionSectionProps): ReactElement {
  const { t } = useTranslation(["leaderboards", "challenges"]);
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAvailable = useAppStore("leaderboard", (state) => state.isAvailable);
  const pendingCount = useAppStore("leaderboard", (state) => state.pendingSubmissionCount);
  const isMember = useIsMember();
  const ownEntry = useBoard("t2000", source).data?.body.ownEntry;
  const runningText = useRunningChallengesText();

  function getBoardSubtitle(): string {
    if (!isAvailable) return t("unavailable.title");
    if (!isMember) return t("row.notJoined");
    if (pendingCount > 0) return t("row.pending");
    if (!ownEntry) return t("row.default");
    return t("row.rank", { rank: formatInteger(ownEntry.rank), distance: formatMeters(2000) });
  }

  return (
    <>
      <RowGroup>
        {leadingRow}
        <ListRow
          icon="globe"
          title={t("title")}
          subtitle={getBoardSubtitle()}
          onPress={() => navigation.navigate("Leaderboards", { source })}
        />
        <ListRow
          icon="users"
          title={t("challenges:challengeFriend")}
          subtitle={(isMember && runningText) || t("challenges:tagline")}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <ChallengeSheet
        visible={isSheetOpen}
        hasLinks
        source={source}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
