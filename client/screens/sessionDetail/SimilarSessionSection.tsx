import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { getDifferenceColor } from "@/components/pro/metricColors";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { StatRow } from "@/components/StatRow";
import { findLastSimilarSession } from "@/domain/analysis/comparison";
import { getAverageDifference, METRICS } from "@/domain/analysis/metrics";
import { getSessionDay } from "@/domain/history/calendarDay";
import type { Session } from "@/domain/session/session";
import { formatMetricDifference, formatPaceChange, getMetricQuantity } from "@/format/analysis";
import { formatRelativeDay } from "@/format/dates";
import { formatSessionTitle, joinDetails } from "@/format/sessions";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useToday } from "@/hooks/useToday";

/** The change in each average, and a link to Compare. */
export function SimilarSessionSection({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation("analysis");
  const navigation = useNavigation();
  const sessions = useAllSessions();
  const today = useToday();
  if (sessions === null) return null;

  const similar = findLastSimilarSession(sessions, session);
  const stats = METRICS.flatMap((metric) => {
    const difference = similar ? getAverageDifference(session, similar, metric) : null;
    if (difference === null) return [];
    return {
      value: formatMetricDifference(metric, difference),
      label: getMetricQuantity(metric, difference).unit,
      color: getDifferenceColor(metric, difference),
    };
  });
  const sessionIds = similar ? [session.id, similar.id] : [session.id];
  const openCompare = (): void => navigation.navigate("Compare", { sessionIds });

  return (
    <>
      <SectionLabel label={t("similar.title")} />
      <RowGroup testID="similar-session">
        {similar ? (
          <ListRow
            icon="bar-chart-2"
            title={formatPaceChange(getAverageDifference(session, similar, "pace") ?? 0)}
            subtitle={joinDetails(
              formatSessionTitle(similar),
              formatRelativeDay(getSessionDay(similar), today, "dayMonth"),
            )}
            onPress={openCompare}
          />
        ) : (
          <ListRow
            icon="bar-chart-2"
            title={t("similar.none")}
            subtitle={t("similar.noneHint")}
            onPress={openCompare}
          />
        )}
        {stats.length > 0 && <StatRow stats={stats} />}
      </RowGroup>
    </>
  );
}
