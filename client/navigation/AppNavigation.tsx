import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";

import { useTheme } from "@/theme/useTheme";

import { RootStack } from "./RootStack";

export function AppNavigation(): ReactElement {
  const { colors, scheme } = useTheme();
  const theme = useMemo<Theme>(() => {
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.backgroundBottom } };
  }, [colors, scheme]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <RootStack />
    </NavigationContainer>
  );
}
