import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { selectHeartRateText } from "@/components/session/liveSelectors";
import { getZone } from "@/domain/heartRate/zones";
import { formatZoneName } from "@/format/heartRateZones";
import { useFontScale } from "@/hooks/useFontScale";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useSettings } from "@/hooks/useSettings";

import { MetricCell } from "./MetricGrid";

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
