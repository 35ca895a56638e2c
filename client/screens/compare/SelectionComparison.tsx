import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Deferred } from "@/components/Deferred";
import { RowGroup } from "@/components/RowGroup";
import {
  findSessionsById,
  getDefaultSelection,
  MAX_COMPARED_SESSIONS,
  MIN_COMPARED_SESSIONS,
} from "@/domain/analysis/comparison";
import { getLastWeeks, type SessionFilter } from "@/domain/analysis/weeklyTrend";
import { getSessionDay } from "@/domain/history/calendarDay";
import type { Session } from "@/domain/session/session";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { useToday } from "@/hooks/useToday";

import { ComparedSessionRow } from "./ComparedSessionRow";
import { assignLineStyles } from "./comparedSessions";
import { SideBySideSections } from "./SideBySideSections";
import { TrendSection } from "./TrendSection";

interface SelectionComparisonProps {
  /** The whole history, newest first. */
  sessions: readonly Session[];
  /** Undefined until the athlete picks sessions. */
  sessionIds: string[] | undefined;
  onChange: (sessionIds: string[]) => void;
}

const TREND_WEEK_COUNT = 8;

/** The picked sessions side by side, and the weeks that led up to the newest of them. */
export function SelectionComparison({
  sessions,
  sessionIds,
  onChange,
}: SelectionComparisonProps): ReactElement {
  const { t } = useTranslation("analysis");
  const navigation = useNavigation();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const selection = useMemo(
    () => (sessionIds ? findSessionsById(sessions, sessionIds) : getDefaultSelection(sessions)),
    [sessionIds, sessions],
  );
  const selectedIds = selection.map(({ id }) => id);
  const [newest] = selection;
  const endDay = newest ? getSessionDay(newest) : today;
  const range = useMemo(
    () => getLastWeeks(endDay, TREND_WEEK_COUNT, firstWeekday),
    [endDay, firstWeekday],
  );
  const [filter, setFilter] = useState<SessionFilter>({
    source: newest?.source ?? "all",
    kind: "all",
  });
  const isFull = selection.length >= MAX_COMPARED_SESSIONS;

  return (
    <>
      <RowGroup testID="compared-sessions">
        {assignLineStyles(selection).map((item) => (
          <ComparedSessionRow
            key={item.session.id}
            item={item}
            today={today}
            onRemove={() => onChange(selectedIds.filter((id) => id !== item.session.id))}
          />
        ))}
        <Button
          label={t(isFull ? "compare.change" : "compare.add")}
          icon={isFull ? "list" : "plus"}
          variant="text"
          onPress={() => navigation.navigate("CompareSessionPicker", { sessionIds: selectedIds })}
        />
      </RowGroup>
      {selection.length < MIN_COMPARED_SESSIONS ? (
        <Banner tone="info" message={t("compare.tooFew")} />
      ) : (
        <SideBySideSections sessions={selection} />
      )}
      <Deferred>
        <TrendSection
          sessions={sessions}
          range={range}
          filter={filter}
          onFilterChange={setFilter}
        />
      </Deferred>
    </>
  );
}
