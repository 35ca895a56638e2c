import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Divider } from "@/components/Divider";
import { selectDistanceText, selectTimeText } from "@/components/session/liveSelectors";
import { useLiveValue } from "@/hooks/useLiveValue";
import { HeartRateCell, PaceCell, StrokeRateCell } from "@/screens/liveSession/metricCells";
import { MetricCell, MetricRow } from "@/screens/liveSession/MetricGrid";
import { POSITION_COLORS } from "@/screens/liveSession/positionColors";

import {
  selectIntervalPaceText,
  selectLastDistanceText,
  selectLastPaceText,
  selectLastTimeText,
  selectLeadText,
  selectTargetPosition,
} from "./workoutSelectors";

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
  return (
    <>
      <MetricRow
        left={<PaceCell hasUnit={false} testID="live-pace" />}
        right={<ComparisonCell />}
      />
      <Divider />
      <MetricRow left={<StrokeRateCell />} right={<HeartRateCell />} />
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
