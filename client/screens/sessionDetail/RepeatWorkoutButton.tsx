import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import type { RecordedSession } from "@/domain/session/recordedSession";
import { buildSteps, getRecordedPlan } from "@/domain/workouts/plan";
import { workoutDefinitionSchema } from "@/domain/workouts/workout";

/** Opens the workout that the session followed. Renders nothing if it followed none. */
export function RepeatWorkoutButton({ session, timeline }: RecordedSession): ReactElement | null {
  const { t } = useTranslation("workouts");
  const navigation = useNavigation();
  const steps = buildSteps(getRecordedPlan(timeline));
  const definition = workoutDefinitionSchema.safeParse({ name: session.title, steps }).data;
  if (session.mode === "arcade" || !definition) return null;
  return (
    <Button
      label={t("repeat")}
      icon="repeat"
      variant="outline"
      onPress={() => navigation.navigate("Workout", { definition })}
    />
  );
}
