import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { RaceDistanceM, RaceGhost, SessionSource } from "@/domain/session/session";
import type { PresetId } from "@/domain/workouts/presets";
import type { WorkoutDefinition } from "@/domain/workouts/workout";

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Records: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PairMonitor: undefined;
  PairStrap: undefined;
  LiveSession: undefined;
  Summary: undefined;
  Leaderboards: { source?: SessionSource } | undefined;
  Challenges: undefined;
  Challenge: { code: string };
  JoinChallenge: { code?: string } | undefined;
  Workouts: undefined;
  Workout: { workoutId: string } | { presetId: PresetId } | { definition: WorkoutDefinition };
  EditWorkout: { workoutId?: string; definition?: WorkoutDefinition } | undefined;
  Paywall: undefined;
  Compare: { sessionIds?: string[] } | undefined;
  CompareSessionPicker: { sessionIds: string[] };
  Progress: { source: SessionSource };
  SessionDetail: { sessionId: string };
  EditSession: { sessionId: string; field: "title" | "note" };
  RaceSetup:
    { distanceM?: RaceDistanceM; source?: SessionSource; friendGhost?: RaceGhost } | undefined;
  YourData: undefined;
  DataTransfer: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Types `useNavigation()` without a type argument.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
