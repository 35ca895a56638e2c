import type { ReactElement } from "react";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import type { WorkoutValues } from "@/components/workouts/workoutForm";
import { MAX_STEP_COUNT } from "@/domain/workouts/workout";

import { ClosedStepCard, OpenStepCard } from "./StepCard";

interface StepCardsProps {
  /** The one step whose fields are shown. */
  openIndex: number | null;
  onOpen: (index: number | null) => void;
}

export function StepCards({ openIndex, onOpen }: StepCardsProps): ReactElement {
  const { t } = useTranslation("workouts");
  const { control } = useFormContext<WorkoutValues>();
  const { fields, append, move, remove } = useFieldArray({ control, name: "steps" });
  const steps = useWatch({ control, name: "steps" });
  const stepCount = fields.length;

  /** A new step starts as a copy of the last, since most workouts change one value at a time. */
  function addStep(): void {
    append(steps.slice(-1), { shouldFocus: false });
    onOpen(stepCount);
  }

  function moveStep(fromIndex: number, toIndex: number): void {
    move(fromIndex, toIndex);
    onOpen(toIndex);
  }

  function removeStep(index: number): void {
    remove(index);
    onOpen(null);
  }

  return (
    <>
      {fields.map((field, index) =>
        index === openIndex ? (
          <OpenStepCard
            key={`${field.id}:${index}`}
            index={index}
            stepCount={stepCount}
            onMove={(toIndex) => moveStep(index, toIndex)}
            onRemove={() => removeStep(index)}
          />
        ) : (
          <ClosedStepCard
            key={field.id}
            index={index}
            stepCount={stepCount}
            values={steps[index] ?? field}
            onOpen={() => onOpen(index)}
          />
        ),
      )}
      {stepCount < MAX_STEP_COUNT ? (
        <Button label={t("editor.addStep")} icon="plus" variant="outline" onPress={addStep} />
      ) : (
        <AppText variant="small" color="textMuted" align="center">
          {t("editor.stepLimit", { count: MAX_STEP_COUNT })}
        </AppText>
      )}
    </>
  );
}
