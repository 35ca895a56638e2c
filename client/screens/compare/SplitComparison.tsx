import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { getDifferenceColor } from "@/components/pro/metricColors";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { pairSplits, type SplitPair } from "@/domain/analysis/comparison";
import { getSplits } from "@/domain/session/splits";
import type { Timeline } from "@/domain/session/timeline";
import { formatSecondsDifference } from "@/format/analysis";
import { formatPreciseDuration } from "@/format/durations";
import { formatMeters } from "@/format/quantities";

import { TableHeader, TableRow } from "./TableRow";

const COLLAPSED_ROW_COUNT = 10;

/** Session A's splits against session B's, as far as both sessions go. */
export function SplitComparison(props: {
  timeline: Timeline;
  referenceTimeline: Timeline;
}): ReactElement | null {
  const { t } = useTranslation(["analysis", "summary"]);
  const [isExpanded, setIsExpanded] = useState(false);
  const pairs = pairSplits(getSplits(props.timeline), getSplits(props.referenceTimeline));
  if (pairs.length === 0) return null;

  const visiblePairs = isExpanded ? pairs : pairs.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionLabel label={t("compare.splits.title")} />
      <RowGroup testID="split-comparison">
        <TableHeader titles={["A", "B", t("compare.splits.difference")]} />
        {visiblePairs.map((pair) => (
          <SplitPairRow key={pair.endM} pair={pair} />
        ))}
        {visiblePairs.length < pairs.length && (
          <Button
            label={t("summary:splits.showAll", { count: pairs.length })}
            icon="chevron-down"
            variant="text"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

function SplitPairRow({ pair }: { pair: SplitPair }): ReactElement {
  const { t } = useTranslation("analysis");
  const label = formatMeters(pair.endM);
  const time = formatPreciseDuration(pair.seconds);
  const referenceTime = formatPreciseDuration(pair.referenceSeconds);
  const difference = formatSecondsDifference(pair.differenceSeconds);
  return (
    <TableRow
      leading={
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      }
      cells={[
        { value: time },
        { value: referenceTime },
        { value: difference, color: getDifferenceColor("pace", pair.differenceSeconds) },
      ]}
      label={t("compare.splits.row", { label, time, referenceTime, difference })}
    />
  );
}
