import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { Pacing } from "@/domain/insights/splitInsights";
import type { StrokeRateRange, StrokeRateTime } from "@/domain/insights/strokeInsights";
import { PACE_DISTANCE_M } from "@/domain/session/pace";
import type { Split } from "@/domain/session/splits";
import { formatDurationInWords, formatPace, formatPrecisePace } from "@/format/durations";
import { formatInteger, formatTenths } from "@/format/numbers";
import { formatMeters } from "@/format/quantities";

const PACING_ICONS: Record<Pacing["kind"], IconName> = {
  even: "check",
  negative: "trending-up",
  fading: "trending-down",
};

export function PacingRow({ pacing }: { pacing: Pacing }): ReactElement {
  const { t } = useTranslation("history");
  return (
    <ListRow
      icon={PACING_ICONS[pacing.kind]}
      title={t(`insights.pacing.${pacing.kind}.title`)}
      subtitle={t(`insights.pacing.${pacing.kind}.advice`, {
        difference: formatTenths(Math.abs(pacing.differenceSeconds)),
        pace: formatPace(pacing.evenPaceSeconds),
      })}
    />
  );
}

interface NotableSplitRowProps {
  kind: "fastestSplit" | "slowestSplit";
  /** A full split. */
  split: Split;
}

export function NotableSplitRow({ kind, split }: NotableSplitRowProps): ReactElement {
  const { t } = useTranslation("history");
  return (
    <ListRow
      icon={kind === "fastestSplit" ? "chevrons-up" : "chevrons-down"}
      title={t(`insights.${kind}`)}
      subtitle={t("insights.splitRange", {
        start: formatInteger(split.index * PACE_DISTANCE_M),
        end: formatMeters((split.index + 1) * PACE_DISTANCE_M),
      })}
      value={formatPrecisePace(split.seconds)}
    />
  );
}

interface StrokeRateRowProps {
  time: StrokeRateTime;
  range: StrokeRateRange;
}

export function StrokeRateRow({ time, range }: StrokeRateRowProps): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const { minSpm, maxSpm } = range;
  return (
    <ListRow
      icon="activity"
      title={t("insights.strokeRate.title", { minSpm, maxSpm })}
      subtitle={t(`insights.strokeRate.${time.advicePosition}`, {
        duration: formatDurationInWords(time.seconds[time.advicePosition]),
      })}
      value={t("common:percent", { percent: Math.round(time.insideFraction * 100) })}
    />
  );
}
