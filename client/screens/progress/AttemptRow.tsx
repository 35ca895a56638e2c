import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { Attempt } from "@/domain/analysis/attempts";
import { getSessionDay, type CalendarDay } from "@/domain/history/calendarDay";
import { formatAttemptTime, formatSecondsDifference } from "@/format/analysis";
import { formatRelativeDay } from "@/format/dates";
import { formatSessionTitle, joinDetails } from "@/format/sessions";

export function AttemptRow({
  attempt,
  today,
}: {
  attempt: Attempt;
  today: CalendarDay;
}): ReactElement {
  const { t } = useTranslation(["analysis", "common"]);
  const navigation = useNavigation();
  const { session, isBest, isFromLongerSession, differenceSeconds } = attempt;
  const title = formatSessionTitle(session);
  const subtitle = joinDetails(
    formatRelativeDay(getSessionDay(session), today, "dayMonth"),
    isFromLongerSession && t("progress.fromLonger"),
  );
  const time = formatAttemptTime(attempt);
  const caption =
    differenceSeconds === null
      ? t("progress.firstAttempt")
      : t("progress.againstBest", { difference: formatSecondsDifference(differenceSeconds) });

  return (
    <Card padded={false}>
      <ListRow
        aria-label={joinDetails(
          title,
          isBest && t("common:session.record"),
          subtitle,
          time,
          caption,
        )}
        title={title}
        titleBadge={isBest && <Icon name="award" size="small" color="personalBest" />}
        subtitle={subtitle}
        value={time}
        valueCaption={caption}
        onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id })}
      />
    </Card>
  );
}
