import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import { formatInteger } from "@/format/numbers";
import { useFormatters } from "@/format/useFormatters";
import { useLiveValue, type LiveSelector } from "@/hooks/useLiveValue";
import { spacing } from "@/theme/metrics";

import { FillingNumber } from "./FillingNumber";

const MAX_NUMBER_HEIGHT = 34;
const MIN_ROW_HEIGHT = 60;

interface LiveStatProps {
  label: string;
  selectText: LiveSelector;
  /** See `FillingNumber`. */
  reservedLength?: number;
}

/** One column of a row of small numbers. */
export function LiveStat({ label, selectText, reservedLength = 6 }: LiveStatProps): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <FillingNumber
        selectText={selectText}
        variant="numberMedium"
        align="center"
        reservedLength={reservedLength}
        maxHeight={MAX_NUMBER_HEIGHT}
      />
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
        <LiveStat
          label={t("common:captions.watts")}
          selectText={(live) => formatInteger(live.powerW)}
        />
      ) : (
        <LiveStat
          label={t("common:captions.strokes")}
          selectText={(live) => formatInteger(live.strokes)}
        />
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
  row: { flex: 0.65, minHeight: MIN_ROW_HEIGHT, flexDirection: "row", paddingVertical: spacing.sm },
  stat: { flex: 1, alignItems: "center", justifyContent: "center" },
});
