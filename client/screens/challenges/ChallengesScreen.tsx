import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ChallengeSheet } from "@/components/leaderboard/ChallengeSheet";
import { NonMemberScreen } from "@/components/leaderboard/NonMemberScreen";
import { QueryPlaceholder } from "@/components/leaderboard/QueryPlaceholder";
import { ServerNotices } from "@/components/leaderboard/ServerNotices";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { listOpenChallenges } from "@/domain/leaderboard/challenges";
import { useIsMember, usePolledChallenges } from "@/hooks/useServerQueries";
import type { RootScreenProps } from "@/navigation/routes";
import type { Challenge } from "@shared/challenges";

import { ChallengeRow } from "./ChallengeRow";

export function ChallengesScreen({ navigation }: RootScreenProps<"Challenges">): ReactElement {
  const { t } = useTranslation("challenges");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMember = useIsMember();
  const query = usePolledChallenges();
  const header = { title: t("title"), onBack: () => navigation.goBack() };
  if (!isMember) return <NonMemberScreen {...header} />;

  const challenges = query.data?.body.challenges ?? [];
  return (
    <Screen
      {...header}
      footer={
        <>
          <Button
            label={t("challengeFriend")}
            icon="user-plus"
            size="large"
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            label={t("join.open")}
            variant="text"
            size="small"
            onPress={() => navigation.navigate("JoinChallenge")}
          />
        </>
      }
    >
      <ServerNotices query={query} />
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && challenges.length === 0 && (
        <EmptyState title={t("empty.title")} message={t("empty.message")} />
      )}
      <ChallengeGroup label={t("sections.open")} challenges={listOpenChallenges(challenges)} />
      <ChallengeGroup
        label={t("sections.finished")}
        challenges={challenges.filter(({ status }) => status !== "open")}
      />
      <ChallengeSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}

function ChallengeGroup(props: { label: string; challenges: Challenge[] }): ReactElement | null {
  if (props.challenges.length === 0) return null;
  return (
    <>
      <SectionLabel label={props.label} />
      <RowGroup>
        {props.challenges.map((challenge) => (
          <ChallengeRow key={challenge.code} challenge={challenge} />
        ))}
      </RowGroup>
    </>
  );
}
