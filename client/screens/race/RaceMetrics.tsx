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
import { useFontScale } from "@/hooks/useFontScale";
import type { LiveSelector } from "@/hooks/useLiveValue";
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
  // With enlarged text, four values fit the row only in the smaller variant.
  const variant = useFontScale() > 1 ? "numberSmall" : "numberMedium";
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
  grid: { flex: 3.2 },
  column: { flex: 1, alignItems: "center" },
  row: { flexDirection: "row", paddingVertical: spacing.sm },
});
