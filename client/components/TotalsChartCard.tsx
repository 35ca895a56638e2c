import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Quantity } from "@/format/quantities";
import { spacing } from "@/theme/metrics";

import { AppText } from "./AppText";
import { BarChart, type Bar } from "./BarChart";
import { Card } from "./Card";
import { ValueWithUnit } from "./ValueWithUnit";

interface TotalsChartCardProps {
  title: string;
  total: Quantity;
  bars: readonly Bar[];
  summary: string;
}

/** A `BarChart` under the name of its period and the period's total. */
export function TotalsChartCard({
  title,
  total,
  bars,
  summary,
}: TotalsChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </AppText>
        <ValueWithUnit {...total} />
      </View>
      <BarChart bars={bars} summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
