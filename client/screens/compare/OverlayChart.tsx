import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chart } from "@/components/charts/Chart";
import { ChartKey, ChartLegend } from "@/components/charts/ChartKey";
import { getSessionAverage } from "@/domain/analysis/metrics";
import { getValueAt } from "@/domain/analysis/series";
import { formatMetric, getMetricQuantity } from "@/format/analysis";
import { formatDuration } from "@/format/durations";
import { formatMeters } from "@/format/quantities";
import { spacing } from "@/theme/metrics";

import { createOverlay, type OverlayOptions } from "./overlayModel";

const PLOT_HEIGHT = 160;

/** Holds "2:00.6", so that the legend does not wrap differently as the cursor moves. */
const VALUE_WIDTH = 56;

export function OverlayChart({ items, timelines, metric, axis }: OverlayOptions): ReactElement {
  const { t } = useTranslation("analysis");
  const [touchedX, setTouchedX] = useState<number | null>(null);
  const overlay = useMemo(
    () => createOverlay({ items, timelines, metric, axis }),
    [axis, items, metric, timelines],
  );
  if (overlay === null) {
    return (
      <AppText color="textMuted" align="center">
        {t("compare.overlay.noLines")}
      </AppText>
    );
  }

  const { lines, model, lastX } = overlay;
  const x = touchedX === null ? null : Math.min(touchedX, lastX);
  const formatPosition = axis === "distance" ? formatMeters : formatDuration;
  const caption = x === null ? t("average") : t("at", { position: formatPosition(x) });
  const missingLetters = items
    .map(({ letter }) => letter)
    .filter((letter) => !lines.some((line) => line.letter === letter));

  return (
    <>
      <View style={styles.caption}>
        <AppText variant="smallStrong">{caption}</AppText>
        <AppText variant="small" color="textMuted">
          {getMetricQuantity(metric, null).unit}
        </AppText>
      </View>
      <ChartLegend>
        {lines.map(({ session, series, letter, color, dashPattern }) => (
          <View key={letter} accessible style={styles.entry}>
            <ChartKey symbol="line" label={letter} color={color} dashPattern={dashPattern} />
            <AppText variant="numberTiny" color={color} style={styles.value}>
              {formatMetric(
                metric,
                x === null ? getSessionAverage(session, metric) : getValueAt(series, x),
              )}
            </AppText>
          </View>
        ))}
      </ChartLegend>
      <Chart model={model} plotHeight={PLOT_HEIGHT} cursor={{ x, onChange: setTouchedX }} />
      {missingLetters.length > 0 && (
        <AppText variant="small" color="textMuted">
          {t("compare.overlay.noLine", { letters: missingLetters.join(", ") })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", justifyContent: "space-between" },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  value: { minWidth: VALUE_WIDTH },
});
