import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { isFullSplit } from "@/domain/insights/splitInsights";
import { PACE_DISTANCE_M } from "@/domain/session/pace";
import type { Split } from "@/domain/session/splits";
import { formatPreciseDuration } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { formatMeters } from "@/format/quantities";
import { useFontScale } from "@/hooks/useFontScale";
import { i18n } from "@/locales/i18n";
import { spacing } from "@/theme/metrics";
import { getTypeStyle } from "@/theme/typography";

interface SplitRowProps {
  split: Split;
  /** From 0 to 1. */
  barFraction: number;
  isFastest: boolean;
}

// Fixed columns keep the bars aligned; the widths hold "42,000 m" and "40 spm".
const DISTANCE_COLUMN_EM = 4.3;
const RATE_COLUMN_EM = 3.7;

/** Uses `i18n.t`, because `useTranslation` copies the i18next instance for each row that mounts. */
export function SplitRow({ split, barFraction, isFastest }: SplitRowProps): ReactElement {
  const { fontSize } = getTypeStyle("unit", useFontScale());
  const isFull = isFullSplit(split);
  const distance = isFull
    ? formatMeters((split.index + 1) * PACE_DISTANCE_M)
    : i18n.t("summary:splits.remainder", { distance: formatMeters(split.distanceM) });
  const time = formatPreciseDuration(split.seconds);
  const spm = formatInteger(split.spm || null);
  const labelKey = isFastest ? "summary:splits.fastestRow" : "summary:splits.row";
  const color = isFull ? "textPrimary" : "textSubtle";

  return (
    <View
      accessible
      role="group"
      aria-label={i18n.t(labelKey, { distance, time, spm })}
      style={styles.row}
    >
      <AppText variant="unit" color="textMuted" style={{ minWidth: DISTANCE_COLUMN_EM * fontSize }}>
        {distance}
      </AppText>
      <ProgressBar progress={barFraction} color={isFastest ? "accent" : color} style={styles.bar} />
      <AppText variant="numberSmall" color={color}>
        {time}
      </AppText>
      <AppText
        variant="unit"
        color="textMuted"
        align="right"
        style={{ minWidth: RATE_COLUMN_EM * fontSize }}
      >
        {`${spm} ${i18n.t("common:units.spm")}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  bar: { flex: 1, marginRight: spacing.sm },
});
