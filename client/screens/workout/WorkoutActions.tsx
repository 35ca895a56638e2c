import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import type { WorkoutDefinition } from "@/domain/workouts/workout";
import { formatWorkoutName } from "@/format/workouts";
import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";

interface WorkoutActionsProps {
  workout: WorkoutDefinition;
  /** Without it the workout is not the athlete's own, and can only be copied. */
  workoutId?: string;
}

export function WorkoutActions({ workout, workoutId }: WorkoutActionsProps): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const navigation = useNavigation();
  const deleteWorkout = useAppStore("workout", (state) => state.deleteWorkout);
  const showToast = useAppStore("toast", (state) => state.showToast);
  const [isConfirming, setIsConfirming] = useState(false);

  function openCopy(): void {
    navigation.navigate("EditWorkout", { definition: workout });
  }

  async function confirmDeletion(id: string): Promise<void> {
    setIsConfirming(false);
    if (!(await deleteWorkout(id))) return;
    showToast("success", t("delete.done"));
    navigation.goBack();
  }

  if (workoutId === undefined) {
    return (
      <Button label={t("page.copyAndEdit")} icon="copy" variant="outline" onPress={openCopy} />
    );
  }
  return (
    <>
      <View style={styles.row}>
        <Button
          label={t("page.edit")}
          icon="edit-2"
          variant="outline"
          onPress={() => navigation.navigate("EditWorkout", { workoutId, definition: workout })}
          style={styles.button}
        />
        <Button
          label={t("page.copy")}
          icon="copy"
          variant="outline"
          onPress={openCopy}
          style={styles.button}
        />
      </View>
      <Button
        label={t("common:actions.delete")}
        icon="trash-2"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("delete.title")}
        message={t("delete.message", { name: formatWorkoutName(workout) })}
        confirmLabel={t("delete.confirm")}
        onConfirm={() => void confirmDeletion(workoutId)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
});
