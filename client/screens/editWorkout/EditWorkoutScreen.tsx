import { useEffect, useState, type ReactElement } from "react";
import { FormProvider, useForm, useWatch, type FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { TextField } from "@/components/TextField";
import { UnsavedChangesSheet } from "@/components/UnsavedChangesSheet";
import {
  parseWorkout,
  resolveWorkout,
  toWorkoutValues,
  type WorkoutValues,
} from "@/components/workouts/workoutForm";
import { WorkoutOverviewCard } from "@/components/workouts/WorkoutOverviewCard";
import type { WorkoutDefinition } from "@/domain/workouts/workout";
import { formatWorkoutName } from "@/format/workouts";
import { useAppStore } from "@/hooks/useAppStore";
import type { RootScreenProps } from "@/navigation/routes";

import { StepCards } from "./StepCards";

const NEW_WORKOUT: WorkoutDefinition = {
  name: "",
  steps: [
    {
      goal: { unit: "meters", amount: 500 },
      repeatCount: 4,
      restSeconds: 60,
      target: null,
      targetSpm: null,
    },
  ],
};

/** Saves `definition` under `workoutId`, or as a new workout without one. */
export function EditWorkoutScreen({
  navigation,
  route,
}: RootScreenProps<"EditWorkout">): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const { workoutId, definition = NEW_WORKOUT } = route.params ?? {};
  const saveWorkout = useAppStore("workout", (state) => state.saveWorkout);
  const showToast = useAppStore("toast", (state) => state.showToast);
  const [savedId, setSavedId] = useState<string | null>(null);
  const [openIndex, setOpenIndex] = useState(definition.steps.length === 1 ? 0 : null);
  const form = useForm({
    resolver: resolveWorkout,
    defaultValues: toWorkoutValues(definition),
    mode: "onTouched",
  });
  const { control, handleSubmit, formState } = form;

  // The preview keeps the last valid steps while a value is being typed.
  const stepValues = useWatch({ control, name: "steps" });
  const [preview, setPreview] = useState({ stepValues, steps: definition.steps });
  if (stepValues !== preview.stepValues) {
    const steps = parseWorkout({ name: "", steps: stepValues }).data?.steps ?? preview.steps;
    setPreview({ stepValues, steps });
  }

  // The screen closes after the render that disables the unsaved-changes guard.
  useEffect(() => {
    if (savedId !== null) navigation.popTo("Workout", { workoutId: savedId });
  }, [savedId, navigation]);

  async function saveEdits(edits: WorkoutDefinition): Promise<void> {
    const id = await saveWorkout(edits, workoutId);
    if (id !== null) showToast("success", t("editor.saved"));
    setSavedId(id);
  }

  function openInvalidStep(errors: FieldErrors<WorkoutValues>): void {
    const index = stepValues.findIndex((_step, stepIndex) => errors.steps?.[stepIndex]);
    if (index >= 0) setOpenIndex(index);
  }

  return (
    <Screen
      title={t(workoutId === undefined ? "editor.newTitle" : "editor.editTitle")}
      onClose={navigation.goBack}
      footer={
        <Button
          label={t("common:actions.save")}
          size="large"
          loading={formState.isSubmitting}
          onPress={() => void handleSubmit(saveEdits, openInvalidStep)()}
        />
      }
      testID="edit-workout"
    >
      <WorkoutOverviewCard steps={preview.steps} />
      <TextField
        control={control}
        name="name"
        label={t("editor.name")}
        placeholder={formatWorkoutName({ name: "", steps: preview.steps })}
        returnKeyType="done"
      />
      <FormProvider {...form}>
        <StepCards openIndex={openIndex} onOpen={setOpenIndex} />
      </FormProvider>
      <UnsavedChangesSheet
        hasChanges={formState.isDirty && savedId === null}
        message={t("editor.unsaved")}
      />
    </Screen>
  );
}
