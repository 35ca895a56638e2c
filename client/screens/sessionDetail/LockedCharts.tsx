import { useNavigation } from "@react-navigation/native";
import { BlurTargetView, BlurView } from "expo-blur";
import { useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Chart } from "@/components/charts/Chart";
import type { ChartModel } from "@/components/charts/chartModel";
import { Deferred } from "@/components/Deferred";
import { EmptyState } from "@/components/EmptyState";
import { createExampleChart } from "@/components/pro/exampleChart";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

const PLOT_HEIGHT = 190;
const BLUR_INTENSITY = 20;

function createBackdropChart(): ChartModel {
  const { xAxis, yAxis, layers, summary } = createExampleChart("");
  return {
    xAxis: { ...xAxis, ticks: [] },
    yAxis: { ...yAxis, ticks: [] },
    layers: layers.slice(-1).map((layer) => ({ ...layer, shape: "area" })),
    summary,
  };
}

/** Fills its parent. */
function BlurredChart(): ReactElement {
  const { scheme } = useTheme();
  const blurTarget = useRef<View>(null);
  const model = useMemo(() => createBackdropChart(), []);
  return (
    <>
      <BlurTargetView ref={blurTarget} aria-hidden style={StyleSheet.absoluteFill}>
        <View style={styles.backdrop}>
          <Chart model={model} plotHeight={PLOT_HEIGHT} />
        </View>
      </BlurTargetView>
      <BlurView
        blurTarget={blurTarget}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={BLUR_INTENSITY}
        tint={scheme}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

export function LockedCharts(): ReactElement {
  const { t } = useTranslation("pro");
  const navigation = useNavigation();
  return (
    <Card testID="locked-charts">
      <Deferred>
        <BlurredChart />
      </Deferred>
      <EmptyState
        icon="lock"
        title={t("locked.title")}
        message={t("locked.message")}
        action={{ label: t("locked.action"), onPress: () => navigation.navigate("Paywall") }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The insets move the room for axis labels outside the card, which clips it.
  backdrop: {
    position: "absolute",
    left: -spacing.xxl - spacing.lg,
    right: -spacing.sm,
    bottom: -spacing.md,
    opacity: 0.35,
  },
});
