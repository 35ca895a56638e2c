import { Children, type ReactElement, type ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { NumberField } from "@/components/NumberField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { DurationField } from "@/components/workouts/DurationField";
import type { StepValues, WorkoutValues } from "@/components/workouts/workoutForm";
import { MISSING_VALUE } from "@/format/numbers";
import { useFontScale } from "@/hooks/useFontScale";
import { spacing } from "@/theme/metrics";

const GOAL_UNITS = ["meters", "seconds", "kcal"] as const;
const UNIT_KEYS = { meters: "common:units.m", kcal: "common:units.kcal" } as const;

/** A wide and a narrow field, which stand one above the other with enlarged text. */
function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useFontScale() > 1;
  const [wideField, narrowField] = Children.toArray(children);
  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      <View style={!isStacked && styles.wide}>{wideField}</View>
      <View style={!isStacked && styles.narrow}>{narrowField}</View>
    </View>
  );
}

export function StepFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const { control, setValue } = useFormContext<WorkoutValues>();
  const path = `steps.${index}` as const;
  const [unit, targetKind] = useWatch({ control, name: [`${path}.unit`, `${path}.targetKind`] });
  const targetKinds: StepValues["targetKind"][] =
    unit === "meters" ? ["none", "pace", "time"] : ["none", "pace"];

  function selectTargetKind(kind: StepValues["targetKind"]): void {
    setValue(`${path}.targetKind`, kind, { shouldDirty: true });
  }

  function selectUnit(nextUnit: StepValues["unit"]): void {
    setValue(`${path}.unit`, nextUnit, { shouldDirty: true });
    if (targetKind === "time") selectTargetKind("none");
  }

  return (
    <View style={styles.fields}>
      <SegmentedControl
        label={t("editor.goalType")}
        options={GOAL_UNITS.map((value) => ({ value, label: t(`editor.goals.${value}`) }))}
        value={unit}
        onChange={selectUnit}
      />
      <FieldPair>
        {unit === "seconds" ? (
          <DurationField
            control={control}
            name={`${path}.seconds`}
            label={t("editor.goals.seconds")}
          />
        ) : (
          <NumberField
            key={unit}
            control={control}
            name={`${path}.${unit}`}
            label={t(`editor.goals.${unit}`)}
            unit={t(UNIT_KEYS[unit])}
            inputMode="numeric"
          />
        )}
        <NumberField
          control={control}
          name={`${path}.repeatCount`}
          label={t("editor.repeats")}
          unit={t("editor.repeatsUnit")}
          inputMode="numeric"
        />
      </FieldPair>
      <FieldPair>
        <DurationField control={control} name={`${path}.restSeconds`} label={t("editor.rest")} />
        <NumberField
          control={control}
          name={`${path}.targetSpm`}
          label={t("editor.rate")}
          unit={t("common:units.spm")}
          placeholder={MISSING_VALUE}
          inputMode="numeric"
        />
      </FieldPair>
      <View style={styles.target}>
        <AppText aria-hidden variant="label" color="textMuted">
          {t("editor.target")}
        </AppText>
        <SegmentedControl
          label={t("editor.target")}
          options={targetKinds.map((value) => ({ value, label: t(`editor.targets.${value}`) }))}
          value={targetKind}
          onChange={selectTargetKind}
        />
      </View>
      {targetKind !== "none" && (
        <DurationField
          key={targetKind}
          control={control}
          name={`${path}.${targetKind}`}
          label={t(`editor.targetFields.${targetKind}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  pair: { gap: spacing.md },
  row: { flexDirection: "row" },
  wide: { flex: 3.4 },
  narrow: { flex: 2 },
  target: { gap: spacing.sm },
});
