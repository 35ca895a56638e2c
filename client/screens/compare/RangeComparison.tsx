import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ChipGroup";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { MIN_COMPARED_SESSIONS, selectEvenlySpaced } from "@/domain/analysis/comparison";
import {
  getLastWeeks,
  listMatchingSessions,
  type DayRange,
  type SessionFilter,
} from "@/domain/analysis/weeklyTrend";
import type { Session } from "@/domain/session/session";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { useToday } from "@/hooks/useToday";

import { ComparedSessionRow } from "./ComparedSessionRow";
import { assignLineStyles } from "./comparedSessions";
import { DateRangeSheet } from "./DateRangeSheet";
import { SideBySideSections } from "./SideBySideSections";
import { TrendSection } from "./TrendSection";

const PRESET_WEEK_COUNTS = [4, 12, 26, 52] as const;
type PresetWeekCount = (typeof PRESET_WEEK_COUNTS)[number];

/** The trend of a period, and a sample of its sessions side by side. `sessions` is newest first. */
export function RangeComparison({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const { t } = useTranslation("analysis");
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const [period, setPeriod] = useState<PresetWeekCount | DayRange>(12);
  const [isPickingDates, setIsPickingDates] = useState(false);
  const [filter, setFilter] = useState<SessionFilter>({
    source: sessions[0]?.source ?? "all",
    kind: "all",
  });
  const range = useMemo(
    () => (typeof period === "number" ? getLastWeeks(today, period, firstWeekday) : period),
    [firstWeekday, period, today],
  );
  const matchingSessions = useMemo(
    () => listMatchingSessions(sessions, range, filter).reverse(),
    [filter, range, sessions],
  );
  const selection = useMemo(() => selectEvenlySpaced(matchingSessions), [matchingSessions]);
  const counts = { shownCount: selection.length, count: matchingSessions.length };

  return (
    <>
      <ChipGroup<PresetWeekCount | "custom">
        label={t("compare.range.label")}
        options={[
          ...PRESET_WEEK_COUNTS.map((value) => ({
            value,
            label: t(`compare.range.presets.${value}`),
          })),
          { value: "custom", label: t("compare.range.custom"), icon: "calendar" },
        ]}
        value={typeof period === "number" ? period : "custom"}
        onChange={(value) => (value === "custom" ? setIsPickingDates(true) : setPeriod(value))}
      />
      <TrendSection sessions={sessions} range={range} filter={filter} onFilterChange={setFilter} />
      {selection.length >= MIN_COMPARED_SESSIONS && (
        <>
          <SectionLabel
            label={
              counts.shownCount < counts.count
                ? t("compare.range.spread", counts)
                : t("compare.range.all")
            }
          />
          <RowGroup testID="compared-sessions">
            {assignLineStyles(selection).map((item) => (
              <ComparedSessionRow key={item.session.id} item={item} today={today} />
            ))}
          </RowGroup>
          <SideBySideSections sessions={selection} />
        </>
      )}
      <DateRangeSheet
        visible={isPickingDates}
        today={today}
        onApply={setPeriod}
        onClose={() => setIsPickingDates(false)}
      />
    </>
  );
}
