import { useEffect, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findNewMilestones } from "@/domain/history/milestones";
import { findNewRecords } from "@/domain/personalBests/currentBests";
import type { Session } from "@/domain/session/session";
import { formatBestValue, formatMilestone } from "@/format/records";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useHaptics } from "@/hooks/useHaptics";

import { RowGroup } from "../RowGroup";
import { AchievementRow } from "./AchievementRow";

/** The records and milestones that saving `session` sets. Renders nothing when there are none. */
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
  return (
    <RowGroup highlighted testID="new-records">
      {records.map(({ best, previous }, index) => (
        <AchievementRow
          key={best.kind}
          rowIndex={index}
          icon="award"
          label={t("new.record")}
          title={t(`kinds.${best.kind}`)}
          value={formatBestValue(best)}
          caption={
            previous ? t("new.previous", { value: formatBestValue(previous) }) : t("new.first")
          }
        />
      ))}
      {milestones.map(({ distanceM }, index) => (
        <AchievementRow
          key={distanceM}
          rowIndex={records.length + index}
          icon="star"
          label={t("new.milestone")}
          title={formatMilestone(distanceM)}
        />
      ))}
    </RowGroup>
  );
}
