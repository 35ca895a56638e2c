import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { STANDING_COLORS } from "@/components/leaderboard/standingColors";
import { ListRow } from "@/components/ListRow";
import { getStanding, type ChallengeStanding } from "@/domain/leaderboard/challenges";
import { formatChallengePeriod, formatMargin, formatStanding } from "@/format/challenges";
import { formatMeters } from "@/format/quantities";
import { joinDetails } from "@/format/sessions";
import { useAppContext } from "@/hooks/useAppContext";
import type { Challenge } from "@shared/challenges";

const STANDING_ICONS: Record<ChallengeStanding, IconName> = {
  noOpponent: "send",
  noTimes: "users",
  ahead: "trending-up",
  behind: "trending-down",
  level: "minus",
  won: "award",
  lost: "flag",
  tied: "minus",
  expired: "clock",
};

export function ChallengeRow({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation(["challenges", "common"]);
  const navigation = useNavigation();
  const { clock } = useAppContext().services;
  const { code, opponent, endsAt } = challenge;
  const standing = getStanding(challenge);
  const distance = formatMeters(challenge.distanceM);
  const result = [formatStanding(challenge), formatMargin(challenge)].filter(Boolean).join(" ");
  return (
    <ListRow
      leading={<IconTile icon={STANDING_ICONS[standing]} color={STANDING_COLORS[standing]} />}
      title={
        opponent ? t("versus", { distance, nickname: opponent.nickname }) : t("name", { distance })
      }
      subtitle={joinDetails(
        result,
        t(`common:sources.${challenge.source}`),
        formatChallengePeriod(endsAt, clock),
      )}
      onPress={() => navigation.navigate("Challenge", { code })}
    />
  );
}
