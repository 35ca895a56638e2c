import { getZoneRange, type HeartRateZone } from "@/domain/heartRate/zones";
import { i18n } from "@/locales/i18n";

export function formatZoneName(zone: HeartRateZone): string {
  return i18n.t(`heartRate:zoneNames.${zone}`);
}

/** "0–113", "114–132" or "171+". */
export function formatZoneLimits(zone: HeartRateZone, maxHeartRate: number): string {
  const { minBpm, maxBpm } = getZoneRange(zone, maxHeartRate);
  return maxBpm === null ? `${minBpm}+` : `${minBpm}–${maxBpm}`;
}

export function formatZoneRange(zone: HeartRateZone, maxHeartRate: number): string {
  return `${formatZoneLimits(zone, maxHeartRate)} ${i18n.t("common:units.bpm")}`;
}
