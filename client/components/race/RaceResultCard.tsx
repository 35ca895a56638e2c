import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RaceResult } from "@/domain/race/result";
import { formatPreciseDuration } from "@/format/durations";
import { formatMeters, markEstimate } from "@/format/quantities";
import { formatGhostName, formatResultMargin, formatResultTitle } from "@/format/race";
import { spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";

import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { ProgressBar } from "../ProgressBar";

interface LaneProps {
  name: string;
  time: string;
  progress: number;
  color: ColorToken;
  isWinner: boolean;
}

function Lane({ name, time, progress, color, isWinner }: LaneProps): ReactElement {
  return (
    <View accessible style={styles.lane}>
      <View style={styles.laneLabels}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {isWinner && <Icon name="flag" size="small" color="personalBest" />}
        <AppText variant="numberSmall" align="right" style={styles.time}>
          {time}
        </AppText>
      </View>
      <ProgressBar progress={progress} color={color} />
    </View>
  );
}

interface RaceResultCardProps {
  result: RaceResult;
  isEstimated: boolean;
  /** False where the screen's own heading states the result. */
  hasHeading: boolean;
}

/** Both times, and both positions at the moment when the race was decided. */
export function RaceResultCard(props: RaceResultCardProps): ReactElement {
  const { result, isEstimated, hasHeading } = props;
  const { outcome, distanceM, ghost } = result;
  const { t } = useTranslation(["race", "common"]);
  const isStopped = outcome === "stopped";
  const athleteTime = markEstimate(formatPreciseDuration(result.seconds), isEstimated);

  return (
    <Card style={styles.card} testID="race-result">
      {hasHeading && (
        <View>
          <AppText role="heading" variant="heading">
            {formatResultTitle(result)}
          </AppText>
          <AppText variant="small" color="textMuted">
            {formatResultMargin(result, isEstimated)}
          </AppText>
        </View>
      )}
      <Lane
        name={t("common:you")}
        time={isStopped ? t("result.notFinished") : athleteTime}
        progress={result.athleteM / distanceM}
        color="accent"
        isWinner={outcome === "won"}
      />
      <Lane
        name={formatGhostName(ghost)}
        time={formatPreciseDuration(ghost.seconds)}
        progress={result.ghostM / distanceM}
        color="strokeRate"
        isWinner={outcome === "lost"}
      />
      {result.hasPause && !isStopped && (
        <AppText variant="small" color="textMuted">
          {t("result.paused", { distance: formatMeters(distanceM) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  lane: { gap: spacing.xs },
  laneLabels: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 0 },
});
