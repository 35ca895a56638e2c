import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { getSplitInsights } from "@/domain/insights/splitInsights";
import { getMetersPerStroke, getStrokeRateTime } from "@/domain/insights/strokeInsights";
import { getSplits } from "@/domain/session/splits";
import type { Timeline } from "@/domain/session/timeline";
import { formatTenths } from "@/format/numbers";
import { markEstimate } from "@/format/quantities";
import { useAppStore } from "@/hooks/useAppStore";

import { PacingRow, NotableSplitRow, StrokeRateRow } from "./insightRows";

interface InsightsSectionProps {
  timeline: Timeline;
  isEstimated: boolean;
}

/** Shows each insight that the session has enough data for. */
export function InsightsSection({
  timeline,
  isEstimated,
}: InsightsSectionProps): ReactElement | null {
  const { t } = useTranslation("history");
  const range = useAppStore("settings", (state) => state.settings);
  const splitInsights = useMemo(() => getSplitInsights(getSplits(timeline)), [timeline]);
  const metersPerStroke = getMetersPerStroke(timeline);
  const strokeRateTime = getStrokeRateTime(timeline, range);
  if (splitInsights === null && metersPerStroke === null && strokeRateTime === null) return null;

  return (
    <>
      <SectionLabel label={t("insights.title")} />
      <RowGroup>
        {splitInsights && <PacingRow pacing={splitInsights.pacing} />}
        {splitInsights && <NotableSplitRow kind="fastestSplit" split={splitInsights.fastest} />}
        {splitInsights && <NotableSplitRow kind="slowestSplit" split={splitInsights.slowest} />}
        {metersPerStroke !== null && (
          <ListRow
            icon="maximize-2"
            title={t("insights.strokeLength")}
            subtitle={t("insights.strokeLengthAdvice")}
            value={markEstimate(formatTenths(metersPerStroke), isEstimated)}
          />
        )}
        {strokeRateTime && <StrokeRateRow time={strokeRateTime} range={range} />}
      </RowGroup>
    </>
  );
}
