import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { getZoneSeconds, HEART_RATE_ZONES, type HeartRateZone } from "@/domain/heartRate/zones";
import type { Timeline } from "@/domain/session/timeline";
import { formatDuration } from "@/format/durations";
import { formatZoneName, formatZoneRange } from "@/format/heartRateZones";
import { useSettings } from "@/hooks/useSettings";
import { i18n } from "@/locales/i18n";
import { spacing } from "@/theme/metrics";

import { ZoneBadge } from "./ZoneBadge";

interface ZoneRowProps {
  zone: HeartRateZone;
  range: string;
  seconds: number;
  /** Of the time with a heart rate, from 0 to 1. */
  fraction: number;
}

/** Holds "100%" at the largest caption size, which keeps the bars equally long. */
const PERCENT_COLUMN_WIDTH = 40;

function ZoneRow({ zone, range, seconds, fraction }: ZoneRowProps): ReactElement {
  const name = formatZoneName(zone);
  const time = formatDuration(seconds);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="group"
      aria-label={i18n.t("heartRate:timeInZones.row", { zone, name, range, time, percent })}
      style={styles.row}
    >
      <ZoneBadge zone={zone} />
      <View style={styles.details}>
        <View style={styles.textLine}>
          <AppText variant="smallStrong">{name}</AppText>
          <AppText variant="caption" color="textMuted" style={styles.fill}>
            {range}
          </AppText>
          <AppText variant="numberSmall" color={seconds > 0 ? "textPrimary" : "textSubtle"}>
            {time}
          </AppText>
        </View>
        <View style={styles.barLine}>
          <ProgressBar progress={fraction} color={`zone${zone}`} style={styles.fill} />
          <AppText variant="caption" color="textMuted" align="right" style={styles.percent}>
            {i18n.t("common:percent", { percent })}
          </AppText>
        </View>
      </View>
    </View>
  );
}

/** A heading and a card, as direct children of a `Screen`. Renders nothing without heart rate. */
export function TimeInZones({ timeline }: { timeline: Timeline }): ReactElement | null {
  const { t } = useTranslation("heartRate");
  const [{ maxHeartRate }] = useSettings();
  const zoneSeconds = useMemo(
    () => getZoneSeconds(timeline.samples.hr, maxHeartRate),
    [timeline, maxHeartRate],
  );
  const totalSeconds = Object.values(zoneSeconds).reduce((sum, seconds) => sum + seconds, 0);
  if (totalSeconds === 0) return null;

  return (
    <>
      <SectionLabel label={t("timeInZones.title")} />
      <RowGroup>
        {HEART_RATE_ZONES.map((zone) => (
          <ZoneRow
            key={zone}
            zone={zone}
            range={formatZoneRange(zone, maxHeartRate)}
            seconds={zoneSeconds[zone]}
            fraction={zoneSeconds[zone] / totalSeconds}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1 },
  textLine: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  barLine: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  fill: { flex: 1 },
  percent: { width: PERCENT_COLUMN_WIDTH },
});
