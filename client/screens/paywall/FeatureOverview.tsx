import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chart } from "@/components/charts/Chart";
import { Icon } from "@/components/Icon";
import { createExampleChart } from "@/components/pro/exampleChart";
import { spacing } from "@/theme/metrics";

const FEATURES = ["charts", "compare", "progress"] as const;
const PLOT_HEIGHT = 96;

export function FeatureOverview({ hasChart }: { hasChart: boolean }): ReactElement {
  const { t } = useTranslation("pro");
  const model = useMemo(() => createExampleChart(t("example")), [t]);
  return (
    <>
      <AppText color="textMuted" align="center">
        {t("tagline")}
      </AppText>
      {hasChart && (
        <Card highlighted style={styles.card}>
          <Chart model={model} plotHeight={PLOT_HEIGHT} />
        </Card>
      )}
      <View style={styles.features}>
        {FEATURES.map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon name="check" color="accentText" />
            <AppText style={styles.featureText}>{t(`features.${feature}`)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  features: { gap: spacing.sm, padding: spacing.xs },
  feature: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  featureText: { flex: 1 },
});
