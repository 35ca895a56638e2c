import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";

import { useTheme } from "@/theme/useTheme";

import { RootStack } from "./RootStack";
import type { RootStackParamList } from "./routes";
import { useLinkRouting } from "./useLinkRouting";
import { useSessionRouting } from "./useSessionRouting";

export function AppNavigation(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useSessionRouting(navigationRef, isReady);
  useLinkRouting(navigationRef, isReady);

  const { colors, scheme } = useTheme();
  const theme = useMemo<Theme>(() => {
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.backgroundBottom } };
  }, [colors, scheme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
