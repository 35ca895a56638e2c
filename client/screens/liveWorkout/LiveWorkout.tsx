import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { WorkoutProfile } from "@/components/workouts/WorkoutProfile";
import type { RecordingOptions } from "@/domain/recording/recording";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import { countWorkSegments } from "@/domain/workouts/plan";
import { formatPace } from "@/format/durations";
import { formatPlannedWork } from "@/format/workouts";
import { useLiveValue } from "@/hooks/useLiveValue";
import { HeroMetric } from "@/screens/liveSession/HeroMetric";
import { LiveSessionFrame } from "@/screens/liveSession/LiveSessionFrame";
import { SecondaryMetrics } from "@/screens/liveSession/SecondaryMetrics";
import type { Feedback } from "@/screens/liveSession/useFeedback";
import { spacing } from "@/theme/metrics";

import { SegmentProgress } from "./SegmentProgress";
import { RestRows, TotalsRow, WorkRows } from "./WorkoutMetrics";
import { selectRemainingText, selectTargetPosition } from "./workoutSelectors";

interface PlanPosition {
  plan: PlannedSegment[];
  planIndex: number;
}

/** A shorter body leaves out the session's totals, so that the interval's numbers stay large. */
const MIN_HEIGHT_WITH_TOTALS = 500;
const PROFILE_HEIGHT = 22;
const HERO_UNIT_KEYS = { meters: "common:units.m", kcal: "common:units.kcal" } as const;

function WorkoutBody({ plan, planIndex }: PlanPosition): ReactElement | null {
  const { t } = useTranslation(["workouts", "common"]);
  const [height, setHeight] = useState(Infinity);
  const isRest = plan[planIndex]?.kind === "rest";
  const work = plan[isRest ? planIndex - 1 : planIndex];
  if (!work) return null;
  const { unit } = work.goal;
  const hasTotals = height >= MIN_HEIGHT_WITH_TOTALS;

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.body}>
      {plan.length > 1 && (
        <WorkoutProfile plan={plan} height={PROFILE_HEIGHT} currentIndex={planIndex} />
      )}
      <View style={styles.remaining}>
        <HeroMetric
          label={t(isRest ? "live.rest" : "live.toGo")}
          selectText={selectRemainingText}
          unit={isRest || unit === "seconds" ? undefined : t(HERO_UNIT_KEYS[unit])}
          color={isRest ? "strokeRate" : "textPrimary"}
        />
        <SegmentProgress work={work} isRest={isRest} />
      </View>
      <Card padded={false} style={hasTotals ? styles.fullGrid : styles.shortGrid}>
        {isRest ? <RestRows /> : <WorkRows />}
        {hasTotals && (
          <>
            <Divider />
            <TotalsRow />
            <Divider />
            <SecondaryMetrics />
          </>
        )}
      </Card>
    </View>
  );
}

/** What comes next in a rest, and the position against a target pace. Otherwise undefined. */
function useWorkoutFeedback({ plan, planIndex }: PlanPosition): Feedback | undefined {
  const { t } = useTranslation("workouts");
  const position = useLiveValue(selectTargetPosition);
  const current = plan[planIndex];
  const next = plan[planIndex + 1];
  const appearance = { color: "accentText", isUrgent: false } as const;
  if (current?.kind === "rest" && next) {
    const text = t("live.next", { interval: formatPlannedWork(next) });
    return { text, icon: "skip-forward", ...appearance };
  }
  if (!current || position === null) return undefined;
  const text = t(`live.feedback.${position}`, { pace: formatPace(current.targetPaceSeconds) });
  return { text, icon: "target", ...appearance };
}

/** Live Session for a guided workout. */
export function LiveWorkout({ options }: { options: RecordingOptions }): ReactElement {
  const { t } = useTranslation("workouts");
  const { plan, title } = options;
  const planIndex = useLiveValue(({ segment }) => segment.planIndex) ?? 0;
  const number = useLiveValue(({ segment }) => segment.intervalNumber) ?? 1;
  const feedback = useWorkoutFeedback({ plan, planIndex });
  const count = countWorkSegments(plan);
  const statusKey = plan[planIndex]?.kind === "rest" ? "live.restStatus" : "live.interval";

  return (
    <LiveSessionFrame
      runningLabel={count > 1 ? t(statusKey, { number, count }) : title}
      runningFeedback={feedback}
    >
      <WorkoutBody plan={plan} planIndex={planIndex} />
    </LiveSessionFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm },
  remaining: { flex: 3 },
  fullGrid: { flex: 5 },
  shortGrid: { flex: 2.9 },
});
