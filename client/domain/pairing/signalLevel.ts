export const SIGNAL_LEVELS = [1, 2, 3, 4] as const;
export type SignalLevel = (typeof SIGNAL_LEVELS)[number];

export function getSignalLevel(rssiDbm: number): SignalLevel {
  if (rssiDbm >= -60) return 4;
  if (rssiDbm >= -70) return 3;
  return rssiDbm >= -80 ? 2 : 1;
}
