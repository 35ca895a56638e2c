import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RidgeLine } from "@/components/art/RidgeLine";
import { SkiTrackScene } from "@/components/art/SkiTrackScene";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { FittedNumber } from "@/components/FittedNumber";
import { ChallengeOverline } from "@/components/leaderboard/ChallengeTerms";
import { PodiumIllustration } from "@/components/leaderboard/PodiumIllustration";
import { STANDING_COLORS } from "@/components/leaderboard/standingColors";
import { getStanding } from "@/domain/leaderboard/challenges";
import { getPaceSeconds } from "@/domain/session/pace";
import { formatMargin, formatStanding } from "@/format/challenges";
import { formatPreciseDuration, formatPrecisePace } from "@/format/durations";
import { joinQuantity, markEstimate } from "@/format/quantities";
import { spacing } from "@/theme/metrics";
import type { Challenge } from "@shared/challenges";

const MIN_ILLUSTRATION_HEIGHT = 72;

export function ScoreCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation(["challenges", "common"]);
  const expiredReason = t(`expiredReasons.${challenge.opponent ? "noTimes" : "noOpponent"}`);
  const detail = challenge.status === "expired" ? expiredReason : formatMargin(challenge);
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
        {detail !== null && (
          <AppText color="textMuted" align="center">
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.illustration}>
        {challenge.status === "won" ? (
          <>
            <RidgeLine style={StyleSheet.absoluteFill} />
            <View style={StyleSheet.absoluteFill}>
              <PodiumIllustration />
            </View>
          </>
        ) : (
          <SkiTrackScene style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.sides}>
        <ParticipantColumn challenge={challenge} side="self" name={t("common:you")} />
        <Divider variant="vertical" />
        <ParticipantColumn
          challenge={challenge}
          side="opponent"
          name={challenge.opponent?.nickname}
        />
      </View>
    </Card>
  );
}

function ParticipantColumn(props: {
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
  card: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.xl },
  illustration: { flexGrow: 1, minHeight: MIN_ILLUSTRATION_HEIGHT, marginHorizontal: -spacing.lg },
  sides: { flexDirection: "row", gap: spacing.lg },
  side: { flex: 1, justifyContent: "flex-end" },
});
