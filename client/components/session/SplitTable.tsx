import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CollapsibleRowGroup } from "@/components/CollapsibleRowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { isFullSplit } from "@/domain/insights/splitInsights";
import { getSpeedMps } from "@/domain/session/pace";
import { getSplits, type Split } from "@/domain/session/splits";
import type { Timeline } from "@/domain/session/timeline";
import { hasOnlyShortIntervals } from "@/domain/workouts/intervalResults";

import { SplitRow } from "./SplitRow";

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

/**
 * A heading and a card, as direct children of a `Screen`. Renders nothing below 500 m, or when the
 * interval table has the same detail.
 */
export function SplitTable({ timeline }: { timeline: Timeline }): ReactElement | null {
  const { t } = useTranslation("summary");
  const splits = useMemo(() => getSplits(timeline), [timeline]);
  const fastestSplit = findFastestSplit(splits);
  if (!fastestSplit || hasOnlyShortIntervals(timeline)) return null;

  return (
    <>
      <SectionLabel label={t("splits.title")} />
      <CollapsibleRowGroup
        rows={splits.map((split) => (
          <SplitRow
            key={split.index}
            split={split}
            barFraction={getRelativePower(split, fastestSplit)}
            isFastest={split === fastestSplit}
          />
        ))}
        expandLabel={t("splits.showAll", { count: splits.length })}
      />
    </>
  );
}
