import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChartKey } from "@/components/charts/ChartKey";
import { getDifferenceColor } from "@/components/pro/metricColors";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { getAverageDifference, getSessionAverage, METRICS } from "@/domain/analysis/metrics";
import { formatMetric, formatMetricDifference } from "@/format/analysis";
import { joinDetails } from "@/format/sessions";

import type { ComparedSession } from "./comparedSessions";
import { TableHeader, TableRow } from "./TableRow";

/** Each session's averages, with their differences from those of the last item. */
export const DifferenceTable = memo(function DifferenceTable({
  items,
}: {
  items: readonly ComparedSession[];
}): ReactElement | null {
  const { t } = useTranslation("analysis");
  const reference = items.at(-1);
  if (!reference) return null;

  const rows = items.map(({ session, letter, ...lineStyle }) => {
    const cells = METRICS.map((metric) => {
      const isReference = session === reference.session;
      const difference = isReference
        ? null
        : getAverageDifference(session, reference.session, metric);
      const detail = {
        text: formatMetricDifference(metric, difference),
        color: getDifferenceColor(metric, difference),
      };
      return {
        title: t(`metrics.${metric}`),
        value: formatMetric(metric, getSessionAverage(session, metric)),
        detail: difference === null ? undefined : detail,
      };
    });
    const cellLabels = cells.map(({ title, value, detail }) =>
      detail ? `${title} ${value} (${detail.text})` : `${title} ${value}`,
    );
    return (
      <TableRow
        key={letter}
        leading={<ChartKey symbol="line" label={letter} {...lineStyle} />}
        cells={cells}
        label={joinDetails(letter, ...cellLabels)}
      />
    );
  });

  return (
    <>
      <SectionLabel label={t("compare.differences.title", { letter: reference.letter })} />
      <RowGroup testID="differences">
        <TableHeader titles={METRICS.map((metric) => t(`shortMetrics.${metric}`))} />
        {rows}
      </RowGroup>
    </>
  );
});
