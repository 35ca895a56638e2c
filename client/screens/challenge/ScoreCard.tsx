import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RidgeLine } from "@/components/art/RidgeLine";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { FittedNumber } from "@/components/FittedNumber";
import { ChallengeOverline } from "@/components/leaderboard/ChallengeTerms";
import { STANDING_COLORS } from "@/components/leaderboard/standingColors";
import { getStanding } from "@/domain/leaderboard/challenges";
import { getPaceSeconds } from "@/domain/session/pace";
import { formatStanding } from "@/format/challenges";
import { formatPreciseDuration, formatPrecisePace } from "@/format/durations";
import { joinQuantity, markEstimate } from "@/format/quantities";
import { spacing } from "@/theme/metrics";
import type { Challenge } from "@shared/challenges";

const RIDGE_HEIGHT = 72;

export function ScoreCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card highlighted style={styles.card} testID="challenge-scores">
      <View>
        <ChallengeOverline terms={challenge} />
        <AppText
          role="heading"
          variant="title"
          color={STANDING_COLORS[getStanding(challenge)]}
          align="center"
        >
          {formatStanding(challenge)}
        </AppText>
      </View>
      <RidgeLine fade="both" style={styles.ridge} />
      <View style={styles.sides}>
        <Side challenge={challenge} side="self" name={t("you", { ns: "leaderboards" })} />
        <Divider variant="vertical" />
        <Side challenge={challenge} side="opponent" name={challenge.opponent?.nickname} />
      </View>
    </Card>
  );
}

function Side(props: {
  challenge: Challenge;
  side: "self" | "opponent";
  name: string | undefined;
}): ReactElement {
  const { challenge, side, name } = props;
  const { t } = useTranslation(["challenges", "common"]);
  const seconds = challenge[side]?.bestSeconds ?? null;
  const isEstimated = seconds !== null && challenge.source === "watch";

  function getCaption(): string {
    if (seconds === null) return t(challenge[side] ? "noTime" : "notJoined");
    const value = formatPrecisePace(getPaceSeconds(seconds, challenge.distanceM));
    return joinQuantity({ value, unit: t("common:units.pace") });
  }

  return (
    <View accessible style={styles.side}>
      <AppText
        variant="bodyStrong"
        color={side === "self" ? "accentText" : "textPrimary"}
        align="center"
        numberOfLines={2}
      >
        {name ?? t("friend")}
      </AppText>
      <FittedNumber
        value={markEstimate(formatPreciseDuration(seconds), isEstimated)}
        color={seconds === null ? "textSubtle" : "textPrimary"}
        align="center"
      />
      <AppText variant="small" color="textMuted" align="center">
        {getCaption()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xl },
  ridge: { height: RIDGE_HEIGHT, marginHorizontal: -spacing.lg },
  sides: { flexDirection: "row", gap: spacing.lg },
  side: { flex: 1, justifyContent: "flex-end" },
});
