import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { StatRow } from "@/components/StatRow";
import { getAveragePaceSeconds } from "@/domain/session/pace";
import type { Session } from "@/domain/session/session";
import { formatDuration, formatPreciseDuration, formatPrecisePace } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";

/** Tenths matter in a race or a test piece, and would not fit beside hours. */
const MAX_PRECISE_SECONDS = 3_600;

function formatTotalTime({ movingSeconds, workSeconds }: Session): string {
  // Only the work time is stored with fractions, so it stands for the total when there is no rest.
  const hasRest = movingSeconds - workSeconds >= 1;
  return hasRest || workSeconds >= MAX_PRECISE_SECONDS
    ? formatDuration(movingSeconds)
    : formatPreciseDuration(workSeconds);
}

/** Two cards, as direct children of a `Screen`: distance, time and pace, then the averages. */
export function SessionTotals({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation(["summary", "common", "technique"]);
  const distance = getMetersQuantity(session.distanceM, session.distanceEstimated);
  const totals = [
    { value: distance.value, label: t("totals.meters") },
    { value: formatTotalTime(session), label: t("totals.time") },
    {
      value: formatPrecisePace(getAveragePaceSeconds(session)),
      label: t(session.intervalCount > 1 ? "totals.workPace" : "totals.pace"),
    },
  ];
  const averages = [
    { value: formatInteger(session.avgSpm || null), label: t("common:units.spm") },
    session.avgPowerW === null
      ? { value: formatInteger(session.strokes), label: t("totals.strokes") }
      : { value: formatInteger(session.avgPowerW), label: t("totals.watts") },
    { value: formatInteger(session.avgHr), label: t("common:units.bpm") },
    { value: formatInteger(session.kcal), label: t("common:units.kcal") },
  ];
  if (session.dragFactor !== null) {
    averages.push({ value: formatInteger(session.dragFactor), label: t("technique:drag") });
  }

  return (
    <>
      <Card padded={false}>
        <StatRow stats={totals} />
      </Card>
      <Card padded={false}>
        <StatRow stats={averages} />
      </Card>
    </>
  );
}
