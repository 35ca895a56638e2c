import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { WorkoutProfile } from "@/components/workouts/WorkoutProfile";
import type { RecordingOptions } from "@/domain/recording/recording";
import type { PlannedSegment } from "@/domain/session/plannedSegment";
import { countWorkSegments } from "@/domain/workouts/plan";
import { formatPace } from "@/format/durations";
import { formatPlannedWork } from "@/format/workouts";
import { useLiveValue } from "@/hooks/useLiveValue";
import { LiveSessionFrame } from "@/screens/liveSession/LiveSessionFrame";
import type { Feedback } from "@/screens/liveSession/useFeedback";

import { IntervalBody } from "./IntervalBody";
import { selectTargetPosition } from "./workoutSelectors";

interface PlanPosition {
  plan: PlannedSegment[];
  planIndex: number;
}

const PROFILE_HEIGHT = 22;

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
  const isRest = plan[planIndex]?.kind === "rest";
  const statusKey = isRest ? "live.restStatus" : "live.interval";

  return (
    <LiveSessionFrame
      runningLabel={count > 1 ? t(statusKey, { number, count }) : title}
      runningFeedback={feedback}
    >
      <IntervalBody work={plan[isRest ? planIndex - 1 : planIndex]}>
        {plan.length > 1 && (
          <WorkoutProfile plan={plan} height={PROFILE_HEIGHT} currentIndex={planIndex} />
        )}
      </IntervalBody>
    </LiveSessionFrame>
  );
}
