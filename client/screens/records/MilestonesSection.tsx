import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { getReachedMilestones } from "@/domain/history/milestones";
import type { Session } from "@/domain/session/session";
import { formatDay } from "@/format/dates";
import { formatMilestone } from "@/format/records";

/** The milestones reached, newest first. Each opens the session that reached it. */
export function MilestonesSection({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const { t } = useTranslation("records");
  const navigation = useNavigation();
  const milestones = [...getReachedMilestones(sessions)].reverse();

  return (
    <>
      <SectionLabel label={t("milestones.title")} />
      <RowGroup>
        {milestones.map(({ distanceM, day, sessionId }) => (
          <ListRow
            key={distanceM}
            leading={<IconTile icon="star" color="personalBest" />}
            title={formatMilestone(distanceM)}
            subtitle={formatDay(day, "dayMonthYear")}
            onPress={() => navigation.navigate("SessionDetail", { sessionId })}
          />
        ))}
      </RowGroup>
    </>
  );
}
