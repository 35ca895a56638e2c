import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/ChipGroup";
import { LoadingState } from "@/components/LoadingState";
import { SegmentedControl } from "@/components/SegmentedControl";
import { METRICS, type Metric } from "@/domain/analysis/metrics";
import type { PositionAxis } from "@/domain/analysis/metricSeries";
import { spacing } from "@/theme/metrics";

import type { ComparedSession } from "./comparedSessions";
import { OverlayChart } from "./OverlayChart";
import type { TimelinesResult } from "./useTimelines";

const AXES: readonly PositionAxis[] = ["distance", "time"];

/** About the height of the chart with its legend, so that loading moves nothing. */
const MIN_CONTENT_HEIGHT = 240;

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

// The controls are memoized, since each new selection renders the card as loading and as loaded.
const MetricControl = memo(function MetricControl(props: ControlProps<Metric>): ReactElement {
  const { t } = useTranslation("analysis");
  return (
    <SegmentedControl
      label={t("compare.overlay.metricLabel")}
      options={METRICS.map((value) => ({ value, label: t(`shortMetrics.${value}`) }))}
      {...props}
    />
  );
});

const AxisControl = memo(function AxisControl(props: ControlProps<PositionAxis>): ReactElement {
  const { t } = useTranslation("analysis");
  return (
    <ChipGroup
      label={t("compare.overlay.axisLabel")}
      options={AXES.map((value) => ({ value, label: t(`compare.overlay.axes.${value}`) }))}
      {...props}
    />
  );
});

export function OverlayCard({
  items,
  result,
}: {
  items: readonly ComparedSession[];
  result: TimelinesResult;
}): ReactElement {
  const { t } = useTranslation(["analysis", "common"]);
  const [metric, setMetric] = useState<Metric>("pace");
  const [axis, setAxis] = useState<PositionAxis>("distance");

  if (result.status === "failed") {
    const action = { label: t("common:actions.retry"), onPress: result.retry };
    return <Banner tone="error" message={t("compare.overlay.loadFailed")} action={action} />;
  }
  return (
    <Card style={styles.card} testID="overlay">
      <MetricControl value={metric} onChange={setMetric} />
      <View style={styles.content}>
        {result.status === "loading" ? (
          <LoadingState />
        ) : (
          // The key hides the cursor when its unit changes.
          <OverlayChart
            key={axis}
            items={items}
            timelines={result.timelines}
            metric={metric}
            axis={axis}
          />
        )}
      </View>
      <AxisControl value={axis} onChange={setAxis} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  content: {
    minHeight: MIN_CONTENT_HEIGHT,
    justifyContent: "center",
    gap: spacing.xs,
    marginTop: spacing.md,
  },
});
