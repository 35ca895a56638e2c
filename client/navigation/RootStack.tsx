import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { ChallengeScreen } from "@/screens/challenge/ChallengeScreen";
import { ChallengesScreen } from "@/screens/challenges/ChallengesScreen";
import { CompareScreen } from "@/screens/compare/CompareScreen";
import { SessionPickerScreen } from "@/screens/compare/SessionPickerScreen";
import { DataTransferScreen } from "@/screens/dataTransfer/DataTransferScreen";
import { EditSessionScreen } from "@/screens/editSession/EditSessionScreen";
import { EditWorkoutScreen } from "@/screens/editWorkout/EditWorkoutScreen";
import { JoinChallengeScreen } from "@/screens/joinChallenge/JoinChallengeScreen";
import { LeaderboardsScreen } from "@/screens/leaderboards/LeaderboardsScreen";
import { LiveSessionScreen } from "@/screens/liveSession/LiveSessionScreen";
import { PairMonitorScreen, PairStrapScreen } from "@/screens/pairing/PairingScreen";
import { PaywallScreen } from "@/screens/paywall/PaywallScreen";
import { ProGuard } from "@/screens/paywall/ProGuard";
import { PrivacyScreen } from "@/screens/privacy/PrivacyScreen";
import { ProgressScreen } from "@/screens/progress/ProgressScreen";
import { RaceSetupScreen } from "@/screens/raceSetup/RaceSetupScreen";
import { SessionDetailScreen } from "@/screens/sessionDetail/SessionDetailScreen";
import { SummaryScreen } from "@/screens/summary/SummaryScreen";
import { WorkoutScreen } from "@/screens/workout/WorkoutScreen";
import { WorkoutsScreen } from "@/screens/workouts/WorkoutsScreen";
import { YourDataScreen } from "@/screens/yourData/YourDataScreen";

import { OnboardingStack } from "./OnboardingStack";
import type { RootStackParamList } from "./routes";
import { Tabs } from "./Tabs";
import { useScreenAnimations } from "./useScreenAnimations";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const animations = useScreenAnimations();
  const isOnboarded = useAppStore("settings", (state) => state.settings.onboarded);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: animations.push }}>
      {isOnboarded ? (
        <Stack.Screen name="Tabs" component={Tabs} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingStack} />
      )}
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="Leaderboards" component={LeaderboardsScreen} />
      <Stack.Screen name="Challenges" component={ChallengesScreen} />
      <Stack.Screen name="Challenge" component={ChallengeScreen} />
      <Stack.Screen name="JoinChallenge" component={JoinChallengeScreen} />
      <Stack.Screen name="Workouts" component={WorkoutsScreen} />
      <Stack.Screen name="Workout" component={WorkoutScreen} />
      <Stack.Screen name="YourData" component={YourDataScreen} />
      <Stack.Screen name="DataTransfer" component={DataTransferScreen} />
      <Stack.Group screenOptions={{ animation: animations.modal }}>
        <Stack.Screen name="PairMonitor" component={PairMonitorScreen} />
        <Stack.Screen name="PairStrap" component={PairStrapScreen} />
        <Stack.Screen
          name="LiveSession"
          component={LiveSessionScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="EditSession" component={EditSessionScreen} />
        <Stack.Screen name="RaceSetup" component={RaceSetupScreen} />
        <Stack.Screen name="EditWorkout" component={EditWorkoutScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
      <Stack.Group screenLayout={({ children }) => <ProGuard>{children}</ProGuard>}>
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen
          name="CompareSessionPicker"
          component={SessionPickerScreen}
          options={{ animation: animations.modal }}
        />
        <Stack.Screen name="Progress" component={ProgressScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
