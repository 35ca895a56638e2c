import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { getAppInstance } from "@/appInstance";
import { AppErrorBoundary } from "@/components/AppErrorBoundary";
import { ToastHost } from "@/components/ToastHost";
import { AppContext } from "@/hooks/useAppContext";
import { useAppStore } from "@/hooks/useAppStore";
import { i18n } from "@/locales/i18n";
import { AppNavigation } from "@/navigation/AppNavigation";
import type { Services } from "@/services/services";
import { FONT_SOURCES } from "@/theme/fonts";
import { FontScaleProvider } from "@/theme/FontScaleProvider";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { useTheme } from "@/theme/useTheme";

export function App({ services }: { services: Services }): ReactElement | null {
  const instance = getAppInstance(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void instance.storesLoaded.then(() => setAreStoresLoaded(true));
  }, [instance]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={instance}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <FontScaleProvider>
                <ThemedApp />
              </FontScaleProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}

function ThemedApp(): ReactElement {
  const themePreference = useAppStore("settings", (state) => state.settings.theme);
  return (
    <ThemeProvider preference={themePreference}>
      <ThemedStatusBar />
      <AppErrorBoundary>
        <AppNavigation />
      </AppErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().scheme === "dark" ? "light" : "dark"} />;
}
