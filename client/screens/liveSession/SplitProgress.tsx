import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/ProgressBar";
import { LiveNumber } from "@/components/session/LiveNumber";
import { formatPrecisePace } from "@/format/durations";
import { useFontScale } from "@/hooks/useFontScale";
import { useLiveValue } from "@/hooks/useLiveValue";
import { spacing } from "@/theme/metrics";

function SplitProgressBar(): ReactElement {
  const { t } = useTranslation("live");
  const percent = useLiveValue((live) => Math.floor(live.splitProgress * 100)) ?? 0;
  return <ProgressBar progress={percent / 100} label={t("metrics.splitProgress")} />;
}

/** The position in the current 500 m, above the average pace and the last split. */
export function SplitProgress(): ReactElement {
  const { t } = useTranslation("live");
  // With enlarged text, the two values fit one line only in the smaller variant.
  const variant = useFontScale() > 1 ? "numberSmall" : "numberMedium";
  return (
    <View style={styles.container}>
      <SplitProgressBar />
      <View style={styles.paces}>
        <LiveNumber
          selectText={(live) => formatPrecisePace(live.avgPaceSeconds)}
          unit={t("metrics.average")}
          variant={variant}
        />
        <LiveNumber
          selectText={(live) => formatPrecisePace(live.lastSplitSeconds)}
          unit={t("metrics.lastSplit")}
          variant={variant}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  paces: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm },
});
