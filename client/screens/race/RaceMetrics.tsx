import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import {
  selectPaceText,
  selectStrokeRateText,
  selectTimeText,
} from "@/components/session/liveSelectors";
import { Stat } from "@/components/StatRow";
import { MISSING_VALUE } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";
import { useLiveValue, type LiveSelector } from "@/hooks/useLiveValue";
import { MetricCell, MetricRow } from "@/screens/liveSession/MetricGrid";
import { spacing } from "@/theme/metrics";

const selectRemainingText: LiveSelector = (live, { source }) =>
  getMetersQuantity(Math.ceil(live.segment.remaining ?? 0), source === "watch").value;

export function RaceMetricGrid(): ReactElement {
  const { t } = useTranslation(["race", "live", "common"]);
  return (
    <Card padded={false} style={styles.grid}>
      <MetricRow
        left={
          <MetricCell
            label={t("live.toGo")}
            selectText={selectRemainingText}
            unit={t("common:units.m")}
            testID="race-remaining"
          />
        }
        right={
          <MetricCell
            label={t("live:metrics.time")}
            selectText={selectTimeText}
            testID="race-time"
          />
        }
      />
      <Divider />
      <MetricRow
        left={
          <MetricCell
            label={t("live.pace")}
            selectText={selectPaceText}
            unit={t("common:units.pace")}
          />
        }
        right={
          <MetricCell
            label={t("live:metrics.strokeRate")}
            labelColor="strokeRate"
            selectText={selectStrokeRateText}
            unit={t("common:units.spm")}
          />
        }
      />
    </Card>
  );
}

function LiveColumn(props: { label: string; selectText: LiveSelector }): ReactElement {
  return <Stat label={props.label} value={useLiveValue(props.selectText) ?? MISSING_VALUE} />;
}

/** The values of `RaceMetricGrid` in one row, for a short screen. */
export function RaceMetricRow(): ReactElement {
  const { t } = useTranslation(["race", "common"]);
  return (
    <Card padded={false} style={styles.row}>
      <LiveColumn label={t("live.row.toGo")} selectText={selectRemainingText} />
      <Divider variant="vertical" />
      <LiveColumn label={t("live.row.time")} selectText={selectTimeText} />
      <Divider variant="vertical" />
      <LiveColumn label={t("common:units.pace")} selectText={selectPaceText} />
      <Divider variant="vertical" />
      <LiveColumn label={t("common:units.spm")} selectText={selectStrokeRateText} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 3 },
  row: { flexDirection: "row", paddingVertical: spacing.sm },
});
