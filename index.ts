import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/App";
import { createNativeBackgroundService } from "@/services/background/nativeBackgroundService";
import { createNativeBillingService } from "@/services/billing/nativeBillingService";
import { createNativeBluetoothTransport } from "@/services/bluetooth/nativeBluetoothTransport";
import { systemClock } from "@/services/clock/systemClock";
import { nativeDevicePreferences } from "@/services/device/nativeDevicePreferences";
import { nativeFiles } from "@/services/files/nativeFiles";
import { nativeHaptics } from "@/services/haptics/nativeHaptics";
import { createNativeHealthService } from "@/services/health/nativeHealthService";
import { createLeaderboardService } from "@/services/leaderboard/leaderboardService";
import { nativeTokenStorage } from "@/services/leaderboard/nativeTokenStorage";
import { nativeAppLifecycle } from "@/services/lifecycle/nativeAppLifecycle";
import { nativeSystemLinks } from "@/services/links/nativeSystemLinks";
import { createMonitorService } from "@/services/monitor/monitorService";
import { createNativeNetwork } from "@/services/network/nativeNetwork";
import { nativeRandomSource } from "@/services/random/nativeRandomSource";
import type { Services } from "@/services/services";
import { nativeSharing } from "@/services/sharing/nativeSharing";
import { createStrapService } from "@/services/strap/strapService";
import { nativeSpeechEngine } from "@/services/voice/nativeSpeechEngine";
import { createVoice } from "@/services/voice/voice";
import { createNativeWatchTransport } from "@/services/watch/nativeWatchTransport";
import { createWatchLink } from "@/services/watch/transportWatchLink";

const bluetoothTransport = createNativeBluetoothTransport();

const services: Services = {
  background: createNativeBackgroundService(),
  clock: systemClock,
  device: nativeDevicePreferences,
  haptics: nativeHaptics,
  health: createNativeHealthService(systemClock),
  lifecycle: nativeAppLifecycle,
  links: nativeSystemLinks,
  monitor: createMonitorService({ transport: bluetoothTransport, clock: systemClock }),
  random: nativeRandomSource,
  storage: AsyncStorage,
  voice: createVoice(nativeSpeechEngine, systemClock),
  sharing: nativeSharing,
  network: createNativeNetwork(),
  leaderboard: createLeaderboardService({
    baseUrl: process.env.EXPO_PUBLIC_API_URL,
    fetch,
    clock: systemClock,
    random: nativeRandomSource,
    tokenStorage: nativeTokenStorage,
  }),
  watch: createWatchLink(createNativeWatchTransport(systemClock), systemClock),
  billing: createNativeBillingService(systemClock),
  strap: createStrapService({ transport: bluetoothTransport, clock: systemClock }),
  files: nativeFiles,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
