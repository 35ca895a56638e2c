import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import { LiveNumber } from "@/components/session/LiveNumber";
import { formatInteger } from "@/format/numbers";
import { useFormatters } from "@/format/useFormatters";
import { useLiveValue, type LiveSelector } from "@/hooks/useLiveValue";
import { spacing } from "@/theme/metrics";

function LiveStat({
  label,
  selectText,
}: {
  label: string;
  selectText: LiveSelector;
}): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <LiveNumber selectText={selectText} variant="numberMedium" />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

/** Power, speed and calories. A watch measures no power, so it shows the stroke count instead. */
export function SecondaryMetrics(): ReactElement {
  const { t } = useTranslation(["live", "common"]);
  const { getSpeedQuantity } = useFormatters();
  const isMonitorSession = useLiveValue((_live, options) => options.source === "monitor");

  return (
    <View style={styles.row}>
      {isMonitorSession ? (
        <LiveStat label={t("metrics.watts")} selectText={(live) => formatInteger(live.powerW)} />
      ) : (
        <LiveStat label={t("metrics.strokes")} selectText={(live) => formatInteger(live.strokes)} />
      )}
      <Divider variant="vertical" />
      <LiveStat
        label={getSpeedQuantity(null).unit}
        selectText={(live) => getSpeedQuantity(live.speedMps).value}
      />
      <Divider variant="vertical" />
      <LiveStat label={t("common:units.kcal")} selectText={(live) => formatInteger(live.kcal)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: spacing.sm },
  stat: { flex: 1, alignItems: "center" },
});
