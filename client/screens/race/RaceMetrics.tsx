import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { LiveNumber } from "@/components/session/LiveNumber";
import {
  selectPaceText,
  selectStrokeRateText,
  selectTimeText,
} from "@/components/session/liveSelectors";
import { getMetersQuantity } from "@/format/quantities";
import type { LiveSelector } from "@/hooks/useLiveValue";
import { PaceCell, StrokeRateCell, TimeCell } from "@/screens/liveSession/metricCells";
import { MetricCell, MetricRow } from "@/screens/liveSession/MetricGrid";
import { useInlineNumberVariant } from "@/screens/liveSession/useInlineNumberVariant";
import { spacing } from "@/theme/metrics";

const selectRemainingMetersText: LiveSelector = (live, { source }) =>
  getMetersQuantity(Math.ceil(live.segment.remaining ?? 0), source === "watch").value;

export function RaceMetricGrid(): ReactElement {
  const { t } = useTranslation(["race", "common", "live"]);
  return (
    <Card padded={false} style={styles.grid}>
      <MetricRow
        left={
          <MetricCell
            label={t("live:metrics.toGo")}
            selectText={selectRemainingMetersText}
            unit={t("common:units.m")}
            testID="race-remaining"
          />
        }
        right={<TimeCell testID="race-time" />}
      />
      <Divider />
      <MetricRow left={<PaceCell />} right={<StrokeRateCell />} />
    </Card>
  );
}

function LiveColumn(props: { label: string; selectText: LiveSelector }): ReactElement {
  const variant = useInlineNumberVariant();
  return (
    <View accessible style={styles.column}>
      <LiveNumber selectText={props.selectText} variant={variant} />
      <AppText variant="caption" color="textMuted">
        {props.label}
      </AppText>
    </View>
  );
}

/** The values of `RaceMetricGrid` in one row, for a short screen. */
export function RaceMetricRow(): ReactElement {
  const { t } = useTranslation(["race", "common"]);
  return (
    <Card padded={false} style={styles.row}>
      <LiveColumn label={t("live.row.toGo")} selectText={selectRemainingMetersText} />
      <Divider variant="vertical" />
      <LiveColumn label={t("common:captions.time")} selectText={selectTimeText} />
      <Divider variant="vertical" />
      <LiveColumn label={t("common:units.pace")} selectText={selectPaceText} />
      <Divider variant="vertical" />
      <LiveColumn label={t("common:units.spm")} selectText={selectStrokeRateText} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 3.2 },
  column: { flex: 1, alignItems: "center" },
  row: { flexDirection: "row", paddingVertical: spacing.sm },
});
