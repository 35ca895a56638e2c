import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { LiveNumber } from "@/components/session/LiveNumber";
import { formatPrecisePace } from "@/format/durations";
import { useLiveValue, type LiveSelector } from "@/hooks/useLiveValue";
import { spacing } from "@/theme/metrics";

import { useInlineNumberVariant } from "./useInlineNumberVariant";

function SplitProgressBar(): ReactElement {
  const { t } = useTranslation("live");
  const percent = useLiveValue((live) => Math.floor(live.splitProgress * 100)) ?? 0;
  return <ProgressBar progress={percent / 100} label={t("metrics.splitProgress")} />;
}

function LabelledPace(props: {
  label: string;
  selectPace: LiveSelector<number | null>;
}): ReactElement {
  const variant = useInlineNumberVariant();
  return (
    <View accessible style={styles.pace}>
      <LiveNumber
        selectText={(live, options) => formatPrecisePace(props.selectPace(live, options))}
        variant={variant}
      />
      <AppText variant="caption" color="textMuted">
        {props.label}
      </AppText>
    </View>
  );
}

/** The position in the current 500 m, above the average pace and the last split. */
export function SplitProgress(): ReactElement {
  const { t } = useTranslation("live");
  return (
    <View style={styles.container}>
      <SplitProgressBar />
      <View style={styles.paces}>
        <LabelledPace label={t("metrics.average")} selectPace={(live) => live.avgPaceSeconds} />
        <LabelledPace label={t("metrics.lastSplit")} selectPace={(live) => live.lastSplitSeconds} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  paces: { flexDirection: "row", justifyContent: "space-between" },
  pace: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
});
