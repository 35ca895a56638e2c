import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { getPeakForce } from "@/domain/technique/forceCurve";
import { formatInteger, MISSING_VALUE } from "@/format/numbers";
import { useAppStore } from "@/hooks/useAppStore";
import { PaceCell, StrokeRateCell } from "@/screens/liveSession/metricCells";
import { MetricRow } from "@/screens/liveSession/MetricGrid";
import { LiveStat } from "@/screens/liveSession/SecondaryMetrics";
import { spacing } from "@/theme/metrics";

import { ForceCurveCard } from "./ForceCurveCard";
import { useForceUnit } from "./useForceUnit";

const MIN_CARD_HEIGHT = 72;
/** Holds "1,000" N. */
const STAT_LENGTH = 5;

function PeakForceStat(): ReactElement {
  const { t } = useTranslation("technique");
  const { label, unitsPerLbf } = useForceUnit();
  const peakForce = useAppStore("technique", ({ lastCurve, isCurveMissing }) =>
    lastCurve && !isCurveMissing ? getPeakForce(lastCurve) * unitsPerLbf : null,
  );
  return (
    <LiveStat
      label={t("stats.peakForce", { unit: label })}
      selectText={() => formatInteger(peakForce)}
      reservedLength={STAT_LENGTH}
    />
  );
}

/** The second page of Live Session in a monitor session. */
export function TechniquePage(): ReactElement {
  const { t } = useTranslation("technique");
  return (
    <>
      <Card padded={false} style={styles.pace}>
        <MetricRow
          left={<PaceCell testID="technique-pace" />}
          right={<StrokeRateCell testID="technique-stroke-rate" />}
        />
      </Card>
      <ForceCurveCard style={styles.curve} />
      <Card padded={false} style={styles.stats}>
        <PeakForceStat />
        <Divider variant="vertical" />
        <LiveStat
          label={t("stats.driveLength")}
          selectText={(live) => live.driveLengthM?.toFixed(2) ?? MISSING_VALUE}
          reservedLength={STAT_LENGTH}
        />
        <Divider variant="vertical" />
        <LiveStat
          label={t("stats.strokeDistance")}
          selectText={(live) => live.strokeDistanceM?.toFixed(1) ?? MISSING_VALUE}
          reservedLength={STAT_LENGTH}
        />
        <Divider variant="vertical" />
        <LiveStat
          label={t("stats.dragFactor")}
          selectText={(live) => formatInteger(live.dragFactor)}
          reservedLength={STAT_LENGTH}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pace: { flex: 1, minHeight: MIN_CARD_HEIGHT },
  curve: { flex: 3.6 },
  stats: { height: MIN_CARD_HEIGHT, flexDirection: "row", paddingVertical: spacing.sm },
});
