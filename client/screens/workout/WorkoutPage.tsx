import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Screen } from "@/components/Screen";
import { StartFooter } from "@/components/session/StartFooter";
import { DurationField } from "@/components/workouts/DurationField";
import { parseWorkout, resolveWorkout, toWorkoutValues } from "@/components/workouts/workoutForm";
import { WorkoutOverviewCard } from "@/components/workouts/WorkoutOverviewCard";
import { buildPlan } from "@/domain/workouts/plan";
import { getTargetPaceSeconds, type WorkoutDefinition } from "@/domain/workouts/workout";
import { formatPrecisePace } from "@/format/durations";
import { formatWorkoutName } from "@/format/workouts";
import { useAppStore } from "@/hooks/useAppStore";
import { useInputSource } from "@/hooks/useInputSource";
import { spacing } from "@/theme/metrics";

import { StepList } from "./StepList";
import { WorkoutActions } from "./WorkoutActions";

interface WorkoutPageProps {
  workout: WorkoutDefinition;
  /** Present for one of the athlete's own workouts. */
  workoutId?: string;
  description?: string;
}

/** A workout of one step with a goal time lets the athlete adjust that time before Start. */
export function WorkoutPage({ workout, workoutId, description }: WorkoutPageProps): ReactElement {
  const { t } = useTranslation(["workouts", "home", "live"]);
  const navigation = useNavigation();
  const source = useInputSource().kind;
  const start = useAppStore("recording", (state) => state.start);
  const isConnecting = useAppStore("recording", (state) => state.isConnecting);
  const { control, handleSubmit } = useForm({
    resolver: resolveWorkout,
    values: toWorkoutValues(workout),
    mode: "onTouched",
  });
  const stepValues = useWatch({ control, name: "steps" });
  const adjusted = parseWorkout({ name: workout.name, steps: stepValues }).data ?? workout;
  const name = formatWorkoutName(workout);
  const goalTimeStep = adjusted.steps.find(
    ({ target }) => adjusted.steps.length === 1 && target?.kind === "time",
  );

  // `useSessionRouting` opens Live Session, and the store reports a failure.
  function startWorkout({ steps }: WorkoutDefinition): void {
    if (source !== null) void start({ source, plan: buildPlan(steps), title: name });
  }

  return (
    <Screen
      title={t("page.title")}
      onBack={navigation.goBack}
      footer={
        <StartFooter
          label={t("page.start")}
          icon="play"
          hint={t(source === null ? "home:source.hint" : "live:startHint")}
          hasSource={source !== null}
          isStarting={isConnecting}
          onStart={() => void handleSubmit(startWorkout)()}
        />
      }
      testID="workout"
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        {description !== undefined && <AppText color="textMuted">{description}</AppText>}
      </View>
      {goalTimeStep && (
        <DurationField
          control={control}
          name="steps.0.time"
          label={t("editor.targetFields.time")}
          hint={t("page.goalTimeHint", {
            pace: formatPrecisePace(getTargetPaceSeconds(goalTimeStep)),
          })}
        />
      )}
      <WorkoutOverviewCard steps={adjusted.steps} />
      <StepList steps={adjusted.steps} />
      <WorkoutActions workout={adjusted} workoutId={workoutId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
