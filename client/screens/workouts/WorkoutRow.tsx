import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ListRow } from "@/components/ListRow";
import { WorkoutProfile } from "@/components/workouts/WorkoutProfile";
import { buildPlan } from "@/domain/workouts/plan";
import type { WorkoutDefinition } from "@/domain/workouts/workout";
import { formatWorkoutName, formatWorkoutSummary } from "@/format/workouts";

const PROFILE_SIZE = { width: 76, height: 28 };

export function WorkoutRow(props: {
  workout: WorkoutDefinition;
  onPress: () => void;
}): ReactElement {
  const { workout, onPress } = props;
  return (
    <ListRow
      title={formatWorkoutName(workout)}
      subtitle={formatWorkoutSummary(workout.steps)}
      trailing={
        <WorkoutProfile
          plan={buildPlan(workout.steps)}
          height={PROFILE_SIZE.height}
          style={styles.profile}
        />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  profile: { width: PROFILE_SIZE.width },
});
