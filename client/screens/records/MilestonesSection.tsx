import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { ShareButton } from "@/components/share/ShareButton";
import { buildMilestoneCard } from "@/components/share/shareCardContent";
import { getReachedMilestones } from "@/domain/history/milestones";
import type { Session } from "@/domain/session/session";
import { formatDay } from "@/format/dates";
import { formatMilestone } from "@/format/records";

import { RowWithAction } from "./RowWithAction";

/** The milestones reached, newest first. Each opens the session that reached it. */
export function MilestonesSection({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const { t } = useTranslation(["records", "share"]);
  const navigation = useNavigation();
  const milestones = [...getReachedMilestones(sessions)].reverse();

  return (
    <>
      <SectionLabel label={t("milestones.title")} />
      <RowGroup>
        {milestones.map((milestone) => (
          <RowWithAction
            key={milestone.distanceM}
            action={
              <ShareButton
                label={t("share:open.milestone", {
                  milestone: formatMilestone(milestone.distanceM),
                })}
                color="textMuted"
                buildCards={() => [buildMilestoneCard(milestone, sessions)]}
              />
            }
          >
            <ListRow
              leading={<IconTile icon="star" color="personalBest" />}
              title={formatMilestone(milestone.distanceM)}
              subtitle={formatDay(milestone.day, "dayMonthYear")}
              hasChevron={false}
              onPress={() =>
                navigation.navigate("SessionDetail", { sessionId: milestone.sessionId })
              }
            />
          </RowWithAction>
        ))}
      </RowGroup>
    </>
  );
}
