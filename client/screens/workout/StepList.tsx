import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { StepNumber } from "@/components/workouts/StepNumber";
import type { WorkoutStep } from "@/domain/workouts/workout";
import { formatStepDetails, formatStepTitle } from "@/format/workouts";

export function StepList({ steps }: { steps: readonly WorkoutStep[] }): ReactElement {
  const { t } = useTranslation("workouts");
  return (
    <>
      <SectionLabel label={t("page.steps")} />
      <RowGroup>
        {steps.map((step, index) => (
          <ListRow
            key={index}
            leading={<StepNumber number={index + 1} />}
            title={formatStepTitle(step)}
            subtitle={formatStepDetails(step, index === steps.length - 1) || undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
