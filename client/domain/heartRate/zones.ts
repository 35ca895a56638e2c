export const HEART_RATE_ZONES = [1, 2, 3, 4, 5] as const;
export type HeartRateZone = (typeof HEART_RATE_ZONES)[number];

/** The lower limit of each zone, in percent of the maximum heart rate. */
const MIN_PERCENTS = { 1: 0, 2: 60, 3: 70, 4: 80, 5: 90 } as const;

/** Inclusive limits. Zone 5 has no upper limit. */
interface ZoneRange {
  minBpm: number;
  maxBpm: number | null;
}

function getMinBpm(zone: HeartRateZone, maxHeartRate: number): number {
  return Math.ceil((MIN_PERCENTS[zone] * maxHeartRate) / 100);
}

export function getZone(bpm: number, maxHeartRate: number): HeartRateZone {
  return HEART_RATE_ZONES.findLast((zone) => bpm >= getMinBpm(zone, maxHeartRate)) ?? 1;
}

export function getZoneRange(zone: HeartRateZone, maxHeartRate: number): ZoneRange {
  const nextZone = HEART_RATE_ZONES.find((other) => other > zone);
  return {
    minBpm: getMinBpm(zone, maxHeartRate),
    maxBpm: nextZone ? getMinBpm(nextZone, maxHeartRate) - 1 : null,
  };
}

/**
 * Counts the seconds in each zone. `heartRates` is a timeline column, whose index 0 is the start
 * and covers no time. A second without a reading is in no zone.
 */
export function getZoneSeconds(
  heartRates: readonly (number | null)[],
  maxHeartRate: number,
): Record<HeartRateZone, number> {
  const [, ...upperZoneMinBpms] = HEART_RATE_ZONES.map((zone) => getMinBpm(zone, maxHeartRate));
  const seconds = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (let second = 1; second < heartRates.length; second++) {
    const bpm = heartRates[second] ?? null;
    if (bpm === null) continue;
    let zoneIndex = 0;
    while (bpm >= (upperZoneMinBpms[zoneIndex] ?? Infinity)) zoneIndex++;
    seconds[HEART_RATE_ZONES[zoneIndex] ?? 1]++;
  }
  return seconds;
}
