import { getAveragePaceSeconds } from "../session/pace";
import type { Session } from "../session/session";

export const METRICS = ["pace", "strokeRate", "power", "heartRate"] as const;

/** In seconds per 500 m, strokes per minute, watts and beats per minute. */
export type Metric = (typeof METRICS)[number];

export function getSessionAverage(session: Session, metric: Metric): number | null {
  switch (metric) {
    case "pace":
      return getAveragePaceSeconds(session);
    case "strokeRate":
      // An imported session without a stroke rate has 0.
      return session.avgSpm || null;
    case "power":
      return session.avgPowerW;
    case "heartRate":
      return session.avgHr;
  }
}

/** `session`'s average minus `reference`'s, or null when either has none. */
export function getAverageDifference(
  session: Session,
  reference: Session,
  metric: Metric,
): number | null {
  const value = getSessionAverage(session, metric);
  const referenceValue = getSessionAverage(reference, metric);
  if (value === null || referenceValue === null) return null;
  return subtractRounded(value, referenceValue, metric === "pace" ? 1 : 0);
}

/** Rounds first, so that the difference agrees with the two numbers as they are displayed. */
export function subtractRounded(value: number, reference: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return (Math.round(value * scale) - Math.round(reference * scale)) / scale;
}
