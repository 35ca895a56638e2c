import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { FittedNumber } from "@/components/FittedNumber";
import { ProgressBar } from "@/components/ProgressBar";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { getNextMilestone } from "@/domain/history/milestones";
import { sumSessions } from "@/domain/history/totals";
import type { Session } from "@/domain/session/session";
import { formatDurationInWords } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { formatMeters, getMetersQuantity } from "@/format/quantities";
import { formatMilestone } from "@/format/records";
import { spacing } from "@/theme/metrics";

import { StreakRow } from "./StreakRow";

export function LifetimeSection({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const { t } = useTranslation("records");
  const { distanceM, distanceEstimated, sessionCount, movingSeconds } = sumSessions(sessions);
  const nextMilestone = getNextMilestone(distanceM);

  return (
    <>
      <SectionLabel label={t("lifetime.title")} />
      <RowGroup>
        <View style={styles.totals}>
          <FittedNumber {...getMetersQuantity(distanceM, distanceEstimated)} />
          <AppText variant="small" color="textMuted">
            {t("lifetime.summary", {
              count: sessionCount,
              sessionCount: formatInteger(sessionCount),
              duration: formatDurationInWords(movingSeconds),
            })}
          </AppText>
          {nextMilestone && (
            <View accessible style={styles.nextMilestone}>
              <ProgressBar progress={nextMilestone.fraction} color="accent" />
              <View style={styles.captions}>
                <AppText variant="smallStrong">
                  {t("lifetime.next", { milestone: formatMilestone(nextMilestone.distanceM) })}
                </AppText>
                <AppText variant="small" color="textMuted">
                  {t("lifetime.remaining", { distance: formatMeters(nextMilestone.remainingM) })}
                </AppText>
              </View>
            </View>
          )}
        </View>
        <StreakRow sessions={sessions} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { padding: spacing.lg, paddingTop: spacing.md },
  nextMilestone: { gap: spacing.sm, marginTop: spacing.md },
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
