import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { PRESET_IDS, PRESET_STEPS } from "@/domain/workouts/presets";
import { useAppStore } from "@/hooks/useAppStore";
import type { RootScreenProps } from "@/navigation/routes";

import { WorkoutRow } from "./WorkoutRow";

export function WorkoutsScreen({ navigation }: RootScreenProps<"Workouts">): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const workouts = useAppStore("workout", (state) => state.workouts);
  const hasLoadFailed = useAppStore("workout", (state) => state.hasLoadFailed);
  const load = useAppStore("workout", (state) => state.load);

  useEffect(() => {
    void load();
  }, [load]);

  return (
    <Screen title={t("title")} onBack={navigation.goBack} testID="workouts">
      <SectionLabel label={t("list.own")} />
      {hasLoadFailed && (
        <Banner
          tone="error"
          title={t("list.loadFailed.title")}
          message={t("list.loadFailed.message")}
          action={{ label: t("common:actions.retry"), onPress: () => void load() }}
        />
      )}
      <RowGroup>
        <ListRow
          icon="plus"
          title={t("list.create")}
          subtitle={workouts?.length ? undefined : t("list.createHint")}
          onPress={() => navigation.navigate("EditWorkout")}
        />
        {workouts?.map((workout) => (
          <WorkoutRow
            key={workout.id}
            workout={workout}
            onPress={() => navigation.navigate("Workout", { workoutId: workout.id })}
          />
        ))}
      </RowGroup>
      <SectionLabel label={t("list.presets")} />
      <RowGroup>
        {PRESET_IDS.map((presetId) => (
          <WorkoutRow
            key={presetId}
            workout={{ name: t(`presets.${presetId}.name`), steps: PRESET_STEPS[presetId] }}
            onPress={() => navigation.navigate("Workout", { presetId })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
