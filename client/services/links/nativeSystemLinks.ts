import * as Linking from "expo-linking";
import { Platform } from "react-native";

import type { SystemLinks } from "./systemLinks";

// iOS has no public link to a settings page other than the app's own.
function openSettingsPage(androidAction: string): Promise<void> {
  return Platform.OS === "android" ? Linking.sendIntent(androidAction) : Linking.openSettings();
}

export const nativeSystemLinks: SystemLinks = {
  openAppSettings: () => Linking.openSettings(),
  openBluetoothSettings: () => openSettingsPage("android.settings.BLUETOOTH_SETTINGS"),
  openLocationSettings: () => openSettingsPage("android.settings.LOCATION_SOURCE_SETTINGS"),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
