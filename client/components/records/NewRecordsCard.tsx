import { useEffect, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { findNewMilestones } from "@/domain/history/milestones";
import { findNewRecords, type NewRecord } from "@/domain/personalBests/currentBests";
import { isTimeKind, TIME_KIND_DISTANCES_M } from "@/domain/personalBests/personalBest";
import type { Session } from "@/domain/session/session";
import { formatMeters } from "@/format/quantities";
import { formatBestValue, formatMilestone } from "@/format/records";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useHaptics } from "@/hooks/useHaptics";

import { RowGroup } from "../RowGroup";
import { StatRow, type StatProps } from "../StatRow";
import { AchievementRow } from "./AchievementRow";

/**
 * Several first times share one row. A first longest distance is left out: it only repeats the
 * distance of the first session, which has its own milestone.
 */
function groupRecords(records: NewRecord[]): { rows: NewRecord[]; firstTimes: StatProps[] } {
  const firstTimes = records.flatMap(({ best, previous }) =>
    isTimeKind(best.kind) && !previous
      ? { value: formatBestValue(best), label: formatMeters(TIME_KIND_DISTANCES_M[best.kind]) }
      : [],
  );
  if (firstTimes.length > 1) {
    return { rows: records.filter(({ previous }) => previous), firstTimes };
  }
  const rows = records.filter(({ best, previous }) => previous || isTimeKind(best.kind));
  return { rows, firstTimes: [] };
}

/** The milestones and records that saving `session` sets. Renders nothing when there are none. */
export function NewRecordsCard({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation("records");
  const haptics = useHaptics();
  const savedSessions = useAllSessions();

  const { records, milestones } = useMemo(() => {
    if (savedSessions === null) return { records: [], milestones: [] };
    return {
      records: findNewRecords(savedSessions, session),
      milestones: findNewMilestones(savedSessions, session),
    };
  }, [savedSessions, session]);
  const hasAchievement = records.length + milestones.length > 0;

  useEffect(() => {
    if (hasAchievement) haptics.playPattern("success");
  }, [haptics, hasAchievement]);

  if (!hasAchievement) return null;
  const { rows, firstTimes } = groupRecords(records);
  return (
    <RowGroup highlighted testID="new-records">
      {milestones.map(({ distanceM }, index) => (
        <AchievementRow
          key={distanceM}
          rowIndex={index}
          icon="star"
          label={t("new.milestone")}
          title={formatMilestone(distanceM)}
        />
      ))}
      {rows.map(({ best, previous }, index) => (
        <AchievementRow
          key={best.kind}
          rowIndex={milestones.length + index}
          icon="award"
          label={t("new.record")}
          title={t(`kinds.${best.kind}`)}
          value={formatBestValue(best)}
          caption={
            previous ? t("new.previous", { value: formatBestValue(previous) }) : t("new.first")
          }
        />
      ))}
      {firstTimes.length > 0 && (
        <View>
          <AchievementRow
            rowIndex={milestones.length + rows.length}
            icon="award"
            label={t("new.records")}
            title={t("new.firstTimes")}
          />
          <StatRow stats={firstTimes} style={styles.firstTimes} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  firstTimes: { paddingTop: 0 },
});
