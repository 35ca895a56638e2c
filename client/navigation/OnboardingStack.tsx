import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";

import { useSettings } from "@/hooks/useSettings";
import { HealthStep } from "@/screens/onboarding/HealthStep";
import { LeaderboardStep } from "@/screens/onboarding/LeaderboardStep";
import type { StepProps } from "@/screens/onboarding/StepLayout";
import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen";
import { WristStep } from "@/screens/onboarding/WristStep";

import { useScreenAnimations } from "./useScreenAnimations";

/** The questions that follow the welcome, in order. */
const ONBOARDING_STEPS: ComponentType<StepProps>[] = [HealthStep, LeaderboardStep, WristStep];

const Stack = createNativeStackNavigator<Record<string, undefined>>();

function getStepRouteName(index: number): string {
  return `OnboardingStep${index}`;
}

export function OnboardingStack(): ReactElement {
  const animations = useScreenAnimations();
  const [, updateSettings] = useSettings();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: animations.push }}>
      <Stack.Screen name="Welcome">
        {({ navigation }) => (
          <WelcomeScreen onStart={() => navigation.navigate(getStepRouteName(0))} />
        )}
      </Stack.Screen>
      {ONBOARDING_STEPS.map((Step, index) => (
        <Stack.Screen key={index} name={getStepRouteName(index)}>
          {({ navigation }) => (
            <Step
              stepNumber={index + 1}
              stepCount={ONBOARDING_STEPS.length}
              onBack={() => navigation.goBack()}
              onNext={() => {
                if (index === ONBOARDING_STEPS.length - 1) updateSettings({ onboarded: true });
                else navigation.navigate(getStepRouteName(index + 1));
              }}
            />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
