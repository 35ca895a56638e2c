import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import {
  selectDistanceText,
  selectPaceText,
  selectStrokeRateText,
  selectTimeText,
} from "@/components/session/liveSelectors";
import { TodayRings } from "@/components/session/TodayRings";
import { useFontScale } from "@/hooks/useFontScale";
import { useLiveValue } from "@/hooks/useLiveValue";
import { spacing } from "@/theme/metrics";

import { HeartRateCell } from "./HeartRateCell";
import { HeroMetric } from "./HeroMetric";
import { MetricCell, MetricRow } from "./MetricGrid";
import { SecondaryMetrics } from "./SecondaryMetrics";
import { SplitProgress } from "./SplitProgress";

/** In a shorter body the rings give their space to the main numbers. */
const MIN_HEIGHT_WITH_RINGS = { defaultText: 400, enlargedText: 460 };

export function FreeSessionBody(): ReactElement {
  const { t } = useTranslation(["live", "common", "watch"]);
  const [height, setHeight] = useState(Infinity);
  const isEstimated = useLiveValue((_live, options) => options.source === "watch");
  const textSize = useFontScale() > 1 ? "enlargedText" : "defaultText";

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.body}>
      <View style={styles.pace}>
        <HeroMetric
          label={t(isEstimated ? "watch:estimatedPace" : "metrics.pace")}
          selectText={selectPaceText}
        />
        <SplitProgress />
      </View>
      <Card padded={false} style={styles.grid}>
        <MetricRow
          left={
            <MetricCell label={t("metrics.time")} selectText={selectTimeText} testID="live-time" />
          }
          right={
            <MetricCell
              label={t("metrics.distance")}
              selectText={selectDistanceText}
              unit={t("common:units.m")}
              testID="live-distance"
            />
          }
        />
        <Divider />
        <MetricRow
          left={
            <MetricCell
              label={t("metrics.strokeRate")}
              labelColor="strokeRate"
              selectText={selectStrokeRateText}
              unit={t("common:units.spm")}
              testID="live-stroke-rate"
            />
          }
          right={<HeartRateCell />}
        />
        <Divider />
        <SecondaryMetrics />
      </Card>
      {height >= MIN_HEIGHT_WITH_RINGS[textSize] && <TodayRings />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm },
  pace: { flex: 3 },
  grid: { flex: 4 },
});
