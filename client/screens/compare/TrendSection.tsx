import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/ChipGroup";
import { Divider } from "@/components/Divider";
import { getDifferenceColor } from "@/components/pro/metricColors";
import { SectionLabel } from "@/components/SectionLabel";
import { SESSION_KINDS } from "@/domain/analysis/sessionKind";
import { findTrendCaveat } from "@/domain/analysis/trendCaveat";
import {
  getPaceChange,
  getWeeklyTrend,
  listMatchingSessions,
  type DayRange,
  type SessionFilter,
} from "@/domain/analysis/weeklyTrend";
import { SESSION_SOURCES, type Session } from "@/domain/session/session";
import { formatDayRange, formatPaceChange } from "@/format/analysis";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { spacing } from "@/theme/metrics";

import { TrendCharts } from "./TrendCharts";

interface TrendSectionProps {
  /** The whole history. */
  sessions: readonly Session[];
  range: DayRange;
  filter: SessionFilter;
  onFilterChange: (filter: SessionFilter) => void;
}

const KIND_OPTIONS = ["all", ...SESSION_KINDS] as const;

export const TrendSection = memo(function TrendSection({
  sessions,
  range,
  filter,
  onFilterChange,
}: TrendSectionProps): ReactElement {
  const { t } = useTranslation(["analysis", "common"]);
  const firstWeekday = useFirstWeekday();
  const weeks = useMemo(
    () => getWeeklyTrend(sessions, range, filter, firstWeekday),
    [filter, firstWeekday, range, sessions],
  );
  const matchingSessions = listMatchingSessions(sessions, range, filter);
  const change = getPaceChange(weeks);
  const caveat = findTrendCaveat(matchingSessions);

  return (
    <>
      <SectionLabel label={t("trend.title")} />
      <Card style={styles.card} testID="trend">
        <View>
          <AppText variant="bodyStrong">{formatDayRange(range)}</AppText>
          {change && (
            <AppText
              variant="small"
              color={caveat ? "textMuted" : getDifferenceColor("pace", change.differenceSeconds)}
            >
              {t("trend.change", {
                change: formatPaceChange(change.differenceSeconds),
                weekCount: change.weekCount,
              })}
            </AppText>
          )}
        </View>
        <View>
          <ChipGroup<SessionFilter["source"]>
            label={t("trend.sourceLabel")}
            options={[
              ...SESSION_SOURCES.map((value) => ({ value, label: t(`common:sources.${value}`) })),
              { value: "all", label: t("trend.allSources") },
            ]}
            value={filter.source}
            onChange={(source) => onFilterChange({ ...filter, source })}
          />
          <ChipGroup
            label={t("trend.kindLabel")}
            options={KIND_OPTIONS.map((value) => ({ value, label: t(`trend.kinds.${value}`) }))}
            value={filter.kind}
            onChange={(kind) => onFilterChange({ ...filter, kind })}
          />
        </View>
        <Divider />
        <TrendCharts weeks={weeks} sessions={matchingSessions} />
        {caveat && (
          <AppText variant="small" color="textMuted">
            {t(`trend.${caveat}`)}
          </AppText>
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
