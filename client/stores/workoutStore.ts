import { createStore, type StoreApi } from "zustand/vanilla";

import {
  workoutDefinitionSchema,
  workoutListSchema,
  type Workout,
  type WorkoutDefinition,
} from "@/domain/workouts/workout";
import { i18n } from "@/locales/i18n";
import type { RandomSource } from "@/services/random/randomSource";
import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";
import { didResolve } from "@/utils/didResolve";

import type { ToastStore } from "./toastStore";

interface WorkoutState {
  /** The athlete's own workouts, newest first. Null until `load` succeeds. */
  workouts: Workout[] | null;
  hasLoadFailed: boolean;
  /** Not part of the launch. Resolves to `workouts`, or to null when storage cannot be read. */
  load(): Promise<Workout[] | null>;
  /** Adds a workout, or replaces `workoutId`. Resolves to the ID, or to null after an error toast. */
  saveWorkout(definition: WorkoutDefinition, workoutId?: string): Promise<string | null>;
  /** Resolves to false after an error toast. */
  deleteWorkout(workoutId: string): Promise<boolean>;
  /** Appends the workouts whose IDs are new. Rejects, with nothing changed, when storage fails. */
  mergeWorkouts(workouts: readonly Workout[]): Promise<void>;
  /** Rejects, with nothing changed, when storage fails. */
  clearWorkouts(): Promise<void>;
}

export type WorkoutStore = StoreApi<WorkoutState>;

function upsertWorkout(workouts: Workout[], workout: Workout): Workout[] {
  return workouts.some(({ id }) => id === workout.id)
    ? workouts.map((existing) => (existing.id === workout.id ? workout : existing))
    : [workout, ...workouts];
}

function appendNewWorkouts(workouts: Workout[], additions: readonly Workout[]): Workout[] {
  const workoutsById = new Map(workouts.map((workout) => [workout.id, workout]));
  for (const workout of additions) {
    if (!workoutsById.has(workout.id)) workoutsById.set(workout.id, workout);
  }
  return [...workoutsById.values()];
}

export function createWorkoutStore(dependencies: {
  storage: AppStorage;
  random: RandomSource;
  toast: ToastStore;
}): WorkoutStore {
  const { storage, random, toast } = dependencies;
  const storedWorkouts = createStoredValue<Workout[]>(storage, {
    key: "workouts",
    version: 1,
    schema: workoutListSchema,
    defaultValue: [],
  });

  const store = createStore<WorkoutState>((set) => ({
    workouts: null,
    hasLoadFailed: false,
    async load() {
      const workouts = await storedWorkouts.read().catch(() => null);
      set({ workouts, hasLoadFailed: workouts === null });
      return workouts;
    },
    async saveWorkout(definition, workoutId = random.createUuid()) {
      const workout = { ...workoutDefinitionSchema.parse(definition), id: workoutId };
      const isSaved = await didResolve(updateWorkouts((list) => upsertWorkout(list, workout)));
      if (!isSaved) toast.getState().showToast("error", i18n.t("workouts:editor.saveFailed"));
      return isSaved ? workoutId : null;
    },
    async deleteWorkout(workoutId) {
      const isDeleted = await didResolve(
        updateWorkouts((list) => list.filter(({ id }) => id !== workoutId)),
      );
      if (!isDeleted) toast.getState().showToast("error", i18n.t("workouts:delete.failed"));
      return isDeleted;
    },
    mergeWorkouts: (additions) => updateWorkouts((list) => appendNewWorkouts(list, additions)),
    async clearWorkouts() {
      await storedWorkouts.remove();
      set({ workouts: [], hasLoadFailed: false });
    },
  }));

  async function updateWorkouts(getNextList: (list: Workout[]) => Workout[]): Promise<void> {
    store.setState({ workouts: await storedWorkouts.update(getNextList), hasLoadFailed: false });
  }

  return store;
}
