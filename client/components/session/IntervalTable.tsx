import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { CollapsibleRowGroup } from "@/components/CollapsibleRowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import type { RecordedSession } from "@/domain/session/recordedSession";
import type { TimelinePoint } from "@/domain/session/timeline";
import {
  findFastestInterval,
  getIntervalResults,
  getIntervalTotal,
  getRestTotal,
  type IntervalResult,
} from "@/domain/workouts/intervalResults";
import { countWorkSegments, getRecordedPlan } from "@/domain/workouts/plan";
import { formatDuration } from "@/format/durations";
import { formatInteger, MISSING_VALUE } from "@/format/numbers";
import { formatMeters, joinQuantity } from "@/format/quantities";
import { joinDetails } from "@/format/sessions";
import { formatLead } from "@/format/workouts";
import { i18n } from "@/locales/i18n";

import { IntervalHeaderRow, IntervalRow } from "./IntervalRow";

function formatPower(powerW: number | null): string | null {
  if (powerW === null) return null;
  return joinQuantity({ value: formatInteger(powerW), unit: i18n.t("units.watts") });
}

function formatRest(rest: TimelinePoint | null, isEstimated: boolean): string | null {
  if (rest === null || rest.seconds === 0) return null;
  return i18n.t("workouts:table.rest", {
    time: formatDuration(Math.round(rest.seconds)),
    distance: formatMeters(rest.distanceM, isEstimated),
  });
}

function formatDetails(result: IntervalResult, isFastest: boolean, isEstimated: boolean): string {
  return joinDetails(
    isFastest && i18n.t("workouts:table.fastest"),
    !result.isComplete && i18n.t("workouts:table.unfinished"),
    result.leadSeconds !== null && formatLead(result.leadSeconds),
    formatPower(result.powerW),
    formatRest(result.rest, isEstimated),
  );
}

/**
 * A heading and a card, as direct children of a `Screen`. Renders nothing for a race, or for a
 * single piece that was skied freely or completed without a target pace.
 */
export function IntervalTable({ session, timeline }: RecordedSession): ReactElement | null {
  const { t } = useTranslation("workouts");
  const results = getIntervalResults(timeline);
  const isStoppedEarly = timeline.unfinishedPlan.length > 0;
  const hasSeveral = results.length > 1;
  const hasTarget = results.some(({ leadSeconds }) => leadSeconds !== null);
  if (session.mode === "arcade" || results.length === 0) return null;
  if (!hasSeveral && !hasTarget && !isStoppedEarly) return null;

  const isEstimated = session.distanceEstimated;
  const hasHeartRate = session.avgHr !== null;
  const fastest = hasSeveral ? findFastestInterval(results) : undefined;
  const rows = results.map((result, index) => {
    const { number } = result;
    const freeName = t(index === 0 ? "table.warmUp" : "table.freeSkiing");
    const heading =
      number === null
        ? { text: MISSING_VALUE, label: "" }
        : { text: String(number), label: t("table.interval", { number }) };
    return (
      <IntervalRow
        key={index}
        heading={heading}
        values={result}
        details={joinDetails(
          number === null && freeName,
          formatDetails(result, result === fastest, isEstimated),
        )}
        hasHeartRate={hasHeartRate}
        isEstimated={isEstimated}
        isHighlighted={result === fastest}
      />
    );
  });
  const total = getIntervalTotal(timeline);
  const hasFreeSkiing = results.some(({ number }) => number === null);
  const totalRow = (
    <IntervalRow
      heading={{ text: "", label: t("table.totalLabel") }}
      values={total}
      details={joinDetails(
        t(hasFreeSkiing ? "table.intervalsOnly" : "table.workOnly"),
        formatPower(total.powerW),
        formatRest(getRestTotal(timeline), isEstimated),
      )}
      hasHeartRate={hasHeartRate}
      isEstimated={isEstimated}
    />
  );
  const stoppedEarlyNote = isStoppedEarly && (
    <AppText variant="caption" color="textMuted">
      {t("table.stoppedEarly", {
        completedCount: results.filter(({ isComplete }) => isComplete).length,
        count: countWorkSegments(getRecordedPlan(timeline)),
      })}
    </AppText>
  );

  return (
    <>
      <SectionLabel label={t("table.title")} trailing={stoppedEarlyNote} />
      <CollapsibleRowGroup
        header={<IntervalHeaderRow hasHeartRate={hasHeartRate} />}
        rows={rows}
        expandLabel={t("table.showAll", { count: session.intervalCount })}
        footer={hasSeveral ? totalRow : undefined}
      />
    </>
  );
}
