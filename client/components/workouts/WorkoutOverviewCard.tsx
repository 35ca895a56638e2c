import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { StatRow } from "@/components/StatRow";
import { estimatePlan } from "@/domain/workouts/estimate";
import { buildPlan } from "@/domain/workouts/plan";
import { countIntervals, type WorkoutStep } from "@/domain/workouts/workout";
import { formatDuration } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { markEstimate } from "@/format/quantities";
import { spacing } from "@/theme/metrics";

import { WorkoutProfile } from "./WorkoutProfile";

const PROFILE_HEIGHT = 56;

/** The profile of a workout above its estimated totals. */
export function WorkoutOverviewCard({ steps }: { steps: readonly WorkoutStep[] }): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const plan = buildPlan(steps);
  const { seconds, isTimeExact, workDistanceM, isDistanceExact } = estimatePlan(plan);
  const count = countIntervals(steps);
  const stats = [
    { value: formatInteger(count), label: t("totals.intervals", { count }) },
    {
      value: markEstimate(formatInteger(workDistanceM), !isDistanceExact),
      label: t("common:captions.meters"),
    },
    {
      value: markEstimate(formatDuration(Math.round(seconds)), !isTimeExact),
      label: t("common:captions.time"),
    },
  ];
  return (
    <Card highlighted padded={false}>
      {plan.length > 1 && (
        <WorkoutProfile plan={plan} height={PROFILE_HEIGHT} style={styles.profile} />
      )}
      <StatRow stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
