import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HEART_RATE_ZONES, type HeartRateZone } from "@/domain/heartRate/zones";
import { SETTING_RANGES } from "@/domain/settings/settings";
import { formatZoneLimits, formatZoneName, formatZoneRange } from "@/format/heartRateZones";
import { useSettings } from "@/hooks/useSettings";
import { radii, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { NumberSettingRow } from "./NumberSettingRow";

function ZoneColumn(props: { zone: HeartRateZone; maxHeartRate: number }): ReactElement {
  const { zone, maxHeartRate } = props;
  const { t } = useTranslation("heartRate");
  const { colors } = useTheme();
  const name = formatZoneName(zone);
  return (
    <View
      accessible
      role="group"
      aria-label={t("maximum.zone", { zone, name, range: formatZoneRange(zone, maxHeartRate) })}
      style={styles.zone}
    >
      <View style={[styles.bar, { backgroundColor: colors[`zone${zone}`] }]}>
        <AppText variant="captionStrong" color="textInverse">
          {zone}
        </AppText>
      </View>
      <AppText variant="captionStrong">{name}</AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {formatZoneLimits(zone, maxHeartRate)}
      </AppText>
    </View>
  );
}

/** The maximum heart rate, above the five zones that follow from it. */
export function MaxHeartRateRow(): ReactElement {
  const { t } = useTranslation(["heartRate", "common"]);
  const [{ maxHeartRate }, updateSettings] = useSettings();
  const unit = t("common:units.bpm");
  return (
    <View>
      <NumberSettingRow
        icon="heart"
        title={t("maximum.title")}
        value={`${maxHeartRate} ${unit}`}
        description={t("maximum.description")}
        fields={{
          maxHeartRate: {
            label: t("maximum.label"),
            unit,
            value: maxHeartRate,
            range: SETTING_RANGES.maxHeartRate,
          },
        }}
        onSave={updateSettings}
      />
      <View style={styles.zones}>
        {HEART_RATE_ZONES.map((zone) => (
          <ZoneColumn key={zone} zone={zone} maxHeartRate={maxHeartRate} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zones: {
    flexDirection: "row",
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  zone: { flexGrow: 1, alignItems: "center" },
  bar: {
    alignSelf: "stretch",
    alignItems: "center",
    marginBottom: spacing.xs,
    borderRadius: radii.bar,
  },
});
