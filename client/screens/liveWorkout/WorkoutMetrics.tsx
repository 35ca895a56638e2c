import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Divider } from "@/components/Divider";
import {
  selectDistanceText,
  selectPaceText,
  selectStrokeRateText,
  selectTimeText,
} from "@/components/session/liveSelectors";
import type { TargetPosition } from "@/domain/workouts/target";
import { useLiveValue } from "@/hooks/useLiveValue";
import { HeartRateCell } from "@/screens/liveSession/HeartRateCell";
import { MetricCell, MetricRow } from "@/screens/liveSession/MetricGrid";
import type { ColorToken } from "@/theme/palettes";

import {
  selectIntervalPaceText,
  selectLastDistanceText,
  selectLastPaceText,
  selectLastTimeText,
  selectLeadText,
  selectTargetPosition,
} from "./workoutSelectors";

export const POSITION_COLORS: Record<TargetPosition, ColorToken> = {
  ahead: "success",
  level: "textPrimary",
  behind: "danger",
};

/** The lead over the target pace or, without one, the interval's average pace. */
function ComparisonCell(): ReactElement {
  const { t } = useTranslation("workouts");
  const position = useLiveValue(selectTargetPosition);
  if (position === null) {
    return <MetricCell label={t("live.average")} selectText={selectIntervalPaceText} />;
  }
  return (
    <MetricCell
      label={t(`live.position.${position}`)}
      labelColor={POSITION_COLORS[position]}
      color={POSITION_COLORS[position]}
      selectText={selectLeadText}
      unit={t("duration.secondsUnit")}
      testID="live-lead"
    />
  );
}

export function WorkRows(): ReactElement {
  const { t } = useTranslation(["workouts", "live", "common"]);
  return (
    <>
      <MetricRow
        left={<MetricCell label={t("live.pace")} selectText={selectPaceText} testID="live-pace" />}
        right={<ComparisonCell />}
      />
      <Divider />
      <MetricRow
        left={
          <MetricCell
            label={t("live:metrics.strokeRate")}
            labelColor="strokeRate"
            selectText={selectStrokeRateText}
            unit={t("common:units.spm")}
          />
        }
        right={<HeartRateCell />}
      />
    </>
  );
}

/** The result of the interval before the rest. */
export function RestRows(): ReactElement {
  const { t } = useTranslation("workouts");
  return (
    <>
      <MetricRow
        left={
          <MetricCell
            label={t("live.lastTime")}
            selectText={selectLastTimeText}
            testID="live-last-time"
          />
        }
        right={<MetricCell label={t("live.lastDistance")} selectText={selectLastDistanceText} />}
      />
      <Divider />
      <MetricRow
        left={<MetricCell label={t("live.lastPace")} selectText={selectLastPaceText} />}
        right={<HeartRateCell />}
      />
    </>
  );
}

export function TotalsRow(): ReactElement {
  const { t } = useTranslation("workouts");
  return (
    <MetricRow
      left={
        <MetricCell label={t("live.totalTime")} selectText={selectTimeText} testID="live-time" />
      }
      right={
        <MetricCell
          label={t("live.totalDistance")}
          selectText={selectDistanceText}
          testID="live-distance"
        />
      }
    />
  );
}
