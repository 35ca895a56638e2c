import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { ChallengeRules } from "@/components/leaderboard/ChallengeTerms";
import { NonMemberScreen } from "@/components/leaderboard/NonMemberScreen";
import { QueryPlaceholder } from "@/components/leaderboard/QueryPlaceholder";
import { ServerNotices } from "@/components/leaderboard/ServerNotices";
import { Screen } from "@/components/Screen";
import { getStanding } from "@/domain/leaderboard/challenges";
import { formatMeters } from "@/format/quantities";
import { useIsMember, usePolledChallenges } from "@/hooks/useServerQueries";
import type { RootScreenProps } from "@/navigation/routes";

import { CancelChallengeButton } from "./CancelChallengeButton";
import { ChallengeActions } from "./ChallengeActions";
import { InvitationCard } from "./InvitationCard";
import { ScoreCard } from "./ScoreCard";

export function ChallengeScreen({ navigation, route }: RootScreenProps<"Challenge">): ReactElement {
  const { t } = useTranslation("challenges");
  const isMember = useIsMember();
  const query = usePolledChallenges();
  const { code } = route.params;
  const challenge = query.data?.body.challenges.find((candidate) => candidate.code === code);
  const goBack = (): void => navigation.goBack();

  if (!isMember) return <NonMemberScreen title={t("title")} onBack={goBack} />;
  if (!challenge) {
    return (
      <Screen title={t("title")} onBack={goBack}>
        {query.isSuccess && !query.isFetching ? (
          <EmptyState title={t("missing.title")} message={t("missing.message")} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Screen>
    );
  }

  const needsOpponent = getStanding(challenge) === "noOpponent";
  return (
    <Screen
      title={t("name", { distance: formatMeters(challenge.distanceM) })}
      onBack={goBack}
      footer={<ChallengeActions challenge={challenge} />}
    >
      <ServerNotices query={query} />
      {needsOpponent && <InvitationCard code={code} />}
      <ScoreCard challenge={challenge} />
      {challenge.status === "open" && <ChallengeRules terms={challenge} />}
      {needsOpponent && <CancelChallengeButton code={code} />}
    </Screen>
  );
}
