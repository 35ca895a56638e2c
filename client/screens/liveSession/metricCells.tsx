// The cells that free sessions, workouts, races and the technique page share.

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  selectHeartRateText,
  selectPaceText,
  selectStrokeRateText,
  selectTimeText,
} from "@/components/session/liveSelectors";
import { getZone } from "@/domain/heartRate/zones";
import { formatZoneName } from "@/format/heartRateZones";
import { useFontScale } from "@/hooks/useFontScale";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useSettings } from "@/hooks/useSettings";

import { MetricCell } from "./MetricGrid";

interface CellProps {
  testID?: string;
}

export function TimeCell({ testID }: CellProps): ReactElement {
  const { t } = useTranslation("live");
  return <MetricCell label={t("metrics.time")} selectText={selectTimeText} testID={testID} />;
}

export function PaceCell({
  hasUnit = true,
  testID,
}: CellProps & { hasUnit?: boolean }): ReactElement {
  const { t } = useTranslation(["live", "common"]);
  return (
    <MetricCell
      label={t("metrics.shortPace")}
      selectText={selectPaceText}
      unit={hasUnit ? t("common:units.pace") : undefined}
      testID={testID}
    />
  );
}

export function StrokeRateCell({ testID }: CellProps): ReactElement {
  const { t } = useTranslation(["live", "common"]);
  return (
    <MetricCell
      label={t("metrics.strokeRate")}
      labelColor="strokeRate"
      selectText={selectStrokeRateText}
      unit={t("common:units.spm")}
      testID={testID}
    />
  );
}

/** The heart rate. While there is a reading, its zone is the label. */
export function HeartRateCell(): ReactElement {
  const { t } = useTranslation(["heartRate", "live", "common"]);
  const [{ maxHeartRate }] = useSettings();
  const zone = useLiveValue(({ hr }) => (hr === null ? null : getZone(hr, maxHeartRate)));
  const zoneKey = useFontScale() > 1 ? "shortZone" : "zone";
  return (
    <MetricCell
      label={zone ? t(zoneKey, { zone, name: formatZoneName(zone) }) : t("live:metrics.heartRate")}
      labelColor={zone ? `zone${zone}` : "heartRate"}
      color={zone ? `zone${zone}` : undefined}
      selectText={selectHeartRateText}
      unit={t("common:units.bpm")}
      testID="live-heart-rate"
    />
  );
}
