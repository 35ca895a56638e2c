import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { isFullSplit } from "@/domain/insights/splitInsights";
import { getSpeedMps } from "@/domain/session/pace";
import { getSplits, type Split } from "@/domain/session/splits";
import type { Timeline } from "@/domain/session/timeline";

import { SplitRow } from "./SplitRow";

const COLLAPSED_ROW_COUNT = 10;

function findFastestSplit(splits: Split[]): Split | undefined {
  const fullSplits = splits.filter(isFullSplit);
  const fastestSeconds = Math.min(...fullSplits.map((split) => split.seconds));
  return fullSplits.find((split) => split.seconds === fastestSeconds);
}

/** Power grows with the cube of speed, which also makes a difference of a second visible. */
function getRelativePower(split: Split, reference: Split): number {
  const speedMps = getSpeedMps(split.seconds, split.distanceM);
  return (speedMps / getSpeedMps(reference.seconds, reference.distanceM)) ** 3;
}

/** A heading and a card, as direct children of a `Screen`. Renders nothing below 500 m. */
export function SplitTable({ timeline }: { timeline: Timeline }): ReactElement | null {
  const { t } = useTranslation("summary");
  const [isExpanded, setIsExpanded] = useState(false);
  const splits = useMemo(() => getSplits(timeline), [timeline]);
  const fastestSplit = findFastestSplit(splits);
  if (!fastestSplit) return null;

  // The button takes the height of a row, so it never hides just one.
  const isCollapsible = splits.length > COLLAPSED_ROW_COUNT + 1;
  const visibleSplits =
    isCollapsible && !isExpanded ? splits.slice(0, COLLAPSED_ROW_COUNT) : splits;

  return (
    <>
      <SectionLabel label={t("splits.title")} />
      <RowGroup>
        {visibleSplits.map((split) => (
          <SplitRow
            key={split.index}
            split={split}
            barFraction={getRelativePower(split, fastestSplit)}
            isFastest={split === fastestSplit}
          />
        ))}
        {isCollapsible && (
          <Button
            label={
              isExpanded ? t("splits.showFewer") : t("splits.showAll", { count: splits.length })
            }
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            variant="text"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}
