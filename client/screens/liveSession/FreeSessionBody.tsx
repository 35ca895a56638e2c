import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { selectDistanceText, selectPaceText } from "@/components/session/liveSelectors";
import { TodayRings } from "@/components/session/TodayRings";
import { useFontScale } from "@/hooks/useFontScale";
import { useLiveValue } from "@/hooks/useLiveValue";
import { useMeasuredHeight } from "@/hooks/useMeasuredHeight";
import { spacing } from "@/theme/metrics";

import { HeroMetric } from "./HeroMetric";
import { HeartRateCell, StrokeRateCell, TimeCell } from "./metricCells";
import { MetricCell, MetricRow } from "./MetricGrid";
import { SecondaryMetrics } from "./SecondaryMetrics";
import { SplitProgress } from "./SplitProgress";

/** In a shorter body the rings give their space to the main numbers. */
const MIN_HEIGHT_WITH_RINGS = { defaultText: 400, enlargedText: 460 };

export function FreeSessionBody(): ReactElement {
  const { t } = useTranslation(["live", "common", "watch"]);
  const [height, measureHeight] = useMeasuredHeight();
  const isEstimated = useLiveValue((_live, options) => options.source === "watch");
  const textSize = useFontScale() > 1 ? "enlargedText" : "defaultText";

  return (
    <View onLayout={measureHeight} style={styles.body}>
      <View style={styles.pace}>
        <HeroMetric
          label={t(isEstimated ? "watch:estimatedPace" : "metrics.pace")}
          selectText={selectPaceText}
        />
        <SplitProgress />
      </View>
      <Card padded={false} style={styles.grid}>
        <MetricRow
          left={<TimeCell testID="live-time" />}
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
        <MetricRow left={<StrokeRateCell testID="live-stroke-rate" />} right={<HeartRateCell />} />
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
