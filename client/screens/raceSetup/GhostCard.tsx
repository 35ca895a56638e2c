import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FittedNumber } from "@/components/FittedNumber";
import { RaceScene } from "@/components/race/RaceScene";
import { getSessionDay } from "@/domain/history/calendarDay";
import type { Race } from "@/domain/race/ghost";
import { getPaceSeconds } from "@/domain/session/pace";
import type { Session } from "@/domain/session/session";
import { formatRelativeDay } from "@/format/dates";
import { formatPreciseDuration, formatPrecisePace } from "@/format/durations";
import { markEstimate } from "@/format/quantities";
import { joinDetails } from "@/format/sessions";
import { useToday } from "@/hooks/useToday";
import { spacing } from "@/theme/metrics";

interface GhostCardProps {
  race: Race;
  /** The session that holds the best, for a ghost of the kind "personalBest". */
  bestSession: Session | undefined;
  isEstimated: boolean;
}

const MIN_SCENE_HEIGHT = 120;
const MAX_SCENE_HEIGHT = 320;

/** The ghost to beat, above both skiers on the start line. */
export function GhostCard({ race, bestSession, isEstimated }: GhostCardProps): ReactElement {
  const { t } = useTranslation("race");
  const today = useToday();
  const start = useSharedValue(0);
  const { distanceM, ghost } = race;
  const bestPacing = bestSession?.logbookId ? "imported" : "recorded";

  return (
    <Card highlighted padded={false} style={styles.card} testID="ghost-card">
      <View accessible style={styles.text}>
        <AppText variant="label" color="textMuted">
          {t("setup.toBeat")}
        </AppText>
        <FittedNumber
          value={markEstimate(formatPreciseDuration(ghost.seconds), isEstimated)}
          variant="numberXLarge"
        />
        <AppText variant="bodyStrong" color="strokeRate">
          {joinDetails(
            t(`setup.opponent.${ghost.kind}`, { nickname: ghost.nickname }),
            bestSession !== undefined &&
              formatRelativeDay(getSessionDay(bestSession), today, "dayMonth"),
            t("setup.pace", { pace: formatPrecisePace(getPaceSeconds(ghost.seconds, distanceM)) }),
          )}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t(`setup.pacing.${ghost.kind === "personalBest" ? bestPacing : ghost.kind}`)}
        </AppText>
      </View>
      <View style={styles.scene}>
        <RaceScene
          distanceM={distanceM}
          motion={{ athleteM: start, ghostM: start, strokeCycles: start }}
          nearestMarkerM={0}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between" },
  text: { gap: spacing.xs, padding: spacing.lg, paddingBottom: 0 },
  scene: { flexGrow: 1, minHeight: MIN_SCENE_HEIGHT, maxHeight: MAX_SCENE_HEIGHT },
});
