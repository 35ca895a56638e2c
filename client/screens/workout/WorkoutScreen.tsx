import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { PRESET_STEPS } from "@/domain/workouts/presets";
import { useAppStore } from "@/hooks/useAppStore";
import type { RootScreenProps } from "@/navigation/routes";

import { WorkoutPage } from "./WorkoutPage";

function OwnWorkoutPage(props: { workoutId: string; onBack: () => void }): ReactElement {
  const { workoutId, onBack } = props;
  const { t } = useTranslation("workouts");
  const stored = useAppStore("workout", (state) =>
    state.workouts?.find(({ id }) => id === workoutId),
  );
  // After a deletion the screen keeps its content while it slides away.
  const [workout, setWorkout] = useState(stored);
  if (stored && stored !== workout) setWorkout(stored);

  if (!workout) {
    return (
      <Screen title={t("page.title")} onBack={onBack}>
        <EmptyState title={t("page.notFound.title")} message={t("page.notFound.message")} />
      </Screen>
    );
  }
  return <WorkoutPage workout={workout} workoutId={workout.id} />;
}

/** Shows a preset, one of the athlete's workouts, or the workout of a past session. */
export function WorkoutScreen({ navigation, route }: RootScreenProps<"Workout">): ReactElement {
  const { t } = useTranslation("workouts");
  const { params } = route;
  if ("definition" in params) return <WorkoutPage workout={params.definition} />;
  if ("workoutId" in params) {
    return <OwnWorkoutPage workoutId={params.workoutId} onBack={navigation.goBack} />;
  }
  const { presetId } = params;
  return (
    <WorkoutPage
      workout={{ name: t(`presets.${presetId}.name`), steps: PRESET_STEPS[presetId] }}
      description={t(`presets.${presetId}.description`)}
    />
  );
}
