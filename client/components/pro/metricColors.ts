import type { Metric } from "@/domain/analysis/metrics";
import type { ColorToken } from "@/theme/palettes";

export const METRIC_COLORS: Record<Metric, ColorToken> = {
  pace: "accentText",
  strokeRate: "strokeRate",
  power: "power",
  heartRate: "heartRate",
};

/** A faster pace and more power are gains. A change in either rate is neither good nor bad. */
export function getDifferenceColor(metric: Metric, difference: number | null): ColorToken {
  if (!difference || metric === "strokeRate" || metric === "heartRate") return "textMuted";
  const isGain = metric === "pace" ? difference < 0 : difference > 0;
  return isGain ? "success" : "danger";
}
